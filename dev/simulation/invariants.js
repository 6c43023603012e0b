import assert from 'node:assert/strict';

import { DUPLICATE_WINDOW_MS, VOID_WINDOW_MS } from '../../domain/limits';
import { getSignedInAgent, UNKNOWN_RECYCLER_ID } from './world';

const getIds = (collections) => collections.map(({ id }) => id).sort();

const getMeasurements = ({ recyclerId, lines }) => ({
  recyclerId,
  lines: lines.map(({ wasteType, weightKg, grade }) => ({ wasteType, weightKg, grade })),
});

function findRecord(world, id) {
  return world.records.find((record) => record.collection.id === id);
}

function findServerCollection(world, id) {
  return world.server.getCollections().find((collection) => collection.id === id);
}

function getAgentRecords(world) {
  return world.records.filter((record) => record.agentId === world.currentAgentId);
}

/** Whenever the app is idle, History shows no foreign collection and every one not yet stored. */
export function checkVisibleCollections(world) {
  const { items, status } = world.stores.history.state$.peek();
  const visibleIds = items.filter((item) => item.collection).map((item) => item.collection.id);
  const ownIds = getSignedInAgent(world)
    ? getIds(getAgentRecords(world).map((record) => record.collection))
    : [];
  const storedIds = getIds(world.server.getCollections());

  for (const id of visibleIds) assert(ownIds.includes(id), `${id} is shown to the wrong agent`);
  for (const id of ownIds) {
    const isSafe = visibleIds.includes(id) || storedIds.includes(id);
    assert(isSafe, `${id} is neither on the server nor in History (status ${status})`);
  }
}

/** Every upload and void was of a confirmed collection, with its own agent's token. */
export function checkRequests(world) {
  for (const { route, body, pathId, agentId } of world.server.getRequests()) {
    if (!agentId || !route.startsWith('POST /collections')) continue;
    for (const id of pathId ? [pathId] : getIds(body.collections ?? [body])) {
      const record = findRecord(world, id);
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
export function checkPhoneCollections(world, collections) {
  const confirmedIds = getIds(getAgentRecords(world).map((record) => record.collection));
  assert.deepEqual(getIds(collections), confirmedIds);

  for (const collection of collections) {
    const record = findRecord(world, collection.id);
    const serverCollection = findServerCollection(world, collection.id);
    assert.deepEqual(getMeasurements(collection), getMeasurements(record.collection));
    assert(!collection.isVoidPending, `${collection.id} still has a pending void`);
    if (serverCollection) {
      checkStoredCollection(record, collection, serverCollection);
      checkVoidState(world, record, collection, serverCollection);
    } else {
      checkRejection(world, record, collection);
    }
  }

  assert.equal(
    world.stores.sync.state$.peek().unseenRejectionCount,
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

function checkVoidState(world, record, collection, serverCollection) {
  const { id, status, syncedAt } = serverCollection;
  if (record.voidState === 'none') assert.equal(status, 'synced', `${id} was voided unasked`);
  if (record.voidState !== 'accepted' || status === 'voided') return;

  const wasTooLate = world.server
    .getRequests('POST /collections/{id}/void')
    .some(
      ({ pathId, handledAt }) => pathId === id && handledAt > Date.parse(syncedAt) + VOID_WINDOW_MS,
    );
  assert(wasTooLate, `The void of ${id} was lost`);
  if (record.expectsRefusalNotice) {
    assert.equal(collection.voidRefusalCode, 'void_window_expired', `${id} has no refusal notice`);
  }
}

function checkRejection(world, record, { id, recyclerId, status, rejectCode }) {
  const expectedStatuses = { none: ['rejected'], accepted: ['voided'], failed: ['rejected'] };
  assert(
    expectedStatuses[record.voidState].includes(status),
    `${id} is ${status} on the phone and absent from the server`,
  );
  const hasCause = {
    recycler_not_found: recyclerId === UNKNOWN_RECYCLER_ID,
    recycler_blocked: record.wasRecyclerBlocked,
    duplicate: isDuplicate(world, record),
  };
  assert(hasCause[rejectCode], `${id} was rejected as ${rejectCode} without cause`);
}

/** Whether an earlier collection, which the agent had not voided by then, is within the window. */
function isDuplicate(world, record) {
  const { recyclerId, capturedAt } = record.collection;
  return world.records.slice(0, world.records.indexOf(record)).some(({ agentId, collection }) => {
    const status = findServerCollection(world, collection.id)?.status;
    const isCounted = record.earlierVoidIds.includes(collection.id) ? status === 'synced' : status;
    return (
      isCounted &&
      agentId === record.agentId &&
      collection.recyclerId === recyclerId &&
      Math.abs(collection.capturedAt - capturedAt) < DUPLICATE_WINDOW_MS
    );
  });
}
