import { canRecord } from '../../domain/agent';
import { DEFAULT_POSITION } from '../testing/fakeDevice';
import { advanceTime, flushPromises, waitForResult } from './scheduler';
import { getSignedInAgent, signIn, startApp, switchAgent, UNKNOWN_RECYCLER_ID } from './world';

/** Signs in again after a 401, as an agent would, and says whether the tabs are reachable. */
async function reachTabs(world) {
  await signIn(world);
  return canRecord(getSignedInAgent(world));
}

async function confirmDraft(world) {
  const confirmedAt = world.getServerTime();
  const { collection } = await world.stores.draft.confirmDraft();
  if (!collection) return;
  world.records.push({
    collection,
    agentId: world.currentAgentId,
    confirmedAt,
    hasReliableClock: !world.hasClockChanged,
    wasRecyclerBlocked: world.blockedRecyclerIds.has(collection.recyclerId),
    /** The collections that the agent had voided before this one; it is no duplicate of them. */
    earlierVoidIds: world.records
      .filter((record) => record.voidState === 'accepted')
      .map((record) => record.collection.id),
    /** 'none', 'accepted' by the app, or 'failed', in which case the server may have run it. */
    voidState: 'none',
    expectsRefusalNotice: false,
  });
}

async function recordCollection(world, { recyclerIndex, lines, fixDelayMs }) {
  if (!(await reachTabs(world))) return;
  const { draft } = world.stores;
  draft.startDraft(world.recyclerIds[recyclerIndex] ?? UNKNOWN_RECYCLER_ID, lines);
  if (fixDelayMs !== null) {
    const position = new Promise((resolve) => setTimeout(resolve, fixDelayMs, DEFAULT_POSITION));
    world.device.controls.setLocation({ position });
    draft.startLocationFix();
  }
  await confirmDraft(world);
}

/** Voids or corrects one of the agent's collections; `recency` 0 is the latest. */
async function voidCollection(world, { recency, isCorrection }) {
  if (!(await reachTabs(world))) return;
  const record = world.records
    .filter(({ agentId }) => agentId === world.currentAgentId)
    .at(-1 - recency);
  if (!record) return;

  const { detail } = world.stores;
  const submitVoid = isCorrection ? detail.correctCollection : detail.voidCollection;
  const { errorCode } = await waitForResult(submitVoid(record.collection.id, 'Wrong weight'));
  if (!errorCode) Object.assign(record, { voidState: 'accepted', expectsRefusalNotice: true });
  else if (record.voidState === 'none') record.voidState = 'failed';
  if (!errorCode && isCorrection) await confirmDraft(world);
}

async function voidDuringUpload(world, { faultType, durationMs, recording, isCorrection }) {
  world.server.injectFault({ type: faultType, route: 'POST /collections', durationMs });
  await recordCollection(world, recording);
  await flushPromises();
  await voidCollection(world, { recency: 0, isCorrection });
}

/** Kills the app `writeCount` SQLite writes into `command`, then starts it again. */
async function crashDuringCommand(world, { writeCount, command }) {
  world.device.controls.database.killAfterWrites(writeCount);
  await runCommand(world, command);
  await flushPromises();
  await startApp(world);
}

/** Offers the restored draft again after a failed save or a restart, as the Scan screen does. */
async function confirmStoredDraft(world) {
  if ((await reachTabs(world)) && world.stores.draft.state$.peek().draft) await confirmDraft(world);
}

function setNetwork(world, { isReachable, isReportedOnline }) {
  world.server.setOnline(isReachable);
  world.device.controls.setOnline(isReportedOnline);
}

function changeClock(world, { errorMs }) {
  world.hasClockChanged = true;
  jest.setSystemTime(Math.max(0, world.getServerTime() + errorMs));
}

function setRecyclerStatus(world, { recyclerIndex, status }) {
  const recyclerId = world.recyclerIds[recyclerIndex];
  world.server.updateRecycler(recyclerId, { status });
  if (status === 'active') {
    world.blockedRecyclerIds.delete(recyclerId);
    return;
  }
  world.blockedRecyclerIds.add(recyclerId);
  for (const record of world.records) {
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
  advanceTime: (world, { durationMs }) => advanceTime(durationMs),
  switchAgent: (world, { agentIndex }) => switchAgent(world, world.agentIds[agentIndex]),
  // Not awaited: the following commands run during the sync.
  syncNow: (world) => void world.stores.sync.syncNow(),
  setForeground: (world, { isForeground }) => world.device.controls.setForeground(isForeground),
  failNextWrite: (world) => world.device.controls.database.failNextWrite(),
  injectFault: (world, { fault, route, count }) =>
    world.server.injectFault({ ...fault, route, count }),
  expireTokens: (world) => world.server.expireTokens(),
  setAgentStatus: (world, { status }) => world.server.updateAgent(world.currentAgentId, { status }),
  changeRate: (world, { pointsPerKg }) =>
    world.server.addRate({ wasteType: 'plastic', pointsPerKg }),
};

export function runCommand(world, command) {
  return COMMAND_HANDLERS[command.name](world, command);
}
