import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say this, after whatever it is saying. */
export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
