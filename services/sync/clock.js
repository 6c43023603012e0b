import { observable } from '@legendapp/state';

import { catchErrorCode } from '../errors';

const WRONG_CLOCK_OFFSET_MS = 5 * 60 * 1000;
const DATE_HEADER_RESOLUTION_MS = 1000;

export function isOffsetExcessive(offsetMs) {
  return Math.abs(offsetMs) > WRONG_CLOCK_OFFSET_MS;
}

/**
 * The server read its clock between `sentAt` and `receivedAt`, which bounds the offset. An offset
 * within those bounds is kept, so neither latency nor a suspended app changes it. Otherwise the
 * result is the value within them that is nearest to 0.
 */
function estimateOffset(currentOffsetMs, { serverTime, sentAt, receivedAt }) {
  const minOffsetMs = serverTime - receivedAt;
  const maxOffsetMs = serverTime + DATE_HEADER_RESOLUTION_MS - Math.min(sentAt, receivedAt);
  if (currentOffsetMs >= minOffsetMs && currentOffsetMs <= maxOffsetMs) return currentOffsetMs;
  return Math.min(Math.max(0, minOffsetMs), maxOffsetMs);
}

/** The phone's clock, corrected by the Date header of the API's responses. */
export function createClock(settings) {
  const offsetMs$ = observable(0);
  let lastServerTime = null;

  return {
    offsetMs$,

    getTime: () => Date.now() + offsetMs$.peek(),

    /** The Date header of the latest response. Unlike `getTime()`, it is never in the future. */
    getLastServerTime: () => lastServerTime,

    async restoreOffset() {
      offsetMs$.set((await settings.getValue('clockOffsetMs')) ?? 0);
    },

    recordServerTime(sample) {
      lastServerTime = sample.serverTime;
      const offsetMs = estimateOffset(offsetMs$.peek(), sample);
      if (offsetMs === offsetMs$.peek()) return;
      offsetMs$.set(offsetMs);
      catchErrorCode(() => settings.setValue('clockOffsetMs', offsetMs));
    },
  };
}
