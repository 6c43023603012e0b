import { advanceTime, MINUTE_MS, SECOND_MS, startSignedInApp } from '../../dev/testing/testApp';

const REASON = 'Wrong weight';
const VOID_ROUTE = 'POST /collections/{id}/void';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

const getLedgerDeltas = () => app.server.getLedger().map((entry) => entry.delta);
const voidCollection = ({ id }) => app.stores.detail.voidCollection(id, REASON);

describe('a synced collection', () => {
  let collection;
  beforeEach(async () => {
    collection = await app.recordCollection();
  });

  test('is voided after 5 minutes, which reverses its points', async () => {
    await advanceTime(5 * MINUTE_MS);

    expect(await voidCollection(collection)).toEqual({});

    expect(await app.getCollection(collection.id)).toMatchObject({
      status: 'voided',
      voidReason: REASON,
      isVoidPending: false,
    });
    expect(getLedgerDeltas()).toEqual([19, -19]);
  });

  test('cannot be voided after 15 minutes', async () => {
    await advanceTime(15 * MINUTE_MS);

    expect(await voidCollection(collection)).toEqual({ errorCode: 'void_window_expired' });
  });

  test('cannot be voided offline', async () => {
    await app.setOnline(false);

    expect(await voidCollection(collection)).toEqual({ errorCode: 'network' });
    expect((await app.getCollection(collection.id)).status).toBe('synced');
  });

  test('cannot be voided without a reason', async () => {
    expect(await app.stores.detail.voidCollection(collection.id, ' ')).toEqual({
      errorCode: 'validation_error',
    });
  });

  test('is reversed once when a void with a lost response is repeated', async () => {
    app.server.injectFault({ type: 'lostResponse', route: VOID_ROUTE });
    await voidCollection(collection);

    expect(await voidCollection(collection)).toEqual({});
    expect(getLedgerDeltas()).toEqual([19, -19]);
  });

  test('shows as voided by itself after a void with a lost response', async () => {
    app.server.injectFault({ type: 'lostResponse', route: VOID_ROUTE });
    await voidCollection(collection);

    await advanceTime(30 * SECOND_MS);

    expect((await app.getCollection(collection.id)).status).toBe('voided');
  });
});

describe('a queued collection', () => {
  test('is voided on the phone and stays in the queue', async () => {
    const [collection] = await app.queueCollections(1);

    await voidCollection(collection);

    expect(await app.getCollection(collection.id)).toMatchObject({
      status: 'voided',
      isVoidPending: true,
    });
  });

  test('is uploaded and then voided, even an hour later', async () => {
    const [collection] = await app.queueCollections(1);
    await voidCollection(collection);
    await advanceTime(60 * MINUTE_MS);

    await app.setOnline(true);

    expect(getLedgerDeltas()).toEqual([19, -19]);
    expect((await app.getCollection(collection.id)).isVoidPending).toBe(false);
  });

  test('keeps a void made while its upload is in flight', async () => {
    app.server.setDelay(SECOND_MS);
    const collection = await app.recordCollection();

    await voidCollection(collection);
    await advanceTime(5 * SECOND_MS);

    expect(getLedgerDeltas()).toEqual([19, -19]);
  });

  test('has its void sent before a later collection for the same recycler', async () => {
    const [collection] = await app.queueCollections(1);
    await voidCollection(collection);
    const replacement = await app.recordCollection({ recyclerId: collection.recyclerId });

    await app.setOnline(true);

    expect((await app.getCollection(replacement.id)).status).toBe('synced');
    expect(getLedgerDeltas()).toEqual([19, -19, 19]);
  });

  test('shows as synced with a notice if the server refuses its void', async () => {
    app.server.injectFault({ type: 'lostResponse', route: 'POST /collections' });
    const collection = await app.recordCollection();
    await app.setOnline(false);
    await voidCollection(collection);
    await advanceTime(20 * MINUTE_MS);

    await app.setOnline(true);

    expect(await app.getCollection(collection.id)).toMatchObject({
      status: 'synced',
      voidReason: null,
      voidRefusalCode: 'void_window_expired',
    });
  });

  test('stays voided, with no badge, if the server rejects its upload', async () => {
    const [collection] = await app.queueCollections(1);
    await voidCollection(collection);
    app.server.updateRecycler(collection.recyclerId, { status: 'blocked' });

    await app.setOnline(true);

    expect((await app.getCollection(collection.id)).status).toBe('voided');
    expect(app.getState('sync')).toMatchObject({ queuedCount: 0, unseenRejectionCount: 0 });
  });
});
