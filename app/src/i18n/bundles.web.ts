import type { Language } from '#core/languages.ts';
import { common } from './en/common';

/** Enough to say that the rest could not be fetched. */
export const atHand = { en: { translation: { common } } };

/** Each language is a file of its own, so that a first load pays for one. */
export const fetchTexts: Record<Language, () => Promise<object>> = {
  en: () => import('./en'),
  fr: () => import('./fr'),
};
