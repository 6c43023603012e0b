import { createRecycler } from '../stack/records.mjs';
import { startPhone } from './phone';
import { createUploadMonitor } from './uploadMonitor';

// Each of 10 phones records each of 200 recyclers once, so the phones compete for the same rows.
const PHONE_COUNT = 10;
const RECYCLER_COUNT = 200;
const ROUND_COUNT = 40;
/** In a round, half of the phones upload one collection and the others a batch of nine. */
const QUEUE_LENGTHS = [1, 9];
const POINTS_PER_COLLECTION = 19;

const { stack } = globalThis;
const monitor = createUploadMonitor();
const phones = [];

afterAll(() => Promise.all(phones.map((phone) => phone.stop())));

async function selectCount(sql, parameters) {
  const { rows } = await stack.database.query(sql, parameters);
  return Number(rows[0].count);
}

async function restartApiProcess() {
  await stack.api.kill();
  await stack.api.start();
}

/** Terminates the other connections to the stack's own database. */
function terminateConnections() {
  return stack.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );
}

/** Runs one round and returns how many collections were committed without the phone learning it. */
async function runRound(roundIndex, recyclers) {
  for (const [phoneIndex, phone] of phones.entries()) {
    phone.setOnline(false);
    await phone.recordCollections(recyclers, QUEUE_LENGTHS[(roundIndex + phoneIndex) % 2]);
  }

  // The fault starts after 1 to 5 of the 10 uploads have been answered.
  const faultTrigger = monitor.waitForSettledUploads(1 + (roundIndex % 5));
  for (const phone of phones) phone.setOnline(true);
  await faultTrigger;
  await (roundIndex % 2 === 0 ? restartApiProcess() : terminateConnections());

  const unansweredCommitCount = await selectCount(
    'SELECT count(*) FROM collections WHERE id = ANY($1)',
    [monitor.getUnansweredIds()],
  );
  await Promise.all(phones.map((phone) => phone.drainQueue()));
  return unansweredCommitCount;
}

async function auditResults() {
  const confirmedIds = phones.flatMap((phone) => phone.confirmedCollections.map(({ id }) => id));
  const creditedCount = await selectCount(
    `SELECT count(DISTINCT collection_id) FROM points_ledger
     WHERE kind = 'award' AND collection_id = ANY($1)`,
    [confirmedIds],
  );
  const ledgerEntryCount = await selectCount('SELECT count(*) FROM points_ledger');
  const syncedCounts = await Promise.all(phones.map((phone) => phone.getSyncedCount()));
  return {
    confirmedCount: confirmedIds.length,
    syncedOnPhoneCount: syncedCounts.reduce((sum, count) => sum + count),
    lostCount: confirmedIds.length - creditedCount,
    doubledCount: ledgerEntryCount - creditedCount,
    wrongBalanceCount: await selectCount(
      'SELECT count(*) FROM recyclers WHERE points_balance <> $1',
      [PHONE_COUNT * POINTS_PER_COLLECTION],
    ),
  };
}

test('2,000 collections are each credited once while the server fails mid-upload', async () => {
  const recyclers = [];
  while (recyclers.length < RECYCLER_COUNT) recyclers.push(await createRecycler(stack));
  while (phones.length < PHONE_COUNT) phones.push(await startPhone(stack, monitor.httpAdapter));

  let unansweredCommitCount = 0;
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    unansweredCommitCount += await runRound(roundIndex, recyclers);
  }

  const results = await auditResults();
  process.stdout.write(`
${ROUND_COUNT / 2} API kills and ${ROUND_COUNT / 2} connection terminations
${monitor.getFailedRequestCount()} failed upload requests
${unansweredCommitCount} collections committed without an answer
${results.confirmedCount} confirmed, ${results.lostCount} lost, ${results.doubledCount} doubled
\n`);
  expect(results).toEqual({
    confirmedCount: 2000,
    syncedOnPhoneCount: 2000,
    lostCount: 0,
    doubledCount: 0,
    wrongBalanceCount: 0,
  });
  expect(monitor.getFailedRequestCount()).toBeGreaterThan(0);
});
