import { restoreTimeZone, setTimeZone } from '../dev/testing/timeZone';
import {
  calculateChangePercent,
  getComparisonRange,
  getDayRange,
  getPresetRange,
  getStatsWeekRanges,
  getWeekStart,
} from './periods';

const parseLocalTime = (text) => new Date(text).getTime();
const parseLocalDay = (date) => parseLocalTime(`${date}T00:00`);
const WEDNESDAY = '2027-01-13T15:30';

afterEach(restoreTimeZone);

test('Sunday 23:59 and Monday 00:00 are in different weeks', () => {
  expect(getWeekStart(parseLocalTime('2027-01-10T23:59'))).toBe(parseLocalDay('2027-01-04'));
  expect(getWeekStart(parseLocalTime('2027-01-11T00:00'))).toBe(parseLocalDay('2027-01-11'));
});

test('a one-day range ends at the start of the next day', () => {
  expect(getDayRange(new Date(WEDNESDAY), new Date(WEDNESDAY))).toEqual({
    from: parseLocalDay('2027-01-13'),
    to: parseLocalDay('2027-01-14'),
  });
});

test('the days of a range can be given in either order', () => {
  const days = [parseLocalDay('2027-01-13'), parseLocalDay('2027-01-02')];

  expect(getDayRange(days[0], days[1])).toEqual(getDayRange(days[1], days[0]));
});

test('a day with no 00:00 runs from 01:00 to the next midnight', () => {
  setTimeZone('America/Santiago');
  const noon = Date.parse('2026-09-06T12:00-03:00');

  expect(getDayRange(noon, noon)).toEqual({
    from: Date.parse('2026-09-06T01:00-03:00'),
    to: Date.parse('2026-09-07T00:00-03:00'),
  });
});

test.each([
  ['today', '2027-01-13', '2027-01-14'],
  ['yesterday', '2027-01-12', '2027-01-13'],
  ['thisWeek', '2027-01-11', '2027-01-18'],
  ['lastWeek', '2027-01-04', '2027-01-11'],
  ['last30Days', '2026-12-15', '2027-01-14'],
])('the preset %s runs from %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, parseLocalTime(WEDNESDAY))).toEqual({
    from: parseLocalDay(from),
    to: parseLocalDay(to),
  });
});

test('the 8 weeks are contiguous across a change to summer time', () => {
  setTimeZone('America/Santiago');

  const ranges = getStatsWeekRanges(parseLocalTime('2026-09-30T12:00'));

  expect(ranges).toHaveLength(8);
  expect(ranges.slice(1).map(({ from }) => from)).toEqual(ranges.slice(0, -1).map(({ to }) => to));
});

test('the comparison covers the same elapsed part of the previous week', () => {
  expect(getComparisonRange(parseLocalTime(WEDNESDAY))).toEqual({
    from: parseLocalDay('2027-01-04'),
    to: parseLocalTime('2027-01-06T15:30') + 1,
  });
});

test.each([
  [112, 100, 12],
  [0, 100, -100],
  [99.9, 100, 0],
  [5, 0, null],
])('%d against %d is a change of %p percent', (current, previous, expected) => {
  expect(calculateChangePercent(current, previous)).toBe(expected);
});
