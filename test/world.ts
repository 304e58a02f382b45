import { createHousehold } from '@Services/Household/household';
import { createTimerMirror } from '@Services/Household/timerMirror';
import { createMemoryCountdown } from '@Services/LiveCountdown/memoryCountdown';
import { createMemoryAlert } from '@Services/NapAlert/memoryAlert';
import { createStore } from '@Services/Store/createStore';

import { sampleId, sampleShelf } from '../scripts/harness/sampleData';
import { wordsIn } from './words';

/** A phone in memory. Its shelf, Lock Screen and notifications outlive each launch of the app. */
export const createWorld = (sample, time = '2027-01-06T07:00:00Z') => {
  const disk = sampleShelf(sample);
  let ids = 1000;
  const guarded =
    (write) =>
    (...values) => {
      if (world.writesLeft-- <= 0) throw new Error('The disk is full');
      return write(...values);
    };

  const world = {
    time: Date.parse(time),
    writesLeft: Infinity,
    shelf: {
      ...disk,
      set: guarded(disk.set),
      remove: guarded(disk.remove),
      clearAll: guarded(disk.clearAll),
    },
    live: createMemoryCountdown(),
    alerts: createMemoryAlert(),
    words: wordsIn('en'),
    household: undefined,
    mirror: undefined,

    launch() {
      const services = {
        store: createStore(world.shelf),
        liveCountdown: world.live,
        napAlert: world.alerts,
        pdfExport: { share: async () => undefined, deleteFiles: () => undefined },
        readDeviceLocale: () => ({ tags: ['en-GB'], region: 'GB', use24h: true }),
        newId: () => sampleId(ids++),
        now: () => new Date(world.time),
      };
      world.household = createHousehold(services);
      const mirror = createTimerMirror(services, world.household);
      world.mirror = () => mirror(world.words);
      return world.mirror();
    },
  };
  return world;
};
