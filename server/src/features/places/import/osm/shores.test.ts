import { encloses } from '../shapes.ts';
import { closeShores } from './shores.ts';

const BOX = { west: 0, south: 0, east: 10, north: 10 };
const line = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

// prettier-ignore
test.each([
  { shape: 'a coast in pieces that run both ways', shores: ['-1,5 4,6', '11,5 8,5 4,6'], streets: '5,2', wet: '5,9 1,9 9,9', dry: '1,1 9,1' },
  { shape: 'the same coast, with the town on its other side', shores: ['-1,5 4,6 8,5 11,5'], streets: '5,8', wet: '1,1 9,1', dry: '5,9' },
  { shape: 'a strait with an island', shores: ['3,0.1 3,9.9', '7,0.1 7,9.9', '4,4 6,4 6,6 4,6 4,4'], streets: '1,5 9,5', wet: '5,1 5,9', dry: '1,1 9,9 5,5' },
  { shape: 'an island town', shores: ['2,2 8,2 8,8 2,8 2,2'], streets: '5,5', wet: '1,1 9,9', dry: '3,3' },
  { shape: 'a lake that reaches into one corner', shores: ['7,12 7,7 12,7'], streets: '5,5', wet: '9,9', dry: '1,9 9,1' },
])('the water of $shape is where the streets are not', ({ shores, streets, wet, dry }) => {
  const rings = closeShores(shores.map(line), BOX, line(streets));
  expect([...line(wet), ...line(dry)].filter((position) => encloses(rings, position))).toEqual(line(wet));
});
