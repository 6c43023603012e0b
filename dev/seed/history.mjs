import { randomUUID } from 'node:crypto';

import { addMinutes, setHours, startOfDay, subDays } from 'date-fns';

import { GRADES, WASTE_TYPES } from '../../domain/limits.js';

const DAY_COUNT = 8 * 7;
const SHIFT_START_HOUR = 8;
const MINUTES_BETWEEN_COLLECTIONS = 47;

/** Selects an item by an index that wraps around. */
const getCyclicItem = (items, index) => items[index % items.length];

function createLine(index) {
  return {
    wasteType: getCyclicItem([...WASTE_TYPES, 'plastic', 'paper', 'plastic'], index),
    weightKg: (5 + ((index * 37) % 113)) / 10,
    grade: getCyclicItem([...GRADES, 'A', 'B'], index),
  };
}

function createCollection(capturedAt, index, recyclers) {
  const lineCount = getCyclicItem([1, 1, 2, 1, 3], index);
  const hasLocation = index % 11 !== 0;
  return {
    id: randomUUID(),
    recyclerId: getCyclicItem(recyclers, index).id,
    capturedAt: capturedAt.toISOString(),
    lines: Array.from({ length: lineCount }, (_, lineIndex) => createLine(index + lineIndex)),
    ...(hasLocation && { lat: 30.0444, lng: 31.2357, accuracyM: 6 + (index % 20) }),
  };
}

function getCaptureTimes(daysAgo) {
  const shiftStart = setHours(startOfDay(subDays(new Date(), daysAgo)), SHIFT_START_HOUR);
  const collectionCount = 3 + ((daysAgo * daysAgo) % 9);
  return Array.from({ length: collectionCount }, (_, index) =>
    addMinutes(shiftStart, index * MINUTES_BETWEEN_COLLECTIONS + (daysAgo % 13)),
  );
}

/** Returns collection inputs for the 8 weeks up to now, oldest first. */
export function createHistory(recyclers) {
  // Leaves out the last minutes, so that no new collection is a duplicate of a seeded one.
  const latestTime = addMinutes(new Date(), -5);
  return Array.from({ length: DAY_COUNT }, (_, index) => DAY_COUNT - 1 - index)
    .flatMap(getCaptureTimes)
    .filter((capturedAt) => capturedAt < latestTime)
    .map((capturedAt, index) => createCollection(capturedAt, index, recyclers));
}
