import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  getControl,
  getHistoryRows,
  goBackWithSystem,
  openTab,
  pressButton,
  queryCamera,
  queryHeading,
  selectRadio,
  sendEvent,
} from '../dev/screenTesting/actions';
import { pickDate } from '../dev/screenTesting/datePicker';
import { createLine } from '../dev/screenTesting/fixtures';
import { renderApp } from '../dev/screenTesting/renderApp';
import { DAY_MS, START_TIME } from '../dev/testing/testApp';

const EMPTY_TEXT = 'No collections yet – scan a recycler to start.';
const FAILED_TEXT = 'History couldn’t be loaded';

const PLASTIC_TODAY = { lines: [createLine('plastic', 2)] };
const METAL_YESTERDAY = { lines: [createLine('metal', 4)], capturedAt: START_TIME - DAY_MS };

async function renderHistory(options) {
  const app = await renderApp(options);
  await openTab('History');
  return app;
}

function renderQueuedHistory() {
  return renderHistory({ prepare: (testApp) => testApp.queueCollections(1) });
}

/** Signs in on a new phone whose downloads all have `faultType`, and records `localCount` times. */
function renderHistoryWithFault(faultType, { localCount = 0 } = {}) {
  return renderHistory({
    isSignedIn: false,
    async prepare({ server, signIn, recordCollection }) {
      server.injectFault({ type: faultType, route: 'GET /collections', count: Infinity });
      await signIn();
      for (let index = 0; index < localCount; index += 1) await recordCollection();
    },
  });
}

