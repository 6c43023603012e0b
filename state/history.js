import { observable } from '@legendapp/state';

import { NO_FILTER } from '../domain/history';
import { createHistoryList } from './historyList';
import { updateState } from './updateState';
import { watchCollections } from './watchCollections';

const EMPTY_LIST_STATE = {
  status: 'loading',
  items: [],
  /** The waste type of the filter that `items` was read with. */
  listedWasteType: null,
  isLoadingMore: false,
  downloadErrorCode: null,
};

export function createHistoryStore({ services, activeAccount, sync }) {
  const state$ = observable({ ...EMPTY_LIST_STATE, filter: NO_FILTER, isRefreshing: false });
  let list = null;

  function replaceList(filter) {
    const account = activeAccount.get();
    list?.close();
    list =
      account &&
      createHistoryList({ account, filter, onChange: (changes) => updateState(state$, changes) });
    updateState(state$, { filter, isLoadingMore: false, downloadErrorCode: null });
  }

  const reloadList = () => list?.reload();

  activeAccount.onChange(() => {
    updateState(state$, EMPTY_LIST_STATE);
    replaceList(NO_FILTER);
  });

  return {
    state$,

    subscribe: () =>
      watchCollections({ services, activeAccount }, reloadList, [services.connectivity.changed]),

    /** The previous items stay until the new ones are read, so the list reuses its rows. */
    async setFilter(changes) {
      replaceList({ ...state$.peek().filter, ...changes });
      await reloadList();
    },

    async loadMore() {
      await list?.loadMore();
    },

    /** Syncs and retries any missing page. Resolves with the `{ errorCode? }` of the sync. */
    async refresh() {
      updateState(state$, { isRefreshing: true });
      const [result] = await Promise.all([sync.syncNow(), reloadList()]);
      updateState(state$, { isRefreshing: false });
      return result;
    },

    getExportCollections: async () => list?.getExportCollections() ?? { errorCode: 'unauthorized' },
  };
}
