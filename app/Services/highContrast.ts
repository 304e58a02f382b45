import { AccessibilityInfo, Platform } from 'react-native';

/** Reports the system's setting now and at each change. Returns how to stop. */
export const watchHighContrast = (report: (isOn: boolean) => void): (() => void) => {
  const [isOn, event] =
    Platform.OS === 'ios'
      ? ([AccessibilityInfo.isDarkerSystemColorsEnabled(), 'darkerSystemColorsChanged'] as const)
      : ([AccessibilityInfo.isHighTextContrastEnabled(), 'highTextContrastChanged'] as const);
  void isOn.then(report);
  const subscription = AccessibilityInfo.addEventListener(event, report);
  return () => subscription.remove();
};
