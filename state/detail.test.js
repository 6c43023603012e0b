import { advanceTime, DEFAULT_LINE, startSignedInApp } from '../dev/testing/testApp';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

test('a watcher follows the collection from queued to synced', async () => {
  const [{ id }] = await app.queueCollections(1);
  const statuses = new Set();
  app.stores.detail.watchCollection(id, ({ collection }) => statuses.add(collection?.status));
  await advanceTime();

  await app.setOnline(true);

  expect([...statuses]).toEqual(['queued', 'synced']);
});

test('a watcher is told when the read fails', async () => {
  const listener = jest.fn();
  app.database.failStatements(/SELECT/);

  app.stores.detail.watchCollection('id', listener);
  await advanceTime();

  expect(listener).toHaveBeenCalledWith({ status: 'failed' });
});

test('correcting voids the collection and prefills a draft with a new UUID', async () => {
  const { id, recyclerId } = await app.recordCollection();

  await app.stores.detail.correctCollection(id, 'Wrong weight');
  await advanceTime();

  const { draft } = app.getState('draft');
  expect((await app.getCollection(id)).status).toBe('voided');
  expect(draft).toMatchObject({ recyclerId, recyclerName: 'Mona Adel', lines: [DEFAULT_LINE] });
  expect(draft.id).not.toBe(id);
});

test('correcting starts no draft if the void fails', async () => {
  const { id } = await app.recordCollection();
  await app.setOnline(false);

  expect(await app.stores.detail.correctCollection(id, 'Wrong weight')).toEqual({
    errorCode: 'network',
  });
  expect(app.getState('draft').draft).toBeNull();
});
