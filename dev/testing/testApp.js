import { createServices } from '../../services/createServices';
import { createStores } from '../../state/createStores';
import { createMemoryApi } from '../memoryApi/createMemoryApi';
import { createFakeDevice } from './fakeDevice';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Wednesday 13 January 2027, at noon in the local time zone. */
export const START_TIME = new Date(2027, 0, 13, 12).getTime();
/** 19 points at the default rates. */
export const DEFAULT_LINE = { wasteType: 'plastic', weightText: '2.5', grade: 'B' };

/** Advances the fake timers and runs the promise callbacks that become ready. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/**
 * Starts the real stores, services and SQL on a fake device and the in-memory API, under fake
 * timers. `agentFields` describes the default agent, whom `signIn()` signs in.
 */
export async function startTestApp({ agentFields, startTime = START_TIME } = {}) {
  jest.useFakeTimers({ now: startTime, doNotFake: ['nextTick', 'setImmediate'] });
  let clockErrorMs = 0;
  const server = createMemoryApi({ getCurrentTime: () => Date.now() - clockErrorMs });
  const device = createFakeDevice();

  const app = {
    server,
    device,
    controls: device.controls,
    database: device.controls.database,
    agent: server.addAgent({ createdAt: startTime - 1000 * DAY_MS, ...agentFields }),
    recycler: server.addRecycler(),
    stores: null,

    getState: (storeName) => app.stores[storeName].state$.peek(),

    async restart() {
      await app.stores?.stop();
      const { httpAdapter, createSocket } = server;
      app.stores = createStores(
        createServices({ apiUrl: 'https://api.test', device, httpAdapter, createSocket }),
      );
      await app.stores.start();
      await advanceTime();
    },

    async signIn(agent = app.agent) {
      device.controls.setLoginHandler((url) => server.completeLogin(url, agent.id));
      await app.stores.session.signIn();
      await advanceTime();
    },

    /** Connects or disconnects the network, and reports it to the app. */
    async setOnline(isOnline) {
      server.setOnline(isOnline);
      device.controls.setOnline(isOnline);
      await advanceTime();
    },

    /** Sets the phone's clock; the server's keeps running. */
    setPhoneTime(time) {
      clockErrorMs += time - Date.now();
      jest.setSystemTime(time);
    },

    /** Confirms a collection, by default for a new recycler, and returns it. */
    async recordCollection({ recyclerId = server.addRecycler().id, lines = [DEFAULT_LINE] } = {}) {
      app.stores.draft.startDraft(recyclerId, lines);
      const { collection } = await app.stores.draft.confirmDraft();
      await advanceTime();
      return collection;
    },

    /** Goes offline and confirms `count` collections. */
    async queueCollections(count) {
      await app.setOnline(false);
      const collections = [];
      while (collections.length < count) collections.push(await app.recordCollection());
      return collections;
    },

    /** Stores a collection for the default agent on the server only. */
    addServerCollection: (fields) =>
      server.addCollection({
        agentId: app.agent.id,
        recyclerId: server.addRecycler().id,
        ...fields,
      }),

    /** Stores `count` collections on the server, `intervalMs` apart and before the current time. */
    addServerHistory({ count, intervalMs }) {
      for (let index = 1; index <= count; index += 1) {
        app.addServerCollection({ capturedAt: Date.now() - index * intervalMs });
      }
    },

    /** Resolves with the collection as the Detail screen would show it, or null. */
    getCollection: (id) =>
      new Promise((resolve) => {
        const unsubscribe = app.stores.detail.watchCollection(id, ({ collection }) => {
          unsubscribe();
          resolve(collection);
        });
      }),

    getQueueRows: () => app.database.selectRows('SELECT * FROM queue ORDER BY sequence'),
  };

  await app.restart();
  return app;
}

export async function startSignedInApp(options) {
  const app = await startTestApp(options);
  await app.signIn();
  return app;
}
