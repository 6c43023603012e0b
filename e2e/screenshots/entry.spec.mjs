import { createRecycler } from '../../dev/stack/records.mjs';
import { test } from './support/fixtures.mjs';
import { suspendTimeouts } from './support/pageScripts.mjs';
import { EIGHT_LINES, LONG_NAME, TWO_LINES } from './support/samples.mjs';

test('entry and summary', async ({ app, stack, agent, setFault, capture }) => {
  await app.signIn(agent);
  await app.startCollection(await createRecycler(stack, { pointsBalance: 1284 }));
  await capture('entry-empty', app.getText('Enter the weight'));

  await app.enterLines(TWO_LINES);
  await capture('entry', app.getText('34 pts'));
  await capture('entry-keypad-open', app.getText('34 pts'), { hasKeypad: true });

  await app.press('Back');
  await capture('entry-discard', app.getHeading('Discard this collection?'));
  await app.press('Keep editing');

  await app.press('Record');
  await capture('summary', app.getText('Location found'));

  await setFault('database', 'fail');
  await app.press('Confirm and award');
  await capture('summary-save-failed', app.getText(/storage couldn’t be used/));
});

test('entry errors', async ({ app, agent, recycler, capture }) => {
  await app.signIn(agent);
  await app.startCollection(recycler);
  await app.getWeightField().fill('2.555');
  await capture('entry-invalid-weight', app.getText(/at most 2 decimals/), { hasKeypad: true });

  await app.press('Add material');
  await capture('entry-incomplete-line', app.getButton(/^Edit Plastic/));

  await app.getButton('Remove Plastic').first().click();
  await app.press('Remove Plastic');
  await capture('entry-no-lines', app.getText('Add a material'));

  await app.press('Add material');
  await app.enterLines(Array(3).fill({ material: 'Metal', weight: '400', grade: 'A' }));
  await capture('entry-total-too-heavy', app.getText('Over 1,000 kg in total'));
});

test('entry, summary and collection with 8 lines', async ({ app, stack, agent, capture }) => {
  await app.signIn(agent);
  await app.startCollection(
    await createRecycler(stack, { displayName: LONG_NAME, pointsBalance: 12_345_678 }),
  );
  await app.enterLines(EIGHT_LINES);
  await capture('entry-8-lines', app.getText(/at most 8 lines/));

  await app.press('Record');
  await capture('summary-8-lines', app.getText('Location found'));

  await app.press('Confirm and award');
  await capture('scan-awarded-large', app.getText(/points awarded/));

  await app.getText('View').click();
  await capture('collection-8-lines', app.getText('Synced'));
});

test('entry refused by a late lookup', async ({ app, page, stack, agent, capture }) => {
  await app.signIn(agent);
  await page.evaluate(suspendTimeouts);
  const releaseLookup = await app.holdRequests(/^\/recyclers/);
  await app.startCollection(await createRecycler(stack, { status: 'blocked' }));
  releaseLookup();
  await capture('entry-recycler-blocked', app.getHeading('This recycler is blocked'));
});

test('summary without a position', async ({ app, page, agent, recycler, setFault, capture }) => {
  await app.signIn(agent);
  await app.dropRequests(/^\/recyclers/);
  await app.startCollection(recycler);
  await app.enterLine();

  await setFault('position', 'fail');
  await app.press('Record');
  await capture('summary-unverified-no-gps', app.getText(/No GPS signal/));

  await app.press('Edit');
  await setFault('position', 'hang');
  await page.evaluate(suspendTimeouts);
  await app.press('Record');
  await capture('summary-locating', app.getText('Finding location…'));
});

test.describe(() => {
  test.use({ permissions: ['camera'] });

  test('summary without location permission', async ({ app, agent, recycler, capture }) => {
    await app.signIn(agent);
    await app.startCollection(recycler);
    await app.enterLine();
    await app.press('Record');
    await capture('summary-location-denied', app.getText(/Location is off/));
  });
});
