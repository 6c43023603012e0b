import { screen } from '@testing-library/react-native';

import { getControl, openTab, pressButton, queryHeading } from '../dev/screenTesting/actions';
import { createLine } from '../dev/screenTesting/fixtures';
import { renderApp, waitForDuration } from '../dev/screenTesting/renderApp';
import { DAY_MS, HOUR_MS, MINUTE_MS, START_TIME } from '../dev/testing/testApp';

const ZERO_TOTALS = '0 kg, 0 collections, 0 points';

function createCollectionFields(wasteType, weightKg, ageMs = 0) {
  return { lines: [createLine(wasteType, weightKg)], capturedAt: START_TIME - ageMs };
}

async function renderStats(...collections) {
  await renderApp({ collections });
  await openTab('Stats');
}

test('a new agent sees zeros and a hint', async () => {
  await renderStats();

  expect(screen.getByLabelText(`Today: ${ZERO_TOTALS}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`This week: ${ZERO_TOTALS}`)).toBeOnTheScreen();
  expect(screen.getByText(/after your first collection/)).toBeOnTheScreen();
});

test('the cards total today and this week', async () => {
  await renderStats(
    createCollectionFields('plastic', 2),
    createCollectionFields('metal', 4, DAY_MS),
  );

  expect(screen.getByLabelText('Today: 2 kg, 1 collection, 20 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week: 6 kg, 2 collections, 80 points')).toBeOnTheScreen();
});

test('a voided collection is excluded', async () => {
  await renderStats({ voidReason: 'Mistake' });

  expect(screen.getByLabelText(`Today: ${ZERO_TOTALS}`)).toBeOnTheScreen();
});

test('a queued collection is included', async () => {
  await renderApp({ prepare: (testApp) => testApp.queueCollections(1) });
  await openTab('Stats');

  expect(screen.getByLabelText('Today: 2.5 kg, 1 collection, 19 points')).toBeOnTheScreen();
});

test('Today resets at midnight while the screen is open', async () => {
  const startTime = new Date(2027, 0, 13, 23, 59).getTime();
  await renderApp({ startTime, collections: [{}] });
  await openTab('Stats');
  await waitForDuration(2 * MINUTE_MS);

  expect(screen.getByLabelText(`Today: ${ZERO_TOTALS}`)).toBeOnTheScreen();
});

test('the material chart has a text summary', async () => {
  await renderStats(createCollectionFields('plastic', 2), createCollectionFields('metal', 4));

  expect(getControl('Plastic 2 kg, Paper 0 kg, Metal 4 kg, Glass 0 kg', 'img')).toBeOnTheScreen();
});

test('the weekly chart has a text summary of 8 weeks', async () => {
  await renderStats(createCollectionFields('glass', 3, 7 * DAY_MS));

  expect(getControl(/^Week of 23 Nov/, 'img')).toHaveAccessibleName(
    /^(Week of [^,]+: 0 kg, ){6}Week of 4 Jan: 3 kg, Week of 11 Jan: 0 kg$/,
  );
});

test.each([
  [15, 'Up 50% on last week'],
  [5, 'Down 50% on last week'],
  [10, 'Same as last week'],
])('%d kg against 10 kg by this time last week is "%s"', async (weightKg, comparison) => {
  await renderStats(
    createCollectionFields('paper', weightKg),
    createCollectionFields('paper', 10, 7 * DAY_MS + HOUR_MS),
  );

  expect(screen.getByText(comparison)).toBeOnTheScreen();
});

test('an empty previous week gives no percentage', async () => {
  await renderStats(createCollectionFields('paper', 5));

  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
});

test('a failed SQLite read is not shown as zeros, and can be retried', async () => {
  const { database } = await renderApp();
  database.failStatements(/collections/);
  await openTab('Stats');
  expect(queryHeading('Stats couldn’t be loaded')).toBeOnTheScreen();

  database.failStatements(null);
  await pressButton('Retry');
  expect(screen.getByLabelText(`Today: ${ZERO_TOTALS}`)).toBeOnTheScreen();
});
