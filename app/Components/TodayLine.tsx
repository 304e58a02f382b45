import { useHousehold } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { capitalised } from '@Utils/sentence';
import { type FC, memo } from 'react';
import { View } from 'react-native';

import { Copy } from './Copy';

const Today: FC = () => {
  const { t, date } = useWords();
  const today = useHousehold((state) => state.today);
  return (
    <View>
      <Copy tone="muted">{t('date.today')}</Copy>
      <Copy level={1} size="lead">
        {capitalised(date(today, 'weekday'))}
      </Copy>
    </View>
  );
};

export const TodayLine = memo(Today);
