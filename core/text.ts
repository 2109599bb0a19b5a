import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji takes 15 code units. More than this per character is a pile of accents. */
const UNITS_PER_CHARACTER = 16;

/** Characters as people count them: an accented letter, a flag or a family emoji is one. */
export const countCharacters = (text: string) => countGraphemes(text);

export const fitsLength = (text: string, most: number) =>
  text.length <= most ||
  (text.length <= most * UNITS_PER_CHARACTER && countCharacters(text) <= most);

export function initialOf(name: string): string {
  const [first = ''] = splitGraphemes(name.toUpperCase());
  return first;
}
