import { event } from '@legendapp/state';

import { createSessionStorage } from './account/sessionStorage';
import { createApi } from './api/createApi';
import { connectEventSocket } from './api/eventSocket';
import { createConnectivity } from './connectivity';
import { createDatabase } from './database/createDatabase';
import { createSettingQueries } from './database/settings';
import { createDayWatcher } from './dayWatcher';
import { createClock } from './sync/clock';

/**
 * Creates the services that do not depend on who is signed in; `openAccount` adds the others.
 * Nothing is opened or sent until the stores start.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {object} options.device From `createDevice`.
 * @param {import('axios').AxiosAdapter} [options.httpAdapter]
 * @param {(url: string) => WebSocket} [options.createSocket]
 */
export function createServices({
  apiUrl,
  device,
  httpAdapter,
  createSocket = (url) => new WebSocket(url),
}) {
  const database = createDatabase(() => device.openDatabase());
  const settings = createSettingQueries(database);
  const clock = createClock(settings);
  const connectivity = createConnectivity(device);

  return {
    apiUrl,
    device,
    database,
    settings,
    clock,
    connectivity,
    dayWatcher: createDayWatcher({ clock, connectivity }),
    sessionStorage: createSessionStorage({ secureStore: device.secureStore, database, settings }),
    /** Fires after each committed change to a collection or the queue. */
    collectionsChanged: event(),

    createApi: (options) =>
      createApi({ apiUrl, httpAdapter, onServerTime: clock.recordServerTime, ...options }),

    connectEventSocket: (options) => connectEventSocket({ apiUrl, createSocket, ...options }),
  };
}
