import type { TimerSession } from '@Planning/awakeTimer';
import { fromHhMm, isIsoDate } from '@Planning/calendar';
import { type Child, SWATCH_COUNT } from '@Planning/child';
import { isAcceptedWake } from '@Planning/wakeTime';
import type { DayEntry, RecordKind, Settings } from '@Types/records';
import { z } from 'zod/v3';

export interface Codec<T> {
  kind: RecordKind;
  /** What could be read, and whether that was all of it. */
  decode(text: string): { value?: T; isWhole: boolean };
  encode(value: T): string;
}

const jsonCodec = <T>(kind: RecordKind, schema: z.ZodType<T>): Codec<T> => ({
  kind,
  encode: (value) => JSON.stringify(value),
  decode: (text) => {
    try {
      return { value: schema.parse(JSON.parse(text)), isWhole: true };
    } catch {
      return { isWhole: false };
    }
  },
});

const instant = z.string().datetime();

export const versionCodec = jsonCodec('settings', z.number().int().positive());

export const viewCodec = jsonCodec('settings', z.string());

export const settingsCodec = jsonCodec<Settings>(
  'settings',
  z.object({ language: z.string().nullable(), use24h: z.boolean() }),
);

const childSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  birthDate: z.string().refine(isIsoDate),
  colorIndex: z.number().int().nonnegative().lt(SWATCH_COUNT),
  sortOrder: z.number().int(),
  createdAt: instant,
});

export const childCodec = (childId: string): Codec<Child> =>
  jsonCodec(
    'child',
    childSchema.refine(({ id }) => id === childId),
  );

const timerSchema = z.object({
  childId: z.string(),
  startedAt: instant,
  targetAt: instant,
  state: z.enum(['running', 'finished', 'stopped']),
  liveActivityId: z.string().nullable(),
});

export const timerCodec = (childId: string): Codec<TimerSession> =>
  jsonCodec(
    'timer',
    timerSchema.refine((session) => session.childId === childId),
  );

const DAY_LINE = /^(\d{4}-\d\d-\d\d) (\d\d:[0-5]\d) (\S+) (\S+Z)$/;

/** A month of wake times, one day a line, so that a damaged line costs only its day. */
export const monthCodec = (childId: string): Codec<DayEntry[]> => ({
  kind: 'wake',
  encode: (entries) =>
    entries.map((day) => [day.date, day.wakeTime, day.id, day.updatedAt].join(' ')).join('\n'),
  decode: (text) => {
    const lines = text.split('\n');
    const entries = lines.flatMap((line) => {
      const [, date, wakeTime, id, updatedAt] = DAY_LINE.exec(line) ?? [];
      return date && wakeTime && id && updatedAt && isAcceptedWake(fromHhMm(wakeTime))
        ? { id, childId, date, wakeTime, updatedAt }
        : [];
    });
    return {
      value: entries.length > 0 ? entries : undefined,
      isWhole: entries.length === lines.length,
    };
  },
});
