import {
  advanceTime,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  START_TIME,
  startTestApp,
} from '../../dev/testing/testApp';

const LIST_ROUTE = 'GET /collections';

let app;
beforeEach(async () => {
  app = await startTestApp();
});
afterEach(() => app.stores.stop());

const getLocalCount = () => app.database.selectRows('SELECT id FROM collections').length;
const hasCursor = (request) => Boolean(request.query.cursor);

test('sign-in downloads every page of the last 8 weeks', async () => {
  app.addServerHistory({ count: 450, intervalMs: HOUR_MS });

  await app.signIn();

  expect(getLocalCount()).toBe(450);
});

test('sign-in stops at the page that reaches back 8 weeks', async () => {
  app.addServerHistory({ count: 450, intervalMs: DAY_MS });

  await app.signIn();

  expect(app.server.getRequests(LIST_ROUTE)).toHaveLength(1);
});

test('a failed download is retried by itself', async () => {
  app.addServerHistory({ count: 450, intervalMs: HOUR_MS });
  app.server.injectFault({ type: 'lostResponse', route: LIST_ROUTE, matches: hasCursor });
  await app.signIn();
  expect(getLocalCount()).toBe(200);

  await advanceTime(30 * SECOND_MS);

  expect(getLocalCount()).toBe(450);
});

test('an interrupted download resumes after a restart at the last stored collection', async () => {
  app.addServerHistory({ count: 450, intervalMs: HOUR_MS });
  app.server.injectFault({ type: 'hang', route: LIST_ROUTE, matches: hasCursor });
  await app.signIn();

  await app.restart();

  const resumedRequest = app.server.getRequests(LIST_ROUTE).find(({ query }) => query.to);
  expect(Date.parse(resumedRequest.query.to)).toBe(START_TIME - 200 * HOUR_MS + 1);
  expect(getLocalCount()).toBe(450);
});

test('a later sync asks only for changes, with 5 minutes of overlap', async () => {
  await app.signIn();
  await advanceTime(HOUR_MS);

  await app.stores.sync.syncNow();

  const { query } = app.server.getRequests(LIST_ROUTE).at(-1);
  expect(Date.parse(query.updatedAfter)).toBe(START_TIME - 5 * MINUTE_MS);
});

test('a collection from another phone arrives with the next sync', async () => {
  await app.signIn();
  await advanceTime(HOUR_MS);
  const { id } = app.addServerCollection();

  await app.stores.sync.syncNow();

  expect(await app.getCollection(id)).toMatchObject({ status: 'synced', totalPoints: 19 });
});

test('a download does not overwrite a void that is still queued', async () => {
  await app.signIn();
  app.server.injectFault({ type: 'lostResponse', route: 'POST /collections' });
  const { id } = await app.recordCollection();
  app.server.injectFault({ type: 'lostRequest', route: 'POST /collections', count: Infinity });
  await app.stores.detail.voidCollection(id, 'Wrong weight');

  await app.stores.sync.syncNow();

  expect(await app.getCollection(id)).toMatchObject({ status: 'voided', isVoidPending: true });
});

test('a download does not mark a queued collection as synced', async () => {
  await app.signIn();
  app.server.injectFault({ type: 'lostResponse', route: 'POST /collections', count: Infinity });
  const { id } = await app.recordCollection();

  await app.stores.sync.syncNow();

  expect((await app.getCollection(id)).status).toBe('queued');
});

test('a page that arrives after sign-out is not stored', async () => {
  app.addServerHistory({ count: 3, intervalMs: HOUR_MS });
  app.server.injectFault({ type: 'delayedResponse', route: LIST_ROUTE, durationMs: SECOND_MS });
  await app.signIn();

  await app.stores.session.signOut();
  await advanceTime(SECOND_MS);

  expect(getLocalCount()).toBe(0);
});

test('a long download does not delay an upload', async () => {
  app.server.injectFault({ type: 'hang', route: LIST_ROUTE });
  await app.signIn();

  await app.recordCollection();

  expect(app.server.getLedger()).toHaveLength(1);
});
