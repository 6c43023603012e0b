import { createRecycler } from '../../dev/stack/records.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { getBalance, listLedgerDeltas } from '../support/serverData.mjs';

test.beforeEach(({ app, agent }) => app.signIn(agent));

test('check 7: a collection recorded in airplane mode is queued, then syncs within 1 minute', async ({
  app,
  stack,
  recycler,
}) => {
  await app.setOffline(true);
  await app.recordCollection(recycler);
  await app.openTab('History');
  await expect(app.getHistoryRows('Queued')).toHaveCount(1);

  await app.setOffline(false);

  await expect(app.getHistoryRows('Synced')).toHaveCount(1, { timeout: 60_000 });
  expect(await getBalance(stack, recycler)).toBe(119);
});

test('check 8: a collection that is sent twice makes one ledger entry', async ({
  app,
  stack,
  recycler,
}) => {
  // The server stores the first upload, but its response is lost.
  const uploadStatuses = [];
  await app.interceptRequests(/^\/collections$/, async (route) => {
    const response = await route.fetch();
    if (route.request().method() === 'POST') uploadStatuses.push(response.status());
    await (response.status() === 201 ? route.abort() : route.fulfill({ response }));
  });
  await app.recordCollection(recycler);
  await expect.poll(() => uploadStatuses).toContain(201);

  await app.openTab('Profile');
  await app.press('Sync now');

  await expect(app.getText('0 queued')).toBeVisible();
  expect(uploadStatuses).toEqual([201, 200]);
  expect(await listLedgerDeltas(stack, recycler)).toEqual([19]);
});

test('queued collections survive a restart without the server', async ({
  app,
  page,
  stack,
  recycler,
}) => {
  const otherRecycler = await createRecycler(stack);
  await app.dropRequests(/./);
  await app.recordCollection(recycler);
  await app.recordCollection(otherRecycler);

  await page.reload();
  await app.openTab('Profile');
  await expect(app.getText('2 queued')).toBeVisible();
  await app.restoreRequests();
  await app.press('Sync now');

  await expect(app.getText('0 queued')).toBeVisible();
  expect(await listLedgerDeltas(stack, recycler)).toEqual([19]);
  expect(await listLedgerDeltas(stack, otherRecycler)).toEqual([19]);
});
