import { createServices } from '../../services/createServices';
import { createStores } from '../../state/createStores';
import { createMemoryApi } from '../memoryApi/createMemoryApi';
import { createFakeDevice } from '../testing/fakeDevice';
import { createSqlJsDatabase } from '../testing/sqlJsDatabase';
import { waitForResult } from './scheduler';

export const AGENT_COUNT = 2;
export const RECYCLER_COUNT = 3;
export const UNKNOWN_RECYCLER_ID = 'ZZZZZZZZZZZZ';

const START_TIME = Date.parse('2027-01-13T12:00:00Z');

// All sequences share one database, because sql.js memory is not garbage collected.
const database = createSqlJsDatabase();

async function clearDatabase() {
  await database.openConnection();
  database.failStatements(null);
  const tables = database.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  for (const { name } of tables) database.selectRows(`DELETE FROM ${name}`);
}

/** Creates a device whose UUIDs are sequential, so that a sequence replays exactly. */
function createDeterministicDevice() {
  let uuidCount = 0;
  return {
    ...createFakeDevice({ database }),
    generateUuid: () => `${String(++uuidCount).padStart(8, '0')}-0000-4000-8000-000000000000`,
  };
}

/**
 * Creates one phone, with the first agent signed in, and its server. `Date.now()` is the phone's
 * clock; the server's clock follows the fake `performance.now()`, which cannot be set.
 */
export async function createSimulation(serverOptions) {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'setImmediate'] });
  await clearDatabase();

  const getServerTime = () => START_TIME + Math.round(performance.now());
  const server = createMemoryApi({ ...serverOptions, getCurrentTime: getServerTime });
  const agentIds = Array.from({ length: AGENT_COUNT }, () => server.addAgent().id);
  const simulation = {
    server,
    getServerTime,
    agentIds,
    recyclerIds: Array.from({ length: RECYCLER_COUNT }, () => server.addRecycler().id),
    device: createDeterministicDevice(),
    stores: null,
    /** The agent who holds the phone, whether signed in or not. */
    currentAgentId: agentIds[0],
    /** The model: each collection whose confirmation succeeded, in order, with its history. */
    records: [],
    blockedRecyclerIds: new Set(),
    hasClockChanged: false,
  };
  simulation.device.controls.setLoginHandler((url) =>
    server.completeLogin(url, simulation.currentAgentId),
  );

  await startApp(simulation);
  await signIn(simulation);
  return simulation;
}

/** Starts the app. A running app loses its open transaction, as if its process were killed. */
export async function startApp(simulation) {
  simulation.stores?.stop();
  const { device, server } = simulation;
  const { httpAdapter, createSocket } = server;
  simulation.stores = createStores(
    createServices({ apiUrl: 'https://api.test', device, httpAdapter, createSocket }),
  );
  await simulation.stores.start();
  simulation.stores.history.subscribe();
}

export function getSignedInAgent(simulation) {
  return simulation.stores.session.state$.peek().agent;
}

/** Signs the current agent in, unless a fault prevents it. */
export async function signIn(simulation) {
  if (getSignedInAgent(simulation)) return;
  // Sign-in deletes the synced collections, and with them any notice of a refused void.
  for (const record of simulation.records) record.isVoidInCurrentSession = false;
  await waitForResult(simulation.stores.session.signIn());
}

export async function switchAgent(simulation, agentId) {
  await simulation.stores.session.signOut();
  simulation.currentAgentId = agentId;
  await signIn(simulation);
}
