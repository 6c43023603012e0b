import { millisecondsInMinute } from 'date-fns/constants';

import { getInitial } from '../../domain/collection';
import { DUPLICATE_WINDOW_MS, VOID_WINDOW_MS } from '../../domain/limits';
import { calculateLinePoints } from '../../domain/points';
import { selectRatesAt } from '../../domain/rates';
import { HttpError } from './errors';
import { sumWeights } from './schemas';

const MAX_CLOCK_LEAD_MS = 5 * millisecondsInMinute;

/** Stores `input` and credits its recycler, or returns the stored collection on a replay. */
export function awardCollection(state, agent, input) {
  const storedCollection = state.collections.get(input.id);
  if (storedCollection) {
    if (storedCollection.agentId !== agent.id) throw new HttpError(409, 'id_conflict');
    if (!state.isIdempotent) postLedgerEntry(state, storedCollection, 'award');
    return { collection: storedCollection, isNew: false };
  }

  const recycler = state.recyclers.get(input.recyclerId);
  if (!recycler) throw new HttpError(422, 'recycler_not_found');
  if (recycler.status === 'blocked') throw new HttpError(422, 'recycler_blocked');
  if (isDuplicate(state, agent, input)) throw new HttpError(409, 'duplicate');

  const receivedAt = state.getCurrentTime();
  const isPlausible =
    input.capturedAt >= agent.createdAt && input.capturedAt <= receivedAt + MAX_CLOCK_LEAD_MS;
  const capturedAt = isPlausible ? input.capturedAt : receivedAt;
  const rates = selectRatesAt(state.rates, capturedAt);
  const lines = input.lines.map((line) => ({
    ...line,
    points: calculateLinePoints(line, rates[line.wasteType]),
  }));
  const collection = {
    ...input,
    agentId: agent.id,
    recyclerInitial: getInitial(recycler.displayName),
    lines,
    totalKg: sumWeights(lines),
    totalPoints: lines.reduce((sum, line) => sum + line.points, 0),
    capturedAt,
    submittedCapturedAt: input.capturedAt,
    syncedAt: receivedAt,
    updatedAt: receivedAt,
    status: 'synced',
    voidReason: null,
    voidedAt: null,
    voidableUntil: Math.min(input.capturedAt, receivedAt) + VOID_WINDOW_MS,
  };
  state.collections.set(collection.id, collection);
  postLedgerEntry(state, collection, 'award');
  return { collection, isNew: true };
}

/** Voids `collection` and reverses its points. A repeat changes nothing. */
export function reverseAward(state, collection, request) {
  if (collection.status === 'voided') return;
  const now = state.getCurrentTime();
  const voidedAt = request.voidedAt ?? now;
  if (
    voidedAt > collection.submittedCapturedAt + VOID_WINDOW_MS ||
    now > collection.syncedAt + VOID_WINDOW_MS
  ) {
    throw new HttpError(403, 'void_window_expired');
  }
  Object.assign(collection, {
    status: 'voided',
    voidReason: request.reason,
    voidedAt,
    updatedAt: now,
  });
  postLedgerEntry(state, collection, 'void');
}

function getSyncedCollections(state, recyclerId) {
  return [...state.collections.values()].filter(
    (collection) => collection.recyclerId === recyclerId && collection.status === 'synced',
  );
}

function isDuplicate(state, agent, input) {
  return getSyncedCollections(state, input.recyclerId).some(
    (collection) =>
      collection.agentId === agent.id &&
      Math.abs(collection.submittedCapturedAt - input.capturedAt) < DUPLICATE_WINDOW_MS,
  );
}

function postLedgerEntry(state, collection, kind) {
  const { id: collectionId, recyclerId, totalPoints } = collection;
  const delta = kind === 'award' ? totalPoints : 0 - totalPoints;
  state.ledger.push({ recyclerId, collectionId, kind, delta });

  const recycler = state.recyclers.get(recyclerId);
  const visitTimes = getSyncedCollections(state, recyclerId).map((visit) => visit.capturedAt);
  recycler.pointsBalance += delta;
  recycler.lastVisitAt = visitTimes.length > 0 ? Math.max(...visitTimes) : null;
}
