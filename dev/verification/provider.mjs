import { randomUUID } from 'node:crypto';

import express from 'express';

import { startHttpServer } from '../http/server.mjs';
import { renderClosedPage, renderDecisionPage } from './pages.mjs';

const API_KEY = 'development-verification-key';
const DEFAULT_DECLINE_REASON = 'The photo is blurry.';
const STATE_BY_DECISION = new Map([
  ['approve', 'passed'],
  ['decline', 'failed'],
  ['review', 'reviewing'],
]);

/** The JSON API that the Weighpoint server calls: create, fetch and erase a session. */
function createApiRouter(sessions, publicUrl) {
  const router = express.Router();

  router.use((request, response, next) => {
    if (request.get('X-Api-Key') === API_KEY) next();
    else response.status(401).json({ error: 'X-Api-Key is missing or wrong' });
  });

  router.post('/sessions', express.json(), (request, response) => {
    const id = randomUUID();
    sessions.set(id, { state: 'created', reason: null, redirectUrl: request.body.redirectUrl });
    response.status(201).json({ id, hostedUrl: `${publicUrl}/verify/${id}` });
  });

  router.get('/sessions/:id', (request, response) => {
    // Sessions are kept in memory, so those of an earlier run are reported as expired.
    const { state, reason } = sessions.get(request.params.id) ?? { state: 'timed_out' };
    response.json({ id: request.params.id, state, reason });
  });

  router.delete('/sessions/:id', (request, response) => {
    response.sendStatus(sessions.delete(request.params.id) ? 204 : 404);
  });

  return router;
}

/** The hosted page. A session in review can be opened again to approve or decline it. */
function createPageRouter(sessions) {
  const router = express.Router();

  router.param('id', (request, response, next, id) => {
    const session = sessions.get(id);
    if (session?.state === 'created' || session?.state === 'reviewing') {
      response.locals.session = session;
      next();
    } else {
      response.status(410).send(renderClosedPage());
    }
  });

  router.get('/:id', (request, response) => {
    response.send(renderDecisionPage({ defaultReason: DEFAULT_DECLINE_REASON }));
  });

  router.post('/:id', express.urlencoded({ extended: false }), (request, response) => {
    const { session } = response.locals;
    const state = STATE_BY_DECISION.get(request.body?.decision);
    if (!state) {
      response.status(400).send('decision must be approve, decline or review');
      return;
    }
    session.state = state;
    if (state === 'failed') session.reason = request.body.reason?.trim() || DEFAULT_DECLINE_REASON;
    response.redirect(303, session.redirectUrl);
  });

  return router;
}

function getServerEnvironment(publicUrl) {
  return {
    KYC_CREATE_URL: `${publicUrl}/api/sessions`,
    KYC_FETCH_URL: `${publicUrl}/api/sessions/{session_id}`,
    KYC_ERASE_URL: `${publicUrl}/api/sessions/{session_id}`,
    KYC_HEADERS: JSON.stringify({ 'X-Api-Key': API_KEY }),
    KYC_CREATE_BODY: JSON.stringify({ reference: '{agent_id}', redirectUrl: '{return_url}' }),
    KYC_SESSION_ID_PATH: 'id',
    KYC_SESSION_URL_PATH: 'hostedUrl',
    KYC_STATUS_PATH: 'state',
    KYC_REASON_PATH: 'reason',
    KYC_STATUS_MAP: JSON.stringify({
      created: 'open',
      reviewing: 'in_review',
      passed: 'approved',
      failed: 'declined',
      timed_out: 'expired',
    }),
  };
}

/**
 * Starts the stand-in identity verification provider.
 *
 * @param {{ host: string, port: number, publicUrl: string }} options `publicUrl` is the origin at
 *   which both the Weighpoint server and the agent's browser reach the provider.
 * @returns {Promise<{ serverEnvironment: Record<string, string>, close: () => Promise<void> }>}
 */
export async function startVerificationProvider({ host, port, publicUrl }) {
  const sessions = new Map();
  const app = express();
  app.use('/api', createApiRouter(sessions, publicUrl));
  app.use('/verify', createPageRouter(sessions));

  const { close } = await startHttpServer(app, { host, port });
  return { serverEnvironment: getServerEnvironment(publicUrl), close };
}
