import { millisecondsInDay } from 'date-fns/constants';

import { HttpError } from '../errors';
import { loginCodeSchema, parseInput } from '../schemas';
import { formatTime, generateUuid } from '../state';
import { serializeAgent } from './agents';
import { parseReturnUrl } from './returnUrl';

const TOKEN_LIFETIME_MS = 30 * millisecondsInDay;

export function startLogin(state, { body }) {
  const returnUrl = parseReturnUrl(body);
  const loginId = generateUuid(state);
  const authorizationUrl = `https://login.test/${loginId}`;
  const codeVerifier = `verifier-${loginId}`;
  state.logins.set(authorizationUrl, {
    returnUrl,
    codeVerifier,
    code: `code-${loginId}`,
    agentId: null,
  });
  return { body: { authorizationUrl, codeVerifier } };
}

export function exchangeLoginCode(state, { body }) {
  const { code, codeVerifier } = parseInput(loginCodeSchema, body);
  const [authorizationUrl, login] = [...state.logins].find(([, row]) => row.code === code) ?? [];
  if (!login?.agentId || login.codeVerifier !== codeVerifier) {
    throw new HttpError(400, 'invalid_login_code');
  }
  state.logins.delete(authorizationUrl);
  const agent = serializeAgent(state, state.agents.get(login.agentId));
  return { body: { ...openSession(state, login.agentId), agent } };
}

export function refreshToken(state, { session }) {
  return { body: issueToken(state, session) };
}

export function revokeSession(state, { session }) {
  session.isRevoked = true;
  for (const listener of session.revocationListeners) listener();
  return { status: 204 };
}

export function openSession(state, agentId) {
  return issueToken(state, { agentId, isRevoked: false, revocationListeners: [] });
}

/** Returns the session that `token` names, or null if it is unknown, expired or revoked. */
export function findSession(state, token) {
  const row = state.tokens.get(token);
  const isValid = row && row.expiresAt > state.getCurrentTime() && !row.session.isRevoked;
  return isValid ? row.session : null;
}

function issueToken(state, session) {
  const now = state.getCurrentTime();
  const token = `token-${state.generateSerialNumber()}`;
  state.tokens.set(token, { session, expiresAt: now + TOKEN_LIFETIME_MS });
  return { token, refreshAfter: formatTime(now + TOKEN_LIFETIME_MS / 2) };
}
