import type { SpokenLanguage } from '#core/languages.ts';

/** A first name, the face's hairstyle, and a language spoken besides English and French. */
export type Character = readonly [name: string, hair: string, speaks?: SpokenLanguage];

/** Model-written, like every text of the town. */
// prettier-ignore
export const CAST: Character[] = [
  ['Camille', 'mediumBangs'], ['Idris', 'twists', 'ar'], ['Noor', 'hijab', 'ar'], ['Mateo', 'short1', 'es'],
  ['Hana', 'bangs', 'ja'], ['Théo', 'short4'], ['Amara', 'longAfro'], ['Jonas', 'hatBeanie', 'de'],
  ['Lucía', 'long', 'es'], ['Ravi', 'short2', 'hi'], ['Elsa', 'bun', 'sv'], ['Omar', 'shaved2', 'ar'],
  ['Giulia', 'longCurly', 'it'], ['Bastien', 'pomp'], ['Mei', 'mediumStraight', 'zh'], ['Kofi', 'flatTop'],
  ['Odile', 'grayBun'], ['Tiago', 'short5', 'pt'], ['Zofia', 'longBangs', 'pl'], ['Emre', 'short3', 'tr'],
  ['Fatou', 'bantuKnots'], ['Walter', 'grayShort', 'de'], ['Priya', 'medium2', 'hi'], ['Léon', 'noHair1'],
  ['Sanne', 'buns', 'nl'], ['Minh', 'short2', 'vi'], ['Yasmine', 'medium1', 'ar'], ['Andrei', 'short4', 'ro'],
  ['Inès', 'mediumBangs2'], ['Dario', 'hatHip', 'it'], ['Aino', 'bangs2', 'fi'], ['Malik', 'dreads1'],
  ['Vera', 'grayMedium', 'ru'], ['Hugo', 'short1'], ['Shirin', 'long', 'fa'], ['Jun', 'short5', 'ko'],
  ['Oksana', 'medium3', 'uk'], ['Samuel', 'afro'], ['Beatriz', 'longCurly', 'pt'], ['Nils', 'shaved3', 'sv'],
  ['Rose', 'cornrows'], ['Gurpreet', 'turban', 'hi'], ['Chloé', 'mediumBangs3'], ['Pablo', 'pomp', 'es'],
  ['Defne', 'bun2', 'tr'], ['Félix', 'flatTopLong'], ['Katja', 'shaved1', 'de'], ['Yann', 'noHair2'],
  ['Salma', 'hijab', 'ar'], ['Victor', 'short3'], ['Linh', 'longBangs', 'vi'], ['Émile', 'noHair3'],
  ['Nadia', 'cornrows2'], ['Bram', 'short4', 'nl'], ['Jade', 'mediumStraight'], ['Kenji', 'short2', 'ja'],
  ['Ilinca', 'medium1', 'ro'], ['Désiré', 'dreads2'], ['Margot', 'bun'], ['Tomasz', 'short1', 'pl'],
];
