import { text } from 'node:stream/consumers';

import Papa from 'papaparse';

import { expect, test } from '../support/fixtures.mjs';
import { getBalance, listLedgerDeltas, uploadCollection } from '../support/serverData.mjs';

const ZERO_TOTALS = '0 kg, 0 collections, 0 points';

test('check 1: a new agent sees an empty History and all-zero Stats', async ({
  app,
  page,
  agent,
}) => {
  await app.signIn(agent);

  await app.openTab('History');
  await expect(app.getText('No collections yet – scan a recycler to start.')).toBeVisible();

  await app.openTab('Stats');
  await expect(page.getByLabel(`Today: ${ZERO_TOTALS}`)).toBeVisible();
  await expect(page.getByLabel(`This week: ${ZERO_TOTALS}`)).toBeVisible();
});

test('check 10: voiding a 5-minute-old collection reverses its points and leaves Stats', async ({
  app,
  page,
  stack,
  agent,
  recycler,
}) => {
  await uploadCollection(stack, { agent, recycler, minutesAgo: 5 });
  await app.signIn(agent);
  await app.openTab('Stats');
  await expect(page.getByLabel('Today: 2.5 kg, 1 collection, 19 points')).toBeVisible();
  expect(await getBalance(stack, recycler)).toBe(119);

  await app.openLatestCollection();
  await app.voidCollection('Wrong weight');

  await app.press('Back');
  await expect(app.getHistoryRows('Voided')).toHaveCount(1);
  expect(await getBalance(stack, recycler)).toBe(100);
  await app.openTab('Stats');
  await expect(page.getByLabel(`Today: ${ZERO_TOTALS}`)).toBeVisible();
});

test('check 10: a 20-minute-old collection offers no void', async ({
  app,
  stack,
  agent,
  recycler,
}) => {
  await uploadCollection(stack, { agent, recycler, minutesAgo: 20 });
  await app.signIn(agent);

  await app.openLatestCollection();

  await expect(app.getButton('Share receipt')).toBeVisible();
  await expect(app.getButton(/^(Void|Correct)/)).toHaveCount(0);
});

test('Correct replaces a collection without a duplicate rejection', async ({
  app,
  stack,
  agent,
  recycler,
}) => {
  await app.signIn(agent);
  await app.recordCollection(recycler);
  await app.getText('19 points awarded').click();

  await app.press('Correct');
  await app.press('Void and correct');
  await expect(app.getWeightField()).toHaveValue('2.5');
  await app.getWeightField().fill('4');
  await app.confirmCollection();

  await expect(app.getText('30 points awarded')).toBeVisible();
  expect(await listLedgerDeltas(stack, recycler)).toEqual([19, -19, 30]);
});

test('a second phone shows the same History', async ({
  app,
  browser,
  createApp,
  agent,
  recycler,
}) => {
  await app.signIn(agent);
  await app.recordCollection(recycler);
  await app.openTab('History');
  const rowLabel = await app.getHistoryRows('Synced').getAttribute('aria-label');

  const secondPage = await browser.newPage();
  const secondApp = await createApp(secondPage);
  await secondApp.signIn(agent);
  await secondApp.openTab('History');

  await expect(secondApp.getHistoryRows()).toHaveAccessibleName(rowLabel);
  await secondPage.close();
});

test('the receipt states the lines and the sync status', async ({ app, agent, recycler }) => {
  await app.signIn(agent);
  await app.recordCollection(recycler);
  await app.getText('19 points awarded').click();

  const receipt = await app.pressForPopup('Share receipt');

  await expect(receipt.getByRole('row', { name: 'Plastic B 2.5 kg 19' })).toBeVisible();
  await expect(
    receipt.getByText('Synced. The points are in the recycler’s balance.'),
  ).toBeVisible();
});

test('the CSV export has one row per line of the filtered History', async ({
  app,
  page,
  stack,
  agent,
  recycler,
}) => {
  const lines = [
    { wasteType: 'metal', weightKg: 4.1, grade: 'A' },
    { wasteType: 'metal', weightKg: 1, grade: 'C' },
  ];
  await uploadCollection(stack, { agent, recycler, minutesAgo: 30, lines });
  await uploadCollection(stack, { agent, recycler, minutesAgo: 20 });
  await app.signIn(agent);
  await app.openTab('History');
  await expect(app.getHistoryRows()).toHaveCount(2);
  await app.choose('Metal');
  await expect(app.getHistoryRows()).toHaveCount(1);

  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export as CSV')]);

  const csvText = await text(await download.createReadStream());
  expect(Papa.parse(csvText, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Material: 'Metal', Grade: 'A', 'Weight (kg)': '4.1', Points: '62', Status: 'Synced' },
    { Material: 'Metal', Grade: 'C', 'Weight (kg)': '1', Points: '8', Status: 'Synced' },
  ]);
});
