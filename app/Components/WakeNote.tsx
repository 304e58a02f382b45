import { useWords } from '@Contexts/WordsProvider';
import type { WakeEntry } from '@Hooks/useWakeEntry';
import type { DayPlan } from '@Planning/dayPlan';
import {
  EARLIEST_WAKE,
  GENTLER_WAKE,
  hasEarlyNight,
  LATEST_WAKE,
  nearestAcceptedWake,
} from '@Planning/wakeTime';
import { capNote } from '@Utils/dayWords';
import type { FC } from 'react';

import { Note } from './Note';

interface WakeNoteProps {
  plan: DayPlan;
  entry: WakeEntry;
}

/** Why a wake time was refused, or what an unusual one does to the day. */
export const WakeNote: FC<WakeNoteProps> = ({ plan, entry: { refused, enter } }) => {
  const words = useWords();
  const { t, clock } = words;
  const planFrom = (wake: number): { label: string; onPress: () => void } => ({
    label: t('wake.planFrom', { time: clock(wake) }),
    onPress: () => enter(wake),
  });

  if (refused !== undefined) {
    const text = t('wake.outOfRange', {
      time: clock(refused),
      earliest: clock(EARLIEST_WAKE),
      latest: clock(LATEST_WAKE),
    });
    return <Note isError text={text} action={planFrom(nearestAcceptedWake(refused))} />;
  }
  if (hasEarlyNight(plan)) {
    const text = t('note.earlyNight', { time: clock(plan.bedtime) });
    return <Note text={text} action={planFrom(GENTLER_WAKE)} />;
  }
  const text = capNote(words, plan);
  return text ? <Note text={text} /> : null;
};
