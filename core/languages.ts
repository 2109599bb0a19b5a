/** The languages that the app, mail, SMS and push are written in. */
export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** For dates and numbers. Both put the day first and use the 24-hour clock. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

/** The languages that a member can say they speak, and a Moment can be held in (ISO 639-1). */
// prettier-ignore
export const SPOKEN_LANGUAGES = [
  'en', 'fr', 'es', 'de', 'it', 'pt', 'nl', 'pl', 'ro', 'sv', 'fi', 'uk', 'ru', 'tr', 'ar', 'fa', 'hi', 'zh', 'ja', 'ko', 'vi',
] as const;
export type SpokenLanguage = (typeof SPOKEN_LANGUAGES)[number];
