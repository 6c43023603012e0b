import { advanceTime, startSignedInApp } from '../dev/testing/testApp';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

test('preferences survive a sign-out and a restart', async () => {
  await app.stores.preferences.setPreference('language', 'ar');

  await app.stores.session.signOut();
  await app.restart();

  expect(app.getState('preferences')).toMatchObject({ language: 'ar', appearance: 'system' });
});

test('start rejects if the database cannot open', async () => {
  app.database.failStatements(/PRAGMA/);

  await expect(app.restart()).rejects.toMatchObject({ code: 'storage_failed' });
});

test('start can be repeated after it has failed', async () => {
  app.database.failStatements(/PRAGMA/);
  await app.restart().catch(() => {});
  app.database.failStatements(null);

  await app.stores.start();

  expect(app.getState('session').status).toBe('signedIn');
});

test('stop leaves no timer running', async () => {
  app.server.injectFault({ type: 'serverError', count: Infinity });
  await app.recordCollection();
  await app.stores.sync.syncNow();

  await app.stores.stop();
  await advanceTime();

  expect(jest.getTimerCount()).toBe(0);
});
