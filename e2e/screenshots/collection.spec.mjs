import { createRecycler, generateRecyclerId } from '../../dev/stack/records.mjs';
import { setPointRate, uploadCollection } from '../support/serverData.mjs';
import { OUTPUT_DIRECTORY, test } from './support/fixtures.mjs';
import { suspendTimeouts } from './support/pageScripts.mjs';
import { TWO_LINES } from './support/samples.mjs';

test('collection and void', async ({ app, page, agent, recycler, capture }) => {
  await app.signIn(agent);
  await app.recordCollection(recycler, TWO_LINES);
  await app.openLatestCollection();
  await capture('collection', app.getText('Synced'));

  await app.press('Correct');
  await capture('collection-correct', app.getButton('Void and correct'));
  await app.pressInSheet('Cancel');

  await app.press(/^Void •/);
  await capture('collection-void', app.getButton('Void collection'));

  await app.press('Void collection');
  await app.setOffline(true);
  await capture('collection-void-errors', app.getText(/needs a connection/));

  await app.setOffline(false);
  await page.evaluate(suspendTimeouts);
  await app.choose('Wrong weight');
  await app.press('Void collection');
  await capture('collection-voided', app.getText('Collection voided'));
});

test('collection after the void window', async ({ app, stack, agent, recycler, capture }) => {
  await uploadCollection(stack, { agent, recycler, minutesAgo: 20 });
  await app.signIn(agent);
  await app.openLatestCollection();
  await capture('collection-read-only-no-location', app.getText('No location'));

  const receipt = await app.pressForPopup('Share receipt');
  await receipt.setViewportSize({ width: 595, height: 842 });
  await receipt.screenshot({ path: `${OUTPUT_DIRECTORY}/receipt.png` });
});

test('collection and history in every status', async ({ app, page, stack, agent, capture }) => {
  await app.signIn(agent);
  await app.recordCollection(await createRecycler(stack));
  await app.dropRequests(/^\/recyclers/);
  await app.recordCollection({ id: generateRecyclerId() });
  await app.getText('Not awarded').click();
  await capture('collection-rejected', app.getText('Rejected'));
  await app.press('Back');

  await app.dropRequests(/^\/collections/);
  await app.recordCollection(await createRecycler(stack));
  await app.getText('View').click();
  await capture('collection-queued', app.getText('Queued'));

  await app.voidCollection('Wrong recycler');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await capture('collection-void-pending', app.getText('The void is waiting to sync.'));
  await app.press('Back');

  await app.recordCollection(await createRecycler(stack));
  await app.openTab('History');
  await capture('history-every-status', app.getHistoryRows('Queued'));
});

test('collection with a refused void', async ({ app, page, agent, recycler, capture }) => {
  await app.signIn(agent);
  await app.setOffline(true);
  await app.recordCollection(recycler);
  await app.getText('View').click();
  await app.voidCollection('Wrong weight');

  await app.refuseRequests(/\/void$/, { status: 403, code: 'void_window_expired' });
  await app.setOffline(false);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await capture('collection-void-refused', app.getText('Void refused – the points stand'));
});

test('collection with changed points', async ({ app, stack, agent, recycler, capture }) => {
  await app.dropRequests(/^\/point-rates/);
  await app.signIn(agent);
  await setPointRate(stack, 'glass', 6);
  await app.recordCollection(recycler, [{ material: 'Glass', weight: '10', grade: 'A' }]);
  await app.getText('60 points awarded').click();
  await setPointRate(stack, 'glass', 4);
  await capture('collection-points-changed', app.getText(/rates were different/));
});

test('collection loading', async ({ app, page, agent, recycler, setFault, capture }) => {
  await app.signIn(agent);
  await app.recordCollection(recycler);
  await setFault('database', 'hang');
  await app.getText('View').click();
  await capture('collection-loading', page.getByRole('progressbar'));
});
