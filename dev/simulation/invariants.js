import assert from 'node:assert/strict';

import { DUPLICATE_WINDOW_MS, VOID_WINDOW_MS } from '../../domain/limits';
import { getSignedInAgent, UNKNOWN_RECYCLER_ID } from './createSimulation';

const getIds = (collections) => collections.map(({ id }) => id).sort();

const getMeasurements = ({ recyclerId, lines }) => ({
  recyclerId,
  lines: lines.map(({ wasteType, weightKg, grade }) => ({ wasteType, weightKg, grade })),
});

function findRecord(simulation, id) {
  return simulation.records.find((record) => record.collection.id === id);
}

function findServerCollection(simulation, id) {
  return simulation.server.getCollections().find((collection) => collection.id === id);
}

function getAgentRecords(simulation) {
  return simulation.records.filter((record) => record.agentId === simulation.currentAgentId);
}

/** Returns the uploads and voids that the server authenticated, each with its collections' IDs. */
function getWriteRequests(simulation) {
  return simulation.server
    .getRequests()
    .filter(({ route, agentId }) => agentId && route.startsWith('POST /collections'))
    .map(({ pathId, body, ...request }) => ({
      ...request,
      isVoid: Boolean(pathId),
      ids: pathId ? [pathId] : getIds(body.collections ?? [body]),
    }));
}

/**
 * Whenever the app is idle, History shows only the signed-in agent's collections, among them every
 * one that the server lacks, and shows each void until the server refuses it.
 */
export function checkVisibleCollections(simulation) {
  const { items } = simulation.stores.history.state$.peek();
  const visibleCollections = items.map((item) => item.collection).filter(Boolean);
  const records = getSignedInAgent(simulation) ? getAgentRecords(simulation) : [];

  for (const { id, status, voidRefusalCode } of visibleCollections) {
    const record = findRecord(simulation, id);
    assert(records.includes(record), `${id} is shown to the wrong agent`);
    if (record.isVoidInCurrentSession) {
      assert(status === 'voided' || voidRefusalCode, `${id} was voided but is shown as ${status}`);
    }
  }
  const knownIds = getIds([...visibleCollections, ...simulation.server.getCollections()]);
  for (const { id } of records.map((record) => record.collection)) {
    assert(knownIds.includes(id), `${id} is neither on the server nor in History`);
  }
}

/** Every upload and void was of a confirmed collection, with its own agent's token. */
export function checkRequests(simulation) {
  for (const { ids, agentId } of getWriteRequests(simulation)) {
    for (const id of ids) {
      const record = findRecord(simulation, id);
      assert(record, `${id} was sent although its confirmation did not succeed`);
      assert.equal(agentId, record.agentId, `${id} was sent as another agent`);
    }
  }
}

/** Each stored collection is credited once and reversed once if voided; balances are the sums. */
export function checkLedger({ server, recyclerIds }) {
  const ledger = server.getLedger();
  const collections = server.getCollections();
  for (const { id, status } of collections) {
    const kinds = ledger.filter((entry) => entry.collectionId === id).map((entry) => entry.kind);
    const expectedKinds = status === 'voided' ? ['award', 'void'] : ['award'];
    assert.deepEqual(kinds, expectedKinds, `${id} is ${status} with the ledger entries ${kinds}`);
  }
  for (const recyclerId of recyclerIds) {
    const ledgerSum = ledger
      .filter((entry) => entry.recyclerId === recyclerId)
      .reduce((sum, entry) => sum + entry.delta, 0);
    const { pointsBalance } = server.getRecycler(recyclerId);
    assert.equal(pointsBalance, ledgerSum, `The balance of ${recyclerId} differs from its ledger`);
  }
}

