import { AxiosError } from 'axios';

import { HttpError } from './errors';
import { createErrorResponse, handleRequest, ROUTES } from './router';

// The Date header is wrong on purpose: the app must not take its clock offset from such a page.
const CAPTIVE_PORTAL_PAGE = {
  headers: { 'content-type': 'text/html', date: new Date(0).toUTCString() },
  text: '<!doctype html><title>Wi-Fi login</title>',
};

/** Each fault type replaces the normal exchange of one request for one response. */
const FAULT_HANDLERS = {
  lostRequest: () => Promise.reject(createNetworkError()),
  lostResponse: (state, request) => {
    handleRequest(state, request);
    return Promise.reject(createNetworkError());
  },
  hang: () => new Promise(() => {}),
  serverError: (state) => createErrorResponse(state, new HttpError(500, 'internal_error')),
  refusal: (state, request, { status, code, headers }) =>
    createErrorResponse(state, new HttpError(status, code, headers)),
  html: (state, request, { status = 200 }) => ({ ...CAPTIVE_PORTAL_PAGE, status }),
  // The server runs the request even if the client has timed out in the meantime.
  delayedRequest: async (state, request, { durationMs }) => {
    await waitForDuration(durationMs);
    return handleRequest(state, request);
  },
  delayedResponse: async (state, request, { durationMs }) => {
    const response = handleRequest(state, request);
    await waitForDuration(durationMs);
    return response;
  },
};

/** Creates the link between the app and the server, with controls for its failures. */
export function createNetwork(state) {
  const requests = [];
  const activeFaults = new Set();
  let isOnline = true;
  let delayMs = 0;

  function takeFault(request) {
    const fault = [...activeFaults].find(
      ({ route = request.route, matches = () => true }) =>
        route === request.route && matches(request),
    );
    if (fault && --fault.count === 0) activeFaults.delete(fault);
    return fault;
  }

  return {
    async sendRequest(request) {
      requests.push(request);
      if (delayMs > 0) await waitForDuration(delayMs);
      if (!isOnline) throw createNetworkError();
      const fault = takeFault(request);
      if (!fault) return handleRequest(state, request);
      return FAULT_HANDLERS[fault.type](state, request, fault);
    },

    setOnline(value) {
      isOnline = value;
    },

    /** Delays every request by `durationMs`. */
    setDelay(durationMs) {
      delayMs = durationMs;
    },

    /**
     * Applies a fault to the next `count` requests (default 1; Infinity is allowed) that have
     * the given `route` and satisfy `matches(request)`. Both filters are optional.
     */
    injectFault(fault) {
      if (!(fault.type in FAULT_HANDLERS)) throw new Error(`Unknown fault type: ${fault.type}`);
      if (fault.route) assertKnownRoute(fault.route);
      activeFaults.add({ count: 1, ...fault });
    },

    clearFaults() {
      activeFaults.clear();
    },

    /** Returns every request that the app sent, failed ones included, or those of one `route`. */
    getRequests(route) {
      if (!route) return [...requests];
      assertKnownRoute(route);
      return requests.filter((request) => request.route === route);
    },
  };
}

function assertKnownRoute(route) {
  if (!ROUTES.includes(route)) throw new Error(`Unknown route: ${route}`);
}

function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

function waitForDuration(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
