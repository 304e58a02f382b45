import fc from 'fast-check';

import {
  families,
  isHandsFullAt,
  planOf,
  runsOf,
  sharedRestByMinute,
  times,
} from '../../test/plans';
import { moveRest } from './dayPlan';
import { suggestMoreRest } from './moreRest';

const longest = (plans) =>
  Math.max(0, ...sharedRestByMinute(plans).map((run) => run.end - run.start));

/** Every day that the rules allow a child, with the shift that gives it. */
const allowedDays = (plan) => {
  const days = [{ plan, shift: 0 }];
  if (plan.stage.id < 3) return days;
  plan.rests.forEach((rest, index) => {
    const before = rest.start - (plan.rests[index - 1]?.end ?? plan.wake);
    const after = (plan.rests[index + 1]?.start ?? plan.bedtime) - rest.end;
    for (let shift = -30; shift <= 30; shift += 5) {
      if (shift && Math.abs(shift) * 5 <= Math.min(before, after)) {
        days.push({ plan: moveRest(plan, index, shift), shift });
      }
    }
  });
  return days;
};

const longestOverlap = (choice) =>
  Math.max(
    0,
    ...choice
      .map(({ plan }) => plan.rests)
      .reduce((shared, rests) =>
        shared.flatMap((a) =>
          rests.map((b) => ({ start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) })),
        ),
      )
      .map((span) => span.end - span.start),
  );

const costOf = (plans, shifts) => [
  shifts.filter(Boolean).length,
  runsOf((at) => isHandsFullAt(plans, at)).reduce((sum, run) => sum + run.end - run.start, 0),
  shifts.reduce((sum, shift) => sum + Math.abs(shift), 0),
];

test('for 2 or 3 children it is as good as trying every combination', () => {
  let suggested = 0;
  fc.assert(
    fc.property(families(2, 3), (plans) => {
      const choices = plans
        .map(allowedDays)
        .reduce((all, days) => all.flatMap((others) => days.map((day) => [...others, day])), [[]]);
      const lengths = choices.map(longestOverlap);
      const least = Math.max(longest(plans) + 15, Math.max(...lengths) - 10);
      const [best] = choices
        .filter((_, at) => lengths[at] >= least)
        .map((choice) =>
          costOf(
            choice.map((day) => day.plan),
            choice.map((day) => day.shift),
          ),
        )
        .sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2]);

      const suggestion = suggestMoreRest(plans);
      if (!best) return expect(suggestion).toBeNull();
      suggested++;
      const shifts = suggestion.moves.map(({ from, to }) => to.start - from.start);
      expect(costOf(suggestion.plans, shifts)).toEqual(best);
      expect(longest(suggestion.plans)).toBeGreaterThanOrEqual(least);
    }),
    { numRuns: 200 },
  );
  expect(suggested).toBeGreaterThan(50);
});

test('for up to 24 children every move is allowed and the gain is real', () => {
  let suggested = 0;
  fc.assert(
    fc.property(fc.oneof(families(2, 8), families(20, 24)), (plans) => {
      const suggestion = suggestMoreRest(plans);
      if (!suggestion) return;
      suggested++;
      plans.forEach((plan, at) => {
        expect(allowedDays(plan).map((day) => day.plan)).toContainEqual(suggestion.plans[at]);
        expect(suggestion.plans[at].bedtime).toBe(plan.bedtime);
      });
      expect(suggestion.window.end - suggestion.window.start).toBe(longest(suggestion.plans));
      expect(longest(suggestion.plans)).toBeGreaterThanOrEqual(longest(plans) + 15);
    }),
    { numRuns: 200 },
  );
  expect(suggested).toBeGreaterThan(40);
});

test('one move is preferred to two', () => {
  const { moves, window } = suggestMoreRest([planOf('a', 9, '07:00'), planOf('b', 9, '07:30')]);
  expect(moves).toHaveLength(1);
  expect(Math.abs(moves[0].to.start - moves[0].from.start)).toBe(20);
  expect(times(window)).toMatch(/^(13:00-14:50|12:40-14:30)$/);
});

test('twins on one wake time, and two newborns, get no suggestion', () => {
  expect(suggestMoreRest([planOf('a', 9, '07:00'), planOf('b', 9, '07:00')])).toBeNull();
  expect(suggestMoreRest([planOf('a', 1, '07:00'), planOf('b', 2, '07:40')])).toBeNull();
});
