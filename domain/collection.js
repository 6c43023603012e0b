import { sumDecimals } from './decimal';
import { MAX_VOID_REASON_LENGTH, VOID_WINDOW_MS } from './limits';

export const NO_POSITION = { lat: null, lng: null, accuracyM: null };

/**
 * @typedef {object} Collection A collection as the phone stores it. Times are epoch milliseconds.
 * @property {string} id
 * @property {string} recyclerId
 * @property {string | null} recyclerInitial Null until a lookup or the server has supplied it.
 * @property {{ wasteType: string, weightKg: number, grade: string, points: number }[]} lines
 * @property {number} totalKg
 * @property {number} totalPoints
 * @property {number | null} devicePoints The phone's total, if the server's total differed from it.
 * @property {number | null} lat
 * @property {number | null} lng
 * @property {number | null} accuracyM
 * @property {number} capturedAt
 * @property {'queued' | 'synced' | 'rejected' | 'voided'} status
 * @property {string | null} rejectCode
 * @property {string | null} voidReason
 * @property {boolean} isVoidPending True while a void made on the phone has not reached the server.
 * @property {string | null} voidRefusalCode Set if the server refused that void.
 * @property {number} voidableUntil
 */

/**
 * Builds the queued collection of a confirmed draft.
 *
 * @param {object} input
 * @param {object} input.evaluation The result of `evaluateDraft`, with a null `errorCode`.
 * @returns {Collection}
 */
export function createQueuedCollection({ draft, evaluation, position, capturedAt }) {
  return {
    id: draft.id,
    recyclerId: draft.recyclerId,
    recyclerInitial: getInitial(draft.recyclerName),
    lines: evaluation.lines.map(({ wasteType, weightKg, grade, points }) => ({
      wasteType,
      weightKg,
      grade,
      points,
    })),
    totalKg: evaluation.totalKg,
    totalPoints: evaluation.totalPoints,
    devicePoints: null,
    ...position,
    capturedAt,
    status: 'queued',
    rejectCode: null,
    voidReason: null,
    isVoidPending: false,
    voidRefusalCode: null,
    voidableUntil: capturedAt + VOID_WINDOW_MS,
  };
}

/** Whether the collection counts towards totals: it is neither voided nor rejected. */
export function isCounted({ status }) {
  return status === 'queued' || status === 'synced';
}

export function canVoid(collection, now) {
  return isCounted(collection) && now < collection.voidableUntil;
}

/** Returns the reason as the server accepts it, or null if it is empty or too long. */
export function parseVoidReason(text) {
  // An input's length limit can cut an emoji in half, and the server refuses an unpaired surrogate.
  const reason = text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD').trim();
  const characterCount = Array.from(reason).length;
  return characterCount > 0 && characterCount <= MAX_VOID_REASON_LENGTH ? reason : null;
}

/** Returns the first 8 hex digits of a UUID as a short reference, such as `9F3A-21C7`. */
export function getReference(id) {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}

export function getIdSuffix(recyclerId) {
  return recyclerId.slice(-4);
}

/** Returns the first code point of `name` in upper case, or null if there is no name. */
export function getInitial(name) {
  const [firstCharacter] = Array.from(name?.trim() ?? '');
  return firstCharacter?.toUpperCase() ?? null;
}

export function getWeightOfType({ lines }, wasteType) {
  return sumDecimals(
    lines.filter((line) => line.wasteType === wasteType).map((line) => line.weightKg),
  );
}

/** Returns the waste type with the greatest total weight; the earliest line wins a tie. */
export function getMainWasteType(collection) {
  return collection.lines
    .map((line) => line.wasteType)
    .reduce((heaviest, next) =>
      getWeightOfType(collection, next) > getWeightOfType(collection, heaviest) ? next : heaviest,
    );
}
