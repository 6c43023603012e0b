import * as fc from 'fast-check';

import { sequenceArbitrary } from './arbitraries';
import { runSequence } from './runSequence';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.SIMULATION_SEQUENCE_COUNT ?? 300);
const TIMEOUT_MS = Math.max(SEQUENCE_COUNT, 300) * 1000;

beforeAll(() => {
  // Removes the jitter of the socket's reconnection, so that a sequence replays exactly.
  Math.random = () => 0.5;
});

afterAll(() => jest.useRealTimers());

test(
  `${SEQUENCE_COUNT} sequences (seed ${SEED}) end with each collection synced once or visibly rejected`,
  async () => {
    const outcomes = new Set();
    const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
      for (const { status, rejectCode } of await runSequence(steps))
        outcomes.add(rejectCode ?? status);
    });

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true });

    // The invariants would hold trivially if the sequences never reached these outcomes.
    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        'synced',
        'voided',
        'duplicate',
        'recycler_blocked',
        'recycler_not_found',
      ]),
    );
  },
  TIMEOUT_MS,
);

test('the simulation fails against a server that credits a replayed UUID again', async () => {
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    await runSequence(steps, { isIdempotent: false });
  });

  const { errorInstance } = await fc.check(property, { seed: SEED, endOnFailure: true });

  expect(errorInstance.message).toMatch(/with the ledger entries award,(void,)?award/);
});
