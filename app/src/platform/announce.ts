import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this once, after what it is saying. */
export const announce = (text: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
