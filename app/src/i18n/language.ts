import { inTurn } from '#core/in-turn.ts';
import type { Language } from '#core/languages.ts';
import { services } from '@/data/services';
import { setPageLanguage } from '@/platform/page';
import { fetchTexts } from './bundles';
import { asLanguage, currentLanguage, i18n } from './i18n';

/** Each in its own words, so that someone who cannot read the current one finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

const KEY = 'language';

async function speak(language: Language) {
  i18n.addResourceBundle(language, 'translation', { ...(await fetchTexts[language]()) });
  await i18n.changeLanguage(language);
  setPageLanguage(language);
}

/** The language chosen on this device, or else the device's own. */
export async function restoreLanguage() {
  await speak(asLanguage(await services.storage.getItem(KEY)) ?? currentLanguage());
}

const inOrder = inTurn();

/** The last choice wins, however long the texts of an earlier one take to come. */
export const chooseLanguage = (language: Language) =>
  inOrder(async () => {
    await speak(language);
    await services.storage.setItem(KEY, language);
  });
