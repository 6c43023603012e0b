import { DEFAULT_RATES } from '../../domain/rates';
import { advanceTime, MINUTE_MS, SECOND_MS, startSignedInApp } from '../../dev/testing/testApp';

const SINGLE_ROUTE = 'POST /collections';
const BATCH_ROUTE = 'POST /collections/batch';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

const getLedgerIds = () => app.server.getLedger().map((entry) => entry.collectionId);
const getIds = (collections) => collections.map((collection) => collection.id);

function failRequestsWith(collection, fault = { type: 'serverError' }) {
  const matches = (request) => JSON.stringify(request.body ?? '').includes(collection.id);
  app.server.injectFault({ ...fault, matches, count: Infinity });
}

describe('accepted collections', () => {
  test('a confirmed collection credits the recycler', async () => {
    await app.recordCollection({ recyclerId: app.recycler.id });

    expect(app.server.getRecycler(app.recycler.id).pointsBalance).toBe(
      app.recycler.pointsBalance + 19,
    );
  });

  test('an accepted collection is synced and leaves the queue', async () => {
    const { id } = await app.recordCollection();

    expect(await app.getCollection(id)).toMatchObject({ status: 'synced', devicePoints: null });
    expect(app.getQueueRows()).toEqual([]);
  });

  test("the server's points replace the phone's, which are kept for the notice", async () => {
    await app.setOnline(false);
    app.server.addRate({ ...DEFAULT_RATES[0], pointsPerKg: 20, effectiveFrom: Date.now() });
    await advanceTime(SECOND_MS);
    const { id } = await app.recordCollection();

    await app.setOnline(true);

    expect(await app.getCollection(id)).toMatchObject({ totalPoints: 38, devicePoints: 19 });
  });

  test('a backlog goes in batches of 50, oldest first', async () => {
    const collections = await app.queueCollections(120);

    await app.setOnline(true);

    const batches = app.server.getRequests(BATCH_ROUTE).map(({ body }) => body.collections);
    expect(batches.map((batch) => batch.length)).toEqual([50, 50, 20]);
    expect(getIds(batches.flat())).toEqual(getIds(collections));
  });

  test('two forced syncs of one collection leave one ledger entry', async () => {
    const [{ id }] = await app.queueCollections(1);
    app.server.setOnline(true);

    await Promise.all([app.stores.sync.syncNow(), app.stores.sync.syncNow()]);

    expect(getLedgerIds()).toEqual([id]);
  });

  test('50 saves during a sync give 50 more ledger entries', async () => {
    await app.queueCollections(60);
    app.server.setDelay(100);
    await app.setOnline(true);

    for (let index = 0; index < 50; index += 1) {
      await app.recordCollection();
      await advanceTime(7);
    }
    await advanceTime(SECOND_MS);

    expect(new Set(getLedgerIds()).size).toBe(110);
    expect(app.getQueueRows()).toEqual([]);
  });
});

describe('rejected collections', () => {
  test('a second collection within 2 minutes is rejected as a duplicate', async () => {
    await app.recordCollection({ recyclerId: app.recycler.id });
    await advanceTime(MINUTE_MS);

    const { id } = await app.recordCollection({ recyclerId: app.recycler.id });

    expect(await app.getCollection(id)).toMatchObject({
      status: 'rejected',
      rejectCode: 'duplicate',
    });
  });

  test('a rejection in a batch affects only its own collection', async () => {
    const collections = await app.queueCollections(3);
    app.server.updateRecycler(collections[1].recyclerId, { status: 'blocked' });

    await app.setOnline(true);

    const stored = await Promise.all(collections.map(({ id }) => app.getCollection(id)));
    expect(stored.map(({ status, rejectCode }) => [status, rejectCode])).toEqual([
      ['synced', null],
      ['rejected', 'recycler_blocked'],
      ['synced', null],
    ]);
  });
});

describe('failed requests', () => {
  test('a lost response leaves the collection queued', async () => {
    app.server.injectFault({ type: 'lostResponse', route: SINGLE_ROUTE });

    const { id } = await app.recordCollection();

    expect((await app.getCollection(id)).status).toBe('queued');
    expect(app.getQueueRows()).toMatchObject([{ attempts: 1, lastError: 'network' }]);
  });

  test('the retry after a lost response leaves one ledger entry', async () => {
    app.server.injectFault({ type: 'lostResponse', route: SINGLE_ROUTE });
    const { id } = await app.recordCollection();

    await advanceTime(30 * SECOND_MS);

    expect((await app.getCollection(id)).status).toBe('synced');
    expect(getLedgerIds()).toEqual([id]);
  });

  test('the retry after a failure to store the answer leaves one ledger entry', async () => {
    const [{ id }] = await app.queueCollections(1);
    app.database.failNextWrite(/DELETE FROM queue/);
    await app.setOnline(true);
    expect((await app.getCollection(id)).status).toBe('queued');

    await advanceTime(30 * SECOND_MS);

    expect((await app.getCollection(id)).status).toBe('synced');
    expect(getLedgerIds()).toEqual([id]);
  });

  test.each([200, 401, 404, 409, 422])(
    'an HTML page with status %i leaves the collection queued and the agent signed in',
    async (status) => {
      app.server.injectFault({ type: 'html', status, count: Infinity });

      const { id } = await app.recordCollection();

      expect((await app.getCollection(id)).status).toBe('queued');
      expect(app.getState('session').status).toBe('signedIn');
    },
  );

  test.each([
    [408, 'request_timeout'],
    [429, 'rate_limited'],
    [503, 'service_unavailable'],
  ])('a %i from the API leaves the collection queued', async (status, code) => {
    app.server.injectFault({ type: 'refusal', route: SINGLE_ROUTE, status, code });

    await app.recordCollection();

    expect(app.getQueueRows()).toMatchObject([{ attempts: 1, lastError: code }]);
  });

  test('later rows sync when the oldest always gets a 500', async () => {
    const [oldest, ...laterCollections] = await app.queueCollections(60);
    failRequestsWith(oldest);

    await app.setOnline(true);

    expect(getLedgerIds()).toEqual(getIds(laterCollections));
  });

  test.each([
    [413, 'payload_too_large'],
    [422, 'validation_error'],
  ])('the rows of a batch that gets a %i go singly', async (status, code) => {
    await app.queueCollections(3);
    app.server.injectFault({ type: 'refusal', route: BATCH_ROUTE, status, code });

    await app.setOnline(true);

    expect(app.server.getRequests(SINGLE_ROUTE)).toHaveLength(3);
    expect(getLedgerIds()).toHaveLength(3);
  });

  test('an overloaded server gets no further batch', async () => {
    await app.queueCollections(120);
    const overload = { type: 'refusal', status: 503, code: 'service_unavailable' };
    app.server.injectFault({ ...overload, route: BATCH_ROUTE, count: Infinity });

    await app.setOnline(true);

    expect(app.server.getRequests(BATCH_ROUTE)).toHaveLength(1);
  });

  test('a collection waits for an earlier one for the same recycler', async () => {
    const [earlier] = await app.queueCollections(1);
    await advanceTime(3 * MINUTE_MS);
    const later = await app.recordCollection({ recyclerId: earlier.recyclerId });
    failRequestsWith(earlier);
    await app.setOnline(true);
    expect(getLedgerIds()).toEqual([]);

    app.server.clearFaults();
    await advanceTime(30 * SECOND_MS);

    expect(getLedgerIds()).toEqual([earlier.id, later.id]);
  });
});
