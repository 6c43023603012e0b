import { t } from 'i18next';
import Papa from 'papaparse';

import { formatDate, formatStatusReason, formatTime, maskRecycler } from '../localization/format';

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^\s*[=+\-@]|^[\t\r]/;

const COLUMNS = {
  id: (collection) => collection.id,
  date: (collection) => formatDate(collection.capturedAt, 'yyyy-MM-dd'),
  time: (collection) => formatTime(collection.capturedAt),
  recycler: (collection) => maskRecycler(collection),
  material: (collection, line) => t(`wasteTypes.${line.wasteType}.name`),
  grade: (collection, line) => line.grade,
  weight: (collection, line) => line.weightKg,
  points: (collection, line) => line.points,
  status: (collection) => t(`statuses.${collection.status}`),
  reason: (collection) => formatStatusReason(collection),
  latitude: (collection) => collection.lat,
  longitude: (collection) => collection.lng,
};

/** Returns one row per line. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function buildHistoryCsv(collections) {
  const fields = Object.keys(COLUMNS).map((name) => t(`csv.${name}`));
  const cellGetters = Object.values(COLUMNS);
  const data = collections.flatMap((collection) =>
    collection.lines.map((line) => cellGetters.map((getCell) => getCell(collection, line))),
  );
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PREFIX });
}
