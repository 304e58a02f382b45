/** expo-localization does not know this in a browser. */
export const prefers24Hours = (): boolean =>
  !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12;
