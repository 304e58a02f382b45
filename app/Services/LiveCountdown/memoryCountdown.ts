import type { CountdownText, LiveCountdown } from './types';

export interface MemoryCountdown extends LiveCountdown {
  sessions: Map<string, { targetAt: Date; childName: string; text: CountdownText }>;
}

export const createMemoryCountdown = (): MemoryCountdown => {
  const sessions: MemoryCountdown['sessions'] = new Map();
  let started = 0;
  return {
    sessions,
    isAllowed: () => true,
    start: async (targetAt, childName, text) => {
      const id = `live-${++started}`;
      sessions.set(id, { targetAt, childName, text });
      return id;
    },
    end: async (id) => void sessions.delete(id),
    shown: () => [...sessions.keys()],
  };
};
