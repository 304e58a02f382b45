import { localMinuteOf } from '@Planning/calendar';
import type { Words } from '@Utils/words';

import { keepCountdowns } from '../LiveCountdown/countdownKeeper';
import { keepAlerts } from '../NapAlert/alertKeeper';
import type { Services } from '../services';
import type { Household } from './household';

/** Makes the Lock Screen and the notifications match the household's timers, in these words. */
export type TimerMirror = (words: Words) => Promise<void>;

export const createTimerMirror = (services: Services, household: Household): TimerMirror => {
  const matchCountdowns = keepCountdowns(services.liveCountdown, household.noteLiveCountdown);
  const matchAlerts = keepAlerts(services.napAlert);

  return async ({ t, clock }) => {
    const { children, timers } = household.getState();
    const running = children.flatMap(({ id: childId, name }) => {
      const session = timers[childId];
      if (session?.state !== 'running') return [];
      const at = new Date(session.targetAt);
      return { childId, name, at, time: clock(localMinuteOf(at)), id: session.liveActivityId };
    });

    await Promise.all([
      matchCountdowns(
        running.map(({ childId, name, at, time, id }) => ({
          childId,
          childName: name,
          targetAt: at,
          knownId: id,
          text: {
            target: t('timer.napAt', { time }),
            finished: t('timer.napTime'),
            channel: t('timer.title'),
          },
        })),
      ),
      matchAlerts(
        running.map(({ childId, name, at, time }) => ({
          childId,
          at,
          title: t('timer.alertTitle', { name }),
          body: t('timer.alertBody', { time }),
          channel: t('timer.napTime'),
        })),
        Object.keys(timers).filter((childId) => timers[childId]?.state === 'finished'),
      ),
    ]);
  };
};
