import { getCalendars } from 'expo-localization';

export const prefers24Hours = (): boolean => getCalendars()[0].uses24hourClock ?? true;
