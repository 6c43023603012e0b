import { advanceTime, DEFAULT_LINE, MINUTE_MS, startSignedInApp } from '../dev/testing/testApp';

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

describe('a correction whose original stays credited', () => {
  async function startCorrection(id) {
    await app.stores.detail.correctCollection(id, 'Wrong weight');
    // Past the duplicate window, so that the server would accept the correction.
    await advanceTime(3 * MINUTE_MS);
  }

  async function confirmCorrection() {
    return (await app.stores.draft.confirmDraft()).collection;
  }

  async function reconnectAfterVoidWindow() {
    await advanceTime(20 * MINUTE_MS);
    await app.setOnline(true);
  }

  beforeEach(async () => {
    app.server.injectFault({ type: 'lostResponse', route: 'POST /collections' });
    const original = await app.recordCollection();
    await app.setOnline(false);
    await startCorrection(original.id);
  });

  test('is shown as rejected', async () => {
    const correction = await confirmCorrection();

    await reconnectAfterVoidWindow();

    expect(await app.getCollection(correction.id)).toMatchObject({
      status: 'rejected',
      rejectCode: 'original_not_voided',
    });
  });

  test('is not credited if it was queued before the void was refused', async () => {
    await confirmCorrection();

    await reconnectAfterVoidWindow();

    expect(app.server.getLedger()).toHaveLength(1);
  });

  test('is not credited if it is confirmed after the void was refused', async () => {
    await reconnectAfterVoidWindow();

    await confirmCorrection();
    await advanceTime();

    expect(app.server.getLedger()).toHaveLength(1);
  });

  test('is not credited through a second correction', async () => {
    await startCorrection((await confirmCorrection()).id);
    await confirmCorrection();

    await reconnectAfterVoidWindow();

    expect(app.server.getLedger()).toHaveLength(1);
  });
});
