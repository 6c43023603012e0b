import { awardCollection, reverseAward } from '../awards';
import { HttpError } from '../errors';
import {
  batchSchema,
  collectionQuerySchema,
  collectionSchema,
  parseInput,
  voidSchema,
} from '../schemas';
import { formatTime } from '../state';
import { requireRecordingPermission } from './agents';

export function createCollection(state, { agent, body }) {
  requireRecordingPermission(agent);
  const { collection, isNew } = awardCollection(state, agent, parseInput(collectionSchema, body));
  return { status: isNew ? 201 : 200, body: serializeCollection(collection) };
}

export function createCollectionBatch(state, { agent, body }) {
  requireRecordingPermission(agent);
  const results = parseInput(batchSchema, body).collections.map((input) => {
    const id = input?.id ?? null;
    try {
      return { id, collection: createCollection(state, { agent, body: input }).body, error: null };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { id, collection: null, error: error.toBody() };
    }
  });
  return { body: { results } };
}

export function voidCollection(state, { agent, body, pathId }) {
  requireRecordingPermission(agent);
  const request = parseInput(voidSchema, body);
  const collection = state.collections.get(pathId);
  if (collection?.agentId !== agent.id) throw new HttpError(404, 'collection_not_found');
  reverseAward(state, collection, request);
  return { body: serializeCollection(collection) };
}

/** The cursor is the ID of the previous page's last item. */
export function listCollections(state, { agent, query }) {
  requireRecordingPermission(agent);
  const { from, to, updatedAfter, type, cursor, limit } = parseInput(collectionQuerySchema, query);
  const cursorCollection = state.collections.get(cursor);
  if (cursor && !cursorCollection) throw new HttpError(422, 'validation_error');

  const matches = [...state.collections.values()]
    .filter(
      (collection) =>
        collection.agentId === agent.id &&
        collection.capturedAt >= from &&
        collection.capturedAt < to &&
        collection.updatedAt > updatedAfter &&
        (!type || collection.lines.some((line) => line.wasteType === type)) &&
        (!cursor || compareNewestFirst(cursorCollection, collection) < 0),
    )
    .sort(compareNewestFirst);
  const items = matches.slice(0, limit).map(serializeCollection);
  return { body: { items, nextCursor: matches.length > limit ? items.at(-1).id : null } };
}

export function serializeCollection(collection) {
  return {
    ...collection,
    submittedCapturedAt: undefined,
    capturedAt: formatTime(collection.capturedAt),
    syncedAt: formatTime(collection.syncedAt),
    updatedAt: formatTime(collection.updatedAt),
    voidedAt: formatTime(collection.voidedAt),
    voidableUntil: formatTime(collection.voidableUntil),
  };
}

function compareNewestFirst(first, second) {
  return second.capturedAt - first.capturedAt || second.id.localeCompare(first.id);
}
