import type { TextKey } from '@Locales/translation';
import { type Block, isRest } from '@Planning/blocks';
import type { DayPlan } from '@Planning/dayPlan';
import { lengthOf } from '@Planning/spans';
import { isRoughRhythm, type Stage } from '@Planning/stages';

import { withCommas } from './sentence';
import type { Words } from './words';

export const blockName = ({ t }: Words, block: Block): string =>
  t(`block.${block.meal ?? block.type}`);

/** What a block has to say besides its name and times. */
export const blockDetail = (words: Words, block: Block): string =>
  withCommas(
    isRest(block) && words.length(lengthOf(block)),
    block.optional && words.t('block.optional'),
    block.type === 'bedtime' && words.t('block.lightsOut', { time: words.clock(block.end) }),
  );

export const spokenBlock = (words: Words, block: Block): string =>
  withCommas(blockName(words, block), words.spokenRange(block), blockDetail(words, block));

export const ageText = ({ t }: Words, months: number): string => {
  if (months === 0) return t('age.underOneMonth');
  if (months < 24) return t('age.months', { count: months });
  const years = t('age.years', { count: Math.floor(months / 12) });
  return months % 12 ? `${years} ${t('age.months', { count: months % 12 })}` : years;
};

const napsText = ({ t }: Words, stage: Stage): string => {
  if (stage.id === 1) return t('stage.newbornNaps');
  if (stage.napOptional) return t('stage.optionalNap');
  return stage.napCount ? t('stage.naps', { count: stage.napCount }) : t('stage.noNap');
};

/** "Stage 8 · 1 nap" */
export const stageSummary = (words: Words, stage: Stage): string =>
  `${words.t('stage.number', { id: stage.id })} · ${napsText(words, stage)}`;

type StageKey = Extract<TextKey, `stage.${number}.${string}`>;

export const stageName = ({ t }: Words, stage: Stage): string =>
  t(`stage.${stage.id}.name` as StageKey);

export const stageExplanation = ({ t }: Words, stage: Stage): string =>
  t(stage.explanationKey as StageKey);

/** What anyone who follows this stage's plan should know. */
export const stageAdvice = ({ t }: Words, stage: Stage): string | undefined => {
  if (isRoughRhythm(stage)) return t('note.roughRhythm');
  return stage.napOptional ? t('note.noNap') : undefined;
};

/** How the bedtime cap changed this day, if it did. */
export const capNote = ({ t, clock }: Words, plan: DayPlan): string =>
  [
    plan.droppedRests > 0 && t('note.droppedNap'),
    plan.isHeld && t('note.held', { time: clock(plan.bedtime) }),
  ]
    .filter(Boolean)
    .join(' ');
