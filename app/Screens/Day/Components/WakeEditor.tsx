import { Button } from '@Components/Button';
import { Copy } from '@Components/Copy';
import { WakeNote } from '@Components/WakeNote';
import { WakePicker } from '@Components/WakePicker';
import { SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useServices } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { useSteadyHandler } from '@Hooks/useSteadyHandler';
import { useWakeEntry } from '@Hooks/useWakeEntry';
import { localMinuteOf } from '@Planning/calendar';
import type { ChildDay } from '@Planning/child';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

interface WakeEditorProps {
  day: ChildDay;
}

export const WakeEditor: FC<WakeEditorProps> = ({ day: { plan, isDefaultWake } }) => {
  const { t } = useWords();
  const { now } = useServices();
  const { isLargeText } = useLook();
  const entry = useWakeEntry(plan);
  const enterNow = useSteadyHandler(() => entry.enter(localMinuteOf(now())));
  return (
    <View style={styles.editor}>
      <Copy aria-hidden={!isDefaultWake} tone="muted" style={styles.label}>
        {t(isDefaultWake ? 'wake.default' : 'wake.label')}
      </Copy>
      <View style={[styles.controls, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.field}>
          <WakePicker label={t('wake.label')} wake={plan.wake} entry={entry} />
        </View>
        <Button label={t('wake.now')} onPress={enterNow} style={styles.now} />
      </View>
      <WakeNote plan={plan} entry={entry} />
    </View>
  );
};

const styles = StyleSheet.create({
  editor: { gap: SPACE.s },
  label: { marginBottom: -SPACE.xs },
  controls: { gap: SPACE.s },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  now: { flexGrow: 1, paddingHorizontal: SPACE.s },
  field: { flexGrow: 1, minWidth: 125 },
});
