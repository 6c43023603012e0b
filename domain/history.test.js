import { restoreTimeZone, setTimeZone } from '../dev/testing/timeZone';
import { groupByDay } from './history';

afterEach(restoreTimeZone);

test('a day with no 00:00 is one group', () => {
  setTimeZone('America/Santiago');
  const collections = [
    '2026-09-07T00:00-03:00',
    '2026-09-06T23:59-03:00',
    '2026-09-06T01:00-03:00',
    '2026-09-05T23:59-04:00',
  ].map((time) => ({ capturedAt: Date.parse(time) }));

  expect(groupByDay(collections).map((day) => day.collections.length)).toEqual([1, 2, 1]);
});
