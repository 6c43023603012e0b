/** @typedef {import('../../types/api').components['schemas']} Schemas */
/** @typedef {import('../../domain/collection').Collection} Collection */

export function toIsoString(time) {
  return new Date(time).toISOString();
}

/**
 * @param {Collection} collection
 * @returns {Schemas['CollectionInput']}
 */
export function toCollectionInput({ id, recyclerId, capturedAt, lines, lat, lng, accuracyM }) {
  return {
    id,
    recyclerId,
    capturedAt: toIsoString(capturedAt),
    lines: lines.map(({ wasteType, weightKg, grade }) => ({ wasteType, weightKg, grade })),
    lat,
    lng,
    accuracyM,
  };
}

/**
 * Converts the times of a collection from the API to epoch milliseconds.
 *
 * @param {Schemas['StoredCollection']} apiCollection
 */
export function parseApiCollection(apiCollection) {
  return {
    ...apiCollection,
    capturedAt: Date.parse(apiCollection.capturedAt),
    voidableUntil: Date.parse(apiCollection.voidableUntil),
  };
}
