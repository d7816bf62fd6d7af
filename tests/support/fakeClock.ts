import { parseISO } from 'date-fns/parseISO';

import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  setTime: (time: string) => void;
}

/** `time` is ISO 8601, in the device timezone unless it has an offset. */
export function createFakeClock(time: string): FakeClock {
  let currentTime = parseISO(time);
  return {
    getCurrentTime: () => new Date(currentTime),
    setTime(newTime) {
      currentTime = parseISO(newTime);
    },
  };
}
