import { DUPLICATE_WINDOW_MS, WASTE_TYPES } from '../../domain/limits';
import {
  getWeightColumn,
  parseCollectionRow,
  SELECT_COLLECTIONS_SQL,
  upsertCollections,
} from './collectionRows';
import { IN_JSON_LIST_SQL, toIdList } from './jsonList';

const IS_COUNTED_SQL = "status IN ('queued', 'synced')";

function getWasteTypeCondition(wasteType) {
  return wasteType ? `${getWeightColumn(wasteType)} > 0` : 'true';
}

/**
 * Reads and updates one agent's collections. Every read is a range of one index, so its cost does
 * not depend on the size of the table. `onChange` is called after each write.
 */
export function createCollectionQueries(database, agentId, onChange) {
  async function selectCollections(clauses, params) {
    const rows = await database.readRows(`${SELECT_COLLECTIONS_SQL} ${clauses}`, params);
    return rows.map(parseCollectionRow);
  }

  return {
    async getCollection(id) {
      const [collection] = await selectCollections('WHERE id = ? AND agentId = ?', [id, agentId]);
      return collection ?? null;
    },

    /** Returns the collection that would make one captured at `time` a duplicate, or null. */
    async findRecentCollection(recyclerId, time) {
      const [collection] = await selectCollections(
        `WHERE agentId = ? AND recyclerId = ? AND capturedAt > ? AND capturedAt < ?
           AND ${IS_COUNTED_SQL}
         ORDER BY capturedAt DESC LIMIT 1`,
        [agentId, recyclerId, time - DUPLICATE_WINDOW_MS, time + DUPLICATE_WINDOW_MS],
      );
      return collection ?? null;
    },

    /** Returns up to `limit` collections, newest first, continuing after the collection `after`. */
    listCollections({ filter: { from, to, wasteType }, after, limit }) {
      const cursor = after ?? { capturedAt: to ?? Number.MAX_SAFE_INTEGER, id: '' };
      return selectCollections(
        `INDEXED BY collections_${wasteType ?? 'all'}
         WHERE agentId = ? AND capturedAt >= ? AND (capturedAt, id) < (?, ?)
           AND ${getWasteTypeCondition(wasteType)}
         ORDER BY capturedAt DESC, id DESC LIMIT ?`,
        [agentId, from ?? Number.MIN_SAFE_INTEGER, cursor.capturedAt, cursor.id, limit],
      );
    },

    /**
     * Returns `{ collectionCount, totalKg, totalPoints }` for each range, without voided and
     * rejected collections. With `wasteType`, only collections that contain it are counted.
     */
    async getTotals(ranges, wasteType = null) {
      const rows = await database.readRows(
        `SELECT (
           SELECT json_object(
             'collectionCount', count(*),
             'totalKg', round(total(totalKg), 2),
             'totalPoints', total(totalPoints)
           )
           FROM collections INDEXED BY collections_totals
           WHERE agentId = ?
             AND capturedAt >= period.value ->> 'from' AND capturedAt < period.value ->> 'to'
             AND ${IS_COUNTED_SQL} AND ${getWasteTypeCondition(wasteType)}
         ) AS totals
         FROM json_each(?) AS period ORDER BY period.key`,
        [agentId, JSON.stringify(ranges)],
      );
      return rows.map((row) => JSON.parse(row.totals));
    },

    /** Returns `{ plastic: kg, ... }` for the range, without voided and rejected collections. */
    async getKgByWasteType({ from, to }) {
      const sums = WASTE_TYPES.map(
        (type) => `round(total(${getWeightColumn(type)}), 2) AS ${type}`,
      );
      const [kgByWasteType] = await database.readRows(
        `SELECT ${sums.join(', ')} FROM collections INDEXED BY collections_totals
         WHERE agentId = ? AND capturedAt >= ? AND capturedAt < ? AND ${IS_COUNTED_SQL}`,
        [agentId, from, to],
      );
      return kgByWasteType;
    },

    /** Stores the server's copies, except of collections that still have a change in the queue. */
    async saveServerCollections(collections) {
      if (collections.length === 0) return;
      await database.runTransaction(async (connection) => {
        const queuedRows = await connection.getAllAsync(
          `SELECT collectionId FROM queue WHERE collectionId ${IN_JSON_LIST_SQL}`,
          [toIdList(collections)],
        );
        const queuedIds = new Set(queuedRows.map((row) => row.collectionId));
        const unqueuedCollections = collections.filter(({ id }) => !queuedIds.has(id));
        await upsertCollections(connection, agentId, unqueuedCollections);
      });
      onChange();
    },

    async markRejectionsSeen() {
      await database.writeRows(
        'UPDATE collections SET isRejectionUnseen = 0 WHERE agentId = ? AND isRejectionUnseen',
        [agentId],
      );
      onChange();
    },
  };
}
