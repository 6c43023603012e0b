import { formatRecyclerCode } from '../../domain/recyclerCode.js';
import { expect, test } from '../support/fixtures.mjs';
import {
  getBalance,
  listCollections,
  listLedgerDeltas,
  uploadCollection,
} from '../support/serverData.mjs';

test.beforeEach(({ app, agent }) => app.signIn(agent));

test('check 4: scanning other text shows a notice and scanning continues', async ({
  app,
  camera,
  recycler,
}) => {
  await camera.showCode('hello');
  await expect(app.getText('Not a recycler code')).toBeVisible();

  await app.scanRecycler(recycler);
  await expect(app.getText(recycler.displayName)).toBeVisible();
});

test('check 5: plastic 2.5 kg at grade B awards 19 points', async ({ app, stack, recycler }) => {
  await app.startCollection(recycler);
  await app.enterLine({ material: 'Plastic', weight: '2.5', grade: 'B' });
  await expect(app.getText('19 pts')).toHaveCount(2);

  await app.confirmCollection();

  await expect(app.getText('19 points awarded')).toBeVisible();
  expect(await getBalance(stack, recycler)).toBe(119);
});

for (const [weight, message] of [
  ['0', 'Enter at least 0.01 kg'],
  ['600', 'Enter at most 500 kg'],
]) {
  test(`check 6: ${weight} kg shows an error and disables Record`, async ({ app, recycler }) => {
    await app.startCollection(recycler);
    await app.enterLine();
    await expect(app.getButton('Record')).toBeEnabled();

    await app.getWeightField().fill(weight);

    await expect(app.getText(message)).toBeVisible();
    await expect(app.getButton('Record')).toBeDisabled();
  });
}

test.describe(() => {
  test.use({ permissions: ['camera'] });

  test('check 9: without location permission, a collection is saved with no location', async ({
    app,
    stack,
    agent,
    recycler,
  }) => {
    await app.recordCollection(recycler);
    await app.getText('19 points awarded').click();

    await expect(app.getText('No location')).toBeVisible();
    expect(await listCollections(stack, agent)).toMatchObject([{ lat: null, lng: null }]);
  });
});

test('with location permission, a collection is saved with its position', async ({
  app,
  stack,
  agent,
  recycler,
}) => {
  await app.startCollection(recycler);
  await app.enterLine();
  await app.press('Record');
  await expect(app.getText('Location found')).toBeVisible();
  await app.press('Confirm and award');

  await expect(app.getText('19 points awarded')).toBeVisible();
  expect(await listCollections(stack, agent)).toMatchObject([
    { lat: 30.0444, lng: 31.2357, accuracy_m: 12 },
  ]);
});

test('check 11: a recycler recorded 1 minute ago is rejected as a duplicate', async ({
  app,
  stack,
  agent,
  recycler,
}) => {
  await uploadCollection(stack, { agent, recycler, minutesAgo: 1 });

  await app.recordCollection(recycler);

  await expect(app.getText('Not awarded')).toBeVisible();
  await app.openTab('History');
  await expect(app.getHistoryRows('Rejected, Duplicate within 2 minutes')).toHaveCount(1);
  expect(await listLedgerDeltas(stack, recycler)).toEqual([19]);
});

test('a typed code finds the recycler', async ({ app, recycler }) => {
  await app.typeCode(formatRecyclerCode(recycler.id).toLowerCase());

  await expect(app.getText(recycler.displayName)).toBeVisible();
});
