import { advanceTime, DAY_MS, SECOND_MS, startTestApp } from '../dev/testing/testApp';

let app;
beforeEach(async () => {
  app = await startTestApp();
});
afterEach(() => app.stores.stop());

const getSession = () => app.getState('session');
const getStoredStatuses = () =>
  app.database
    .selectRows('SELECT status FROM collections ORDER BY status')
    .map((row) => row.status);

describe('signing in', () => {
  test('loads the agent', async () => {
    await app.signIn();

    expect(getSession()).toEqual({ status: 'signedIn', agent: app.agent, errorCode: null });
  });

  test('closing the login is no error', async () => {
    await app.stores.session.signIn();

    expect(getSession()).toEqual({ status: 'signedOut', agent: null, errorCode: null });
  });

  test("reports the provider's refusal", async () => {
    app.controls.setLoginHandler((url) => app.server.failLogin(url, 'not_eligible'));

    await app.stores.session.signIn();

    expect(getSession()).toMatchObject({ status: 'signedOut', errorCode: 'not_eligible' });
  });

  test('reports a missing connection', async () => {
    await app.setOnline(false);

    await app.signIn();

    expect(getSession()).toMatchObject({ status: 'signedOut', errorCode: 'network' });
  });

  test('reports a secure store that cannot keep the token', async () => {
    app.controls.setSecureStoreError(new Error('keystore unavailable'));

    await app.signIn();

    expect(getSession()).toMatchObject({ status: 'signedOut', errorCode: 'storage_failed' });
  });

  test('two taps make one code exchange', async () => {
    await Promise.all([app.signIn(), app.signIn()]);

    expect(app.server.getRequests('POST /auth/session')).toHaveLength(1);
  });
});

describe('with a session', () => {
  beforeEach(() => app.signIn());

  test('the app starts from the cached profile while the network hangs', async () => {
    app.server.injectFault({ type: 'hang', count: Infinity });

    await app.restart();

    expect(getSession()).toMatchObject({ status: 'signedIn', agent: app.agent });
  });

  test('an unreadable secure store leads to sign-in with the queue intact', async () => {
    await app.queueCollections(2);
    app.controls.setSecureStoreError(new Error('could not decrypt'));

    await app.restart();

    expect(getSession().status).toBe('signedOut');
    expect(app.getQueueRows()).toHaveLength(2);
  });

  test('a token that survived a reinstall is discarded', async () => {
    app.database.selectRows('DELETE FROM settings');

    await app.restart();

    expect(getSession().status).toBe('signedOut');
    expect(app.controls.secureItems.size).toBe(0);
  });

  test('the token is not refreshed before half its lifetime', async () => {
    jest.setSystemTime(Date.now() + 14 * DAY_MS);

    await app.restart();

    expect(app.server.getRequests('POST /auth/refresh')).toEqual([]);
  });

  test('a refreshed token outlives the first one', async () => {
    jest.setSystemTime(Date.now() + 16 * DAY_MS);
    await app.restart();

    jest.setSystemTime(Date.now() + 16 * DAY_MS);
    await app.restart();

    expect(getSession().status).toBe('signedIn');
  });

  test('a lost refresh response signs nobody out', async () => {
    app.server.injectFault({ type: 'lostResponse', route: 'POST /auth/refresh' });
    jest.setSystemTime(Date.now() + 16 * DAY_MS);
    await app.restart();

    expect(await app.stores.sync.syncNow()).toEqual({});
  });

  test('a 401 ends the session', async () => {
    app.server.expireTokens();

    await app.stores.sync.syncNow();

    expect(getSession()).toEqual({
      status: 'signedOut',
      agent: null,
      errorCode: 'session_expired',
    });
  });

  test('rows queued when the token expired sync after the next sign-in', async () => {
    await app.queueCollections(3);
    app.server.expireTokens();
    await app.setOnline(true);

    await app.signIn();

    expect(app.server.getLedger()).toHaveLength(3);
  });

  test('signing out revokes the session on the server', async () => {
    await app.stores.session.signOut();
    await advanceTime();

    expect(app.server.getRequests('DELETE /auth/session')).toHaveLength(1);
  });

  test('signing out while the network hangs lasts across a restart', async () => {
    app.server.injectFault({ type: 'hang', count: Infinity });

    await app.stores.session.signOut();
    await app.restart();

    expect(getSession().status).toBe('signedOut');
  });

  test('signing out removes synced history and keeps queued and rejected rows', async () => {
    const { recyclerId } = await app.recordCollection();
    await app.recordCollection({ recyclerId });
    await app.queueCollections(1);

    await app.stores.session.signOut();

    expect(getStoredStatuses()).toEqual(['queued', 'rejected']);
  });

  test('signing out removes the profile', async () => {
    await app.stores.session.signOut();

    const settings = JSON.stringify(app.database.selectRows('SELECT * FROM settings'));
    expect(settings).not.toContain(app.agent.fullName);
  });

  test('a deletion request uploads the queue first', async () => {
    await app.queueCollections(1);
    app.server.setOnline(true);

    await app.stores.session.requestDeletion();

    const lastRoutes = app.server.getRequests().map(({ route }) => route);
    expect(lastRoutes.slice(-2)).toEqual(['POST /collections', 'POST /deletion-requests']);
  });

  test('a deletion request sets the due date', async () => {
    await app.stores.session.requestDeletion();

    expect(Date.parse(getSession().agent.deletionDueAt)).toBe(Date.now() + 14 * DAY_MS);
  });

  test('a deletion request reports a missing connection', async () => {
    await app.setOnline(false);

    expect(await app.stores.session.requestDeletion()).toEqual({ errorCode: 'network' });
  });
});

describe('on a shared phone', () => {
  async function switchAgent(agent) {
    await app.stores.session.signOut();
    await app.setOnline(true);
    await app.signIn(agent);
  }

  beforeEach(() => app.signIn());

  test("the next agent neither sees nor sends the first agent's queue", async () => {
    const [{ id }] = await app.queueCollections(2);

    await switchAgent(app.server.addAgent());
    await app.stores.sync.syncNow();

    expect(await app.getCollection(id)).toBeNull();
    expect(app.getState('sync').queuedCount).toBe(0);
    expect(app.server.getLedger()).toEqual([]);
  });

  test('the queue is credited to the first agent on their return', async () => {
    await app.queueCollections(2);
    await switchAgent(app.server.addAgent());

    await switchAgent(app.agent);

    const owners = app.server.getCollections().map(({ agentId }) => agentId);
    expect(owners).toEqual([app.agent.id, app.agent.id]);
  });

  test("an upload in progress does not continue with the next agent's token", async () => {
    await app.queueCollections(60);
    const route = 'POST /collections/batch';
    app.server.injectFault({ type: 'delayedResponse', route, durationMs: SECOND_MS });
    await app.setOnline(true);

    await switchAgent(app.server.addAgent());
    await advanceTime(60 * SECOND_MS);

    expect(app.server.getRequests(route)).toHaveLength(1);
  });

  test('a draft waits for its owner', async () => {
    app.stores.draft.startDraft(app.recycler.id);

    await switchAgent(app.server.addAgent());
    expect(app.getState('draft').draft).toBeNull();

    await switchAgent(app.agent);
    expect(app.getState('draft').draft.recyclerId).toBe(app.recycler.id);
  });
});
