import { isErrorBody } from './httpClient';

/** @typedef {import('../../types/api').components['schemas']} Schemas */

export const MAX_BATCH_SIZE = 50;
const BULK_TIMEOUT_MS = 30_000;

function isStoredCollection(body, id) {
  return body?.id === id && Array.isArray(body.lines);
}

function isBatchResult(result, id) {
  return (
    result?.id === id && (isStoredCollection(result.collection, id) || isErrorBody(result.error))
  );
}

export function createCollectionsApi(sendRequest) {
  return {
    /**
     * @param {Schemas['CollectionInput']} input
     * @returns {Promise<Schemas['StoredCollection']>}
     */
    createCollection: (input) =>
      sendRequest({
        method: 'post',
        url: '/collections',
        data: input,
        isExpectedBody: (body) => isStoredCollection(body, input.id),
      }),

    /**
     * @param {Schemas['CollectionInput'][]} inputs At most MAX_BATCH_SIZE.
     * @returns {Promise<Schemas['BatchResponse']>} One result per input, in the same order.
     */
    createBatch: (inputs) =>
      sendRequest({
        method: 'post',
        url: '/collections/batch',
        data: { collections: inputs },
        timeoutMs: BULK_TIMEOUT_MS,
        isExpectedBody: (body) =>
          body?.results?.length === inputs.length &&
          inputs.every((input, index) => isBatchResult(body.results[index], input.id)),
      }),

    /** @returns {Promise<Schemas['StoredCollection']>} */
    voidCollection: (id, { reason, voidedAt }) =>
      sendRequest({
        method: 'post',
        url: `/collections/${id}/void`,
        data: { reason, voidedAt },
        isExpectedBody: (body) => isStoredCollection(body, id),
      }),

    /**
     * @param {{ from?: string, to?: string, type?: string, updatedAfter?: string, cursor?: string,
     *   limit?: number }} [query]
     * @returns {Promise<Schemas['CollectionPage']>} Newest first.
     */
    listCollections: (query) =>
      sendRequest({
        method: 'get',
        url: '/collections',
        params: query,
        timeoutMs: BULK_TIMEOUT_MS,
        isExpectedBody: (body) => Array.isArray(body?.items),
      }),
  };
}
