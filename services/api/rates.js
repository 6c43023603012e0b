/** @typedef {import('../../types/api').components['schemas']} Schemas */

export function createRatesApi(sendRequest) {
  return {
    /** @returns {Promise<Schemas['PublishedRate'][]>} Past, current and future rates. */
    listRates: () =>
      sendRequest({
        method: 'get',
        url: '/point-rates',
        isExpectedBody: (body) => Array.isArray(body) && body.length > 0,
      }),
  };
}
