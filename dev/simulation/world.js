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
export async function createWorld(serverOptions) {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'setImmediate'] });
  await clearDatabase();

  const getServerTime = () => START_TIME + Math.round(performance.now());
  const server = createMemoryApi({ ...serverOptions, getCurrentTime: getServerTime });
  const agentIds = Array.from({ length: AGENT_COUNT }, () => server.addAgent().id);
  const world = {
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
  world.device.controls.setLoginHandler((url) => server.completeLogin(url, world.currentAgentId));

  await startApp(world);
  await signIn(world);
  return world;
}

/** Starts the app. A running app is stopped mid-statement, as if its process had been killed. */
export async function startApp(world) {
  world.stores?.stop();
  const { device, server } = world;
  const { httpAdapter, createSocket } = server;
  world.stores = createStores(
    createServices({ apiUrl: 'https://api.test', device, httpAdapter, createSocket }),
  );
  await world.stores.start();
  world.stores.history.subscribe();
}

export function getSignedInAgent(world) {
  return world.stores.session.state$.peek().agent;
}

/** Signs the current agent in, unless a fault prevents it. */
export async function signIn(world) {
  if (getSignedInAgent(world)) return;
  // Sign-in deletes the synced collections, and with them any notice of a refused void.
  for (const record of world.records) record.expectsRefusalNotice = false;
  await waitForResult(world.stores.session.signIn());
}

export async function switchAgent(world, agentId) {
  await world.stores.session.signOut();
  world.currentAgentId = agentId;
  await signIn(world);
}
