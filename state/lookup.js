import { observable } from '@legendapp/state';

import { catchErrorCode } from '../services/errors';
import { updateState } from './updateState';

const COOLDOWN_MS = 3000;

const INITIAL_STATE = { recyclerId: null, status: 'idle', recycler: null, recentCollection: null };

async function fetchRecycler({ api }, recyclerId) {
  const { recycler = null, errorCode } = await catchErrorCode(async () => ({
    recycler: await api.recyclers.getRecycler(recyclerId),
  }));
  if (recycler) return { recycler, status: recycler.status === 'blocked' ? 'blocked' : 'found' };
  return { recycler, status: errorCode === 'recycler_not_found' ? 'not_found' : 'unverified' };
}

export function createLookupStore({ services: { clock, connectivity }, activeAccount }) {
  const state$ = observable({ ...INITIAL_STATE });
  /** The request in flight, as `{ recyclerId, promise }`. Answers to any other are dropped. */
  let currentRequest = null;
  let lastAward = null;

  async function loadRecentCollection({ collections, signal }, recyclerId) {
    // The warning is advisory: without it, the server still rejects the duplicate.
    const recentCollection = await collections
      .findRecentCollection(recyclerId, clock.getTime())
      .catch(() => null);
    if (!signal.aborted && state$.peek().recyclerId === recyclerId) {
      updateState(state$, { recentCollection });
    }
  }

  function startRequest(account, recyclerId) {
    // The network state is only a hint, so the request is sent even while it says offline.
    const status = connectivity.isOnline$.peek() ? 'loading' : 'unverified';
    updateState(state$, { ...INITIAL_STATE, recyclerId, status });

    const request = { recyclerId };
    request.promise = fetchRecycler(account, recyclerId).then((result) => {
      if (currentRequest !== request) return;
      currentRequest = null;
      updateState(state$, result);
    });
    return request;
  }

  activeAccount.onChange(() => {
    currentRequest = null;
    lastAward = null;
    updateState(state$, INITIAL_STATE);
  });

  return {
    state$,

    /** Repeated calls for one recycler share the request that is in flight. */
    async lookUpRecycler(recyclerId) {
      const account = activeAccount.get();
      if (!account) return;
      if (currentRequest?.recyclerId !== recyclerId) {
        currentRequest = startRequest(account, recyclerId);
      }
      await Promise.all([currentRequest.promise, loadRecentCollection(account, recyclerId)]);
    },

    startCooldown(recyclerId) {
      lastAward = { recyclerId, time: Date.now() };
    },

    isCodeCoolingDown: (recyclerId) =>
      lastAward?.recyclerId === recyclerId && Math.abs(Date.now() - lastAward.time) < COOLDOWN_MS,
  };
}
