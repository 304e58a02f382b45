import { ExportButton } from '@Components/ExportButton';
import { Page } from '@Components/Page/Page';
import { SwitcherBar } from '@Components/Page/SwitcherBar';
import { Segments } from '@Components/Segments';
import { TodayLine } from '@Components/TodayLine';
import { useHousehold } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { createFamilyWords } from '@Utils/familyWords';
import { type FC, useMemo } from 'react';

import { useCombinedDay } from '../hooks/useCombinedDay';
import { FamilyWordsContext } from '../hooks/useFamilyWords';
import { useLeadingView } from '../hooks/useLeadingView';
import { Agenda } from './Agenda';
import { ClashList } from './ClashList';
import { FamilyDock } from './FamilyDock';
import { RestAnswer } from './RestAnswer';
import { SuggestionCard } from './SuggestionCard';
import { Legend } from './Timeline/Legend';
import { Timeline } from './Timeline/Timeline';
import { WakeTimes } from './WakeTimes';

export const CombinedDay: FC = () => {
  const words = useWords();
  const children = useHousehold((state) => state.children);
  const familyWords = useMemo(() => createFamilyWords(words, children), [words, children]);
  const { days, family, suggestion, preview, shown, agenda, selected, select, setPreviewing } =
    useCombinedDay();
  const [view, setView] = useLeadingView();

  const dock = (selected ?? preview) && (
    <FamilyDock
      selected={selected}
      preview={preview}
      onClose={() => (selected ? select(undefined) : setPreviewing(false))}
    />
  );

  return (
    <FamilyWordsContext value={familyWords}>
      <Page header={<SwitcherBar />} dock={dock}>
        <TodayLine />
        <RestAnswer family={family} />
        {suggestion && (
          <SuggestionCard
            suggestion={suggestion}
            isPreviewing={!!preview}
            onToggle={() => setPreviewing(!preview)}
          />
        )}
        <WakeTimes days={days} />
        <Segments
          role="tab"
          options={[
            { value: 'timeline', label: words.t('family.timeline') },
            { value: 'agenda', label: words.t('family.agenda') },
          ]}
          chosen={view}
          onChoose={setView}
        />
        {view === 'timeline' ? (
          <>
            <Timeline
              family={shown}
              agenda={agenda}
              preview={preview}
              selected={selected}
              onSelect={select}
            />
            <Legend
              hasOptionalNap={days.some((day) => day.plan.stage.napOptional)}
              isPreview={!!preview}
            />
            <ClashList clashes={shown.clashes} />
          </>
        ) : (
          <Agenda items={agenda} />
        )}
        <ExportButton />
      </Page>
    </FamilyWordsContext>
  );
};
