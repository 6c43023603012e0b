import { getWeightOfType } from '../../domain/collection';
import { WASTE_TYPES } from '../../domain/limits';

/** The fields that the phone sets at confirmation and the server's copy then replaces. */
const SHARED_FIELDS = [
  'id',
  'recyclerId',
  'recyclerInitial',
  'lines',
  'totalKg',
  'totalPoints',
  'lat',
  'lng',
  'accuracyM',
  'capturedAt',
  'voidableUntil',
];
const REPLACED_COLUMNS = [...SHARED_FIELDS, ...WASTE_TYPES.map(getWeightColumn)];
const INSERTED_COLUMNS = [...REPLACED_COLUMNS, 'status', 'voidReason'];

export const SELECT_COLLECTIONS_SQL = `
  SELECT ${SHARED_FIELDS.join(', ')}, devicePoints, status, rejectCode, voidReason, voidRefusalCode,
    status = 'voided' AND id IN (SELECT collectionId FROM queue) AS isVoidPending
  FROM collections`;

const IS_VOIDED_ONLY_ON_PHONE_SQL = "status = 'voided' AND excluded.status = 'synced'";
/** Neither a stale page nor the upload that precedes a pending void reverts the void. */
const KEEPS_VOID_SQL = `${IS_VOIDED_ONLY_ON_PHONE_SQL} AND rejectCode IS NULL`;
/** A retry was rejected, which dropped the void, and then a timed-out earlier attempt committed. */
const HAS_UNSENT_VOID_SQL = `${IS_VOIDED_ONLY_ON_PHONE_SQL} AND rejectCode IS NOT NULL`;

// All rows travel as one JSON parameter, so a batch costs one call into native code.
// SQLite needs the WHERE clause to tell ON CONFLICT from a join condition.
const UPSERT_COLLECTIONS_SQL = `
  INSERT INTO collections (agentId, ${INSERTED_COLUMNS.join(', ')})
  SELECT $agentId, ${INSERTED_COLUMNS.map((_, index) => `value ->> ${index}`).join(', ')}
  FROM json_each($rows) WHERE true
  ON CONFLICT (id) DO UPDATE SET
    ${REPLACED_COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')},
    devicePoints = iif(totalPoints = excluded.totalPoints, devicePoints, totalPoints),
    status = iif(${KEEPS_VOID_SQL}, status, excluded.status),
    voidReason = iif(${KEEPS_VOID_SQL}, voidReason, excluded.voidReason),
    voidRefusalCode = iif(${HAS_UNSENT_VOID_SQL}, 'collection_not_found', voidRefusalCode),
    rejectCode = NULL,
    isRejectionUnseen = 0`;

/** Returns the column that holds a collection's total weight of `wasteType`. */
export function getWeightColumn(wasteType) {
  if (!WASTE_TYPES.includes(wasteType)) {
    throw new RangeError(`wasteType must be one of ${WASTE_TYPES.join(', ')}; got ${wasteType}`);
  }
  return `${wasteType}Kg`;
}

/** Converts a row of SELECT_COLLECTIONS_SQL to a Collection. */
export function parseCollectionRow(row) {
  return { ...row, lines: JSON.parse(row.lines), isVoidPending: Boolean(row.isVoidPending) };
}

/** Returns the values of INSERTED_COLUMNS, in order. */
function toColumnValues(collection) {
  return [
    ...SHARED_FIELDS.map((field) => collection[field]),
    ...WASTE_TYPES.map((wasteType) => getWeightOfType(collection, wasteType)),
    collection.status,
    collection.voidReason,
  ];
}

export function upsertCollections(connection, agentId, collections) {
  return connection.runAsync(UPSERT_COLLECTIONS_SQL, {
    $agentId: agentId,
    $rows: JSON.stringify(collections.map(toColumnValues)),
  });
}
