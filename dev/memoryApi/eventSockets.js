import { findSession } from './routes/auth';

const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Creates the server side of `WS /events`. Its sockets support the `on<event>` handlers. */
export function createEventSockets(state) {
  // Maps each open socket to its session, or to null until its first frame arrives.
  const sessionsBySocket = new Map();
  const blockReasons = new Set();

  function emitEvent(socket, type, event = {}) {
    Promise.resolve().then(() => socket[`on${type}`]?.(event));
  }

  function sendMessage(socket, type) {
    emitEvent(socket, 'message', { data: JSON.stringify({ type }) });
  }

  function closeSocket(socket, code) {
    if (sessionsBySocket.delete(socket)) emitEvent(socket, 'close', { code });
  }

  function authenticateSocket(socket, frame) {
    if (!sessionsBySocket.has(socket)) return;
    const session = findSession(state, JSON.parse(frame).token);
    const refuseSocket = () => closeSocket(socket, UNAUTHORIZED_CLOSE_CODE);
    if (!session) return refuseSocket();
    session.revocationListeners.push(refuseSocket);
    sessionsBySocket.set(socket, session);
    sendMessage(socket, 'ready');
  }

  return {
    createSocket() {
      const socket = {
        send: (frame) => authenticateSocket(socket, frame),
        close: () => closeSocket(socket, NORMAL_CLOSE_CODE),
      };
      sessionsBySocket.set(socket, null);
      if (blockReasons.size > 0) closeSocket(socket, ABNORMAL_CLOSE_CODE);
      else emitEvent(socket, 'open');
      return socket;
    },

    /** Sends the event `type` to the sockets of `agentId`, or to all of them if it is omitted. */
    publishEvent(type, agentId) {
      for (const [socket, session] of sessionsBySocket) {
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
      for (const socket of sessionsBySocket.keys()) closeSocket(socket, ABNORMAL_CLOSE_CODE);
    },
  };
}
