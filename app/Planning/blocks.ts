import type { Span } from './spans';

export type BlockType = 'wake' | 'feed' | 'meal' | 'snack' | 'nap' | 'quiet' | 'bedtime';
export type MealName = 'breakfast' | 'lunch' | 'dinner';

export interface Block extends Span {
  childId: string;
  type: BlockType;
  needsCarer: boolean;
  optional: boolean;
  meal?: MealName;
}

export const CARE_MINUTES = { wake: 15, feed: 20, meal: 30, snack: 15, bedtime: 20 } as const;

export const isRest = (block: Block): boolean => !block.needsCarer;
