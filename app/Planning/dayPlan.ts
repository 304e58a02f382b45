import { type Block, type BlockType, CARE_MINUTES, type MealName } from './blocks';
import { nudgeFood } from './nudge';
import { layOutRests, type RestLayout } from './restLayout';
import { byStart, gapsIn, type Span } from './spans';
import type { Stage } from './stages';

export interface DayPlan extends RestLayout {
  childId: string;
  stage: Stage;
  wake: number;
  /** In time order, from Wake to Bedtime. */
  blocks: Block[];
}

const MEAL_NAMES: MealName[] = ['breakfast', 'lunch', 'dinner'];

/** The stage's food, less one last feed for each nap that the cap dropped. */
const foodOf = (stage: Stage, droppedRests: number): Stage['feedsOrMeals'] => {
  const feeds = stage.feedsOrMeals.filter(({ type }) => type === 'feed');
  const dropped = droppedRests ? feeds.slice(-droppedRests) : [];
  return stage.feedsOrMeals.filter((food) => !dropped.includes(food));
};

const fillDay = (outline: Omit<DayPlan, 'blocks'>): DayPlan => {
  const { childId, stage, wake, rests, bedtime } = outline;
  const block = (type: BlockType, { start, end }: Span, meal?: MealName): Block => ({
    childId,
    type,
    start,
    end,
    needsCarer: type !== 'nap' && type !== 'quiet',
    optional: type === 'nap' && stage.napOptional,
    meal,
  });

  const up = { start: wake + CARE_MINUTES.wake, end: bedtime - CARE_MINUTES.bedtime };
  const food = foodOf(stage, outline.droppedRests);
  const places = nudgeFood(
    food.map(({ type, offsetFromWakeMin: offset }) => ({
      start: wake + offset,
      end: wake + offset + CARE_MINUTES[type],
    })),
    gapsIn(up, rests),
  );
  const meals = MEAL_NAMES.slice(-food.filter(({ type }) => type === 'meal').length);

  const blocks = [
    block('wake', { start: wake, end: up.start }),
    ...rests.map((rest, index) => block(index < stage.napCount ? 'nap' : 'quiet', rest)),
    ...food.map(({ type }, index) =>
      block(type, places[index]!, type === 'meal' ? meals.shift() : undefined),
    ),
    block('bedtime', { start: up.end, end: bedtime }),
  ];
  return { ...outline, blocks: blocks.sort(byStart) };
};

export const planDay = (childId: string, stage: Stage, wake: number): DayPlan =>
  fillDay({ childId, stage, wake, ...layOutRests(stage, wake) });

/** The same day with one rest moved. Its length and bedtime stay, and food is nudged again. */
export const moveRest = (plan: DayPlan, restIndex: number, shift: number): DayPlan =>
  fillDay({
    ...plan,
    rests: plan.rests.map((rest, index) =>
      index === restIndex ? { start: rest.start + shift, end: rest.end + shift } : rest,
    ),
  });

/** One before each rest, and the last before lights out. */
export const awakeWindowsOf = (plan: DayPlan): Span[] =>
  gapsIn({ start: plan.wake, end: plan.bedtime }, plan.rests);
