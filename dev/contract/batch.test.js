import { describeBackends } from './support/backends';
import { expectApiError } from './support/clients';
import { buildInput, offsetTime, UNKNOWN_RECYCLER_ID } from './support/inputs';
import { createRecordingFixture } from './support/recordingFixture';

describeBackends((backend) => {
  let fixture;

  beforeEach(async () => {
    fixture = await createRecordingFixture(backend);
  });

  const uploadBatch = (inputs) => fixture.api.collections.createBatch(inputs);

  function buildSpacedInputs(inputCount) {
    return Array.from({ length: inputCount }, (_, index) =>
      buildInput(fixture.recycler, { capturedAt: offsetTime((index - inputCount) * 300) }),
    );
  }

  test('each item has its own result, in request order', async () => {
    const inputs = [
      buildInput(fixture.recycler, { lines: [] }),
      buildInput(fixture.recycler),
      buildInput(fixture.recycler),
      buildInput({ id: UNKNOWN_RECYCLER_ID }),
    ];
    const buildFailure = (index, code) => ({
      id: inputs[index].id,
      collection: null,
      error: { code, message: expect.any(String) },
    });

    const { results } = await uploadBatch(inputs);

    expect(results).toEqual([
      buildFailure(0, 'validation_error'),
      { id: inputs[1].id, collection: expect.objectContaining({ totalPoints: 19 }), error: null },
      buildFailure(2, 'duplicate'),
      buildFailure(3, 'recycler_not_found'),
    ]);
  });

  test('a replayed batch of 50 returns the same results and is credited once', async () => {
    const inputs = buildSpacedInputs(50);
    const response = await uploadBatch(inputs);

    expect(await uploadBatch(inputs)).toEqual(response);
    expect(await fixture.getRecycler()).toMatchObject({ pointsBalance: 50 * 19 });
  });

  test('a UUID that appears twice in one batch is credited once', async () => {
    const input = buildInput(fixture.recycler);

    const { results } = await uploadBatch([input, input]);

    expect(results[1]).toEqual(results[0]);
    expect(await fixture.getLedgerDeltas()).toEqual([19]);
  });

  test('a collection that was uploaded singly is a replay in a batch', async () => {
    const input = buildInput(fixture.recycler);
    const collection = await fixture.record(input);

    expect(await uploadBatch([input])).toEqual({
      results: [{ id: input.id, collection, error: null }],
    });
  });

  test.each([0, 51])('a batch of %i is refused as a whole', async (inputCount) => {
    await expectApiError(uploadBatch(buildSpacedInputs(inputCount)), 422, 'validation_error');
    expect(await fixture.getLedgerDeltas()).toEqual([]);
  });

  test("a suspended agent's batch is refused as a whole", async () => {
    await backend.setAgentStatus(fixture.agent, 'suspended');

    await expectApiError(uploadBatch(buildSpacedInputs(2)), 403, 'agent_suspended');
  });
});
