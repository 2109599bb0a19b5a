import type { Resource } from 'i18next';
import type { Language } from '#core/languages.ts';
import * as en from './en';
import * as fr from './fr';

/** A phone has every language at hand, also in the background, where no screen waits for one. */
export const atHand: Resource = { en: { translation: { ...en } }, fr: { translation: { ...fr } } };

export const fetchTexts: Record<Language, () => Promise<object>> = {
  en: () => Promise.resolve({ ...en }),
  fr: () => Promise.resolve({ ...fr }),
};
