import { canVoid, parseVoidReason } from '../../domain/collection';
import { parseApiCollection, toIsoString } from '../api/collectionMapping';

/**
 * Voids a queued collection on the phone, and a synced one on the server.
 * Rejects with an ApiError or a StorageError.
 *
 * @returns {Promise<{ errorCode?: string }>}
 */
export async function submitVoid({ api, collections, queue }, { id, reasonText, now }) {
  const reason = parseVoidReason(reasonText);
  if (reason === null) return { errorCode: 'validation_error' };

  const collection = await collections.getCollection(id);
  if (!collection) return { errorCode: 'collection_not_found' };
  if (collection.status === 'voided') return {};
  if (!canVoid(collection, now)) return { errorCode: 'void_window_expired' };

  // The queue, not `collection.status`, decides: an upload may have completed since the read.
  const voidPayload = { reason, voidedAt: toIsoString(now) };
  const isEnqueued = await queue.enqueueVoid(id, voidPayload);
  if (!isEnqueued) {
    const voidedCollection = await api.collections.voidCollection(id, voidPayload);
    await collections.saveServerCollections([parseApiCollection(voidedCollection)]);
  }
  return {};
}
