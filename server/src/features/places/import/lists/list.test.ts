import { readList } from './list.ts';

const read = (text, encoding) => readList(Buffer.from(text, encoding));
const CAFE = { name: 'Café Été', lat: 47.25, lng: -1.5, category: 'cafe' };
const feature = (geometry) => ({
  type: 'Feature',
  properties: { name: 'Café Été', amenity: 'cafe' },
  geometry,
});

test.each(
  [
    ['plain CSV', 'name,lat,lng,category\nCafé Été,47.25,-1.5,cafe'],
    [
      'French Excel',
      'Nom;Latitude;Longitude;Catégorie\r\nCafé Été;47,25;-1,5;Cafés\r\n;;;\r\n',
      'latin1',
    ],
    [
      'Excel’s Unicode text',
      '\ufeffName\tLat\tLon\tType\r\nCafé Été\t47.25\t-1.5\tCoffee shop',
      'utf16le',
    ],
    [
      'a title, a comment and a total',
      '\ufeffsep=,\nOur places,,\n\nname,lat,lng,type\n# centre\nCafé Été,47.25,-1.5,cafe\nTotal,47.25,-1.5,',
    ],
    [
      'columns in another order, with units',
      'X,Notes, Latitude (°) ,NAME,kind\n−1.5,"a\nb",47.25, Café  Été ,café',
    ],
    ['degrees, minutes and seconds', "name;lat;lng;type\nCafé Été;47°15′00″ N;1°30'O;cafe"],
    ['both numbers in one cell', 'name,coordinates,type\nCafé Été,"47.25, -1.5",cafe'],
    ['WKT', 'WKT,name,type\nPOINT (-1.5 47.25),Café Été,cafe'],
    ['two files pasted together', 'name,lat,lng,type\nCafé Été,47.25,-1.5,cafe\n'.repeat(2)],
    ['a JSON list', JSON.stringify([CAFE])],
    [
      'a wrapped list with numbers as text',
      JSON.stringify({ data: { places: [{ ...CAFE, lat: '47,25' }] } }),
    ],
    [
      'a nested position',
      JSON.stringify([
        { title: 'Café Été', type: 'cafe', location: { latitude: 47.25, lon: -1.5 } },
      ]),
    ],
    ['JSON Lines', `${JSON.stringify(CAFE)}\n`.repeat(2)],
    [
      'JSON in a code fence, with a comment and a last comma',
      `\`\`\`json\n[ // ours\n${JSON.stringify(CAFE)},\n]\n\`\`\``,
    ],
    [
      'a GeoJSON point',
      JSON.stringify({
        type: 'FeatureCollection',
        name: 'ours',
        features: [feature({ type: 'Point', coordinates: [-1.5, 47.25, 12] })],
      }),
    ],
    // prettier-ignore
    ['a GeoJSON outline', JSON.stringify(feature({ type: 'Polygon', coordinates: [[[-2, 47], [-1, 47], [-1, 47.5], [-2, 47.5], [-2, 47]]] }))],
  ].map(([form, text, encoding]) => ({ form, text, encoding })),
)('reads $form', ({ text, encoding }) => {
  expect(read(text, encoding)).toEqual([CAFE]);
});

test.each([
  ['name,lat,lng\n"Two\nlines",1,2\n\nB,,2', 'Line 5: the latitude is missing.'],
  ['name,lat,lng\nA,48,85,2,35', 'Line 2: 5 cells under 3 columns'],
  ['name,lat,lng\nA,151.2,-33.8', 'Line 2: the latitude "151.2" is not degrees from -90 to 90'],
  ['name,lat,lng\nA,2.3 E,48.8 N', 'Line 2: the latitude "2.3 E"'],
  ['name,x,y\nA,652000,6862000', 'Line 2: the latitude "6862000"'],
  ['name;gps\nA;48,85', 'Line 2: the position "48,85"'],
  ['name,lat,lng\nA,0,0', 'Line 2: the position is 0, 0'],
  ['name,lat,lng\n"A,1,2\nB,3,4', 'Line 2: a quotation mark is not closed'],
  [`name,lat,lng\n${'a'.repeat(81)},1,2`, 'Line 2: the name is longer than 80 characters.'],
  [`name,lat,lng${'\n,1,2'.repeat(12)}`, 'Line 11: the name is missing.\n…and 2 more.'],
  ['A,48.85,2.35', 'No line names the columns.'],
  ['[\n{"name":"A","lat":1,"lng":2},\n{"lat":1,"lng":2}\n]', 'Line 3: the name is missing.'],
  ['[\n{"name":"A","lat":1,"lng":2},\n{"name":"B","lat":1', 'Line 3: this is not valid JSON'],
  ['[\n{"name":"A","lat":1,"lng":2}', 'Line 2: this is not valid JSON'],
  ['PK\x03\x04\x14\x00', 'Save a workbook as CSV'],
])('refuses %j, saying where and why', (text, message) => {
  expect(() => read(text)).toThrow(message);
});
