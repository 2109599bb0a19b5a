import { setBackgroundColorAsync } from 'expo-system-ui';
import type { TextStyle, ViewStyle } from 'react-native';

/** Only a browser has a page with a title and a language. */
export const setPageTitle = (_title: string) => {};
export const setPageLanguage = (_language: string) => {};

/** A phone's navigator puts the tabs behind a screen out of reach by itself. */
export const outOfReach: ViewStyle = {};

export const fullLines: TextStyle = {};

/** Colours what lies behind the screens, which shows during transitions. */
export function setPageColors(colors: { paper: string; teal: string }) {
  void setBackgroundColorAsync(colors.paper);
}
