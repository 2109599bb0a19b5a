import latinExtended from '@fontsource-variable/figtree/files/figtree-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2';
import ranges from '@fontsource-variable/figtree/unicode.json';
import type * as native from './typeface';

const subsets = [
  [latin, ranges.latin],
  [latinExtended, ranges['latin-ext']],
];

// The browser fetches a subset when a character of it is first shown.
for (const [url, unicodeRange] of subsets) {
  const descriptors = { weight: '300 900', display: 'swap', unicodeRange } as const;
  document.fonts.add(new FontFace('Figtree', `url("${url}")`, descriptors));
}

export const useTypeface = () => true;

/** In rem, so that text follows the size chosen in the browser. React Native types sizes as numbers. */
export const withText = (points: number) => `${points / 16}rem` as unknown as number;

export const font: typeof native.font = (weight, fontSize, lineHeight) => ({
  fontFamily: 'Figtree, system-ui, sans-serif',
  fontWeight: weight,
  fontSize: withText(fontSize),
  lineHeight: withText(lineHeight),
});