/** After recovery, the phone's `collections` are the current agent's, each in its correct state. */
export function checkPhoneCollections(simulation, collections) {
  const confirmedIds = getIds(getAgentRecords(simulation).map((record) => record.collection));
  assert.deepEqual(getIds(collections), confirmedIds, 'The phone lists the wrong collections');

  for (const collection of collections) {
    const record = findRecord(simulation, collection.id);
    const serverCollection = findServerCollection(simulation, collection.id);
    assert.deepEqual(getMeasurements(collection), getMeasurements(record.collection));
    assert(!collection.isVoidPending, `${collection.id} still has a pending void`);
    if (serverCollection) {
      checkStoredCollection(record, collection, serverCollection);
      checkVoidState(simulation, record, serverCollection);
    } else {
      checkRejection(simulation, record, collection);
    }
  }

  assert.equal(
    simulation.stores.sync.state$.peek().unseenRejectionCount,
    collections.filter(({ status }) => status === 'rejected').length,
    'unseenRejectionCount differs from the number of rejected collections',
  );
}

function checkStoredCollection(record, collection, serverCollection) {
  const { id } = collection;
  for (const field of ['status', 'lines', 'totalKg', 'totalPoints', 'voidReason', 'lat', 'lng']) {
    assert.deepEqual(collection[field], serverCollection[field], `${field} of ${id} differs`);
  }
  assert.equal(collection.rejectCode, null, `${id} is stored but has a rejectCode`);
  assert.equal(collection.capturedAt, Date.parse(serverCollection.capturedAt));
  if (record.hasReliableClock) {
    assert.equal(
      collection.capturedAt,
      record.confirmedAt,
      `A correct clock was altered for ${id}`,
    );
  }
}

function checkVoidState(simulation, record, { id, status, syncedAt }) {
  assert(
    status === 'voided' || !isOriginalCredited(simulation, record),
    `The correction ${id} and its original are both credited`,
  );
  if (record.voidState === 'none') assert.equal(status, 'synced', `${id} was voided unasked`);
  if (record.voidState !== 'accepted' || status === 'voided') return;

  const storedAt = Date.parse(syncedAt);
  const requests = getWriteRequests(simulation).filter(({ ids }) => ids.includes(id));
  const wasVoidTooLate = requests.some(
    ({ isVoid, handledAt }) => isVoid && handledAt > storedAt + VOID_WINDOW_MS,
  );
  // A timed-out upload can commit after the rejection of its retry has ended the queue row.
  const wasRejectedFirst = requests.some(
    ({ errorCode, handledAt }) => errorCode !== 'agent_suspended' && handledAt < storedAt,
  );
  assert(wasVoidTooLate || wasRejectedFirst, `The void of ${id} was lost`);
}

function checkRejection(simulation, record, { id, recyclerId, status, rejectCode }) {
  const expectedStatus = record.voidState === 'accepted' ? 'voided' : 'rejected';
  assert.equal(status, expectedStatus, `${id} is ${status} but absent from the server`);
  const hasCause = {
    recycler_not_found: recyclerId === UNKNOWN_RECYCLER_ID,
    recycler_blocked: record.wasRecyclerBlocked,
    duplicate: isDuplicate(simulation, record),
    original_not_voided: isOriginalCredited(simulation, record),
  };
  assert(hasCause[rejectCode], `${id} was rejected as ${rejectCode} without cause`);
}

/** Whether the collection that `record` corrects, directly or through others, is still credited. */
function isOriginalCredited(simulation, { originalId }) {
  if (!originalId) return false;
  return (
    findServerCollection(simulation, originalId)?.status === 'synced' ||
    isOriginalCredited(simulation, findRecord(simulation, originalId))
  );
}

/** Whether an earlier collection, which the agent had not voided by then, is within the window. */
function isDuplicate(simulation, record) {
  const { recyclerId, capturedAt } = record.collection;
  return simulation.records
    .slice(0, simulation.records.indexOf(record))
    .some(({ agentId, collection }) => {
      const status = findServerCollection(simulation, collection.id)?.status;
      const isCounted = record.earlierVoidIds.includes(collection.id)
        ? status === 'synced'
        : status;
      return (
        isCounted &&
        agentId === record.agentId &&
        collection.recyclerId === recyclerId &&
        Math.abs(collection.capturedAt - capturedAt) < DUPLICATE_WINDOW_MS
      );
    });
}
