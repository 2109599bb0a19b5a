import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this once, after what it is saying. */
export const announce = (text: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/** A phone keeps nothing of what was said. */
export const forgetAnnouncements = (): void => undefined;
