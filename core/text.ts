import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji takes 15 code units. More than this per character is a pile of accents. */
const UNITS_PER_CHARACTER = 16;

/** Characters as people count them: an accented letter, a flag or a family emoji is one. */
export const countCharacters = (text: string) => countGraphemes(text);

export const fitsLength = (text: string, most: number) =>
  text.length <= most ||
  (text.length <= most * UNITS_PER_CHARACTER && countCharacters(text) <= most);

/** Spaces, and the marks and fillers that come along with a paste and draw nothing. */
const BLANK_START = /^[\s\p{Cc}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]+/u;

export const showsSomething = (text: string) => text.replace(BLANK_START, '') !== '';

export function initialOf(name: string): string {
  const [first = ''] = splitGraphemes(name.replace(BLANK_START, '').toUpperCase());
  return first;
}
