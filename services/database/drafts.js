export const DELETE_DRAFT_SQL = 'DELETE FROM drafts WHERE agentId = ?';

/** An agent has at most one draft. */
export function createDraftQueries(database, agentId) {
  return {
    async getDraft() {
      const [row] = await database.readRows('SELECT draft FROM drafts WHERE agentId = ?', [
        agentId,
      ]);
      return row ? JSON.parse(row.draft) : null;
    },

    saveDraft: (draft) =>
      database.writeRows('REPLACE INTO drafts (agentId, draft) VALUES (?, ?)', [
        agentId,
        JSON.stringify(draft),
      ]),

    deleteDraft: () => database.writeRows(DELETE_DRAFT_SQL, [agentId]),
  };
}
