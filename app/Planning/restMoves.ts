import { awakeWindowsOf, type DayPlan } from './dayPlan';
import { lengthOf, type Span } from './spans';
import { isRoughRhythm } from './stages';

const STEP = 5;
const LARGEST_SHIFT = 30;
const LARGEST_SHARE_OF_WINDOW = 0.2;

/** Where one of a child's rests could lie. A shift of 0 is where it lies now. */
export interface RestPlace extends Span {
  restIndex: number;
  shift: number;
}

/** Every allowed place of every rest; for each rest the smallest shifts come first. */
export const restPlacesOf = (plan: DayPlan): RestPlace[] => {
  const awake = awakeWindowsOf(plan).map(lengthOf);
  return plan.rests.flatMap(({ start, end }, restIndex) => {
    const shorterWindow = Math.min(awake[restIndex]!, awake[restIndex + 1]!);
    const limit = isRoughRhythm(plan.stage)
      ? 0
      : Math.min(LARGEST_SHIFT, shorterWindow * LARGEST_SHARE_OF_WINDOW);
    const shifts = [0];
    for (let size = STEP; size <= limit; size += STEP) shifts.push(size, -size);
    return shifts.map((shift) => ({ restIndex, shift, start: start + shift, end: end + shift }));
  });
};
