import { AxiosHeaders, CanceledError } from 'axios';

import { matchRoute } from './router';

/**
 * Creates an axios adapter that passes each request to `sendRequest`. It supports what the app's
 * client uses: it resolves for any status and rejects when `config.signal` aborts.
 */
export function createHttpAdapter(sendRequest) {
  return async (config) => {
    const { status, headers, text } = await new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
      sendRequest(parseRequest(config)).then(resolve, reject);
    });
    return { status, headers: new AxiosHeaders(headers), data: text, config };
  };
}

function parseRequest(config) {
  const parameters = Object.entries(config.params ?? {}).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  return {
    ...matchRoute(config.method.toUpperCase(), config.url),
    query: Object.fromEntries(parameters),
    body: config.data ? JSON.parse(config.data) : undefined,
    token: config.headers.get('Authorization')?.replace(/^Bearer /, ''),
  };
}
