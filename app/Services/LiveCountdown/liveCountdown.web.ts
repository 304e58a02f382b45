import type { LiveCountdown } from './types';

/** A browser has no Lock Screen. */
export const liveCountdown: LiveCountdown = {
  isAllowed: () => false,
  start: () => Promise.reject(new Error('A browser has no live countdown')),
  end: () => Promise.resolve(),
  shown: () => [],
};
