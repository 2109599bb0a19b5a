import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import { PixelRatio, type TextStyle } from 'react-native';

/** True once text can be drawn, in the system's typeface if Figtree failed to load. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts({
    Figtree400: Figtree_400Regular,
    Figtree600: Figtree_600SemiBold,
    Figtree800: Figtree_800ExtraBold,
  });
  return loaded || error !== null;
}

export const font = (weight: 400 | 600 | 800, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: `Figtree${weight}`,
  fontSize,
  lineHeight,
});

/** A length that grows as the member's text size does. */
export const withText = (points: number) => points * PixelRatio.getFontScale();
