import { screen } from '@testing-library/react-native';

import {
  getControl,
  goBackWithSystem,
  openEntry,
  pressButton,
  queryButton,
  queryCamera,
  queryHeading,
  scanRecycler,
} from '../dev/screenTesting/actions';
import { getAnnouncements, renderApp, waitForDuration } from '../dev/screenTesting/renderApp';
import { DAY_MS, SECOND_MS, START_TIME } from '../dev/testing/testApp';

const LOOKUP_ROUTE = 'GET /recyclers/{id}';
const UNVERIFIED_TEXT = 'Unverified – will confirm on sync';

describe('found', () => {
  test('shows the name, ID suffix, balance and last visit', async () => {
    const { server } = await renderApp();
    const lastVisitAt = START_TIME - 3 * DAY_MS;
    await scanRecycler(
      server.addRecycler({ id: 'ABCDEFGHIJKL', pointsBalance: 1240, lastVisitAt }),
    );

    for (const text of ['Mona Adel', 'ID •••• IJKL', '1,240', '3 days']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('announces the name', async () => {
    const { recycler } = await renderApp();
    await scanRecycler(recycler);

    expect(getAnnouncements()).toEqual(['Mona Adel']);
  });

  test('system back returns to the camera', async () => {
    const { recycler } = await renderApp();
    await scanRecycler(recycler);
    await goBackWithSystem();

    expect(queryCamera()).toBeOnTheScreen();
  });
});

describe('refused', () => {
  test('an unknown recycler cannot be started', async () => {
    await renderApp();
    await scanRecycler({ id: 'ABCDEFGHIJKL' });

    expect(queryHeading('Recycler not found')).toBeOnTheScreen();
    expect(queryButton('Start collection')).toBeNull();
  });

  test('a blocked recycler cannot be started', async () => {
    const { server } = await renderApp();
    await scanRecycler(server.addRecycler({ status: 'blocked' }));

    expect(queryHeading('This recycler is blocked')).toBeOnTheScreen();
    expect(queryButton('Start collection')).toBeNull();
  });

  test('a refusal that arrives during entry stops the flow', async () => {
    const { server } = await renderApp();
    server.injectFault({ type: 'delayedResponse', route: LOOKUP_ROUTE, durationMs: SECOND_MS });
    await openEntry(server.addRecycler({ status: 'blocked' }));
    await waitForDuration(SECOND_MS);
    expect(queryHeading('This recycler is blocked')).toBeOnTheScreen();

    await pressButton('Rescan');
    expect(queryCamera()).toBeOnTheScreen();
  });
});

describe('without an answer', () => {
  test('Start collection is enabled while the lookup runs', async () => {
    const { server, recycler } = await renderApp();
    server.injectFault({ type: 'hang', route: LOOKUP_ROUTE });
    await scanRecycler(recycler);

    expect(getControl('Looking up the recycler…', 'progressbar')).toBeOnTheScreen();
    expect(getControl('Start collection')).toBeEnabled();
  });

  test('the recycler is unverified at 8 s', async () => {
    const { server, recycler } = await renderApp();
    server.injectFault({ type: 'hang', route: LOOKUP_ROUTE });
    await scanRecycler(recycler);
    await waitForDuration(8 * SECOND_MS);

    expect(screen.getByText(UNVERIFIED_TEXT)).toBeOnTheScreen();
  });

  test('the recycler is unverified at once while offline', async () => {
    const { recycler, setOnline } = await renderApp();
    await setOnline(false);
    await scanRecycler(recycler);

    expect(screen.getByText(UNVERIFIED_TEXT)).toBeOnTheScreen();
  });

  test('the recycler is unverified behind a Wi-Fi login page', async () => {
    const { server, recycler } = await renderApp();
    server.injectFault({ type: 'html', route: LOOKUP_ROUTE, status: 404 });
    await scanRecycler(recycler);

    expect(screen.getByText(UNVERIFIED_TEXT)).toBeOnTheScreen();
  });
});

describe('recorded under 2 minutes ago', () => {
  async function scanRecentRecycler() {
    const { recycler } = await renderApp({
      prepare: (testApp) => testApp.recordCollection({ recyclerId: testApp.recycler.id }),
    });
    await scanRecycler(recycler);
  }

  test('warns and leaves the decision to the server', async () => {
    await scanRecentRecycler();

    expect(screen.getByText('Recorded less than 2 minutes ago')).toBeOnTheScreen();
    expect(getControl('Start collection')).toBeEnabled();
  });

  test('Correct opens the previous lines', async () => {
    await scanRecentRecycler();
    await pressButton('Correct');
    await pressButton('Void and correct');

    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('2.5');
  });
});
