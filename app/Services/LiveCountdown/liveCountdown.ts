import { napCountdown } from '../../../modules/nap-countdown';
import type { LiveCountdown } from './types';

export const liveCountdown: LiveCountdown = {
  isAllowed: () => napCountdown.isAllowed(),
  start: (targetAt, childName, text) =>
    napCountdown.start({
      targetMs: targetAt.getTime(),
      childName,
      targetText: text.target,
      finishedText: text.finished,
      channelName: text.channel,
    }),
  end: (id) => napCountdown.end(id),
  shown: () => napCountdown.shown(),
};
