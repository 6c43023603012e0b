import {
  advanceTime,
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  START_TIME,
  startSignedInApp,
} from '../../dev/testing/testApp';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

describe.each([
  ['1970', 0],
  ['tomorrow', START_TIME + DAY_MS],
])('when the clock reads %s', (_, phoneTime) => {
  test('the next response raises the warning', async () => {
    app.setPhoneTime(phoneTime);

    await app.stores.sync.syncNow();

    expect(app.getState('sync').isClockWrong).toBe(true);
  });

  test('a collection captured before any correction syncs with a plausible time', async () => {
    app.setPhoneTime(phoneTime);

    const { id } = await app.recordCollection();

    expect(await app.getCollection(id)).toMatchObject({ status: 'synced', capturedAt: START_TIME });
  });

  test('the stored offset corrects a collection after an offline restart', async () => {
    app.setPhoneTime(phoneTime);
    await app.stores.sync.syncNow();
    await app.setOnline(false);
    await app.restart();

    const { capturedAt } = await app.recordCollection();

    expect(Math.abs(capturedAt - START_TIME)).toBeLessThanOrEqual(SECOND_MS);
  });

  test('the warning ends once the clock is right again', async () => {
    app.setPhoneTime(phoneTime);
    await app.stores.sync.syncNow();

    app.setPhoneTime(START_TIME);
    await app.stores.sync.syncNow();

    expect(app.getState('sync').isClockWrong).toBe(false);
  });
});

test('an offset under 5 minutes raises no warning', async () => {
  app.setPhoneTime(START_TIME - 4 * MINUTE_MS);

  await app.stores.sync.syncNow();

  expect(app.getState('sync').isClockWrong).toBe(false);
});

test('a slow response does not shift a correct clock', async () => {
  app.server.injectFault({ type: 'delayedResponse', route: 'GET /me', durationMs: 9500 });

  app.stores.session.refreshAgent();
  await advanceTime(10 * SECOND_MS);

  expect(app.stores.sync.getCurrentTime()).toBe(Date.now());
});

test('the Date header of an HTML page is ignored', async () => {
  app.server.injectFault({ type: 'html', count: Infinity });

  await app.stores.sync.syncNow();

  expect(app.stores.sync.getCurrentTime()).toBe(Date.now());
});
