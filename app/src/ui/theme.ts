import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { create } from 'zustand';
import { palettes, size, type Color } from './tokens';

export interface Theme {
  dark: boolean;
  colors: Record<Color, string>;
}

const light: Theme = { dark: false, colors: palettes.light };
const dark: Theme = { dark: true, colors: palettes.dark };

const deviceTheme = () => (Appearance.getColorScheme() === 'dark' ? dark : light);

// One listener for the whole app: on the web, `useColorScheme` adds one per component per render.
export const useTheme = create(deviceTheme);
Appearance.addChangeListener(() => useTheme.setState(deviceTheme(), true));

export const useWide = () => useWindowDimensions().width >= size.wide;

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that gives these styles in the current theme. Each theme's are built once. */
export function makeStyles<const Sheet extends Styles>(describe: (theme: Theme) => Sheet) {
  const sheets = new Map<Theme, Sheet>();
  return function useStyles(): Sheet {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(describe(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
