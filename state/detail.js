import { coalesceCalls } from '../services/concurrency';
import { catchErrorCode } from '../services/errors';
import { submitVoid } from '../services/sync/submitVoid';
import { watchCollections } from './watchCollections';

function toDraftLine({ wasteType, weightKg, grade }) {
  return { wasteType, weightText: String(weightKg), grade };
}

export function createDetailStore({ services, activeAccount, lookup, draft, sync }) {
  const readCollection = (id) =>
    catchErrorCode(async () => ({
      collection: (await activeAccount.get()?.collections.getCollection(id)) ?? null,
    }));

  async function voidCollection(id, reasonText) {
    const account = activeAccount.get();
    if (!account) return { errorCode: 'unauthorized' };
    const now = services.clock.getTime();
    const result = await catchErrorCode(() => submitVoid(account, { id, reasonText, now }));
    // A failed request may still have voided the collection; only a download can tell.
    if (result.errorCode) sync.syncIfActive();
    else sync.uploadDueRows();
    return result;
  }

  return {
    voidCollection,

    watchCollection(id, listener) {
      let isWatching = true;
      const loadCollection = coalesceCalls(async () => {
        const { collection, errorCode } = await readCollection(id);
        if (isWatching)
          listener(errorCode ? { status: 'failed' } : { status: 'ready', collection });
      });
      const unsubscribe = watchCollections({ services, activeAccount }, loadCollection);
      return () => {
        isWatching = false;
        unsubscribe();
      };
    },

    /** Voids the collection, then starts a draft with its recycler and lines. */
    async correctCollection(id, reasonText) {
      const { collection, errorCode = 'collection_not_found' } = await readCollection(id);
      if (!collection) return { errorCode };
      const result = await voidCollection(id, reasonText);
      if (result.errorCode) return result;
      lookup.lookUpRecycler(collection.recyclerId);
      draft.startDraft(collection.recyclerId, collection.lines.map(toDraftLine), id);
      return {};
    },
  };
}
