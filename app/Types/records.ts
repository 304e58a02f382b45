import type { IsoDate } from '@Planning/calendar';

export interface DayEntry {
  id: string;
  childId: string;
  date: IsoDate;
  /** `HH:mm` */
  wakeTime: string;
  updatedAt: string;
}

export interface Settings {
  /** Null follows the device. */
  language: string | null;
  use24h: boolean;
}

export type RecordKind = 'child' | 'wake' | 'timer' | 'settings';
