import { useHousehold, useServices } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { useNavigation } from '@react-navigation/native';
import { type FC, useEffect } from 'react';

/** Keeps the Lock Screen and notifications in step with the timers, and opens a tapped one. */
export const TimerBridge: FC = () => {
  const { household, mirrorTimers, napAlert } = useServices();
  const words = useWords();
  const navigation = useNavigation();
  const timers = useHousehold((state) => state.timers);

  useEffect(() => void mirrorTimers(words), [mirrorTimers, words, timers]);

  useEffect(
    () =>
      napAlert.onOpen((childId) => {
        if (!household.getState().timers[childId]) return;
        household.show(childId);
        navigation.navigate('Timer', { childId });
      }),
    [household, napAlert, navigation],
  );

  return null;
};
