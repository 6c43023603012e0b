import { DAY_MS, DEFAULT_LINE, MINUTE_MS, SECOND_MS } from '../testing/testApp';
import { runSequence } from './runSequence';

// Random sequences almost never contain these orders of events.

const RECORD = {
  name: 'recordCollection',
  recyclerIndex: 0,
  lines: [DEFAULT_LINE],
  fixDelayMs: null,
};

const buildVoid = (recency) => ({ name: 'voidCollection', recency, isCorrection: false });
const buildWait = (durationMs) => ({ name: 'advanceTime', durationMs });
const buildFault = (route, fault, count = 1) => ({ name: 'injectFault', route, fault, count });

function runCommands(...commands) {
  return runSequence(commands.map((command) => ({ command, tickCount: null })));
}

afterAll(() => jest.useRealTimers());

test('a void is not dropped silently when a timed-out upload commits after its retry was rejected', async () => {
  const [secondCollection] = await runCommands(
    RECORD,
    buildWait(SECOND_MS),
    buildFault('POST /collections', { type: 'delayedRequest', durationMs: 90 * SECOND_MS }),
    RECORD,
    buildVoid(0),
    // The retry is rejected as a duplicate of the first collection, which is then voided.
    buildWait(MINUTE_MS),
    buildVoid(1),
  );

  expect(secondCollection).toMatchObject({ status: 'synced', voidRefusalCode: expect.any(String) });
});

test('a clock that jumps ahead during a download does not hide later changes', async () => {
  const [collection] = await runCommands(
    RECORD,
    buildFault('GET /collections', { type: 'delayedResponse', durationMs: 3 * SECOND_MS }),
    { name: 'syncNow' },
    { name: 'changeClock', errorMs: DAY_MS },
    buildWait(5 * SECOND_MS),
    { name: 'changeClock', errorMs: 0 },
    // Only a download can report this void, and none succeeds for 12 minutes.
    buildFault('POST /collections/{id}/void', { type: 'lostResponse' }),
    buildFault('GET /collections', { type: 'lostRequest' }, 3),
    buildVoid(0),
    buildWait(14 * MINUTE_MS),
  );

  expect(collection.status).toBe('voided');
});

describe('a correction whose original is voided too late', () => {
  const REJECTION = { status: 'rejected', rejectCode: 'original_not_voided' };
  const CORRECT = { ...buildVoid(0), isCorrection: true };
  // The wait ends outside the duplicate window, so the server would accept the correction.
  const COMMIT_WITHOUT_ANSWER = [
    buildFault('POST /collections', { type: 'lostResponse' }),
    RECORD,
    { name: 'setNetwork', isReachable: false, isReportedOnline: false },
    buildWait(3 * MINUTE_MS),
  ];

  test('is rejected', async () => {
    const [correction] = await runCommands(
      ...COMMIT_WITHOUT_ANSWER,
      CORRECT,
      buildWait(16 * MINUTE_MS),
    );

    expect(correction).toMatchObject(REJECTION);
  });

  test('is rejected when its draft is confirmed after a sign-out', async () => {
    const [correction] = await runCommands(
      ...COMMIT_WITHOUT_ANSWER,
      // The fourth write stores the draft, which is then left unconfirmed.
      { name: 'crashDuringCommand', writeCount: 4, command: CORRECT },
      buildWait(16 * MINUTE_MS),
      { name: 'setNetwork', isReachable: true, isReportedOnline: true },
      { name: 'switchAgent', agentIndex: 0 },
      { name: 'confirmStoredDraft' },
    );

    expect(correction).toMatchObject(REJECTION);
  });
});
