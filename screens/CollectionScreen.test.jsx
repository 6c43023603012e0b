import { screen } from '@testing-library/react-native';

import {
  enterText,
  fillLine,
  getControl,
  getHistoryRows,
  openNewestCollection,
  openTab,
  pressButton,
  queryButton,
  queryHeading,
  selectRadio,
  sendEvent,
} from '../dev/screenTesting/actions';
import { renderApp, waitForDuration } from '../dev/screenTesting/renderApp';
import { MINUTE_MS, SECOND_MS, START_TIME } from '../dev/testing/testApp';

const VOID_BUTTON = /^Void • /;

async function renderCollection(options) {
  const app = await renderApp(options);
  await openNewestCollection();
  return app;
}

function renderSyncedCollection({ ageMs = 5 * MINUTE_MS, ...fields } = {}) {
  return renderCollection({ collections: [{ capturedAt: START_TIME - ageMs, ...fields }] });
}

function renderQueuedCollection() {
  return renderCollection({ prepare: (testApp) => testApp.queueCollections(1) });
}

async function voidWithQuickReason() {
  await pressButton(VOID_BUTTON);
  await selectRadio('Wrong weight');
  await pressButton('Void collection');
}

describe('content', () => {
  test('shows the lines, location, reference and status', async () => {
    const id = '9f3a21c7-0000-4000-8000-000000000001';
    await renderSyncedCollection({ id, lat: 30.0444, lng: -31.2357, accuracyM: 8 });

    for (const text of [
      '2.5 kg • Grade B',
      '30.04440, -31.23570',
      '± 8 m',
      '9F3A-21C7',
      'Synced',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a failed SQLite read can be retried', async () => {
    const { database } = await renderApp({ collections: [{}] });
    await openTab('History');
    database.failStatements(/FROM collections/);
    await sendEvent(getHistoryRows()[0], 'press');
    database.failStatements(null);
    await pressButton('Retry');

    expect(screen.getByText('2.5 kg • Grade B')).toBeOnTheScreen();
  });

  test('Share receipt shares a PDF that states the sync status', async () => {
    const { controls } = await renderQueuedCollection();
    await pressButton('Share receipt');

    expect(controls.calls.sharedFiles).toEqual([
      {
        fileName: expect.stringMatching(/\.pdf$/),
        html: expect.stringContaining('Not yet synced'),
      },
    ]);
  });
});

describe('void window', () => {
  test('the countdown runs while the screen is open', async () => {
    await renderSyncedCollection();
    await waitForDuration(MINUTE_MS);

    expect(getControl('Void • 9 min left')).toBeEnabled();
  });

  test('Void and Correct disappear at 15 minutes while the screen is open', async () => {
    await renderSyncedCollection({ ageMs: 15 * MINUTE_MS - 2 * SECOND_MS });
    await waitForDuration(SECOND_MS);
    expect(queryButton(VOID_BUTTON)).toBeOnTheScreen();

    await waitForDuration(SECOND_MS);
    expect(queryButton(VOID_BUTTON)).toBeNull();
    expect(queryButton('Correct')).toBeNull();
  });

  test('a collection of 20 minutes ago has no Void', async () => {
    await renderSyncedCollection({ ageMs: 20 * MINUTE_MS });

    expect(queryButton(VOID_BUTTON)).toBeNull();
  });

  test('a sheet that outlives the window says that it has passed', async () => {
    await renderSyncedCollection({ ageMs: 15 * MINUTE_MS - SECOND_MS });
    await pressButton(VOID_BUTTON);
    await selectRadio('Wrong weight');
    await waitForDuration(2 * SECOND_MS);
    await pressButton('Void collection');

    expect(screen.getByText('The 15 minutes for voiding have passed.')).toBeOnTheScreen();
  });
});

describe('Void', () => {
  test('reverses the points and shows the status with its reason', async () => {
    const { server } = await renderSyncedCollection();
    await voidWithQuickReason();

    expect(server.getLedger().map((entry) => entry.delta)).toEqual([19, -19]);
    expect(screen.getByText('Voided')).toBeOnTheScreen();
    expect(screen.getByText('Wrong weight')).toBeOnTheScreen();
  });

  test('shows in History after going back', async () => {
    await renderSyncedCollection();
    await voidWithQuickReason();
    await pressButton('Back');

    expect(getHistoryRows()[0]).toHaveAccessibleName(/Voided/);
  });

  test.each([
    ['Choose or type a reason', '   '],
    ['Use at most 200 characters', 'a'.repeat(201)],
  ])('refuses a reason with "%s"', async (message, reason) => {
    await renderSyncedCollection();
    await pressButton(VOID_BUTTON);
    await enterText('Reason', reason);
    await pressButton('Void collection');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('a synced collection needs a connection, and the typed reason is kept', async () => {
    const { setOnline } = await renderSyncedCollection();
    await setOnline(false);
    await voidWithQuickReason();

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong weight');
  });

  test('a queued collection is voided offline', async () => {
    await renderQueuedCollection();
    await voidWithQuickReason();

    expect(screen.getByText('The void is waiting to sync.')).toBeOnTheScreen();
  });

  test('a queued void that the server refuses shows a notice', async () => {
    const { server, setOnline } = await renderQueuedCollection();
    await voidWithQuickReason();
    server.injectFault({
      type: 'refusal',
      route: 'POST /collections/{id}/void',
      status: 403,
      code: 'void_window_expired',
    });
    await setOnline(true);

    expect(screen.getByText('Void refused – the points stand')).toBeOnTheScreen();
  });
});

describe('Correct', () => {
  async function startCorrection() {
    const app = await renderSyncedCollection({ ageMs: MINUTE_MS });
    await pressButton('Correct');
    await pressButton('Void and correct');
    return app;
  }

  test('opens a draft with the same lines', async () => {
    await startCorrection();

    expect(queryHeading('New collection')).toBeOnTheScreen();
    expect(screen.getByText('1 line • 2.5 kg')).toBeOnTheScreen();
  });

  test('replaces the award and ends on Collect', async () => {
    const { server } = await startCorrection();
    await fillLine({ weightText: '4', grade: 'A' });
    await pressButton('Record');
    await pressButton('Confirm and award');

    expect(server.getLedger().map((entry) => entry.delta)).toEqual([19, -19, 40]);
    expect(screen.getByText('40 points awarded')).toBeOnTheScreen();
  });
});
