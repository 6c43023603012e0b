import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns';

import { uploadCollections } from '../../dev/stack/uploadCollections.mjs';

const DEFAULT_LINES = [{ wasteType: 'plastic', weightKg: 2.5, grade: 'B' }];

/** Stores a collection as another phone of `agent` would. The default lines are worth 19 points. */
export async function uploadCollection(stack, { agent, recycler, minutesAgo, ...fields }) {
  const collection = {
    id: randomUUID(),
    recyclerId: recycler.id,
    capturedAt: subMinutes(new Date(), minutesAgo).toISOString(),
    lines: DEFAULT_LINES,
    ...fields,
  };
  await uploadCollections(stack, agent, [collection]);
}

export async function getBalance({ database }, recycler) {
  const { rows } = await database.query(
    'SELECT points_balance::int AS balance FROM recyclers WHERE id = $1',
    [recycler.id],
  );
  return rows[0].balance;
}

/** Returns the deltas of the recycler's awards and voids, oldest first. */
export async function listLedgerDeltas({ database }, recycler) {
  const { rows } = await database.query(
    "SELECT delta FROM points_ledger WHERE recycler_id = $1 AND kind <> 'adjustment' ORDER BY id",
    [recycler.id],
  );
  return rows.map((row) => row.delta);
}

export async function listCollections({ database }, agent) {
  const { rows } = await database.query(
    'SELECT * FROM collections WHERE agent_id = $1 ORDER BY captured_at',
    [agent.id],
  );
  return rows;
}

export async function listDeletionRequests({ database }, agent) {
  const { rows } = await database.query('SELECT state FROM deletion_requests WHERE agent_id = $1', [
    agent.id,
  ]);
  return rows;
}

// The functions below run what an administrator would in the database console.

export async function setAgentStatus({ database }, agent, status) {
  await database.query('UPDATE agents SET status = $2 WHERE id = $1', [agent.id, status]);
}

export async function approveAgent({ database }, agent) {
  await database.query("UPDATE agents SET kyc_status = 'approved' WHERE id = $1", [agent.id]);
}

export async function setPointRate({ database }, wasteType, pointsPerKg) {
  await database.query(
    `INSERT INTO point_rates (waste_type, points_per_kg, multiplier_a, multiplier_b, multiplier_c)
     VALUES ($1, $2, 1, 0.75, 0.5)`,
    [wasteType, pointsPerKg],
  );
}
