/** Minutes of the day, half-open: spans that touch do not overlap. */
export interface Span {
  start: number;
  end: number;
}

export const lengthOf = (span: Span): number => span.end - span.start;

export const holds = (span: Span, minute: number): boolean =>
  span.start <= minute && minute < span.end;

export const covers = (outer: Span, inner: Span): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

export const byStart = (a: Span, b: Span): number => a.start - b.start;

/** The first of the longest. */
export const longestOf = <T extends Span>(spans: readonly T[]): T | undefined =>
  spans.reduce<T | undefined>(
    (best, span) => (best && lengthOf(best) >= lengthOf(span) ? best : span),
    undefined,
  );

/** What is left of `whole` without `taken`, which is in order and inside it. */
export const gapsIn = (whole: Span, taken: readonly Span[]): Span[] =>
  [whole.start, ...taken.map((span) => span.end)].map((start, index) => ({
    start,
    end: taken[index]?.start ?? whole.end,
  }));
