import { SPACE } from '@Constants/sizes';
import { useMinuteOfDay } from '@Contexts/ClockProvider';
import { useWords } from '@Contexts/WordsProvider';
import type { AgendaItem } from '@Planning/familyDay';
import { holds } from '@Planning/spans';
import { withCommas } from '@Utils/sentence';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFamilyWords } from '../hooks/useFamilyWords';
import { AgendaEntry } from './AgendaEntry';

interface AgendaProps {
  items: AgendaItem[];
}

export const Agenda: FC<AgendaProps> = ({ items }) => {
  const { t } = useWords();
  const say = useFamilyWords();
  const minute = useMinuteOfDay();
  return (
    <View role="list" aria-label={t('family.agenda')} style={styles.list}>
      {items.map((item) => {
        const isNow = holds(item, minute);
        return (
          <View
            key={item.key}
            accessible
            role="listitem"
            aria-label={withCommas(say.spoken(item), isNow && t('day.now'))}
          >
            <AgendaEntry item={item} isNow={isNow} />
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACE.xs } });
