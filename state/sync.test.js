import { advanceTime, HOUR_MS, SECOND_MS, startSignedInApp } from '../dev/testing/testApp';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

const getSync = () => app.getState('sync');

test('the offline state and the queued count survive a restart', async () => {
  await app.queueCollections(3);

  await app.restart();

  expect(getSync()).toMatchObject({ isOnline: false, queuedCount: 3 });
});

test('progress counts up while a backlog uploads, then ends', async () => {
  await app.queueCollections(60);
  app.server.setDelay(SECOND_MS);

  await app.setOnline(true);
  expect(getSync().progress).toEqual({ uploadedCount: 0, totalCount: 60 });
  await advanceTime(SECOND_MS);
  expect(getSync().progress).toEqual({ uploadedCount: 50, totalCount: 60 });
  await advanceTime(5 * SECOND_MS);
  expect(getSync()).toMatchObject({ progress: null, isSyncing: false, queuedCount: 0 });
});

test('a successful sync sets the last sync time', async () => {
  await advanceTime(HOUR_MS);

  await app.stores.sync.syncNow();

  expect(getSync().lastSyncedAt).toBe(Date.now());
});

test('a failed upload reports its error and keeps the last sync time', async () => {
  const { lastSyncedAt } = getSync();
  await app.queueCollections(1);
  await advanceTime(HOUR_MS);
  app.server.injectFault({ type: 'serverError', route: 'POST /collections', count: Infinity });

  await app.setOnline(true);

  expect(getSync()).toMatchObject({ errorCode: 'internal_error', lastSyncedAt });
});

describe('when the network state is stuck at offline', () => {
  beforeEach(async () => {
    await app.queueCollections(1);
    app.server.setOnline(true);
  });

  test('Sync now still syncs', async () => {
    expect(await app.stores.sync.syncNow()).toEqual({});
    expect(app.server.getLedger()).toHaveLength(1);
  });

  test('later collections upload by themselves after Sync now', async () => {
    await app.stores.sync.syncNow();

    await app.recordCollection();

    expect(app.server.getLedger()).toHaveLength(2);
  });
});

test('a rejection is counted until it has been seen', async () => {
  await app.recordCollection({ recyclerId: 'ZZZZZZZZZZZZ' });
  await app.restart();
  expect(getSync().unseenRejectionCount).toBe(1);

  await app.stores.sync.markRejectionsSeen();

  expect(getSync().unseenRejectionCount).toBe(0);
});

describe('when the agent is suspended with a queue and a draft', () => {
  beforeEach(async () => {
    await app.queueCollections(2);
    app.stores.draft.startDraft(app.recycler.id);
    app.server.updateAgent(app.agent.id, { status: 'suspended' });
    await app.setOnline(true);
  });

  test('both stay intact', () => {
    expect(app.getState('session').agent.status).toBe('suspended');
    expect(app.getQueueRows()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
    expect(app.getState('draft').draft.recyclerId).toBe(app.recycler.id);
  });

  test('the queue pauses', async () => {
    const requestCount = app.server.getRequests('POST /collections/batch').length;

    await advanceTime(HOUR_MS);

    expect(app.server.getRequests('POST /collections/batch')).toHaveLength(requestCount);
  });

  test('the queue uploads on reinstatement', async () => {
    app.server.updateAgent(app.agent.id, { status: 'active' });
    await advanceTime();

    expect(app.server.getLedger()).toHaveLength(2);
  });
});

test('a refused upload reveals a suspension when the socket is blocked', async () => {
  app.server.setSocketsBlocked(true);
  app.server.updateAgent(app.agent.id, { status: 'suspended' });

  await app.recordCollection();

  expect(app.getState('session').agent.status).toBe('suspended');
});
