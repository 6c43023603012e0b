import { addDays, subDays } from 'date-fns';

import { createRecycler, generateRecyclerId } from '../../dev/stack/records.mjs';
import { test } from './support/fixtures.mjs';
import { suspendTimeouts } from './support/pageScripts.mjs';
import { LONG_NAME, TWO_LINES } from './support/samples.mjs';

test('scan', async ({ app, page, camera, agent, capture }) => {
  await app.signIn(agent);
  await capture('scan', app.getText('Point at the recycler’s code'));

  await app.press('Type code');
  await capture('scan-type-code', app.getButton('Find recycler'), { hasKeypad: true });
  await app.pressInSheet('Close');
  await app.typeCode('ABCD EFGH 0000');
  await capture('scan-type-code-invalid', app.getText(/Check all 14/), { hasKeypad: true });
  await app.pressInSheet('Close');

  await page.getByRole('switch', { name: 'Torch' }).click();
  await camera.showCode('hello');
  await capture('scan-invalid-code-torch-on', app.getText('Not a recycler code'));
});

test('scan after an award', async ({ app, page, stack, agent, recycler, capture }) => {
  await app.signIn(agent);
  await app.recordCollection(recycler, TWO_LINES);
  await capture('scan-awarded', app.getText('34 points awarded'));

  await app.scanRecycler(recycler);
  await capture('recycler-recorded-recently', app.getText('Recorded less than 2 minutes ago'));
  await app.press('Start collection');
  await app.enterLine();
  await app.confirmCollection();
  await capture('scan-rejected', app.getText('Not awarded'));

  await app.setOffline(true);
  await app.recordCollection(await createRecycler(stack));
  await app.recordCollection(await createRecycler(stack));
  await capture('scan-offline-queued', app.getText(/waiting to sync/));

  await page.evaluate(suspendTimeouts);
  await app.holdRequests(/^\/collections/);
  await app.setOffline(false);
  await capture('scan-syncing', app.getText('Syncing 0 of 2'));
});

test('scan with a wrong clock', async ({ app, page, agent, recycler, capture }) => {
  await page.clock.setSystemTime(addDays(new Date(), 1));
  await app.signIn(agent);
  await app.recordCollection(recycler);
  await capture('scan-clock-wrong', app.getText(/clock is wrong/));
});

test('scan with a recovered draft', async ({ app, page, stack, agent, capture }) => {
  await app.signIn(agent);
  await app.startCollection(await createRecycler(stack, { displayName: LONG_NAME }));
  await app.enterLine();
  await app.press('Record');
  await page.reload();
  await capture('scan-draft-recovery', app.getHeading('Continue your collection?'));
});

test('scan with a failing camera', async ({ app, page, agent, capture }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The camera is in use'));
  });
  await app.signIn(agent);
  await capture('scan-camera-error', app.getHeading('The camera didn’t start'));
});

test.describe(() => {
  test.use({ permissions: [] });

  test('scan without camera permission', async ({ app, agent, capture }) => {
    await app.signIn(agent);
    await capture('scan-camera-denied', app.getHeading('Weighpoint needs the camera'));
  });
});

test('recycler', async ({ app, page, stack, agent, capture }) => {
  async function captureRecycler(stateName, recycler, text) {
    await app.scanRecycler(recycler);
    await capture(stateName, app.getText(text));
    await app.press('Rescan');
  }
  const lastVisitAt = subDays(new Date(), 3);
  const regular = await createRecycler(stack, { pointsBalance: 1284, lastVisitAt });
  const large = await createRecycler(stack, { displayName: LONG_NAME, pointsBalance: 12_345_678 });
  const blocked = await createRecycler(stack, { status: 'blocked' });

  await app.signIn(agent);
  await captureRecycler('recycler-found', regular, 'Verified');
  await captureRecycler('recycler-long-name', large, 'Verified');
  await captureRecycler('recycler-blocked', blocked, 'This recycler is blocked');
  await captureRecycler('recycler-not-found', { id: generateRecyclerId() }, 'Recycler not found');

  await app.dropRequests(/^\/recyclers/);
  await captureRecycler('recycler-unverified', regular, 'Unverified – will confirm on sync');

  await page.evaluate(suspendTimeouts);
  await app.holdRequests(/^\/recyclers/);
  await captureRecycler('recycler-loading', regular, 'Looking up the recycler…');
});
