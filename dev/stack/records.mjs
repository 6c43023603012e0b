import { randomInt, randomUUID } from 'node:crypto';

const ID_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const RECYCLER_ID_LENGTH = 12;

export function generateRecyclerId() {
  const pickLetter = () => ID_LETTERS[randomInt(ID_LETTERS.length)];
  return Array.from({ length: RECYCLER_ID_LENGTH }, pickLetter).join('');
}

/**
 * Inserts an agent unless `login` has one. The agent is 90 days old, because the server replaces a
 * `capturedAt` that is earlier than the agent's creation.
 */
export async function createAgent({ database, issuer }, fields = {}) {
  const {
    login = randomUUID(),
    fullName = 'Nadia Hassan',
    phone = '',
    area = '',
    status = 'active',
    kycStatus = 'approved',
    kycDeclineReason = null,
  } = fields;

  await database.query(
    `INSERT INTO agents (auth_issuer, auth_subject, full_name, phone, area, status, kyc_status,
       kyc_decline_reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, now() - interval '90 days')
     ON CONFLICT DO NOTHING`,
    [issuer, login, fullName, phone, area, status, kycStatus, kycDeclineReason],
  );
  const { rows } = await database.query(
    'SELECT id FROM agents WHERE auth_issuer = $1 AND auth_subject = $2',
    [issuer, login],
  );
  return { id: rows[0].id, login, fullName };
}

/** Inserts a recycler unless `id` exists, with a ledger entry for any opening balance. */
export async function createRecycler({ database }, fields = {}) {
  const {
    id = generateRecyclerId(),
    displayName = 'Amara Okafor',
    status = 'active',
    pointsBalance = 0,
    lastVisitAt = null,
  } = fields;

  await database.query(
    `WITH recycler AS (
       INSERT INTO recyclers (id, display_name, status, points_balance, last_visit_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING
       RETURNING id, points_balance
     )
     INSERT INTO points_ledger (recycler_id, kind, delta, reason)
     SELECT id, 'adjustment', points_balance, 'Opening balance' FROM recycler
     WHERE points_balance <> 0`,
    [id, displayName, status, pointsBalance, lastVisitAt],
  );
  return { id, displayName };
}
