import { createSerialQueue } from '../services/concurrency';
import { createActiveAccount } from './activeAccount';
import { createDetailStore } from './detail';
import { createDraftStore } from './draft';
import { createHistoryStore } from './history';
import { followLiveUpdates } from './liveUpdates';
import { createLookupStore } from './lookup';
import { createPreferencesStore } from './preferences';
import { createRatesStore } from './rates';
import { createSessionStore } from './session';
import { createStatsStore } from './stats';
import { createSyncStore } from './sync';
import { createVerificationStore } from './verification';

/**
 * Creates the app's stores. Each has a `state$` observable and actions; an action reports an
 * expected failure as an `errorCode` and does not reject for it.
 */
export function createStores(services) {
  const { clock, connectivity, database, dayWatcher } = services;
  const activeAccount = createActiveAccount();
  const context = { services, activeAccount };

  const preferences = createPreferencesStore(context);
  const rates = createRatesStore(context);
  const session = createSessionStore({ ...context, uploadQueue: () => sync.forceUpload() });
  const verification = createVerificationStore({ ...context, session });
  const sync = createSyncStore({ ...context, session, rates });
  const lookup = createLookupStore(context);
  const draft = createDraftStore({ ...context, preferences, rates, lookup, sync });
  const detail = createDetailStore({ ...context, lookup, draft, sync });
  const history = createHistoryStore({ ...context, sync });
  const stats = createStatsStore(context);
  followLiveUpdates({ ...context, session, rates });

  /** Restores the stored state without waiting for the network. Rejects if SQLite cannot open. */
  async function startStores() {
    await database.open();
    connectivity.start();
    await clock.restoreOffset();
    await preferences.restorePreferences();
    await rates.restoreRates();
    await session.restoreSession();
    dayWatcher.start();
  }

  /** Ends every request, timer and listener. Stored data is untouched. */
  async function stopStores() {
    session.closeSession();
    connectivity.stop();
    dayWatcher.stop();
    await database.waitUntilIdle();
  }

  // An effect's cleanup can call `stop` while `start` is still running.
  const enqueueTransition = createSerialQueue();

  return {
    start: () => enqueueTransition(startStores),
    stop: () => enqueueTransition(stopStores),
    session,
    verification,
    preferences,
    rates,
    lookup,
    draft,
    sync,
    history,
    detail,
    stats,
  };
}
