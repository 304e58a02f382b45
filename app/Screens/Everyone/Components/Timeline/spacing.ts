import { lengthOf, type Span } from '@Planning/spans';

/**
 * Where each item's mark goes, from items in time order. A fixed item keeps its span. Any other
 * gets `size` minutes around its middle, moved as little as keeps it clear of its neighbours.
 */
export const seatMarkers = <T extends Span>(
  items: readonly T[],
  isFixed: (item: T) => boolean,
  size: number,
  within: Span,
): Span[] => {
  let free = within.start;
  return items.map((item, index) => {
    const later = items.slice(index);
    const fixedAt = later.findIndex(isFixed);
    const latest =
      (later[fixedAt]?.start ?? within.end) - size * (fixedAt < 0 ? later.length : fixedAt);
    const start = Math.max(free, Math.min((item.start + item.end - size) / 2, latest));
    const seat = isFixed(item) ? item : { start, end: start + size };
    free = seat.end;
    return seat;
  });
};

/** The span grown towards `least` minutes, but never past halfway to its neighbours. */
export const reachOf = (
  span: Span,
  before: Span | undefined,
  after: Span | undefined,
  least: number,
): Span => {
  const missing = Math.max(0, least - lengthOf(span));
  const roomBefore = before ? (span.start - before.end) / 2 : Infinity;
  const roomAfter = after ? (after.start - span.end) / 2 : Infinity;
  const up = Math.min(roomBefore, Math.max(missing / 2, missing - roomAfter));
  return { start: span.start - up, end: span.end + Math.min(roomAfter, missing - up) };
};
