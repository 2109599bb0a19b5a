import { palettes, tones } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const textOnGround = [
  ...['ink', 'muted', 'teal', 'amber', 'danger'].flatMap((figure) =>
    ['paper', 'card', 'sunken'].map((ground) => [figure, ground]),
  ),
  ...Object.values(tones).flatMap(({ figure, ground }) =>
    [figure, 'ink', 'muted'].map((text) => [text, ground]),
  ),
  ['onTeal', 'teal'],
  ['onMarigold', 'marigold'],
  ['onDanger', 'danger'],
];

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  const below =
    (least) =>
    ([figure, ground]) =>
      contrast(colors[figure], colors[ground]) < least;

  test('text stands out from its ground by 4.5:1', () => {
    expect(textOnGround.filter(below(4.5))).toEqual([]);
  });

  test("a control's edge stands out by 3:1", () => {
    expect(['paper', 'card'].map((ground) => ['outline', ground]).filter(below(3))).toEqual([]);
  });
});
