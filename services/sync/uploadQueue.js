import { AGENT_REFUSAL_CODES, ApiError } from '../api/ApiError';
import { parseApiCollection } from '../api/collectionMapping';
import { MAX_BATCH_SIZE } from '../api/collections';

const REJECTION_STATUSES = [409, 422];
const VOID_REFUSAL_CODES = ['void_window_expired', 'collection_not_found', 'validation_error'];
/** One row's content can cause these statuses, so the other rows are still worth sending. */
const ROW_FAULT_STATUSES = [413, 422, 500];

/** These refusals concern the agent, not the rows, so they count no attempt. */
function isQueuePaused(error) {
  return error.code === 'unauthorized' || AGENT_REFUSAL_CODES.includes(error.code);
}

async function sendCollection({ api, queue }, { collectionId, payload }) {
  const results = { accepted: [], rejected: [] };
  try {
    results.accepted.push(parseApiCollection(await api.collections.createCollection(payload)));
  } catch (error) {
    if (!error.isFromApi || !REJECTION_STATUSES.includes(error.status)) throw error;
    results.rejected.push({ id: collectionId, code: error.code });
  }
  await queue.completeUploads(results);
}

async function sendBatch({ api, queue }, rows) {
  const { results } = await api.collections.createBatch(rows.map((row) => row.payload));
  await queue.completeUploads({
    accepted: results
      .filter((result) => result.collection)
      .map((result) => parseApiCollection(result.collection)),
    rejected: results
      .filter((result) => !result.collection)
      .map((result) => ({ id: result.id, code: result.error.code })),
  });
}

async function sendVoid({ api, queue }, { collectionId, voidPayload }) {
  try {
    const voidedCollection = await api.collections.voidCollection(collectionId, voidPayload);
    await queue.completeVoid(parseApiCollection(voidedCollection));
  } catch (error) {
    if (!VOID_REFUSAL_CODES.includes(error.code)) throw error;
    await queue.revertVoid(collectionId, error.code);
  }
}

function sendRows(account, rows) {
  if (rows.length > 1) return sendBatch(account, rows);
  return rows[0].isUploaded ? sendVoid(account, rows[0]) : sendCollection(account, rows[0]);
}

/** A void goes first and alone: the server accepts it for only 15 minutes after the upload. */
function selectRequestRows(dueRows) {
  const voidRow = dueRows.find((row) => row.isUploaded);
  return voidRow ? [voidRow] : dueRows;
}

/**
 * Sends due queue rows until none is left. Rejects, leaving the remaining rows untouched, on a
 * failure that would affect them too: no connection, an overloaded server or a refused agent.
 *
 * @param {object} account From `openAccount`.
 * @param {(limit: number) => Promise<object[]>} listDueRows
 * @returns {Promise<{ errorCode?: string }>} The error of the last row that failed, if any did.
 */
export async function uploadQueue(account, listDueRows) {
  let result = {};
  let singleRequestCount = 0;

  while (true) {
    const rows = selectRequestRows(await listDueRows(singleRequestCount > 0 ? 1 : MAX_BATCH_SIZE));
    if (rows.length === 0) return result;
    if (singleRequestCount > 0) singleRequestCount -= 1;

    try {
      await sendRows(account, rows);
    } catch (error) {
      if (!(error instanceof ApiError) || isQueuePaused(error)) throw error;
      const isRowFault = ROW_FAULT_STATUSES.includes(error.status);
      if (isRowFault && rows.length > 1) {
        singleRequestCount = rows.length;
        continue;
      }
      await account.queueSchedule.recordFailure(rows, error.code);
      if (!isRowFault) throw error;
      result = { errorCode: error.code };
    }
  }
}
