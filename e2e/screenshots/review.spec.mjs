import { createHistory } from '../../dev/seed/history.mjs';
import { REGULAR_RECYCLERS } from '../../dev/seed/recyclers.mjs';
import { createRecycler } from '../../dev/stack/records.mjs';
import { uploadCollections } from '../../dev/stack/uploadCollections.mjs';
import { test } from './support/fixtures.mjs';
import { suspendTimeouts } from './support/pageScripts.mjs';

async function uploadHistory(stack, agent, transformCollection = (collection) => collection) {
  for (const recycler of REGULAR_RECYCLERS) await createRecycler(stack, recycler);
  await uploadCollections(stack, agent, createHistory(REGULAR_RECYCLERS).map(transformCollection));
}

test('history and stats', async ({ app, page, stack, agent, capture }) => {
  await uploadHistory(stack, agent);
  await app.signIn(agent);
  await app.openTab('History');
  await capture('history', app.getHistoryRows());

  await app.press('Dates: All dates');
  await app.pressInSheet(/^From/);
  await capture('history-date-filter', app.getHeading('Show dates'));

  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await app.pressInSheet(/^To/);
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await app.press('Show these dates');
  await capture('history-no-match', app.getButton('Clear filters'));

  await app.press('Clear filters');
  await app.choose('Metal');
  await capture('history-filtered', app.getHistoryRows());

  await app.openTab('Stats');
  await capture('stats', app.getHeading('By material'));
});

test('history and stats with large numbers', async ({ app, stack, agent, capture }) => {
  await uploadHistory(stack, agent, (collection) => ({
    ...collection,
    lines: collection.lines.map((line) => ({ ...line, weightKg: 333.33 })),
  }));
  await app.signIn(agent);
  await app.openTab('History');
  await capture('history-large-numbers', app.getHistoryRows());

  await app.openTab('Stats');
  await capture('stats-large-numbers', app.getHeading('By material'));
});

test('history and stats without collections', async ({ app, agent, capture }) => {
  await app.signIn(agent);
  await app.openTab('History');
  await capture('history-empty', app.getText(/No collections yet/));

  await app.openTab('Stats');
  await capture('stats-empty', app.getText(/Your totals appear here/));
});

test('history without its download', async ({ app, agent, recycler, capture }) => {
  await app.dropRequests(/^\/collections/);
  await app.signIn(agent);
  await app.openTab('History');
  await capture('history-download-failed', app.getHeading('History couldn’t be loaded'));

  await app.openTab('Collect');
  await app.recordCollection(recycler);
  await app.setOffline(true);
  await app.openTab('History');
  await capture('history-offline-incomplete', app.getText('Some collections may be missing'));

  await app.press('Export as CSV');
  await capture('history-partial-export', app.getButton('Export anyway'));
});

test('history and stats loading', async ({ app, page, agent, setFault, capture }) => {
  await page.addInitScript(suspendTimeouts);
  await app.holdRequests(/^\/collections/);
  await app.signIn(agent);
  await setFault('database', 'hang');
  await app.openTab('History');
  await capture('history-loading', page.getByRole('progressbar'));

  await app.openTab('Stats');
  await capture('stats-loading', page.getByRole('progressbar'));
});

test('storage failures', async ({ app, agent, recycler, setFault, capture }) => {
  await app.signIn(agent);
  await app.recordCollection(recycler);
  await app.getText('19 points awarded').waitFor();
  await app.openTab('History');
  await app.getHistoryRows().waitFor();

  await setFault('database', 'fail');
  await app.getHistoryRows().click();
  await capture('collection-failed', app.getHeading('The collection couldn’t be loaded'));

  await app.press('Back');
  await capture('history-failed', app.getHeading('History couldn’t be loaded'));

  await app.openTab('Stats');
  await capture('stats-failed', app.getHeading('Stats couldn’t be loaded'));
});
