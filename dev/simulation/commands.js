import { canRecord } from '../../domain/agent';
import { DEFAULT_POSITION } from '../testing/fakeDevice';
import { advanceTime, flushPromises, waitForResult } from './scheduler';
import {
  getSignedInAgent,
  signIn,
  startApp,
  switchAgent,
  UNKNOWN_RECYCLER_ID,
} from './createSimulation';

/** Signs in again after a 401, as an agent would, and returns whether the agent may record. */
async function prepareRecording(simulation) {
  await signIn(simulation);
  return canRecord(getSignedInAgent(simulation));
}

async function confirmDraft(simulation) {
  const confirmedAt = simulation.getServerTime();
  const { draft } = simulation.stores.draft.state$.peek();
  const { collection } = await simulation.stores.draft.confirmDraft();
  if (!collection) return;
  simulation.records.push({
    collection,
    agentId: simulation.currentAgentId,
    /** The collection that this one corrects, or null. */
    originalId: draft.originalId,
    confirmedAt,
    hasReliableClock: !simulation.hasClockChanged,
    wasRecyclerBlocked: simulation.blockedRecyclerIds.has(collection.recyclerId),
    /** The collections that the agent had voided before this one; it is no duplicate of them. */
    earlierVoidIds: simulation.records
      .filter((record) => record.voidState === 'accepted')
      .map((record) => record.collection.id),
    /** 'none', 'accepted' by the app, or 'failed', in which case the server may have run it. */
    voidState: 'none',
    /** Whether the app accepted a void since the last sign-in. */
    isVoidInCurrentSession: false,
  });
}

async function recordCollection(simulation, { recyclerIndex, lines, fixDelayMs }) {
  if (!(await prepareRecording(simulation))) return;
  const { draft } = simulation.stores;
  draft.startDraft(simulation.recyclerIds[recyclerIndex] ?? UNKNOWN_RECYCLER_ID, lines);
  if (fixDelayMs !== null) {
    const position = new Promise((resolve) => setTimeout(resolve, fixDelayMs, DEFAULT_POSITION));
    simulation.device.controls.setLocation({ position });
    draft.startLocationFix();
  }
  await confirmDraft(simulation);
}

/** Voids or corrects one of the agent's collections; `recency` 0 is the latest. */
async function voidCollection(simulation, { recency, isCorrection }) {
  if (!(await prepareRecording(simulation))) return;
  const record = simulation.records
    .filter(({ agentId }) => agentId === simulation.currentAgentId)
    .at(-1 - recency);
  if (!record) return;

  const { detail } = simulation.stores;
  const submitVoid = isCorrection ? detail.correctCollection : detail.voidCollection;
  const { errorCode } = await waitForResult(submitVoid(record.collection.id, 'Wrong weight'));
  if (!errorCode) Object.assign(record, { voidState: 'accepted', isVoidInCurrentSession: true });
  else if (record.voidState === 'none') record.voidState = 'failed';
  if (!errorCode && isCorrection) await confirmDraft(simulation);
}

async function voidDuringUpload(simulation, { faultType, durationMs, recording, isCorrection }) {
  simulation.server.injectFault({ type: faultType, route: 'POST /collections', durationMs });
  await recordCollection(simulation, recording);
  await flushPromises();
  await voidCollection(simulation, { recency: 0, isCorrection });
}

/** Kills the app `writeCount` SQLite writes into `command`, then starts it again. */
async function crashDuringCommand(simulation, { writeCount, command }) {
  simulation.device.controls.database.killAfterWrites(writeCount);
  await runCommand(simulation, command);
  await flushPromises();
  await startApp(simulation);
}

/** Offers the restored draft again after a failed save or a restart, as the Scan screen does. */
async function confirmStoredDraft(simulation) {
  if ((await prepareRecording(simulation)) && simulation.stores.draft.state$.peek().draft)
    await confirmDraft(simulation);
}

function setNetwork(simulation, { isReachable, isReportedOnline }) {
  simulation.server.setOnline(isReachable);
  simulation.device.controls.setOnline(isReportedOnline);
}

function changeClock(simulation, { errorMs }) {
  simulation.hasClockChanged = true;
  jest.setSystemTime(Math.max(0, simulation.getServerTime() + errorMs));
}

function setRecyclerStatus(simulation, { recyclerIndex, status }) {
  const recyclerId = simulation.recyclerIds[recyclerIndex];
  simulation.server.updateRecycler(recyclerId, { status });
  if (status === 'active') {
    simulation.blockedRecyclerIds.delete(recyclerId);
    return;
  }
  simulation.blockedRecyclerIds.add(recyclerId);
  for (const record of simulation.records) {
    if (record.collection.recyclerId === recyclerId) record.wasRecyclerBlocked = true;
  }
}

const COMMAND_HANDLERS = {
  recordCollection,
  confirmStoredDraft,
  voidCollection,
  voidDuringUpload,
  crashDuringCommand,
  setNetwork,
  changeClock,
  setRecyclerStatus,
  restartApp: startApp,
  advanceTime: (simulation, { durationMs }) => advanceTime(durationMs),
  switchAgent: (simulation, { agentIndex }) =>
    switchAgent(simulation, simulation.agentIds[agentIndex]),
  // Not awaited: the following commands run during the sync.
  syncNow: (simulation) => void simulation.stores.sync.syncNow(),
  setForeground: (simulation, { isForeground }) =>
    simulation.device.controls.setForeground(isForeground),
  failNextWrite: (simulation) => simulation.device.controls.database.failNextWrite(),
  injectFault: (simulation, { fault, route, count }) =>
    simulation.server.injectFault({ ...fault, route, count }),
  expireTokens: (simulation) => simulation.server.expireTokens(),
  setAgentStatus: (simulation, { status }) =>
    simulation.server.updateAgent(simulation.currentAgentId, { status }),
  changeRate: (simulation, { pointsPerKg }) =>
    simulation.server.addRate({ wasteType: 'plastic', pointsPerKg }),
};

export function runCommand(simulation, command) {
  return COMMAND_HANDLERS[command.name](simulation, command);
}
