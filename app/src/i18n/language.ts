import type { Language } from '#core/languages.ts';
import { services } from '@/data/services';
import { setPageLanguage } from '@/platform/page';
import { asLanguage, i18n } from './i18n';

/** Each in its own words, so that someone who cannot read the current one finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

const KEY = 'language';

async function speak(language: string) {
  await i18n.changeLanguage(language);
  setPageLanguage(language);
}

/** The language chosen on this device, or else the device's own. */
export async function restoreLanguage() {
  await speak(asLanguage(await services.storage.getItem(KEY)) ?? i18n.language);
}

export async function chooseLanguage(language: Language) {
  await Promise.all([speak(language), services.storage.setItem(KEY, language)]);
}
