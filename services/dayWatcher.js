import { event } from '@legendapp/state';

import { getDayStart } from '../domain/periods';

/** No platform event reports a new time zone to JavaScript, so the day is also polled. */
const POLL_INTERVAL_MS = 60_000;

/** Fires `changed` at midnight, and when a change of time zone or clock moves the current day. */
export function createDayWatcher({ clock, connectivity }) {
  const changed = event();
  let dayStart = getDayStart(clock.getTime());
  let timer;
  let unsubscribers = [];

  function checkDay() {
    const now = clock.getTime();
    clearTimeout(timer);
    timer = setTimeout(checkDay, Math.min(getDayStart(now, 1) - now, POLL_INTERVAL_MS));
    if (getDayStart(now) === dayStart) return;
    dayStart = getDayStart(now);
    changed.fire();
  }

  return {
    changed,

    start() {
      unsubscribers = [clock.offsetMs$, connectivity.isForeground$].map((value$) =>
        value$.onChange(checkDay),
      );
      checkDay();
    },

    stop() {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
