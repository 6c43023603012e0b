import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A range is `{ from, to }` in epoch milliseconds, `to` exclusive, null for an open end.
// Days follow the phone's time zone, and weeks start on Monday.

export const DATE_PRESETS = ['all', 'today', 'yesterday', 'thisWeek', 'lastWeek', 'last30Days'];
const STATS_WEEK_COUNT = 8;

/** Returns the start of the day `dayOffset` days after that of `time`; not always 00:00. */
export function getDayStart(time, dayOffset = 0) {
  return startOfDay(addDays(startOfDay(time), dayOffset)).getTime();
}

/** Returns the start of the week `weekOffset` weeks after the week of `time`. */
export function getWeekStart(time, weekOffset = 0) {
  return getDayStart(startOfISOWeek(time), weekOffset * 7);
}

/** Returns the range that covers the whole of both days, in whichever order they are given. */
export function getDayRange(firstDay, lastDay) {
  return {
    from: getDayStart(Math.min(firstDay, lastDay)),
    to: getDayStart(Math.max(firstDay, lastDay), 1),
  };
}

function getWeekRange(now, weekOffset) {
  return { from: getWeekStart(now, weekOffset), to: getWeekStart(now, weekOffset + 1) };
}

export function getPresetRange(preset, now) {
  switch (preset) {
    case 'all':
      return { from: null, to: null };
    case 'today':
      return getDayRange(now, now);
    case 'yesterday':
      return { from: getDayStart(now, -1), to: getDayStart(now) };
    case 'thisWeek':
      return getWeekRange(now, 0);
    case 'lastWeek':
      return getWeekRange(now, -1);
    case 'last30Days':
      return getDayRange(getDayStart(now, -29), now);
    default:
      throw new RangeError(`preset must be one of ${DATE_PRESETS.join(', ')}; got ${preset}`);
  }
}

/** Returns the ranges of the last STATS_WEEK_COUNT weeks, oldest first, the current one last. */
export function getStatsWeekRanges(now) {
  return Array.from({ length: STATS_WEEK_COUNT }, (_, index) =>
    getWeekRange(now, index + 1 - STATS_WEEK_COUNT),
  );
}

/** Returns the previous week up to and including the weekday and time of day of `now`. */
export function getComparisonRange(now) {
  return { from: getWeekStart(now, -1), to: addDays(now, -7).getTime() + 1 };
}

/** Returns the change from `previous` to `current` in whole percent, or null if `previous` is 0. */
export function calculateChangePercent(current, previous) {
  if (previous === 0) return null;
  // `|| 0` turns the -0 of a small decrease into 0.
  return Math.round(((current - previous) / previous) * 100) || 0;
}
