import { randomUUID } from 'node:crypto';

import { describeBackends } from './support/backends';
import { expectApiError, signIn } from './support/clients';
import { ANY_TIME, buildInput, offsetTime } from './support/inputs';
import { createRecordingFixture } from './support/recordingFixture';

const VOID_WINDOW_SECONDS = 15 * 60;

describeBackends((backend) => {
  let fixture;

  beforeEach(async () => {
    fixture = await createRecordingFixture(backend);
  });

  function voidCollection({ id }, fields) {
    return fixture.api.collections.voidCollection(id, { reason: 'Wrong weight', ...fields });
  }

  test('a void returns the voided collection with its trimmed reason', async () => {
    const collection = await fixture.record();

    expect(await voidCollection(collection, { reason: ' Wrong recycler ' })).toEqual({
      ...collection,
      status: 'voided',
      voidReason: 'Wrong recycler',
      voidedAt: ANY_TIME,
      updatedAt: ANY_TIME,
    });
  });

  test("the recycler's balance, last visit and ledger follow", async () => {
    const earlierCollection = await fixture.record({ capturedAt: offsetTime(-3600) });

    await voidCollection(await fixture.record());

    expect(await fixture.getRecycler()).toMatchObject({
      pointsBalance: 19,
      lastVisitAt: earlierCollection.capturedAt,
    });
    expect(await fixture.getLedgerDeltas()).toEqual([19, 19, -19]);
  });

  test('a repeat returns the stored result, even with a late voidedAt', async () => {
    const collection = await voidCollection(await fixture.record());

    const repeat = await voidCollection(collection, {
      reason: 'Other',
      voidedAt: offsetTime(3600),
    });

    expect(repeat).toEqual(collection);
    expect(await fixture.getLedgerDeltas()).toEqual([19, -19]);
  });

  test('a replayed upload of a voided collection is not credited again', async () => {
    const input = buildInput(fixture.recycler);
    await voidCollection(await fixture.record(input));

    expect(await fixture.record(input)).toMatchObject({ status: 'voided' });
    expect(await fixture.getLedgerDeltas()).toEqual([19, -19]);
  });

  test('a voided collection does not count for the duplicate rule', async () => {
    await voidCollection(await fixture.record());

    expect(await fixture.record()).toMatchObject({ status: 'synced' });
  });

  test('a void 20 minutes after capture is refused', async () => {
    const collection = await fixture.record({ capturedAt: offsetTime(-20 * 60) });

    await expectApiError(voidCollection(collection), 403, 'void_window_expired');
  });

  test('a void made offline exactly 15 minutes after capture is accepted', async () => {
    const collection = await fixture.record({ capturedAt: offsetTime(-3600) });
    const voidedAt = offsetTime(VOID_WINDOW_SECONDS, collection.capturedAt);

    expect(await voidCollection(collection, { voidedAt })).toMatchObject({ status: 'voided' });
  });

  test('a void made offline one second later is refused', async () => {
    const collection = await fixture.record({ capturedAt: offsetTime(-3600) });
    const voidedAt = offsetTime(VOID_WINDOW_SECONDS + 1, collection.capturedAt);

    await expectApiError(voidCollection(collection, { voidedAt }), 403, 'void_window_expired');
  });

  test('voidedAt is compared with the submitted capture time', async () => {
    const collection = await fixture.record({ capturedAt: offsetTime(0, 0) });

    await expectApiError(voidCollection(collection), 403, 'void_window_expired');
    expect(await voidCollection(collection, { voidedAt: offsetTime(60, 0) })).toMatchObject({
      status: 'voided',
    });
  });

  test.each([
    [-60, 'capturedAt'],
    [60, 'syncedAt'],
  ])(
    'for a capture %i s from now, voidableUntil is 15 minutes after %s',
    async (seconds, field) => {
      const collection = await fixture.record({ capturedAt: offsetTime(seconds) });

      const windowMs = Date.parse(collection.voidableUntil) - Date.parse(collection[field]);
      expect(windowMs).toBe(VOID_WINDOW_SECONDS * 1000);
    },
  );

  test('an unknown collection gives 404', async () => {
    await expectApiError(voidCollection({ id: randomUUID() }), 404, 'collection_not_found');
  });

  test("another agent's collection gives 404", async () => {
    const { api } = await signIn(backend);
    const collection = await api.collections.createCollection(buildInput(fixture.recycler));

    await expectApiError(voidCollection(collection), 404, 'collection_not_found');
  });

  test('a suspended agent cannot void', async () => {
    const collection = await fixture.record();

    await backend.setAgentStatus(fixture.agent, 'suspended');

    await expectApiError(voidCollection(collection), 403, 'agent_suspended');
  });

  test.each([
    ['blank', '  '],
    ['201 characters long', 'x'.repeat(201)],
  ])('a reason that is %s is refused', async (description, reason) => {
    const collection = await fixture.record();

    await expectApiError(voidCollection(collection, { reason }), 422, 'validation_error');
  });
});
