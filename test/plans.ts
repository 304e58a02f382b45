import { fromHhMm, toHhMm } from '@Planning/calendar';
import { planDay } from '@Planning/dayPlan';
import { STAGES } from '@Planning/stages';
import fc from 'fast-check';

export const stage = (id) => STAGES[id - 1];

export const planOf = (id, stageId, wake) => planDay(id, stage(stageId), fromHhMm(wake));

export const times = ({ start, end }) => `${toHhMm(start)}-${toHhMm(end)}`;

export const outline = (plan) =>
  plan.blocks.map((block) => `${block.meal ?? block.type} ${times(block)}`);

/** Families of any ages, and families close in age and wake time, who share more rest. */
export const families = (minLength, maxLength) =>
  fc
    .oneof(
      ...[
        [1, 12, 300, 570],
        [3, 12, 390, 450],
        [7, 12, 380, 470],
      ].map(([fromStage, toStage, fromWake, toWake]) =>
        fc.array(
          fc.tuple(
            fc.integer({ min: fromStage, max: toStage }),
            fc.integer({ min: fromWake, max: toWake }),
          ),
          { minLength, maxLength },
        ),
      ),
    )
    .map((children) => children.map(([id, wake], index) => planDay(`c${index}`, stage(id), wake)));

export const blockAt = (plan, minute) =>
  plan.blocks.find((block) => block.start <= minute && minute < block.end);

/** The runs of minutes for which `isOn` holds, found one minute at a time. */
export const runsOf = (isOn) => {
  const runs = [];
  for (let minute = 240; minute < 1320; minute++) {
    if (!isOn(minute)) continue;
    if (runs.at(-1)?.end === minute) runs.at(-1).end++;
    else runs.push({ start: minute, end: minute + 1 });
  }
  return runs;
};

export const sharedRestByMinute = (plans) =>
  runsOf((minute) => plans.every((plan) => blockAt(plan, minute)?.needsCarer === false)).filter(
    (run) => run.end - run.start >= 15,
  );

export const careAt = (plans, minute) =>
  plans.map((plan) => blockAt(plan, minute)).filter((block) => block?.needsCarer);

export const isHandsFullAt = (plans, minute) => {
  const care = careAt(plans, minute);
  return care.length > 1 && care.some(({ type }) => type === 'feed' || type === 'bedtime');
};
