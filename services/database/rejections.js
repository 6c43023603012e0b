import { IN_JSON_LIST_SQL, toIdList } from './jsonList';

const ORIGINAL_NOT_VOIDED = 'original_not_voided';

/**
 * Takes collections out of the queue with a `rejectCode`. One that was voided on the phone stays
 * voided, and raises no badge.
 *
 * @param {{ id: string, code: string }[]} rejections
 */
export async function rejectCollections(connection, rejections) {
  if (rejections.length === 0) return;
  await connection.runAsync(
    `UPDATE collections SET
       rejectCode = rejection.value ->> 'code',
       isRejectionUnseen = status = 'queued',
       status = iif(status = 'queued', 'rejected', status)
     FROM json_each(?) AS rejection WHERE collections.id = rejection.value ->> 'id'`,
    [JSON.stringify(rejections)],
  );
  await connection.runAsync(`DELETE FROM queue WHERE collectionId ${IN_JSON_LIST_SQL}`, [
    toIdList(rejections),
  ]);
}

/**
 * Rejects each queued correction whose original stays credited because its void was refused.
 * Uploading it would credit the same material twice. It has not been sent: it waited for that void.
 */
export async function rejectUnvoidedCorrections(connection) {
  const rejections = await connection.getAllAsync(
    `SELECT collectionId AS id, $code AS code
     FROM queue JOIN collections AS original ON original.id = queue.originalId
     WHERE (original.status = 'synced' AND original.voidRefusalCode IS NOT NULL)
       OR original.rejectCode = $code`,
    { $code: ORIGINAL_NOT_VOIDED },
  );
  if (rejections.length === 0) return;
  await rejectCollections(connection, rejections);
  // A rejected correction can have a correction of its own.
  await rejectUnvoidedCorrections(connection);
}
