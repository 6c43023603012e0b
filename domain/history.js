import { getDayRange } from './periods';

export const NO_FILTER = { from: null, to: null, wasteType: null };

export function isFiltered(filter) {
  return Object.values(filter).some((value) => value !== null);
}

/** Splits collections, newest first, into `{ from, to, collections }` for each local day. */
export function groupByDay(collections) {
  const days = [];
  for (const collection of collections) {
    const { capturedAt } = collection;
    if (days.length === 0 || capturedAt < days[days.length - 1].from) {
      days.push({ ...getDayRange(capturedAt, capturedAt), collections: [] });
    }
    days[days.length - 1].collections.push(collection);
  }
  return days;
}

/** Flattens the result of `groupByDay` into list items. `dayTotals` has one entry per day. */
export function createHistoryItems(days, dayTotals) {
  return days.flatMap(({ from: dayStart, collections }, dayIndex) => {
    const { totalKg, totalPoints } = dayTotals[dayIndex];
    return [
      { type: 'day', key: `day-${dayStart}`, dayStart, totalKg, totalPoints },
      ...collections.map((collection, index) => ({
        type: 'collection',
        key: collection.id,
        collection,
        isFirst: index === 0,
        isLast: index === collections.length - 1,
      })),
    ];
  });
}
