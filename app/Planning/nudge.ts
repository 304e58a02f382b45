import { covers, lengthOf, type Span } from './spans';

/** The place inside `free` and `bounds` that is nearest to `wish`; the earlier on a tie. */
const nearestPlace = (wish: Span, free: readonly Span[], bounds: Span): Span | undefined => {
  const length = lengthOf(wish);
  let best: number | undefined;
  for (const gap of free) {
    const first = Math.max(gap.start, bounds.start);
    const last = Math.min(gap.end, bounds.end) - length;
    if (first > last) continue;
    const start = Math.min(Math.max(wish.start, first), last);
    if (best === undefined || Math.abs(start - wish.start) < Math.abs(best - wish.start)) {
      best = start;
    }
  }
  return best === undefined ? undefined : { start: best, end: best + length };
};

/** For each wish, the latest end that still leaves room for all that follow it. */
const latestEnds = (wishes: readonly Span[], free: readonly Span[]): number[] => {
  const ends: number[] = [];
  let limit = free.at(-1)!.end;
  for (const wish of [...wishes].reverse()) {
    const latest = { start: limit, end: limit + lengthOf(wish) };
    const place = nearestPlace(latest, free, { start: 0, end: limit });
    if (!place) throw new RangeError('The stage has more food than awake time');
    ends.unshift(place.end);
    limit = place.start;
  }
  return ends;
};

/**
 * Fits food into the free time, whole and in order. Food that already fits stays where it is,
 * unless that would leave other food no place at all.
 */
export const nudgeFood = (wishes: readonly Span[], free: readonly Span[]): Span[] => {
  const ends = latestEnds(wishes, free);
  const fits = wishes.map((wish) => free.some((gap) => covers(gap, wish)));
  let start = 0;
  return wishes.map((wish, index) => {
    const end = ends[index]!;
    const settled = fits[index] ? undefined : wishes.find((_, at) => at > index && fits[at]);
    const place =
      (settled && nearestPlace(wish, free, { start, end: Math.min(end, settled.start) })) ??
      nearestPlace(wish, free, { start, end })!;
    start = place.end;
    return place;
  });
};
