import assert from 'node:assert/strict';

import { MAX_RETRY_DELAY_MS } from '../../services/sync/retryDelay';
import { MINUTE_MS } from '../testing/testApp';
import { runCommand } from './commands';
import {
  checkLedger,
  checkPhoneCollections,
  checkRequests,
  checkVisibleCollections,
} from './invariants';
import {
  advanceTime,
  flushPromises,
  runMicrotasks,
  runTimersUntil,
  waitForResult,
} from './scheduler';
import { createSimulation, getSignedInAgent, signIn, switchAgent } from './createSimulation';

/** Longer than any delayed request or response. */
const IN_FLIGHT_TIMEOUT_MS = 2 * MINUTE_MS;
const RECOVERY_TIMEOUT_MS = MAX_RETRY_DELAY_MS + IN_FLIGHT_TIMEOUT_MS;

/** Ends every fault. The app is notified only of what a phone would report. */
async function endFaults(simulation) {
  const { server, device } = simulation;
  server.clearFaults();
  server.setOnline(true);
  for (const agentId of simulation.agentIds) server.updateAgent(agentId, { status: 'active' });
  device.controls.database.failStatements(null);
  if (!(await device.network.isConnected())) device.controls.setOnline(true);
  device.controls.setForeground(true);
  await advanceTime(IN_FLIGHT_TIMEOUT_MS);
}

/** The queue must empty without Sync now; the agent only signs in again after a 401. */
async function waitForEmptyQueue(simulation) {
  const getQueuedCount = () => simulation.stores.sync.state$.peek().queuedCount;
  await runTimersUntil(() => getQueuedCount() === 0, RECOVERY_TIMEOUT_MS);
  assert.equal(getQueuedCount(), 0, `The queue is not empty after ${RECOVERY_TIMEOUT_MS} ms`);
}

/** Lets the current agent's queue drain, then returns that agent's collections on the phone. */
async function recoverAgent(simulation) {
  await waitForEmptyQueue(simulation);
  // An expired token may go unnoticed while the queue is empty.
  await waitForResult(simulation.stores.session.refreshAgent());
  await signIn(simulation);
  assert(getSignedInAgent(simulation), 'Sign-in failed although every fault has ended');
  await waitForEmptyQueue(simulation);

  assert.deepEqual(await waitForResult(simulation.stores.sync.syncNow()), {});
  const { collections } = await waitForResult(simulation.stores.history.getExportCollections());
  checkVisibleCollections(simulation);
  checkPhoneCollections(simulation, collections);
  return collections;
}

/**
 * Runs `steps`, ends all faults and checks the invariants.
 *
 * @param {object} [serverOptions] Passed to createMemoryApi.
 * @returns {Promise<object[]>} The final state of every confirmed collection on the phone.
 */
export async function runSequence(steps, serverOptions) {
  const simulation = await createSimulation(serverOptions);
  try {
    for (const { command, tickCount } of steps) {
      await runCommand(simulation, command);
      if (tickCount === null) {
        await flushPromises();
        checkVisibleCollections(simulation);
      } else {
        await runMicrotasks(tickCount);
      }
    }

    await endFaults(simulation);
    const otherAgentIds = simulation.agentIds.filter(
      (agentId) => agentId !== simulation.currentAgentId,
    );
    const collections = await recoverAgent(simulation);
    for (const agentId of otherAgentIds) {
      await switchAgent(simulation, agentId);
      collections.push(...(await recoverAgent(simulation)));
    }
    checkRequests(simulation);
    checkLedger(simulation);
    return collections;
  } finally {
    await simulation.stores.stop();
  }
}
