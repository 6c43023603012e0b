import { toCollectionInput } from '../api/collectionMapping';
import { upsertCollections } from './collectionRows';
import { DELETE_DRAFT_SQL } from './drafts';
import { IN_JSON_LIST_SQL, toIdList } from './jsonList';
import { rejectCollections, rejectUnvoidedCorrections } from './rejections';

const DELETE_QUEUE_ROW_SQL = 'DELETE FROM queue WHERE collectionId = ?';

/**
 * The changes of state of one agent's queued collections. Each is one transaction, after which
 * `onChange` is called. A collection has one queue row, which also carries its void.
 */
export function createQueueQueries(database, agentId, onChange) {
  async function commitChange(task) {
    const result = await database.runTransaction(task);
    onChange();
    return result;
  }

  return {
    /**
     * Replaces the agent's draft with `collection` and its queue row.
     * `originalId` names the collection that it corrects, or is null.
     */
    enqueueCollection: (collection, originalId) =>
      commitChange(async (connection) => {
        await upsertCollections(connection, agentId, [collection]);
        await connection.runAsync(
          `INSERT INTO queue (collectionId, agentId, recyclerId, originalId, payload)
           VALUES (?, ?, ?, ?, ?)`,
          [
            collection.id,
            agentId,
            collection.recyclerId,
            originalId,
            JSON.stringify(toCollectionInput(collection)),
          ],
        );
        await connection.runAsync(DELETE_DRAFT_SQL, [agentId]);
        if (originalId) await rejectUnvoidedCorrections(connection);
      }),

    /** Adds a position to a collection that has not been sent yet. */
    attachPosition: (id, position) =>
      commitChange(async (connection) => {
        await connection.runAsync(
          'UPDATE collections SET lat = ?, lng = ?, accuracyM = ? WHERE id = ?',
          [position.lat, position.lng, position.accuracyM, id],
        );
        await connection.runAsync(
          'UPDATE queue SET payload = json_patch(payload, ?) WHERE collectionId = ?',
          [JSON.stringify(position), id],
        );
      }),

    /** Voids a collection on the phone. Resolves with false if it has already left the queue. */
    enqueueVoid: (id, voidPayload) =>
      commitChange(async (connection) => {
        const { changes: queueRowCount } = await connection.runAsync(
          'UPDATE queue SET voidPayload = ?, nextAttemptAt = NULL WHERE collectionId = ?',
          [JSON.stringify(voidPayload), id],
        );
        if (queueRowCount === 0) return false;
        await connection.runAsync(
          "UPDATE collections SET status = 'voided', voidReason = ? WHERE id = ?",
          [voidPayload.reason, id],
        );
        return true;
      }),

    /**
     * Applies the server's answers to an upload. An accepted collection that was voided on the
     * phone, even while its request was in flight, stays in the queue until the void is answered.
     *
     * @param {{ accepted: object[], rejected: { id: string, code: string }[] }} results
     */
    completeUploads: ({ accepted, rejected }) =>
      commitChange(async (connection) => {
        await upsertCollections(connection, agentId, accepted);
        await connection.runAsync(
          `UPDATE queue SET isUploaded = 1, attempts = 0, lastError = NULL
           WHERE collectionId ${IN_JSON_LIST_SQL}`,
          [toIdList(accepted)],
        );
        await connection.runAsync(
          `DELETE FROM queue WHERE collectionId ${IN_JSON_LIST_SQL} AND voidPayload IS NULL`,
          [toIdList(accepted)],
        );
        await rejectCollections(connection, rejected);
      }),

    completeVoid: (voidedCollection) =>
      commitChange(async (connection) => {
        await upsertCollections(connection, agentId, [voidedCollection]);
        await connection.runAsync(DELETE_QUEUE_ROW_SQL, [voidedCollection.id]);
      }),

    /** Restores a collection to synced after the server refused its void with `refusalCode`. */
    revertVoid: (id, refusalCode) =>
      commitChange(async (connection) => {
        await connection.runAsync(
          `UPDATE collections SET status = 'synced', voidReason = NULL, voidRefusalCode = ?
           WHERE id = ?`,
          [refusalCode, id],
        );
        await connection.runAsync(DELETE_QUEUE_ROW_SQL, [id]);
        await rejectUnvoidedCorrections(connection);
      }),

    async getCounts() {
      const [counts] = await database.readRows(
        `SELECT
           (SELECT count(*) FROM queue WHERE agentId = $agentId) AS queuedCount,
           (SELECT count(*) FROM collections WHERE agentId = $agentId AND isRejectionUnseen)
             AS unseenRejectionCount`,
        { $agentId: agentId },
      );
      return counts;
    },
  };
}
