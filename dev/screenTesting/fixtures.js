import { START_TIME } from '../testing/testApp';

/** Returns a synced collection of 19 points as the phone stores it, with `fields` applied. */
export function createCollection(fields) {
  return {
    id: '9f3a21c7-0000-4000-8000-000000000001',
    recyclerId: 'ABCDEFGHIJKL',
    recyclerInitial: 'M',
    lines: [{ wasteType: 'plastic', weightKg: 2.5, grade: 'B', points: 19 }],
    totalKg: 2.5,
    totalPoints: 19,
    devicePoints: null,
    lat: 30.0444,
    lng: 31.2357,
    accuracyM: 8,
    capturedAt: START_TIME,
    status: 'synced',
    rejectCode: null,
    voidReason: null,
    isVoidPending: false,
    voidRefusalCode: null,
    ...fields,
  };
}

/** Returns a grade A line for the in-memory API's `addCollection`. */
export function createLine(wasteType, weightKg) {
  return { wasteType, weightKg, grade: 'A' };
}
