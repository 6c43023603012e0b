import { observable } from '@legendapp/state';

import { canRecord } from '../domain/agent';
import { coalesceCalls } from '../services/concurrency';
import { catchErrorCode, combineResults } from '../services/errors';
import { isOffsetExcessive } from '../services/sync/clock';
import { createSyncService } from '../services/sync/createSyncService';
import { updateState } from './updateState';

const SIGNED_OUT_STATE = {
  isSyncing: false,
  queuedCount: 0,
  progress: null,
  unseenRejectionCount: 0,
  lastSyncedAt: null,
  errorCode: null,
};

/** Shows the state of the sync service and decides when it runs. */
export function createSyncStore({ services, activeAccount, session, rates }) {
  const { clock, collectionsChanged, connectivity } = services;
  const state$ = observable({ ...SIGNED_OUT_STATE, isOnline: true, isClockWrong: false });
  let syncService = null;

  const canAgentRecord = () => canRecord(session.state$.peek().agent);

  const refreshProfileAndRates = () =>
    combineResults([session.refreshAgent(), rates.refreshRates()]);

  const reloadCounts = coalesceCalls(() =>
    catchErrorCode(async () => {
      const account = activeAccount.get();
      if (!account) return;
      const counts = await account.queue.getCounts();
      if (!account.signal.aborted) updateState(state$, counts);
    }),
  );

  function syncIfActive() {
    if (connectivity.isActive()) syncService?.syncAll();
  }

  activeAccount.onChange((account) => {
    syncService = null;
    updateState(state$, SIGNED_OUT_STATE);
    if (!account) return;
    const { queuedCount, unseenRejectionCount, lastSyncedAt } = account.initialState;
    updateState(state$, { queuedCount, unseenRejectionCount, lastSyncedAt });
    syncService = createSyncService({
      services,
      account,
      canRecord: canAgentRecord,
      refreshProfileAndRates,
      onStatusChange: (status) => updateState(state$, status),
    });
    syncIfActive();
  });

  session.state$.agent.onChange(({ value: agent, getPrevious }) => {
    const previousAgent = getPrevious();
    if (previousAgent && !canRecord(previousAgent) && canRecord(agent)) syncIfActive();
  });

  connectivity.changed.on(syncIfActive);
  connectivity.isOnline$.onChange(({ value: isOnline }) => updateState(state$, { isOnline }));
  clock.offsetMs$.onChange(({ value: offsetMs }) =>
    updateState(state$, { isClockWrong: isOffsetExcessive(offsetMs) }),
  );
  collectionsChanged.on(reloadCounts);

  return {
    state$,
    getCurrentTime: clock.getTime,
    syncIfActive,
    uploadDueRows: () => syncService?.uploadDueRows(),
    holdUploads: (promise) => syncService?.holdUploads(promise),
    forceUpload: () => syncService?.forceUpload(),

    async syncNow() {
      if (!syncService) return { errorCode: 'unauthorized' };
      const wasReportedOffline = !connectivity.isOnline$.peek();
      const result = await syncService.syncAll();
      // The reported state is stuck at offline, which would block every automatic upload.
      if (wasReportedOffline && !result.errorCode) connectivity.isOnline$.set(true);
      await reloadCounts();
      return result;
    },

    async markRejectionsSeen() {
      if (state$.peek().unseenRejectionCount === 0) return;
      await catchErrorCode(activeAccount.get().collections.markRejectionsSeen);
      await reloadCounts();
    },
  };
}
