import type { Block } from './blocks';
import type { DayPlan } from './dayPlan';
import { holds, lengthOf, type Span } from './spans';

/** A stretch in which the same children, two or more, need the carer. */
export interface ClashPart extends Span {
  childIds: string[];
}

export interface Clash extends Span {
  /** Hands full if a milk feed or a bedtime is in it; otherwise the children are side by side. */
  grade: 'handsFull' | 'together';
  parts: ClashPart[];
  blocks: Block[];
}

interface Overlap extends Span {
  blocks: Block[];
}

const fillsHands = ({ type }: Block): boolean => type === 'feed' || type === 'bedtime';

/** Cuts the day at every edge of a care block and keeps the pieces with two or more in them. */
const overlapsOf = (plans: readonly DayPlan[]): Overlap[] => {
  const care = plans.flatMap((plan) => plan.blocks.filter((block) => block.needsCarer));
  const edges = [...new Set(care.flatMap(({ start, end }) => [start, end]))].sort((a, b) => a - b);
  const overlaps: Overlap[] = [];
  edges.forEach((start, index) => {
    const blocks = care.filter((block) => holds(block, start));
    if (blocks.length > 1) overlaps.push({ start, end: edges[index + 1]!, blocks });
  });
  return overlaps;
};

const extend = (clash: Clash, { start, end, blocks }: Overlap): void => {
  const childIds = blocks.map((block) => block.childId);
  const part = clash.parts.at(-1);
  if (part?.childIds.join() === childIds.join()) part.end = end;
  else clash.parts.push({ start, end, childIds });
  clash.end = end;
  clash.blocks.push(...blocks.filter((block) => !clash.blocks.includes(block)));
  if (blocks.some(fillsHands)) clash.grade = 'handsFull';
};

/** Every overlap of care blocks, in time order. Overlaps that touch are one clash. */
export const findClashes = (plans: readonly DayPlan[]): Clash[] => {
  const clashes: Clash[] = [];
  for (const overlap of overlapsOf(plans)) {
    const { start, end } = overlap;
    if (clashes.at(-1)?.end !== start) {
      clashes.push({ start, end, grade: 'together', parts: [], blocks: [] });
    }
    extend(clashes.at(-1)!, overlap);
  }
  return clashes;
};

/** Minutes in which a feed or a bedtime overlaps another child's care. */
export const handsFullMinutes = (plans: readonly DayPlan[]): number =>
  overlapsOf(plans)
    .filter((overlap) => overlap.blocks.some(fillsHands))
    .reduce((sum, overlap) => sum + lengthOf(overlap), 0);
