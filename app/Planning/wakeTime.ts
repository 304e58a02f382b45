import { z } from 'zod/v3';

import type { DayPlan } from './dayPlan';

export const EARLIEST_WAKE = 5 * 60;
export const LATEST_WAKE = 9 * 60 + 30;
export const DEFAULT_WAKE = 7 * 60;
/** The earliest wake that keeps every stage's bedtime at 18:00 or later. */
export const GENTLER_WAKE = 6 * 60;
const EARLY_NIGHT = 18 * 60;
const HALF_DAY = 12 * 60;

const wakeSchema = z.number().int().min(EARLIEST_WAKE).max(LATEST_WAKE);

export const isAcceptedWake = (minute: number): boolean => wakeSchema.safeParse(minute).success;

/** What to offer for a refused time: its morning twin if AM and PM were mixed up, else a limit. */
export const nearestAcceptedWake = (minute: number): number =>
  isAcceptedWake(minute - HALF_DAY)
    ? minute - HALF_DAY
    : Math.min(Math.max(minute, EARLIEST_WAKE), LATEST_WAKE);

export const hasEarlyNight = (plan: DayPlan): boolean => plan.bedtime < EARLY_NIGHT;
