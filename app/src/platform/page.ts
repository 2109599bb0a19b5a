import { setBackgroundColorAsync } from 'expo-system-ui';
import type { ViewStyle } from 'react-native';

/** Only a browser has a page with a title and a language. */
export const setPageTitle = (_title: string) => {};
export const setPageLanguage = (_language: string) => {};

/** A phone's navigator moves the focus to a new screen, and puts the tabs behind it out of reach. */
export const focusScreen = (_screen: unknown) => {};
export const outOfReach: ViewStyle = {};

/** A phone's back button reaches a modal by itself. */
export const onBrowserBack = (_listener: () => void) => () => {};

/** Colours what lies behind the screens, which shows during transitions. */
export function setPageColors(colors: { paper: string; teal: string }) {
  void setBackgroundColorAsync(colors.paper);
}
