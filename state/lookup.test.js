import { advanceTime, MINUTE_MS, SECOND_MS, startSignedInApp } from '../dev/testing/testApp';

const LOOKUP_ROUTE = 'GET /recyclers/{id}';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

async function lookUpRecycler(recyclerId = app.recycler.id) {
  app.stores.lookup.lookUpRecycler(recyclerId);
  await advanceTime();
  return app.getState('lookup');
}

test('an active recycler is found', async () => {
  expect(await lookUpRecycler()).toMatchObject({ status: 'found', recycler: app.recycler });
});

test('a blocked recycler is reported as blocked', async () => {
  app.server.updateRecycler(app.recycler.id, { status: 'blocked' });

  expect((await lookUpRecycler()).status).toBe('blocked');
});

test('an unknown ID is not found', async () => {
  expect((await lookUpRecycler('ZZZZZZZZZZZZ')).status).toBe('not_found');
});

test.each([200, 401, 404])('an HTML page with status %i gives unverified', async (status) => {
  app.server.injectFault({ type: 'html', status, route: LOOKUP_ROUTE });

  expect((await lookUpRecycler()).status).toBe('unverified');
});

test('a server that never answers gives unverified at 8 s', async () => {
  app.server.injectFault({ type: 'hang', route: LOOKUP_ROUTE });
  await lookUpRecycler();

  await advanceTime(8 * SECOND_MS - 1);
  expect(app.getState('lookup').status).toBe('loading');
  await advanceTime(1);
  expect(app.getState('lookup').status).toBe('unverified');
});

test('a recycler is found although the network state says offline', async () => {
  app.controls.setOnline(false);

  expect((await lookUpRecycler()).status).toBe('found');
});

test('30 calls for one code make one request', async () => {
  await Promise.all(Array.from({ length: 30 }, () => lookUpRecycler()));

  expect(app.server.getRequests(LOOKUP_ROUTE)).toHaveLength(1);
});

test('a late answer for an earlier code is dropped', async () => {
  const nextRecycler = app.server.addRecycler();
  app.server.injectFault({ type: 'delayedResponse', route: LOOKUP_ROUTE, durationMs: SECOND_MS });
  await lookUpRecycler();

  await lookUpRecycler(nextRecycler.id);
  await advanceTime(SECOND_MS);

  expect(app.getState('lookup').recycler).toEqual(nextRecycler);
});

describe('after a collection', () => {
  let collection;
  beforeEach(async () => {
    collection = await app.recordCollection({ recyclerId: app.recycler.id });
  });

  test('it is recent for 2 minutes', async () => {
    await advanceTime(2 * MINUTE_MS - 1);
    expect((await lookUpRecycler()).recentCollection.id).toBe(collection.id);

    await advanceTime(1);
    expect((await lookUpRecycler()).recentCollection).toBeNull();
  });

  test('it is not recent once voided', async () => {
    await app.stores.detail.voidCollection(collection.id, 'Wrong weight');

    expect((await lookUpRecycler()).recentCollection).toBeNull();
  });

  test("the recycler's code cools down for 3 s", async () => {
    await advanceTime(3 * SECOND_MS - 1);
    expect(app.stores.lookup.isCodeCoolingDown(app.recycler.id)).toBe(true);

    await advanceTime(1);
    expect(app.stores.lookup.isCodeCoolingDown(app.recycler.id)).toBe(false);
  });

  test('another code does not cool down', () => {
    expect(app.stores.lookup.isCodeCoolingDown('ZZZZZZZZZZZZ')).toBe(false);
  });
});
