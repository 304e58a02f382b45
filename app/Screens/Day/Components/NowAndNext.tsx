import { Card } from '@Components/Card';
import { Copy } from '@Components/Copy';
import { useLook } from '@Contexts/AppearanceProvider';
import { useMinuteOfDay } from '@Contexts/ClockProvider';
import { useWords } from '@Contexts/WordsProvider';
import { isRest } from '@Planning/blocks';
import type { DayPlan } from '@Planning/dayPlan';
import { momentIn } from '@Planning/moment';
import { blockName } from '@Utils/dayWords';
import type { Words } from '@Utils/words';
import type { FC } from 'react';

interface NowAndNextProps {
  plan: DayPlan;
}

type Lines = [lead: string | undefined, headline: string, after: string | undefined];

/** What is on or next, and after it the block that a parent plans around: the next sleep. */
const linesFor = (words: Words, { blocks }: DayPlan, minute: number): Lines => {
  const { t, clock, length } = words;
  const { current, next } = momentIn(blocks, minute);
  const main = current ?? next;
  if (!main) return [undefined, t('day.over'), t('day.overBody')];

  const timed = (block: typeof main): string =>
    t('day.blockAt', { block: blockName(words, block), time: clock(block.start) });
  const later = blocks.filter((block) => block.start > main.start);
  const then = isRest(main) ? later[0] : (later.find(isRest) ?? later.at(-1));
  const after = then && t('day.later', { block: timed(then) });

  return current
    ? [t('day.nowUntil', { time: clock(main.end) }), blockName(words, main), after]
    : [t('day.nextIn', { length: length(main.start - minute) }), timed(main), after];
};

export const NowAndNext: FC<NowAndNextProps> = ({ plan }) => {
  const [lead, headline, after] = linesFor(useWords(), plan, useMinuteOfDay());
  return (
    <Card accessible ground="button" circles={useLook().palette.onButton}>
      {lead && <Copy tone="onButton">{lead}</Copy>}
      <Copy size="title" face="strong" tone="onButton">
        {headline}
      </Copy>
      {after && (
        <Copy face="regular" tone="onButton">
          {after}
        </Copy>
      )}
    </Card>
  );
};
