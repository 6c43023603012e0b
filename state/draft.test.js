import { DEFAULT_POSITION } from '../dev/testing/fakeDevice';
import { advanceTime, DEFAULT_LINE, SECOND_MS, startSignedInApp } from '../dev/testing/testApp';
import { NO_POSITION } from '../domain/collection';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

const getDraft = () => app.getState('draft').draft;
const startCompleteDraft = () => app.stores.draft.startDraft(app.recycler.id, [DEFAULT_LINE]);

describe('editing', () => {
  test('a draft starts with one line of the last type and no grade', async () => {
    await app.recordCollection({ lines: [{ ...DEFAULT_LINE, wasteType: 'glass' }] });

    app.stores.draft.startDraft(app.recycler.id);

    expect(getDraft().lines).toMatchObject([{ wasteType: 'glass', weightText: '', grade: null }]);
  });

  test('a lookup that answers later supplies the name and balance', async () => {
    app.server.setDelay(SECOND_MS);
    app.stores.lookup.lookUpRecycler(app.recycler.id);
    app.stores.draft.startDraft(app.recycler.id);

    await advanceTime(SECOND_MS);

    expect(getDraft()).toMatchObject({ recyclerName: 'Mona Adel', pointsBalance: 0 });
  });

  test('an edit replaces only the line that changed', () => {
    startCompleteDraft();
    const key = app.stores.draft.addLine();
    const [firstLine] = getDraft().lines;

    app.stores.draft.updateLine(key, { weightText: '4' });

    expect(getDraft().lines[0]).toBe(firstLine);
    expect(getDraft().lines[1].weightText).toBe('4');
  });

  test('a ninth line is not added', () => {
    app.stores.draft.startDraft(app.recycler.id, Array(8).fill(DEFAULT_LINE));

    expect(app.stores.draft.addLine()).toBeNull();
    expect(getDraft().lines).toHaveLength(8);
  });

  test('the draft and its UUID survive a restart', async () => {
    startCompleteDraft();
    app.stores.draft.updateLine(app.stores.draft.addLine(), { weightText: '4,' });
    const draft = getDraft();

    await app.restart();

    expect(getDraft()).toEqual(draft);
  });

  test('a discarded draft does not return after a restart', async () => {
    startCompleteDraft();

    app.stores.draft.discardDraft();
    await app.restart();

    expect(getDraft()).toBeNull();
  });
});

describe('confirming', () => {
  beforeEach(async () => {
    await app.setOnline(false);
    startCompleteDraft();
    await advanceTime();
  });

  test('replaces the draft with a queued collection of the same UUID', async () => {
    const { id } = getDraft();

    await app.stores.draft.confirmDraft();

    expect(app.getState('draft')).toMatchObject({ draft: null, lastSaved: { collection: { id } } });
    expect(await app.getCollection(id)).toMatchObject({ status: 'queued', totalPoints: 19 });
  });

  test('five fast taps save one collection', async () => {
    const results = await Promise.all(Array.from({ length: 5 }, app.stores.draft.confirmDraft));

    expect(new Set(results).size).toBe(1);
    expect(app.getQueueRows()).toHaveLength(1);
  });

  test('an incomplete draft is refused', async () => {
    app.stores.draft.addLine();

    expect(await app.stores.draft.confirmDraft()).toEqual({ errorCode: 'incomplete_line' });
  });

  test('an edit during the save does not bring the draft back', async () => {
    const [{ key }] = getDraft().lines;

    const savePromise = app.stores.draft.confirmDraft();
    app.stores.draft.updateLine(key, { weightText: '9' });
    await savePromise;
    await app.restart();

    expect(getDraft()).toBeNull();
  });

  test('a failed write keeps the draft and shows no success', async () => {
    const draft = getDraft();
    app.database.failNextWrite(/INSERT INTO queue/);

    await app.stores.draft.confirmDraft();

    expect(app.getState('draft')).toMatchObject({
      draft,
      errorCode: 'storage_failed',
      isSaving: false,
      lastSaved: null,
    });
    expect(await app.getCollection(draft.id)).toBeNull();
  });

  test('can be repeated after a failed write', async () => {
    app.database.failNextWrite();
    await app.stores.draft.confirmDraft();

    await app.stores.draft.confirmDraft();

    expect(app.getQueueRows()).toHaveLength(1);
  });

  test.each([1, 2, 3, 4, 5])(
    'a kill after write %i leaves either the draft or a queued collection',
    async (writeCount) => {
      const { id } = getDraft();
      app.database.killAfterWrites(writeCount);

      await app.stores.draft.confirmDraft();
      await app.restart();

      const isSaved = (await app.getCollection(id)) !== null;
      expect(app.getQueueRows()).toHaveLength(isSaved ? 1 : 0);
      expect(getDraft()?.id).toBe(isSaved ? undefined : id);
    },
  );

  test('stores the initial of the recycler, not the name', async () => {
    await app.setOnline(true);
    await app.stores.lookup.lookUpRecycler(app.recycler.id);
    await app.setOnline(false);

    const { collection } = await app.stores.draft.confirmDraft();

    const rows = ['collections', 'queue', 'drafts'].map((table) =>
      app.database.selectRows(`SELECT * FROM ${table}`),
    );
    expect(collection.recyclerInitial).toBe('M');
    expect(JSON.stringify(rows)).not.toContain('Mona');
  });
});

