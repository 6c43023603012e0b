import { getAdapter } from 'axios';
import { Pool } from 'pg';
import NodeWebSocket from 'ws';

import { completeHostedLogin } from '../../stack/browserlessSignIn.mjs';
import { createAgent, createRecycler } from '../../stack/records.mjs';

const DECISION_BY_RESULT = { approved: 'approve', declined: 'decline', in_review: 'review' };

/** Controls the real server as its administrator and its providers do. */
export function createServerBackend() {
  const { apiUrl, issuer, databaseUrl } = JSON.parse(process.env.CONTRACT_STACK);
  const database = new Pool({ connectionString: databaseUrl });
  afterAll(() => database.end());

  return {
    name: 'real server',
    apiUrl,
    httpAdapter: getAdapter('fetch'),
    createSocket: () => new NodeWebSocket(`${apiUrl.replace('http', 'ws')}/events`),
    addAgent: (fields) => createAgent({ database, issuer }, fields),
    addRecycler: (fields) => createRecycler({ database }, fields),
    completeLogin: completeHostedLogin,

    setAgentStatus: (agent, status) =>
      database.query('UPDATE agents SET status = $2 WHERE id = $1', [agent.id, status]),

    setRecyclerStatus: (recycler, status) =>
      database.query('UPDATE recyclers SET status = $2 WHERE id = $1', [recycler.id, status]),

    addRate: ({ wasteType, pointsPerKg, effectiveFrom }) =>
      database.query(
        `INSERT INTO point_rates
           (waste_type, points_per_kg, multiplier_a, multiplier_b, multiplier_c, effective_from)
         VALUES ($1, $2, 1, 0.75, 0.5, $3)`,
        [wasteType, pointsPerKg, new Date(effectiveFrom)],
      ),

    async completeVerification({ agent, url, result, declineReason = '' }) {
      await fetch(url, {
        method: 'POST',
        body: new URLSearchParams({ decision: DECISION_BY_RESULT[result], reason: declineReason }),
        redirect: 'manual',
      });
      // Ends the throttle interval, so that the next GET /me asks the provider.
      await database.query('UPDATE agents SET kyc_checked_at = NULL WHERE id = $1', [agent.id]);
    },

    async getLedgerDeltas(recycler) {
      const { rows } = await database.query(
        'SELECT delta FROM points_ledger WHERE recycler_id = $1 ORDER BY created_at',
        [recycler.id],
      );
      return rows.map((row) => Number(row.delta));
    },
  };
}
