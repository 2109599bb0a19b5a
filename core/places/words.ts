/** Letters that Unicode does not split into a base and an accent. */
// prettier-ignore
const SPELLED_OUT: Record<string, string> = {
  œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ',
};

/** A name's words without case, accents or punctuation: "Sacré-Cœur" gives `sacre`, `coeur`. */
export const foldWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[œæßøłđðþıς]/g, (letter) => SPELLED_OUT[letter] ?? letter)
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** The words that find a name. "St. Paul's" also answers to `saint` and to `pauls`. */
export function searchableWords(name: string): string[] {
  const words = name.split(/\s+/).flatMap((chunk) => {
    const parts = foldWords(chunk);
    return parts.length > 1 ? [...parts, parts.join('')] : parts;
  });
  return [...new Set([...words, ...words.flatMap((word) => ABBREVIATIONS.get(word) ?? [])])];
}

/** Whether each typed word begins one of a name's searchable words. */
export const matchesWords = (typed: string[], words: string[]) =>
  typed.every((prefix) => words.some((word) => word.startsWith(prefix)));
