import { create as createAxios } from 'axios';

import { AGENT_REFUSAL_CODES, ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

export function isErrorBody(body) {
  return typeof body?.code === 'string' && typeof body.message === 'string';
}

/**
 * Returns `sendRequest`, which resolves with the response body or rejects with an ApiError.
 *
 * A proxy or a Wi-Fi login page can answer with any status, so a response counts as the API's only
 * if its body is the API's error body or passes the request's `isExpectedBody`.
 */
export function createHttpClient({
  apiUrl,
  httpAdapter,
  signal,
  getToken = () => null,
  onUnauthorized,
  onAgentRefused,
  onServerTime,
}) {
  const client = createAxios({ baseURL: apiUrl, adapter: httpAdapter, validateStatus: () => true });

  // The `timeout` option of axios does not cover every phase of a request on Android.
  async function sendWithTimeout(config, timeoutMs) {
    const token = getToken();
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      return await client.request({
        ...config,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: controller.signal,
      });
    } catch (error) {
      throw controller.signal.aborted && !signal?.aborted
        ? new ApiError({ code: 'timeout', message: `No response within ${timeoutMs} ms` })
        : new ApiError({ code: 'network', message: error.message });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return async function sendRequest({ isExpectedBody, timeoutMs = DEFAULT_TIMEOUT_MS, ...config }) {
    const sentAt = Date.now();
    const { status, headers, data: body } = await sendWithTimeout(config, timeoutMs);

    const isSuccess = status >= 200 && status < 300;
    if (isSuccess ? !isExpectedBody(body) : !isErrorBody(body)) {
      throw new ApiError({
        code: status >= 500 ? 'service_unavailable' : 'network',
        message: `The HTTP ${status} response to ${config.url} is not from the API`,
        status,
      });
    }

    const serverTime = Date.parse(headers.get('date'));
    if (!Number.isNaN(serverTime)) onServerTime?.({ serverTime, sentAt, receivedAt: Date.now() });

    if (isSuccess) return body;
    if (status === 401 && body.code === 'unauthorized') onUnauthorized?.();
    if (AGENT_REFUSAL_CODES.includes(body.code)) onAgentRefused?.();
    throw new ApiError({ code: body.code, message: body.message, status, isFromApi: true });
  };
}
