import { Note } from '@Components/Note';
import { useHousehold } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { hasAwakeTimer } from '@Planning/awakeTimer';
import { dayOf } from '@Services/Household/state';
import { stageAdvice } from '@Utils/dayWords';
import type { FC } from 'react';

import { BlockList } from './BlockList';
import { NowAndNext } from './NowAndNext';
import { TimerEntry } from './TimerEntry';
import { WakeEditor } from './WakeEditor';

interface DayPlanViewProps {
  childId: string;
}

export const DayPlanView: FC<DayPlanViewProps> = ({ childId }) => {
  const words = useWords();
  const day = useHousehold((state) => dayOf(state, childId));
  if (!day) return null;

  const { plan } = day;
  const advice = stageAdvice(words, plan.stage);
  return (
    <>
      <WakeEditor day={day} />
      <NowAndNext plan={plan} />
      {hasAwakeTimer(plan.stage) && <TimerEntry childId={childId} stage={plan.stage} />}
      <BlockList plan={plan} />
      {advice && <Note text={advice} />}
    </>
  );
};
