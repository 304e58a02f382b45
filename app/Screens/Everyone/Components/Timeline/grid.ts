import type { Span } from '@Planning/spans';

/** The timeline's measures, in points. A height is counted from midnight. */
export interface Grid {
  /** How much larger than normal the timeline is drawn. */
  zoom: number;
  fontSize: number;
  iconSize: number;
  minuteHeight: number;
  axisWidth: number;
  /** The strip at the right that holds the band's label and the clash markers. */
  railWidth: number;
  columnWidth: number;
  scrollsSideways: boolean;
}

/** Beyond this the agenda is the better view, and columns would leave no room for each other. */
const LARGEST_ZOOM = 1.5;
const MOST_FITTED_COLUMNS = 4;
const NARROWEST_COLUMN = 46;
const ROOMY_COLUMN = 74;

/** The space between a block and the side of its column. */
export const BLOCK_INSET = 3;

export const gridFor = (width: number, columns: number, textScale: number): Grid => {
  const zoom = Math.min(Math.max(textScale, 1), LARGEST_ZOOM);
  const axisWidth = Math.round(42 * zoom);
  const railWidth = Math.round(56 * zoom);
  const room = width - axisWidth - railWidth;
  const least = zoom * (columns > MOST_FITTED_COLUMNS ? ROOMY_COLUMN : NARROWEST_COLUMN);
  const scrollsSideways = room / columns < least;
  // Half a column at the edge shows that there are more.
  const inView = scrollsSideways ? Math.max(1, Math.floor(room / least - 0.5)) + 0.5 : columns;
  return {
    zoom,
    fontSize: 12 * zoom,
    iconSize: 14 * zoom,
    // Makes the shortest block, of 15 minutes, taller than its icon and label.
    minuteHeight: 1.3 * zoom,
    axisWidth,
    railWidth,
    columnWidth: Math.floor(room / inView),
    scrollsSideways,
  };
};

/** The stretch of the day that is drawn: the family's day with a little night at each end. */
export const drawnSpan = ({ start, end }: Span): Span => ({ start: start - 20, end: end + 20 });

export const hoursIn = ({ start, end }: Span): number[] => {
  const hours = [];
  // A label needs room above and below its line.
  for (let hour = Math.ceil((start + 8) / 60) * 60; hour <= end - 8; hour += 60) hours.push(hour);
  return hours;
};

/** One path of full-width strips. */
export const stripsPath = (spans: readonly Span[], width: number, { minuteHeight }: Grid): string =>
  spans
    .map(({ start, end }) => `M0 ${start * minuteHeight}h${width}V${end * minuteHeight}H0z`)
    .join('');
