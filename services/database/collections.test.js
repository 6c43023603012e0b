import { createSqlJsDatabase } from '../../dev/testing/sqlJsDatabase';
import { createCollectionQueries } from './collections';
import { createDatabase } from './createDatabase';

const NO_FILTER = { from: null, to: null, wasteType: null };

function createServerCollection(fields) {
  return {
    id: 'collection',
    recyclerId: 'ABCDEFGHIJKL',
    recyclerInitial: 'M',
    lines: [{ wasteType: 'plastic', weightKg: 2.5, grade: 'B', points: 19 }],
    totalKg: 2.5,
    totalPoints: 19,
    lat: 30.044420123456,
    lng: -31.2357,
    accuracyM: null,
    capturedAt: 1_800_000_000_123,
    voidableUntil: 1_800_000_900_123,
    status: 'synced',
    voidReason: null,
    ...fields,
  };
}

let database;
let collections;
beforeEach(async () => {
  database = createDatabase(createSqlJsDatabase().openConnection);
  await database.open();
  collections = createCollectionQueries(database, 'agent', () => {});
});

test('a collection is read back as it was stored', async () => {
  const collection = createServerCollection({ status: 'voided', voidReason: `"'); -- وزن 😀` });

  await collections.saveServerCollections([collection]);

  expect(await collections.getCollection(collection.id)).toEqual({
    ...collection,
    devicePoints: null,
    rejectCode: null,
    voidRefusalCode: null,
    isVoidPending: false,
  });
});

test('a stale page does not revert a void', async () => {
  const voidFields = { status: 'voided', voidReason: 'Wrong weight' };
  await collections.saveServerCollections([createServerCollection(voidFields)]);

  await collections.saveServerCollections([createServerCollection()]);

  expect(await collections.getCollection('collection')).toMatchObject(voidFields);
});

test('paging neither skips nor repeats collections from the same millisecond', async () => {
  await collections.saveServerCollections(
    ['b', 'c', 'a'].map((id) => createServerCollection({ id })),
  );

  const firstPage = await collections.listCollections({ filter: NO_FILTER, limit: 2 });
  const after = firstPage[1];
  const secondPage = await collections.listCollections({ filter: NO_FILTER, after, limit: 2 });

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

test.each([
  ['getCollection', ['id']],
  ['findRecentCollection', ['ABCDEFGHIJKL', 0]],
  ['listCollections', [{ filter: NO_FILTER, limit: 50 }]],
  ['listCollections', [{ filter: { from: 0, to: 1, wasteType: 'glass' }, limit: 50 }]],
  ['getTotals', [[{ from: 0, to: 1 }], 'glass']],
  ['getKgByWasteType', [{ from: 0, to: 1 }]],
])('%s(%j) searches one index range', async (methodName, args) => {
  const readRows = jest.spyOn(database, 'readRows');
  await collections[methodName](...args);
  const [sql, params] = readRows.mock.calls[0];

  const plan = await database.readRows(`EXPLAIN QUERY PLAN ${sql}`, params);

  const steps = plan.map((step) => step.detail).filter((detail) => /collections/.test(detail));
  expect(steps).toEqual([expect.stringMatching(/^SEARCH .*\((id=|agentId=\? AND capturedAt>)/)]);
});
