/** Tests membership in a list of any length, which is bound as one JSON parameter. */
export const IN_JSON_LIST_SQL = 'IN (SELECT value FROM json_each(?))';

export function toIdList(items) {
  return JSON.stringify(items.map(({ id }) => id));
}