describe('without rows', () => {
  test('a new agent sees the empty state, which leads to the camera', async () => {
    await renderHistory();
    expect(queryHeading(EMPTY_TEXT)).toBeOnTheScreen();

    await pressButton('Scan a recycler');
    expect(queryCamera()).toBeOnTheScreen();
  });

  test('a pending download shows the loading state', async () => {
    await renderHistoryWithFault('hang');

    expect(getControl('Loading', 'progressbar')).toBeOnTheScreen();
  });

  test('a failed download is not shown as empty, and can be retried', async () => {
    const { server } = await renderHistoryWithFault('serverError');
    expect(queryHeading(FAILED_TEXT)).toBeOnTheScreen();

    server.clearFaults();
    await pressButton('Retry');
    expect(queryHeading(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test('a failed SQLite read names the storage', async () => {
    const { database } = await renderApp();
    database.failStatements(/FROM collections/);
    await openTab('History');

    expect(screen.getByText(/storage couldn’t be used/)).toBeOnTheScreen();
  });
});

describe('rows', () => {
  test('show the masked recycler, time, weight, points and status', async () => {
    await renderHistory({ collections: [PLASTIC_TODAY] });

    expect(getHistoryRows()[0]).toHaveAccessibleName(
      /^M\. •••• [A-Z]{4}, Plastic, 12:00 • 2 kg, 20 points, Synced$/,
    );
  });

  test('a day’s total excludes voided collections', async () => {
    await renderHistory({ collections: [PLASTIC_TODAY, PLASTIC_TODAY, { voidReason: 'Mistake' }] });

    expect(screen.getByText('4 kg • 40 pts')).toBeOnTheScreen();
  });

  test('a queued row becomes synced after reconnecting', async () => {
    const { setOnline } = await renderQueuedHistory();
    expect(getHistoryRows()[0]).toHaveAccessibleName(/Queued/);

    await setOnline(true);
    expect(getHistoryRows()[0]).toHaveAccessibleName(/Synced/);
  });

  test('a row says when the server changed its points', async () => {
    const { server, setOnline } = await renderQueuedHistory();
    server.addRate({ wasteType: 'plastic', pointsPerKg: 20 });
    await setOnline(true);

    expect(screen.getByText('Points changed from 19 to 38')).toBeOnTheScreen();
  });

  test('a failed download below the rows is shown', async () => {
    await renderHistoryWithFault('serverError', { localCount: 1 });

    expect(screen.getByText('Some collections may be missing')).toBeOnTheScreen();
  });

  test('pulling to refresh downloads a collection from another phone', async () => {
    const { server, agent, recycler } = await renderHistory();
    server.addCollection({ agentId: agent.id, recyclerId: recycler.id });
    await sendEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(getHistoryRows()).toHaveLength(1);
  });

  test('system back from a collection returns to the list', async () => {
    await renderHistory({ collections: [PLASTIC_TODAY] });
    await sendEvent(getHistoryRows()[0], 'press');
    await goBackWithSystem();

    expect(queryHeading('History')).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  async function recordTwice({ recordCollection, recycler }) {
    await recordCollection({ recyclerId: recycler.id });
    await recordCollection({ recyclerId: recycler.id });
  }

  test('shows its rejection reason', async () => {
    await renderHistory({ prepare: recordTwice });

    expect(getControl(/Rejected, Duplicate within 2 minutes/)).toBeOnTheScreen();
  });

  test('puts a badge on the tab until History is opened', async () => {
    await renderApp({ prepare: recordTwice });
    expect(screen.getByLabelText('History, 1 new rejection')).toBeOnTheScreen();

    await openTab('History');
    expect(screen.queryByLabelText(/new rejection/)).toBeNull();
  });
});

describe('filters', () => {
  test('a material filter replaces the day heading along with the rows', async () => {
    await renderHistory({ collections: [PLASTIC_TODAY, METAL_YESTERDAY] });
    await selectRadio('Metal');

    expect(queryHeading('Today')).toBeNull();
    expect(queryHeading('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('4 kg • 60 pts')).toBeOnTheScreen();
  });

  test('no match has its own state, which clears the filters', async () => {
    await renderHistory({ collections: [PLASTIC_TODAY] });
    await selectRadio('Glass');
    await pressButton('Clear filters');

    expect(getHistoryRows()).toHaveLength(1);
  });

  test('a date preset limits the rows', async () => {
    await renderHistory({ collections: [PLASTIC_TODAY, METAL_YESTERDAY] });
    await pressButton('Dates: All dates');
    await selectRadio('Yesterday');

    expect(getHistoryRows()).toEqual([getControl(/••••.*Metal/)]);
  });

  test('a one-day range runs from 00:00 to 23:59', async () => {
    const times = [
      new Date(2027, 0, 7, 23, 59),
      new Date(2027, 0, 8, 0, 0),
      new Date(2027, 0, 8, 23, 59),
      new Date(2027, 0, 9, 0, 0),
    ];
    await renderHistory({ collections: times.map((time) => ({ capturedAt: time.getTime() })) });
    await pressButton('Dates: All dates');
    await pickDate(/^From/, new Date(2027, 0, 8, 12));
    await pickDate(/^To,/, new Date(2027, 0, 8, 12));
    await pressButton('Show these dates');

    expect(screen.getAllByRole('heading', { name: /Jan/ })).toEqual([queryHeading('Friday 8 Jan')]);
    expect(getHistoryRows()).toHaveLength(2);
  });
});

describe('export', () => {
  test('shares the filtered rows as a CSV file', async () => {
    const { controls } = await renderHistory({ collections: [PLASTIC_TODAY, METAL_YESTERDAY] });
    await selectRadio('Metal');
    await pressButton('Export as CSV');

    const [{ fileName, text }] = controls.calls.sharedFiles;
    expect(fileName).toBe('weighpoint-history-2027-01-13.csv');
    expect(text.split('\r\n').slice(1)).toEqual([expect.stringContaining('Metal')]);
  });

  test('a sharing failure is shown', async () => {
    const { device } = await renderHistory({ collections: [PLASTIC_TODAY] });
    jest.spyOn(device.sharing, 'shareTextFile').mockRejectedValue(new Error('No space left'));
    await pressButton('Export as CSV');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);
  });

  test('an incomplete history is shared only after a question', async () => {
    const { controls } = await renderHistoryWithFault('serverError', { localCount: 1 });
    await pressButton('Export as CSV');
    expect(controls.calls.sharedFiles).toHaveLength(0);

    await pressButton('Export anyway');
    expect(controls.calls.sharedFiles).toHaveLength(1);
  });

  // iOS may still show the share sheet, and unmounting the Modal under it would freeze the app.
  test('the question stays open after sharing', async () => {
    await renderHistoryWithFault('serverError', { localCount: 1 });
    await pressButton('Export as CSV');
    await pressButton('Export anyway');

    expect(queryHeading('Export what is on this phone?')).toBeOnTheScreen();
  });
});
