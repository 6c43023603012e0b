import * as fc from 'fast-check';

import { GRADES, WASTE_TYPES } from '../../domain/limits';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../testing/testApp';
import { AGENT_COUNT, RECYCLER_COUNT } from './createSimulation';

const MAX_STEP_COUNT = 40;

function defineCommand(name, parameters = {}) {
  return fc.record({ name: fc.constant(name), ...parameters }, { noNullPrototype: true });
}

/** Chooses among `[weight, arbitrary]` pairs. */
function chooseWeighted(...choices) {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

const knownRecyclerIndex = fc.nat(RECYCLER_COUNT - 1);

const line = fc.record({
  wasteType: fc.constantFrom(...WASTE_TYPES),
  weightText: fc.constantFrom('2.5', '0.01', '4.1', '500'),
  grade: fc.constantFrom(...GRADES),
});

const recording = defineCommand('recordCollection', {
  // The index RECYCLER_COUNT stands for a recycler that the server does not know.
  recyclerIndex: chooseWeighted([15, knownRecyclerIndex], [1, fc.constant(RECYCLER_COUNT)]),
  lines: fc.array(line, { minLength: 1, maxLength: 2 }),
  // No location fix, one that arrives after Confirm, and one that times out.
  fixDelayMs: fc.constantFrom(null, null, 2 * SECOND_MS, 6 * SECOND_MS),
});

const voiding = defineCommand('voidCollection', { recency: fc.nat(2), isCorrection: fc.boolean() });

// Below and above the timeouts of a single upload (15 s) and of a batch (30 s).
const latencyMs = fc.constantFrom(3 * SECOND_MS, 20 * SECOND_MS, 90 * SECOND_MS);
const delayFaultType = fc.constantFrom('delayedResponse', 'delayedRequest');

const voidingDuringUpload = defineCommand('voidDuringUpload', {
  faultType: fc.oneof(delayFaultType, fc.constantFrom('lostResponse', 'hang')),
  durationMs: latencyMs,
  recording,
  isCorrection: fc.boolean(),
});

const fault = chooseWeighted(
  [3, fc.constant({ type: 'lostResponse' })],
  [3, fc.constantFrom({ type: 'lostRequest' }, { type: 'hang' }, { type: 'serverError' })],
  [2, fc.record({ type: delayFaultType, durationMs: latencyMs })],
  [
    2,
    fc.record({
      type: fc.constant('html'),
      status: fc.constantFrom(200, 401, 403, 404, 408, 409, 413, 422, 502),
    }),
  ],
  [
    1,
    fc.constantFrom(
      { type: 'refusal', status: 429, code: 'rate_limited' },
      { type: 'refusal', status: 503, code: 'service_unavailable' },
    ),
  ],
);

const faultInjection = defineCommand('injectFault', {
  fault,
  route: fc.constantFrom(
    undefined,
    'POST /collections',
    'POST /collections/batch',
    'POST /collections/{id}/void',
    'GET /collections',
  ),
  count: fc.integer({ min: 1, max: 4 }),
});

const networkChange = chooseWeighted(
  [4, fc.constant({ name: 'setNetwork', isReachable: true, isReportedOnline: true })],
  [3, fc.constant({ name: 'setNetwork', isReachable: false, isReportedOnline: false })],
  [2, defineCommand('setNetwork', { isReachable: fc.boolean(), isReportedOnline: fc.boolean() })],
);

// Around the back-off steps, the duplicate window and the void window.
const timeAdvance = defineCommand('advanceTime', {
  durationMs: fc.constantFrom(
    ...[1, 5, 16, 31, 119, 121].map((seconds) => seconds * SECOND_MS),
    ...[3, 14, 16].map((minutes) => minutes * MINUTE_MS),
  ),
});

const clockChange = defineCommand('changeClock', {
  // -Infinity sets the clock to 1970.
  errorMs: fc.constantFrom(
    0,
    -10 * MINUTE_MS,
    10 * MINUTE_MS,
    -DAY_MS,
    DAY_MS,
    400 * DAY_MS,
    -Infinity,
  ),
});

const agentSwitch = defineCommand('switchAgent', { agentIndex: fc.nat(AGENT_COUNT - 1) });

const crash = defineCommand('crashDuringCommand', {
  writeCount: fc.integer({ min: 1, max: 14 }),
  command: fc.oneof(recording, voiding, networkChange, agentSwitch, timeAdvance),
});

const command = chooseWeighted(
  [24, recording],
  [16, timeAdvance],
  [12, faultInjection],
  [10, networkChange],
  [7, voiding],
  [4, voidingDuringUpload],
  [4, crash],
  [4, agentSwitch],
  [3, clockChange],
  [3, defineCommand('restartApp')],
  [3, defineCommand('syncNow')],
  [2, defineCommand('confirmStoredDraft')],
  [2, defineCommand('expireTokens')],
  [2, defineCommand('failNextWrite')],
  [2, defineCommand('setForeground', { isForeground: fc.boolean() })],
  [2, defineCommand('setAgentStatus', { status: fc.constantFrom('active', 'suspended') })],
  [2, defineCommand('changeRate', { pointsPerKg: fc.constantFrom(12, 7.25) })],
  [
    2,
    defineCommand('setRecyclerStatus', {
      recyclerIndex: knownRecyclerIndex,
      status: fc.constantFrom('active', 'blocked'),
    }),
  ],
);

/**
 * A sequence of steps. After a command, the app gets `tickCount` rounds of promise callbacks before
 * the next command interrupts it; with null it runs until it is idle.
 */
export const sequenceArbitrary = fc.array(
  fc.record(
    { command, tickCount: chooseWeighted([3, fc.constant(null)], [1, fc.nat(150)]) },
    { noNullPrototype: true },
  ),
  { minLength: 1, maxLength: MAX_STEP_COUNT, size: 'max' },
);
