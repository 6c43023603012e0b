import {
  advanceTime,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  startSignedInApp,
} from '../../dev/testing/testApp';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

const getUploadCount = () => app.server.getRequests('POST /collections').length;

async function recordFailingCollection() {
  app.server.injectFault({ type: 'serverError', route: 'POST /collections', count: Infinity });
  await app.recordCollection();
}

test('retries follow after 30 s, 2 min, 10 min, then every 30 min', async () => {
  await recordFailingCollection();

  for (const delaySeconds of [30, 120, 600, 1800, 1800]) {
    const previousCount = getUploadCount();
    await advanceTime(delaySeconds * SECOND_MS - 1);
    expect(getUploadCount()).toBe(previousCount);
    await advanceTime(1);
    expect(getUploadCount()).toBe(previousCount + 1);
  }
});

test("one row's back-off does not delay a new collection", async () => {
  await recordFailingCollection();
  app.server.clearFaults();

  const { id } = await app.recordCollection();

  expect(app.server.getLedger()).toMatchObject([{ collectionId: id }]);
});

test.each([
  ['reconnecting', (value) => app.setOnline(value)],
  ['returning to the foreground', (value) => app.controls.setForeground(value)],
  ['Sync now', (value) => value && app.stores.sync.syncNow()],
  ['restarting', (value) => value && app.restart()],
])('%s bypasses the 30-minute back-off', async (_, setActive) => {
  await recordFailingCollection();
  await advanceTime(15 * MINUTE_MS);
  app.server.clearFaults();

  await setActive(false);
  await setActive(true);
  await advanceTime();

  expect(app.server.getLedger()).toHaveLength(1);
});

test('reconnecting during a request that hangs syncs within 1 minute', async () => {
  await app.queueCollections(2);
  app.server.injectFault({ type: 'hang', route: 'POST /collections/batch' });
  await app.setOnline(true);

  await app.setOnline(false);
  await app.setOnline(true);
  await advanceTime(MINUTE_MS - 1);

  expect(app.server.getLedger()).toHaveLength(2);
});

test.each([
  ['in the background', () => app.controls.setForeground(false)],
  ['offline', () => app.setOnline(false)],
])('nothing is retried %s', async (_, deactivateApp) => {
  await recordFailingCollection();

  await deactivateApp();
  await advanceTime(HOUR_MS);

  expect(getUploadCount()).toBe(1);
});

test('setting the clock back does not lengthen a back-off', async () => {
  await recordFailingCollection();
  app.server.clearFaults();

  app.setPhoneTime(Date.now() - DAY_MS);
  await advanceTime(30 * SECOND_MS);

  expect(app.server.getLedger()).toHaveLength(1);
});
