import { findSession } from './routes/auth';

const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Creates the server side of `WS /events`. Its sockets support the `on<event>` handlers. */
export function createEventSockets(state) {
  // Maps each open socket to its token, or to null until its first frame arrives.
  const tokensBySocket = new Map();
  const blockReasons = new Set();

  function emitEvent(socket, type, event = {}) {
    Promise.resolve().then(() => socket[`on${type}`]?.(event));
  }

  function sendMessage(socket, type) {
    emitEvent(socket, 'message', { data: JSON.stringify({ type }) });
  }

  function closeSocket(socket, code) {
    if (tokensBySocket.delete(socket)) emitEvent(socket, 'close', { code });
  }

  function authenticateSocket(socket, frame) {
    if (!tokensBySocket.has(socket)) return;
    const { token } = JSON.parse(frame);
    if (!findSession(state, token)) return closeSocket(socket, UNAUTHORIZED_CLOSE_CODE);
    tokensBySocket.set(socket, token);
    sendMessage(socket, 'ready');
  }

  return {
    createSocket() {
      const socket = {
        send: (frame) => authenticateSocket(socket, frame),
        close: () => closeSocket(socket, NORMAL_CLOSE_CODE),
      };
      tokensBySocket.set(socket, null);
      if (blockReasons.size > 0) closeSocket(socket, ABNORMAL_CLOSE_CODE);
      else emitEvent(socket, 'open');
      return socket;
    },

    /** Sends the event `type` to the sockets of `agentId`, or to all of them if it is omitted. */
    publishEvent(type, agentId) {
      for (const [socket, token] of tokensBySocket) {
        const session = findSession(state, token);
        if (session && (!agentId || session.agentId === agentId)) sendMessage(socket, type);
      }
    },

    /** Drops open sockets and refuses new ones for as long as any `reason` is set. */
    setBlocked(reason, isBlocked) {
      if (!isBlocked) {
        blockReasons.delete(reason);
        return;
      }
      blockReasons.add(reason);
      for (const socket of tokensBySocket.keys()) closeSocket(socket, ABNORMAL_CLOSE_CODE);
    },
  };
}
