import { createAgent, createRecycler } from '../../dev/stack/records.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  listDeletionRequests,
  listLedgerDeltas,
  setAgentStatus,
  setPointRate,
} from '../support/serverData.mjs';

test.beforeEach(({ app, agent }) => app.signIn(agent));

test('check 12: requesting deletion opens a request and shows a confirmation', async ({
  app,
  stack,
  agent,
}) => {
  await app.openTab('Profile');

  await app.press('Request data deletion');
  await app.press('Request deletion');

  await expect(app.getText(/^Your personal data will be erased on /)).toBeVisible();
  expect(await listDeletionRequests(stack, agent)).toEqual([{ state: 'open' }]);
});

test('a live suspension keeps the queue and the draft for after reinstatement', async ({
  app,
  stack,
  agent,
  recycler,
}) => {
  await app.dropRequests(/^\/collections/);
  await app.recordCollection(recycler);
  await app.startCollection(await createRecycler(stack));
  await app.enterLine({ material: 'Metal', weight: '4.1', grade: 'A' });

  await setAgentStatus(stack, agent, 'suspended');
  await expect(app.getHeading('Your account is suspended')).toBeVisible();
  await expect(app.getText(/^1 collection is safe on this phone/)).toBeVisible();
  await app.restoreRequests();
  await setAgentStatus(stack, agent, 'active');

  await app.press('Continue');
  await expect(app.getWeightField()).toHaveValue('4.1');
  await expect.poll(() => listLedgerDeltas(stack, recycler)).toEqual([19]);
});

test("another agent on the same phone neither sees nor sends the first agent's queue", async ({
  app,
  stack,
  agent,
  recycler,
}) => {
  await app.dropRequests(/^\/collections/);
  await app.recordCollection(recycler);
  await app.signOut();
  await app.restoreRequests();

  await app.submitLogin(await createAgent(stack));
  await app.openTab('History');
  await expect(app.getText(/^No collections yet/)).toBeVisible();
  await app.signOut();
  expect(await listLedgerDeltas(stack, recycler)).toEqual([]);

  await app.submitLogin(agent);
  await expect.poll(() => listLedgerDeltas(stack, recycler)).toEqual([19]);
});

test.describe(() => {
  // Rates are shared by all tests of a worker.
  test.afterEach(({ stack }) => setPointRate(stack, 'glass', 4));

  test('a live rate change updates the points of an open draft', async ({
    app,
    stack,
    recycler,
  }) => {
    await app.startCollection(recycler);
    await app.enterLine({ material: 'Glass', weight: '10', grade: 'A' });
    await expect(app.getText('40 pts')).toHaveCount(2);

    await setPointRate(stack, 'glass', 6);

    await expect(app.getText('60 pts')).toHaveCount(2);
  });
});
