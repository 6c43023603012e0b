import { createAgentApi } from './agent';
import { createAuthApi } from './auth';
import { createCollectionsApi } from './collections';
import { createHttpClient } from './httpClient';
import { createRatesApi } from './rates';
import { createRecyclersApi } from './recyclers';

/**
 * Creates the API client. Every method resolves with the response body or rejects with an ApiError.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('axios').AxiosAdapter} [options.httpAdapter] Must honor `config.signal`.
 * @param {AbortSignal} [options.signal] Cancels every current and later request.
 * @param {() => string | null} [options.getToken] Supplies the bearer token of each request.
 * @param {() => void} [options.onUnauthorized] Called when the API refuses the token.
 * @param {() => void} [options.onAgentRefused] Called on one of AGENT_REFUSAL_CODES.
 * @param {(sample: { serverTime: number, sentAt: number, receivedAt: number }) => void}
 *   [options.onServerTime] Called with the Date header of each API response.
 */
export function createApi(options) {
  const sendRequest = createHttpClient(options);
  return {
    auth: createAuthApi(sendRequest),
    agent: createAgentApi(sendRequest),
    recyclers: createRecyclersApi(sendRequest),
    rates: createRatesApi(sendRequest),
    collections: createCollectionsApi(sendRequest),
  };
}
