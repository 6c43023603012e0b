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
import { getDayRange, getDayStart } from '../domain/periods';

let app;
beforeEach(async () => {
  app = await startTestApp();
});
afterEach(async () => {
  await app.stores.stop();
  restoreTimeZone();
});

const getHistory = () => app.getState('history');
const getDays = () => getHistory().items.filter((item) => item.type === 'day');
const getCollections = () => getHistory().items.flatMap((item) => item.collection ?? []);

async function openHistory() {
  await app.signIn();
  const unsubscribe = app.stores.history.subscribe();
  await advanceTime();
  return unsubscribe;
}

describe('the list', () => {
  test('is ready and empty for a new agent', async () => {
    await openHistory();

    expect(getHistory()).toMatchObject({ status: 'ready', items: [], downloadErrorCode: null });
  });

  test('is not shown as empty while the first download is running', async () => {
    app.server.injectFault({ type: 'hang', route: 'GET /collections', count: Infinity });

    await openHistory();

    expect(getHistory().status).toBe('loading');
  });

  test('has a header for each day and marks its first and last row', async () => {
    app.addServerHistory({ count: 3, intervalMs: 5 * HOUR_MS });

    await openHistory();

    expect(getHistory().items).toMatchObject([
      { type: 'day', dayStart: getDayStart(START_TIME), totalKg: 5, totalPoints: 38 },
      { type: 'collection', isFirst: true, isLast: false },
      { type: 'collection', isFirst: false, isLast: true },
      { type: 'day', dayStart: getDayStart(START_TIME, -1), totalKg: 2.5, totalPoints: 19 },
      { type: 'collection', isFirst: true, isLast: true },
    ]);
  });

  test('totals the whole day, not only the loaded page', async () => {
    app.addServerHistory({ count: 80, intervalMs: MINUTE_MS });

    await openHistory();

    expect(getCollections()).toHaveLength(50);
    expect(getDays()).toMatchObject([{ totalKg: 200 }]);
  });

  test('lists voided and rejected collections without counting them', async () => {
    app.addServerCollection({ voidReason: 'Wrong weight' });
    await openHistory();

    await app.recordCollection({ recyclerId: 'ZZZZZZZZZZZZ' });

    expect(getCollections()).toHaveLength(2);
    expect(getDays()).toMatchObject([{ totalKg: 0, totalPoints: 0 }]);
  });

  test('notifies observers of `items` when a row changes its status', async () => {
    await openHistory();
    await app.queueCollections(1);
    const listener = jest.fn();
    app.stores.history.state$.items.onChange(({ value }) => listener(value[1]?.collection.status));

    await app.setOnline(true);

    expect(listener).toHaveBeenCalledWith('synced');
  });

  test('follows no changes after unsubscribing', async () => {
    const unsubscribe = await openHistory();

    unsubscribe();
    await app.recordCollection();

    expect(getCollections()).toEqual([]);
  });

  test('keeps its loaded pages when a collection changes', async () => {
    app.addServerHistory({ count: 120, intervalMs: HOUR_MS });
    await openHistory();
    await app.stores.history.loadMore();

    await app.recordCollection();

    expect(getCollections()).toHaveLength(100);
  });

  test('regroups after a change of time zone', async () => {
    setTimeZone('UTC');
    app.addServerCollection({ capturedAt: Date.parse('2027-01-10T23:00Z') });
    app.addServerCollection({ capturedAt: Date.parse('2027-01-11T01:00Z') });
    await openHistory();
    expect(getDays()).toHaveLength(2);

    setTimeZone('Africa/Cairo');
    await advanceTime(MINUTE_MS);

    expect(getDays()).toHaveLength(1);
  });

  test('is failed, not empty, when the read fails', async () => {
    app.database.failStatements(/ORDER BY capturedAt/);

    await openHistory();

    expect(getHistory().status).toBe('failed');
  });

  test('recovers from a failed read on refresh', async () => {
    app.database.failStatements(/ORDER BY capturedAt/);
    await openHistory();
    app.database.failStatements(null);

    await app.stores.history.refresh();

    expect(getHistory()).toMatchObject({ status: 'ready', isRefreshing: false });
  });

  test('is cleared at sign-out', async () => {
    app.addServerCollection();
    await openHistory();

    await app.stores.session.signOut();

    expect(getHistory().items).toEqual([]);
  });
});