describe('location', () => {
  const createPositionAfter = (delayMs) =>
    new Promise((resolve) => setTimeout(resolve, delayMs, DEFAULT_POSITION));

  async function openSummary(locationState) {
    app.controls.setLocation(locationState);
    startCompleteDraft();
    app.stores.draft.startLocationFix();
    await advanceTime();
  }

  async function confirmAndGetUpload() {
    await app.stores.draft.confirmDraft();
    await advanceTime(5 * SECOND_MS);
    return app.server.getCollections()[0];
  }

  test('an approximate position is saved with its accuracy', async () => {
    const position = { ...DEFAULT_POSITION, accuracyM: 2000 };
    await openSummary({ position });

    expect(await confirmAndGetUpload()).toMatchObject(position);
  });

  test.each([
    ['denied', { permission: false }],
    ['unavailable', { position: new Error('Location services are disabled') }],
  ])('a collection is saved without a position when location is %s', async (status, state) => {
    await openSummary(state);

    expect(app.getState('draft').location.status).toBe(status);
    expect(await confirmAndGetUpload()).toMatchObject(NO_POSITION);
  });

  test('a position that never arrives is unavailable at 5 s', async () => {
    await openSummary({ position: 'hang' });

    await advanceTime(5 * SECOND_MS - 1);
    expect(app.getState('draft').location.status).toBe('locating');
    await advanceTime(1);
    expect(app.getState('draft').location.status).toBe('unavailable');
  });

  test('confirming waits for neither the position nor the network', async () => {
    app.server.injectFault({ type: 'hang', count: Infinity });
    await openSummary({ position: 'hang' });

    const { collection } = await app.stores.draft.confirmDraft();

    expect(collection.status).toBe('queued');
  });

  test('a position that arrives after confirming is in the first upload', async () => {
    await openSummary({ position: createPositionAfter(3 * SECOND_MS) });

    expect(await confirmAndGetUpload()).toMatchObject(DEFAULT_POSITION);
  });

  test('a permission prompt that is never answered delays the upload by 5 s at most', async () => {
    await openSummary({ permission: new Promise(() => {}) });

    expect(await confirmAndGetUpload()).toMatchObject(NO_POSITION);
  });

  test('the next collection does not inherit the position', async () => {
    await openSummary({ position: DEFAULT_POSITION });
    await app.stores.draft.confirmDraft();

    expect(await app.recordCollection()).toMatchObject(NO_POSITION);
  });
});
