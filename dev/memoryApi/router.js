import { HttpError } from './errors';
import { getProfile, requestDeletion, startVerification } from './routes/agents';
import {
  exchangeLoginCode,
  findSession,
  refreshToken,
  revokeSession,
  startLogin,
} from './routes/auth';
import {
  createCollection,
  createCollectionBatch,
  listCollections,
  voidCollection,
} from './routes/collections';
import { listRates } from './routes/rates';
import { lookUpRecycler } from './routes/recyclers';

const PUBLIC_HANDLERS = {
  'POST /auth/start': startLogin,
  'POST /auth/session': exchangeLoginCode,
};

const AUTHENTICATED_HANDLERS = {
  'POST /auth/refresh': refreshToken,
  'DELETE /auth/session': revokeSession,
  'GET /me': getProfile,
  'POST /kyc/session': startVerification,
  'POST /deletion-requests': requestDeletion,
  'GET /recyclers/{id}': lookUpRecycler,
  'GET /point-rates': listRates,
  'GET /collections': listCollections,
  'POST /collections': createCollection,
  'POST /collections/batch': createCollectionBatch,
  'POST /collections/{id}/void': voidCollection,
};

export const ROUTES = Object.keys({ ...PUBLIC_HANDLERS, ...AUTHENTICATED_HANDLERS });

const ROUTE_PATTERNS = ROUTES.map((route) => ({
  route,
  pattern: new RegExp(`^${route.replace('{id}', '([^/]+)')}$`),
}));

/** Returns the route template and its `{id}` value; `route` is null for an unknown path. */
export function matchRoute(method, path) {
  for (const { route, pattern } of ROUTE_PATTERNS) {
    const match = pattern.exec(`${method} ${path}`);
    if (match) return { route, pathId: match[1] };
  }
  return { route: null };
}

/**
 * Runs `request` against `state` and returns `{ status, headers, text }`. For assertions, it notes
 * `handledAt`, `agentId` and any `errorCode` on `request`.
 */
export function handleRequest(state, request) {
  request.handledAt = state.getCurrentTime();
  request.agentId = findSession(state, request.token)?.agentId ?? null;
  try {
    return createJsonResponse(state, callHandler(state, request));
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    request.errorCode = error.code;
    return createErrorResponse(state, error);
  }
}

export function createErrorResponse(state, error) {
  const { status, headers } = error;
  return createJsonResponse(state, { status, headers, body: error.toBody() });
}

function callHandler(state, request) {
  if (request.route === null) throw new HttpError(404, 'not_found');
  if (request.route in PUBLIC_HANDLERS) return PUBLIC_HANDLERS[request.route](state, request);

  const session = findSession(state, request.token);
  if (!session) throw new HttpError(401, 'unauthorized');
  const agent = state.agents.get(session.agentId);
  return AUTHENTICATED_HANDLERS[request.route](state, { ...request, session, agent });
}

function createJsonResponse(state, { status = 200, headers, body }) {
  const date = new Date(state.getCurrentTime()).toUTCString();
  if (body === undefined) return { status, headers: { date }, text: '' };
  return {
    status,
    headers: { date, 'content-type': 'application/json', ...headers },
    text: JSON.stringify(body),
  };
}
