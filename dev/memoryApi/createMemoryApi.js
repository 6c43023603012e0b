import { createControls } from './controls';
import { createEventSockets } from './eventSockets';
import { createHttpAdapter } from './httpAdapter';
import { createNetwork } from './network';
import { createState } from './state';

/**
 * Creates an in-memory stand-in for the server. Pass its `httpAdapter` and `createSocket` to
 * createServices; the other members are the controls of controls.js and network.js.
 *
 * @param {object} [options]
 * @param {() => number} [options.getCurrentTime] The server's clock, in epoch milliseconds.
 * @param {boolean} [options.isIdempotent] If false, a replayed UUID is credited again. This
 *   exists to prove that the simulation detects it.
 */
export function createMemoryApi({ getCurrentTime = () => Date.now(), isIdempotent = true } = {}) {
  const state = createState({ getCurrentTime, isIdempotent });
  const sockets = createEventSockets(state);
  const { sendRequest, ...networkControls } = createNetwork(state);

  return {
    httpAdapter: createHttpAdapter(sendRequest),
    createSocket: sockets.createSocket,
    ...createControls(state, sockets.publishEvent),
    ...networkControls,
    setOnline(isOnline) {
      networkControls.setOnline(isOnline);
      sockets.setBlocked('offline', !isOnline);
    },
    setSocketsBlocked: (isBlocked) => sockets.setBlocked('firewall', isBlocked),
  };
}
