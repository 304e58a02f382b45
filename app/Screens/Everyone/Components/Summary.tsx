import type { FC } from 'react';

import { useCombinedDay } from '../hooks/useCombinedDay';
import { RestAnswer } from './RestAnswer';
import { SuggestionCard } from './SuggestionCard';
import { WakeTimes } from './WakeTimes';

/** The top of the page, which answers a new wake time at once. */
export const Summary: FC = () => {
  const { days, family, suggestion, shown, setPreviewing } = useCombinedDay();
  return (
    <>
      <RestAnswer family={family} />
      {suggestion && (
        <SuggestionCard
          suggestion={suggestion}
          isPreviewing={!!shown.preview}
          onToggle={() => setPreviewing(!shown.preview)}
        />
      )}
      <WakeTimes days={days} />
    </>
  );
};
