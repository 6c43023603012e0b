import { getRetryDelay, MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from '../sync/retryDelay';

// A time further ahead than any back-off means that the clock was set back; such a row is due.
function getBackoffCondition(tableAlias) {
  return `coalesce(
    ${tableAlias}.nextAttemptAt - $now BETWEEN 1 AND ${MAX_RETRY_DELAY_MS}, false
  )`;
}

function parseQueueRow({ payload, voidPayload, isUploaded, ...row }) {
  return {
    ...row,
    payload: JSON.parse(payload),
    voidPayload: voidPayload && JSON.parse(voidPayload),
    isUploaded: Boolean(isUploaded),
  };
}

/** Decides which of one agent's queue rows are sent next, and when. Uses the uncorrected clock. */
export function createQueueScheduleQueries(database, agentId) {
  return {
    /**
     * Returns up to `limit` rows that may be sent now, in capture order. A row waits while an
     * earlier row for the same recycler is in back-off or has a void to send.
     */
    async listDueRows(limit) {
      const rows = await database.readRows(
        `SELECT collectionId, payload, voidPayload, isUploaded, attempts FROM queue AS candidate
         WHERE agentId = $agentId AND NOT ${getBackoffCondition('candidate')} AND NOT EXISTS (
           SELECT 1 FROM queue AS earlier
           WHERE earlier.agentId = candidate.agentId
             AND earlier.recyclerId = candidate.recyclerId
             AND earlier.sequence < candidate.sequence
             AND (${getBackoffCondition('earlier')} OR earlier.voidPayload IS NOT NULL)
         )
         ORDER BY sequence LIMIT $limit`,
        { $agentId: agentId, $now: Date.now(), $limit: limit },
      );
      return rows.map(parseQueueRow);
    },

    /** Counts a failed attempt for each of `rows` and starts its back-off. */
    recordFailure(rows, errorCode) {
      const failures = rows.map(({ collectionId, attempts }) => ({
        collectionId,
        nextAttemptAt: Date.now() + getRetryDelay(attempts + 1),
      }));
      return database.writeRows(
        `UPDATE queue SET
           attempts = attempts + 1,
           lastError = ?,
           nextAttemptAt = failure.value ->> 'nextAttemptAt'
         FROM json_each(?) AS failure WHERE collectionId = failure.value ->> 'collectionId'`,
        [errorCode, JSON.stringify(failures)],
      );
    },

    clearBackoff: () =>
      database.writeRows(
        'UPDATE queue SET nextAttemptAt = NULL WHERE agentId = ? AND nextAttemptAt IS NOT NULL',
        [agentId],
      ),

    /**
     * Returns the milliseconds until the next upload, or null if the queue is empty. A row that is
     * not in back-off, because the last upload ended before reaching it, gets the shortest delay.
     */
    async getNextUploadDelay() {
      const [{ delayMs }] = await database.readRows(
        `SELECT min(
           iif(${getBackoffCondition('queue')}, nextAttemptAt - $now, ${MIN_RETRY_DELAY_MS})
         ) AS delayMs
         FROM queue WHERE agentId = $agentId`,
        { $agentId: agentId, $now: Date.now() },
      );
      return delayMs;
    },
  };
}
