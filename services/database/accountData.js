import { IN_JSON_LIST_SQL } from './jsonList';
import { ACCOUNT_SETTING_KEYS } from './settings';

/**
 * Deletes the cached profile and every collection that the server can supply again.
 * Drafts, queued collections and rejected collections stay for their owners. So does the original
 * of a draft correction, because only the phone knows that its void was refused.
 */
export function deleteAccountData(database) {
  return database.runTransaction(async (connection) => {
    await connection.runAsync(`DELETE FROM settings WHERE key ${IN_JSON_LIST_SQL}`, [
      JSON.stringify(ACCOUNT_SETTING_KEYS),
    ]);
    await connection.runAsync(
      `DELETE FROM collections
       WHERE rejectCode IS NULL AND id NOT IN (SELECT collectionId FROM queue)
         AND NOT EXISTS (
           SELECT 1 FROM drafts
           WHERE draft ->> 'originalId' = collections.id AND voidRefusalCode IS NOT NULL
         )`,
    );
  });
}
