import { setTimeout as waitForDuration } from 'node:timers/promises';

import { describeBackends } from './support/backends';
import { expectApiError, signIn } from './support/clients';
import { buildInput, offsetTime, PLASTIC_LINE } from './support/inputs';
import { createRecordingFixture } from './support/recordingFixture';

const METAL_LINE = { wasteType: 'metal', weightKg: 1, grade: 'A' };

describeBackends((backend) => {
  let fixture;
  let oldest;
  let middle;
  let newest;

  beforeEach(async () => {
    fixture = await createRecordingFixture(backend);
    middle = await fixture.record({
      capturedAt: offsetTime(-3600),
      lines: [PLASTIC_LINE, METAL_LINE],
    });
    oldest = await fixture.record({ capturedAt: offsetTime(-7200) });
    newest = await fixture.record();
  });

  const listPage = (query) => fixture.api.collections.listCollections(query);

  test('collections are listed newest first', async () => {
    expect(await listPage()).toEqual({ items: [newest, middle, oldest], nextCursor: null });
  });

  test('another agent sees none of them', async () => {
    const { api } = await signIn(backend);

    expect(await api.collections.listCollections()).toEqual({ items: [], nextCursor: null });
  });

  test('a suspended agent cannot list them', async () => {
    await backend.setAgentStatus(fixture.agent, 'suspended');

    await expectApiError(listPage(), 403, 'agent_suspended');
  });

  test('from is inclusive and to is exclusive', async () => {
    const { items } = await listPage({ from: middle.capturedAt, to: newest.capturedAt });

    expect(items).toEqual([middle]);
  });

  test('type matches any line and returns the whole collection', async () => {
    expect((await listPage({ type: 'metal' })).items).toEqual([middle]);
  });

  test('updatedAfter returns a collection that was voided since', async () => {
    // Separates the void from the uploads at the millisecond resolution of the in-memory API.
    await waitForDuration(5);
    const voided = await fixture.api.collections.voidCollection(newest.id, { reason: 'Test' });

    expect((await listPage({ updatedAfter: newest.updatedAt })).items).toEqual([voided]);
  });

  test('a page that ends with the last collection has no cursor', async () => {
    expect((await listPage({ limit: 3 })).nextCursor).toBeNull();
  });

  test('pages neither skip nor repeat collections with equal capture times', async () => {
    const { capturedAt } = middle;
    await fixture.record(buildInput(await backend.addRecycler(), { capturedAt }));

    const firstPage = await listPage({ limit: 2 });
    const secondPage = await listPage({ limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual((await listPage()).items);
  });

  test.each([{ limit: 0 }, { limit: 501 }, { type: 'wood' }, { from: 'today' }, { cursor: 'x' }])(
    'the query %j is refused',
    async (query) => {
      await expectApiError(listPage(query), 422, 'validation_error');
    },
  );
});
