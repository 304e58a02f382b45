import {
  fromHhMm,
  isIsoDate,
  type IsoDate,
  localDateOf,
  localInstant,
  localMinuteOf,
  toHhMm,
} from '@Planning/calendar';
import type { Words } from '@Utils/words';

import type { PickerFieldProps } from './types';

type Mode = PickerFieldProps['mode'];

const NOON = 12 * 60;

/** A date goes to the picker as local noon, which exists on every day in every zone. */
export const toPickerDate = (mode: Mode, value: string, today: IsoDate): Date =>
  mode === 'time' ? localInstant(today, fromHhMm(value)) : localInstant(value || today, NOON);

export const fromPickerDate = (mode: Mode, date: Date): string =>
  mode === 'time' ? toHhMm(localMinuteOf(date)) : localDateOf(date);

export const pickerText = (words: Words, mode: Mode, value: string): string => {
  if (mode === 'time') return words.clock(fromHhMm(value));
  return isIsoDate(value) ? words.date(value, 'year') : words.t('date.choose');
};
