import { useHousehold, useServices } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import type { Settings } from '@Types/records';

/** The settings in force, stored or not, and a way to change some of them. */
export const useSettings = (): [Settings, (change: Partial<Settings>) => void] => {
  const { household } = useServices();
  const { language, use24h } = useWords();
  const isChosen = useHousehold((state) => !!state.settings?.language);
  const settings = { language: isChosen ? language : null, use24h };
  return [settings, (change) => household.saveSettings({ ...settings, ...change })];
};
