/** The keys of values that describe the signed-in agent and are deleted at sign-out. */
export const ACCOUNT_SETTING_KEYS = ['agent', 'historyCoverage', 'lastSyncedAt'];

/** A key-value store of JSON values. */
export function createSettingQueries(database) {
  return {
    /** Resolves with null if `key` has no value. */
    async getValue(key) {
      const [row] = await database.readRows('SELECT value FROM settings WHERE key = ?', [key]);
      return row ? JSON.parse(row.value) : null;
    },

    setValue: (key, value) =>
      database.writeRows('REPLACE INTO settings (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]),
  };
}
