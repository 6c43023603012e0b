/** @typedef {import('../../types/api').components['schemas']} Schemas */

const LOOKUP_TIMEOUT_MS = 8000;

export function createRecyclersApi(sendRequest) {
  return {
    /** @returns {Promise<Schemas['RecyclerProfile']>} */
    getRecycler: (recyclerId) =>
      sendRequest({
        method: 'get',
        url: `/recyclers/${recyclerId}`,
        timeoutMs: LOOKUP_TIMEOUT_MS,
        isExpectedBody: (body) => body?.id === recyclerId,
      }),
  };
}
