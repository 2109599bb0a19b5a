import { stripVTControlCharacters } from 'node:util';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS } from '#core/limits.ts';
import { fitsLength } from '#core/text.ts';

/** Text on one line, with no control characters or stray spaces. */
export const tidy = (text: string) =>
  stripVTControlCharacters(text)
    .toWellFormed()
    .normalize()
    .replaceAll('\u200b', '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** A name cut to what a Moment can hold. */
export const shorten = (name: string) =>
  fitsLength(name, LIMITS.text.placeName)
    ? name
    : `${[...splitGraphemes(name)].slice(0, LIMITS.text.placeName - 1).join('')}…`;