test('an export does not download again what the first download has stored', async () => {
  app.addServerHistory({ count: 700, intervalMs: 3 * HOUR_MS });
  app.server.setDelay(100);
  app.stores.history.subscribe();
  app.signIn();
  await advanceTime(MINUTE_MS);
  app.server.setDelay(0);
  const previousCount = app.server.getRequests('GET /collections').length;

  await app.stores.history.getExportCollections();

  expect(app.server.getRequests('GET /collections')).toHaveLength(previousCount + 1);
});

describe('filters', () => {
  test('one day includes 23:59 and excludes the next 00:00', async () => {
    const midnight = getDayStart(START_TIME);
    const { id } = app.addServerCollection({ capturedAt: midnight - 1 });
    app.addServerCollection({ capturedAt: midnight });
    await openHistory();

    await app.stores.history.setFilter(getDayRange(midnight - 1, midnight - 1));

    expect(getCollections()).toMatchObject([{ id }]);
  });

  test('a waste type keeps and totals the collections that contain it', async () => {
    await openHistory();
    await app.recordCollection();
    const lines = [DEFAULT_LINE, { ...DEFAULT_LINE, wasteType: 'glass' }];
    const { id } = await app.recordCollection({ lines });

    await app.stores.history.setFilter({ wasteType: 'glass' });

    expect(getCollections()).toMatchObject([{ id }]);
    expect(getDays()).toMatchObject([{ totalKg: 5 }]);
  });

  test('the last of two quick changes wins', async () => {
    app.addServerCollection();
    await openHistory();

    await Promise.all(
      ['plastic', 'glass'].map((wasteType) => app.stores.history.setFilter({ wasteType })),
    );

    expect(getHistory()).toMatchObject({ status: 'ready', items: [] });
  });
});

describe('with older collections only on the server', () => {
  const OLD_DAY = START_TIME - 400 * DAY_MS;

  beforeEach(async () => {
    app.addServerHistory({ count: 450, intervalMs: DAY_MS });
    await openHistory();
  });

  async function loadPages(pageCount) {
    for (let page = 0; page < pageCount; page += 1) await app.stores.history.loadMore();
  }

  test('scrolling downloads them', async () => {
    await loadPages(9);

    expect(getCollections()).toHaveLength(450);
  });

  test('a date filter downloads only its range', async () => {
    await app.stores.history.setFilter(getDayRange(OLD_DAY, OLD_DAY));

    expect(getCollections()).toMatchObject([{ capturedAt: OLD_DAY }]);
    expect(app.database.selectRows('SELECT id FROM collections')).toHaveLength(201);
  });

  test('a range downloaded for a filter leaves no gap in the full list', async () => {
    await app.stores.history.setFilter(getDayRange(OLD_DAY - 10 * DAY_MS, OLD_DAY));
    await app.stores.history.setFilter({ from: null, to: null });

    await loadPages(4);

    expect(getCollections().at(-1).capturedAt).toBe(START_TIME - 250 * DAY_MS);
  });

  test('scrolling offline keeps the list and reports the error', async () => {
    await app.setOnline(false);

    await loadPages(4);

    expect(getCollections()).toHaveLength(200);
    expect(getHistory()).toMatchObject({ downloadErrorCode: 'network', isLoadingMore: false });
  });

  test('reconnecting downloads the page that failed', async () => {
    await app.setOnline(false);
    await loadPages(4);

    await app.setOnline(true);

    expect(getCollections()).toHaveLength(250);
    expect(getHistory().downloadErrorCode).toBeNull();
  });

  test('an export downloads them first', async () => {
    const { collections, isPartial } = await app.stores.history.getExportCollections();

    expect(collections).toHaveLength(450);
    expect(isPartial).toBeUndefined();
  });

  test('an export is marked partial offline', async () => {
    await app.setOnline(false);

    expect((await app.stores.history.getExportCollections()).isPartial).toBe(true);
  });

  test('once downloaded, they are complete offline after a restart', async () => {
    await app.stores.history.getExportCollections();
    await app.setOnline(false);
    await app.restart();

    expect((await app.stores.history.getExportCollections()).isPartial).toBeUndefined();
  });
});
