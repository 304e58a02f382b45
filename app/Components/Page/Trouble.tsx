import { useHousehold, useServices } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { useIsFocused } from '@react-navigation/native';
import type { FC } from 'react';

import { Note } from '../Note';
import { Dock } from './Dock';

/** A failed save, or else unreadable data, told on whichever page is in front. */
export const Trouble: FC = () => {
  const { t, list } = useWords();
  const { household } = useServices();
  const hasSaveFailed = useHousehold((state) => state.hasSaveFailed);
  const unreadable = useHousehold((state) => state.unreadable);
  const isInFront = useIsFocused();
  if (!isInFront || (!hasSaveFailed && unreadable.length === 0)) return null;

  const records = list(unreadable.map((kind) => t(`trouble.record.${kind}`)));
  return (
    <Dock>
      <Note
        isError
        text={hasSaveFailed ? t('trouble.saveFailed') : t('trouble.unreadable', { records })}
        action={{
          label: t('action.close'),
          onPress: hasSaveFailed ? household.dismissSaveFailure : household.dismissUnreadable,
        }}
      />
    </Dock>
  );
};
