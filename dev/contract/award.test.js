import { describeBackends } from './support/backends';
import { expectApiError, signIn } from './support/clients';
import {
  ANY_TIME,
  buildInput,
  offsetTime,
  PLASTIC_LINE,
  UNKNOWN_RECYCLER_ID,
} from './support/inputs';
import { createRecordingFixture } from './support/recordingFixture';

const buildLines = (...weights) => weights.map((weightKg) => ({ ...PLASTIC_LINE, weightKg }));

describeBackends((backend) => {
  let fixture;

  beforeEach(async () => {
    fixture = await createRecordingFixture(backend);
  });

  describe('award', () => {
    test('a new collection is returned with 201', async () => {
      const input = buildInput(fixture.recycler, { lat: 30.05, lng: 31.25, accuracyM: 12.5 });

      expect(await fixture.record(input)).toEqual({
        ...input,
        agentId: fixture.agent.id,
        recyclerInitial: 'M',
        lines: [{ ...PLASTIC_LINE, points: 19 }],
        totalKg: 2.5,
        totalPoints: 19,
        capturedAt: ANY_TIME,
        syncedAt: ANY_TIME,
        updatedAt: ANY_TIME,
        status: 'synced',
        voidReason: null,
        voidedAt: null,
        voidableUntil: ANY_TIME,
      });
      expect(fixture.api.lastResponse.status).toBe(201);
    });

    test("the recycler's balance, last visit and ledger follow", async () => {
      const { capturedAt } = await fixture.record({ capturedAt: offsetTime(-3600) });

      expect(await fixture.getRecycler()).toMatchObject({
        pointsBalance: 19,
        lastVisitAt: capturedAt,
      });
      expect(await fixture.getLedgerDeltas()).toEqual([19]);
    });

    test('an older collection does not move the last visit back', async () => {
      const { capturedAt } = await fixture.record();

      await fixture.record({ capturedAt: offsetTime(-3600) });

      expect(await fixture.getRecycler()).toMatchObject({ lastVisitAt: capturedAt });
    });

    test('each line is rounded half up in exact decimal', async () => {
      const lines = [
        { wasteType: 'metal', weightKg: 4.1, grade: 'A' },
        { wasteType: 'paper', weightKg: 0.5, grade: 'A' },
        { wasteType: 'paper', weightKg: 0.01, grade: 'C' },
      ];

      expect(await fixture.record({ lines })).toMatchObject({
        lines: [{ points: 62 }, { points: 3 }, { points: 0 }],
        totalKg: 4.61,
        totalPoints: 65,
      });
    });

    test.each([{}, { lat: null, lng: null, accuracyM: null }])(
      'the position %j is stored as null',
      async (position) => {
        const collection = await fixture.record(position);

        expect(collection).toMatchObject({ lat: null, lng: null, accuracyM: null });
      },
    );

    test('8 lines with 1,000 kg in total are accepted', async () => {
      const lines = buildLines(500, 200, 50, 50, 50, 50, 50, 50);

      expect(await fixture.record({ lines })).toMatchObject({ totalKg: 1000 });
    });
  });

  describe('replay', () => {
    test('the stored collection is returned with 200 and credited once', async () => {
      const input = buildInput(fixture.recycler);
      const collection = await fixture.record(input);

      expect(await fixture.record(input)).toEqual(collection);
      expect(fixture.api.lastResponse.status).toBe(200);
      expect(await fixture.getLedgerDeltas()).toEqual([19]);
    });

    test('a position and a capture time that changed since the first attempt are ignored', async () => {
      const collection = await fixture.record();

      const changes = { capturedAt: offsetTime(-600), lat: 30, lng: 31, accuracyM: 5 };

      expect(await fixture.record({ id: collection.id, ...changes })).toEqual(collection);
    });

    test('it succeeds after the recycler was blocked', async () => {
      const input = buildInput(fixture.recycler);
      const collection = await fixture.record(input);

      await backend.setRecyclerStatus(fixture.recycler, 'blocked');

      expect(await fixture.record(input)).toEqual(collection);
    });

    test("another agent's UUID gives id_conflict", async () => {
      const input = buildInput(fixture.recycler);
      await fixture.record(input);
      const { api } = await signIn(backend);

      await expectApiError(api.collections.createCollection(input), 409, 'id_conflict');
    });
  });

  describe('duplicate rule', () => {
    const baseTime = offsetTime(-3600);

    beforeEach(() => fixture.record({ capturedAt: baseTime }));

    test.each([-119, 0, 119])('a second collection %i s later is refused', async (seconds) => {
      const request = fixture.record({ capturedAt: offsetTime(seconds, baseTime) });

      await expectApiError(request, 409, 'duplicate');
      expect(await fixture.getLedgerDeltas()).toEqual([19]);
    });

    test.each([-120, 120])('a second collection %i s later is credited', async (seconds) => {
      await fixture.record({ capturedAt: offsetTime(seconds, baseTime) });

      expect(await fixture.getLedgerDeltas()).toEqual([19, 19]);
    });

    test('another agent may record the recycler at the same time', async () => {
      const { api } = await signIn(backend);

      await api.collections.createCollection(
        buildInput(fixture.recycler, { capturedAt: baseTime }),
      );

      expect(await fixture.getLedgerDeltas()).toEqual([19, 19]);
    });
  });

  describe('clock rule', () => {
    test.each([
      ['in 1970', new Date(0).toISOString()],
      ['tomorrow', offsetTime(86_400)],
    ])('a capture time %s is replaced by the time of receipt', async (description, capturedAt) => {
      const collection = await fixture.record({ capturedAt });

      expect(collection.capturedAt).toBe(collection.syncedAt);
    });

    test('a capture time 4 minutes ahead is kept', async () => {
      const capturedAt = offsetTime(240);

      const collection = await fixture.record({ capturedAt });

      expect(Date.parse(collection.capturedAt)).toBe(Date.parse(capturedAt));
    });

    test('the duplicate rule compares submitted times', async () => {
      await fixture.record({ capturedAt: offsetTime(0, 0) });
      await fixture.record({ capturedAt: offsetTime(600, 0) });

      await expectApiError(fixture.record({ capturedAt: offsetTime(660, 0) }), 409, 'duplicate');
    });
  });

  describe('refusal', () => {
    test('an unknown recycler gives recycler_not_found', async () => {
      const request = fixture.record({ recyclerId: UNKNOWN_RECYCLER_ID });

      await expectApiError(request, 422, 'recycler_not_found');
    });

    test('a blocked recycler gives recycler_blocked', async () => {
      await backend.setRecyclerStatus(fixture.recycler, 'blocked');

      await expectApiError(fixture.record(), 422, 'recycler_blocked');
    });

    test.each([
      [{ status: 'suspended' }, 'agent_suspended'],
      [{ kycStatus: 'pending' }, 'agent_not_approved'],
    ])('an agent with %j gets %s', async (agentFields, code) => {
      const { api } = await signIn(backend, agentFields);

      await expectApiError(
        api.collections.createCollection(buildInput(fixture.recycler)),
        403,
        code,
      );
    });

    test.each([
      ['no lines', { lines: [] }],
      ['9 lines', { lines: buildLines(1, 1, 1, 1, 1, 1, 1, 1, 1) }],
      ['a line of 0 kg', { lines: buildLines(0) }],
      ['a line of 500.01 kg', { lines: buildLines(500.01) }],
      ['a weight with three decimals', { lines: buildLines(1.005) }],
      ['1,000.01 kg in total', { lines: buildLines(500, 500, 0.01) }],
      ['an unknown waste type', { lines: [{ ...PLASTIC_LINE, wasteType: 'wood' }] }],
      ['an unknown grade', { lines: [{ ...PLASTIC_LINE, grade: 'D' }] }],
      ['a malformed UUID', { id: 'not-a-uuid' }],
      ['a malformed recycler ID', { recyclerId: 'abc' }],
      ['a capture time without an offset', { capturedAt: '2026-01-01T10:00:00' }],
      ['a latitude of 91', { lat: 91, lng: 0, accuracyM: 5 }],
      ['a latitude without a longitude', { lat: 30 }],
    ])('%s gives validation_error', async (description, fields) => {
      await expectApiError(fixture.record(fields), 422, 'validation_error');
    });
  });
});
