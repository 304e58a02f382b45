import { type Block, isRest } from './blocks';
import { type Clash, findClashes } from './clashes';
import type { DayPlan } from './dayPlan';
import { findSharedRest, type RestWindow, type SharedRest } from './sharedRest';
import { byStart, holds, type Span } from './spans';

/** Runs from the earliest wake to the latest bedtime, when everyone is in bed. */
export interface FamilyDay extends Span, SharedRest {
  plans: readonly DayPlan[];
  clashes: Clash[];
}

export const combineDays = (plans: readonly DayPlan[]): FamilyDay => ({
  plans,
  start: Math.min(...plans.map((plan) => plan.wake)),
  end: Math.max(...plans.map((plan) => plan.bedtime)),
  clashes: findClashes(plans),
  ...findSharedRest(plans),
});

/** Twins on one wake time clash on every care block, which is the best day that they can have. */
export const isInStep = ({ plans }: FamilyDay): boolean =>
  plans.every(({ stage, wake }) => stage === plans[0]?.stage && wake === plans[0].wake);

export type AgendaItem = Span & { key: string } & (
    | { kind: 'window'; window: RestWindow }
    | { kind: 'clash'; clash: Clash }
    | {
        kind: 'block';
        block: Block;
        /** For a nap: the other children who need the carer as it starts. */
        busyChildIds: string[];
      }
  );

/** The whole family's day in time order. A window or clash follows the blocks that start it. */
export const agendaOf = ({ plans, windows, clashes }: FamilyDay): AgendaItem[] => {
  const care = plans.flatMap((plan) => plan.blocks.filter((block) => !isRest(block)));
  const at = ({ start, end }: Span, key: string): Span & { key: string } => ({ start, end, key });
  const items: AgendaItem[] = [
    ...plans.flatMap((plan) =>
      plan.blocks.map((block, index) => ({
        ...at(block, `${plan.childId}:${index}`),
        kind: 'block' as const,
        block,
        busyChildIds:
          block.type === 'nap'
            ? care.filter((other) => holds(other, block.start)).map((other) => other.childId)
            : [],
      })),
    ),
    ...windows.map((window, index) => ({
      ...at(window, `window:${index}`),
      kind: 'window' as const,
      window,
    })),
    ...clashes.map((clash, index) => ({
      ...at(clash, `clash:${index}`),
      kind: 'clash' as const,
      clash,
    })),
  ];
  // The index keeps ties in this order on engines whose sort is not stable.
  return items
    .map((item, index) => ({ item, index }))
    .sort((a, b) => byStart(a.item, b.item) || a.index - b.index)
    .map(({ item }) => item);
};
