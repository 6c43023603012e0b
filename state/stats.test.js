import {
  advanceTime,
  DAY_MS,
  DEFAULT_LINE,
  HOUR_MS,
  MINUTE_MS,
  START_TIME,
  startTestApp,
} from '../dev/testing/testApp';
import { restoreTimeZone, setTimeZone } from '../dev/testing/timeZone';

const ZERO_TOTALS = { collectionCount: 0, totalKg: 0, totalPoints: 0 };
const WEEK_MS = 7 * DAY_MS;

let app;
afterEach(async () => {
  await app.stores.stop();
  restoreTimeZone();
});

const getStats = () => app.getState('stats');

/** Opens Stats with one collection of 2.5 kg and 19 points at each of `captureTimes`. */
async function openStats({ captureTimes = [], startTime } = {}) {
  app = await startTestApp({ startTime });
  captureTimes.forEach((capturedAt) => app.addServerCollection({ capturedAt }));
  await app.signIn();
  app.stores.stats.subscribe();
  await advanceTime();
}

test('a new agent has zeros', async () => {
  await openStats();

  expect(getStats()).toMatchObject({
    status: 'ready',
    today: ZERO_TOTALS,
    week: ZERO_TOTALS,
    kgByWasteType: { plastic: 0, paper: 0, metal: 0, glass: 0 },
    comparison: { currentKg: 0, previousKg: 0, changePercent: null },
  });
});

test('today and the week count synced and queued collections', async () => {
  await openStats({ captureTimes: [START_TIME - HOUR_MS, START_TIME - DAY_MS] });

  await app.queueCollections(1);

  expect(getStats()).toMatchObject({
    today: { collectionCount: 2, totalKg: 5, totalPoints: 38 },
    week: { collectionCount: 3, totalKg: 7.5, totalPoints: 57 },
  });
});

test('voided and rejected collections are excluded', async () => {
  await openStats();
  const { id } = await app.recordCollection();

  await app.stores.detail.voidCollection(id, 'Wrong weight');
  await app.recordCollection({ recyclerId: 'ZZZZZZZZZZZZ' });

  expect(getStats().week).toEqual(ZERO_TOTALS);
});

test('weights are summed per waste type without floating-point error', async () => {
  await openStats();
  const createLine = (wasteType, weightText) => ({ ...DEFAULT_LINE, wasteType, weightText });

  await app.recordCollection({ lines: [createLine('paper', '0.1'), createLine('metal', '4')] });
  await app.recordCollection({ lines: [createLine('paper', '0.2')] });

  expect(getStats().kgByWasteType).toEqual({ plastic: 0, paper: 0.3, metal: 4, glass: 0 });
});

test('the series has 8 weeks, oldest first', async () => {
  await openStats({ captureTimes: [8, 7, 1, 1].map((weeks) => START_TIME - weeks * WEEK_MS) });

  expect(getStats().weeks.map(({ totalKg }) => totalKg)).toEqual([2.5, 0, 0, 0, 0, 0, 5, 0]);
});

test('the comparison ignores the part of last week that has not elapsed yet', async () => {
  const ages = [HOUR_MS, 2 * HOUR_MS, WEEK_MS + HOUR_MS, WEEK_MS - HOUR_MS];

  await openStats({ captureTimes: ages.map((ageMs) => START_TIME - ageMs) });

  expect(getStats().comparison).toEqual({ currentKg: 5, previousKg: 2.5, changePercent: 100 });
});

test('today and the week roll over at midnight on Sunday', async () => {
  const startTime = new Date(2027, 0, 10, 23, 59, 30).getTime();
  await openStats({ startTime, captureTimes: [startTime] });
  expect(getStats().week.collectionCount).toBe(1);

  await advanceTime(MINUTE_MS / 2);

  expect(getStats()).toMatchObject({ today: ZERO_TOTALS, week: ZERO_TOTALS });
});

test('today follows a change of time zone on the return to the foreground', async () => {
  setTimeZone('UTC');
  const startTime = Date.parse('2027-01-13T23:00Z');
  await openStats({ startTime, captureTimes: [startTime - 2 * HOUR_MS] });
  await app.setOnline(false);
  app.controls.setForeground(false);
  expect(getStats().today.collectionCount).toBe(1);

  setTimeZone('Africa/Cairo');
  app.controls.setForeground(true);
  await advanceTime();

  expect(getStats().today).toEqual(ZERO_TOTALS);
});

test('subscribeToday follows only the totals of today', async () => {
  app = await startTestApp();
  await app.signIn();
  app.stores.stats.subscribeToday();

  await app.recordCollection();

  expect(getStats()).toMatchObject({ today: { totalPoints: 19 }, week: ZERO_TOTALS });
});

test('a failed read is reported', async () => {
  await openStats();
  app.database.failStatements(/SELECT/);

  await app.stores.stats.reload();

  expect(getStats().status).toBe('failed');
});
