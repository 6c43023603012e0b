const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Exponential back-off with jitter, so that phones do not reconnect together after an outage. */
function getReconnectDelay(failureCount) {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function parseEventType(frame) {
  try {
    return JSON.parse(frame).type;
  } catch {
    return null;
  }
}

/**
 * Connects to WS /events and reconnects until the returned function is called.
 *
 * `onEvent` receives `ready` after each connection, `agent_changed`, `rates_changed`, and
 * `unauthorized` when the server refuses the token.
 */
export function connectEventSocket({ apiUrl, createSocket, getToken, onEvent }) {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function openSocket() {
    socket = createSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token: getToken() }));
    socket.onmessage = ({ data }) => {
      const type = parseEventType(data);
      if (type === 'ready') failureCount = 0;
      if (type) onEvent(type);
    };
    socket.onclose = ({ code }) => {
      reconnectTimer = setTimeout(openSocket, getReconnectDelay(failureCount));
      failureCount += 1;
      if (code === UNAUTHORIZED_CLOSE_CODE) onEvent('unauthorized');
    };
  }

  openSocket();

  return function disconnectSocket() {
    clearTimeout(reconnectTimer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  };
}
