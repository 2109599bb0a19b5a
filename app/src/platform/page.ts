import { setBackgroundColorAsync } from 'expo-system-ui';

/** Only a browser has a page with a title and a language. */
export const setPageTitle = (_title: string) => {};
export const setPageLanguage = (_language: string) => {};

/** Colours what lies behind the screens, which shows during transitions. */
export function setPageColors(colors: { paper: string; teal: string }) {
  void setBackgroundColorAsync(colors.paper);
}
