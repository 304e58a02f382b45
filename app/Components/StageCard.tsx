import { useLook } from '@Contexts/AppearanceProvider';
import { useWords } from '@Contexts/WordsProvider';
import type { IsoDate } from '@Planning/calendar';
import { nextStageDate, stageForAge } from '@Planning/stages';
import { ageText, stageExplanation, stageName, stageSummary } from '@Utils/dayWords';
import { type FC, memo } from 'react';

import { Card } from './Card';
import { Copy } from './Copy';

interface StageCardProps {
  birthDate: IsoDate;
  ageMonths: number;
  colorIndex: number;
  /** Leaves out the explanation and the next stage. */
  isBrief?: boolean;
}

const StageTile: FC<StageCardProps> = ({ birthDate, ageMonths, colorIndex, isBrief }) => {
  const words = useWords();
  const color = useLook().palette.swatches[colorIndex];
  const stage = stageForAge(ageMonths);
  const next = nextStageDate(birthDate, stage);
  return (
    <Card circles={color} style={{ borderColor: color }}>
      <Copy size="small" tone="muted">
        {ageText(words, ageMonths)}
      </Copy>
      <Copy level={2} size="heading">
        {stageName(words, stage)}
      </Copy>
      <Copy style={{ color }}>{stageSummary(words, stage)}</Copy>
      {!isBrief && <Copy face="regular">{stageExplanation(words, stage)}</Copy>}
      {!isBrief && next && (
        <Copy size="small" tone="muted">
          {words.t('stage.next', { date: words.date(next, 'year') })}
        </Copy>
      )}
    </Card>
  );
};

export const StageCard = memo(StageTile);
