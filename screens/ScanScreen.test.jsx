import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';

import {
  awardCollection,
  enterText,
  fillLine,
  getControl,
  goBackWithSystem,
  openEntry,
  openSummary,
  openTab,
  pressButton,
  queryCamera,
  queryHeading,
  scanRecycler,
  scanText,
  sendEvent,
} from '../dev/screenTesting/actions';
import { camera } from '../dev/screenTesting/fakeCamera';
import {
  getAnnouncements,
  renderApp,
  runAndFlush,
  waitForDuration,
} from '../dev/screenTesting/renderApp';
import { DAY_MS, SECOND_MS, START_TIME } from '../dev/testing/testApp';
import { formatRecyclerCode } from '../domain/recyclerCode';

function scanRepeatedly(data, callbackCount) {
  const cameraView = queryCamera();
  return runAndFlush(() => {
    for (let index = 0; index < callbackCount; index += 1) {
      fireEvent(cameraView, 'barcodeScanned', { type: 'qr', data });
    }
  });
}

describe('scanning', () => {
  test('30 callbacks for one code give one lookup, one haptic and one screen', async () => {
    const { server, controls, recycler } = await renderApp();
    await scanRepeatedly(formatRecyclerCode(recycler.id), 30);
    await pressButton('Rescan');

    expect(server.getRequests('GET /recyclers/{id}')).toHaveLength(1);
    expect(controls.calls.haptics).toEqual(['scan']);
    expect(queryCamera()).toBeOnTheScreen();
  });

  test('other text shows "Not a recycler code" and scanning continues', async () => {
    const { recycler } = await renderApp();
    await scanText('hello');
    expect(screen.getByText('Not a recycler code')).toBeOnTheScreen();

    await scanRecycler(recycler);
    expect(screen.getByText('Mona Adel')).toBeOnTheScreen();
  });

  test('an invalid code that stays in view is announced once, with one haptic', async () => {
    const { controls } = await renderApp();
    await scanRepeatedly('hello', 30);

    expect(getAnnouncements()).toEqual(['Not a recycler code']);
    expect(controls.calls.haptics).toEqual(['error']);
  });

  test('the previous recycler’s code is ignored for 3 s after an award', async () => {
    const { recycler } = await renderApp();
    await awardCollection(recycler);
    await scanRecycler(recycler);
    expect(queryHeading('Recycler')).toBeNull();

    await waitForDuration(3 * SECOND_MS);
    await scanRecycler(recycler);
    expect(queryHeading('Recycler')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('is unmounted on another tab and scans again after the return', async () => {
    const { recycler } = await renderApp();
    await openTab('History');
    expect(queryCamera()).toBeNull();

    await openTab('Collect');
    await scanRecycler(recycler);
    expect(screen.getByText('Mona Adel')).toBeOnTheScreen();
  });

  test('is unmounted in the background', async () => {
    const { setForeground } = await renderApp();
    await setForeground(false);

    expect(queryCamera()).toBeNull();
  });

  test('the switch turns the torch on', async () => {
    await renderApp();
    await sendEvent(getControl('Torch', 'switch'), 'press');

    expect(queryCamera()).toHaveProp('enableTorch', true);
    expect(getControl('Torch', 'switch')).toBeChecked();
  });

  test('the torch and its switch are both off after a remount', async () => {
    await renderApp();
    await sendEvent(getControl('Torch', 'switch'), 'press');
    await openTab('Stats');
    await openTab('Collect');

    expect(queryCamera()).toHaveProp('enableTorch', false);
    expect(getControl('Torch', 'switch')).not.toBeChecked();
  });

  test('Retry mounts it again after a mount error', async () => {
    await renderApp();
    await sendEvent(queryCamera(), 'mountError', { message: 'In use' });
    await pressButton('Retry');

    expect(queryCamera()).toBeOnTheScreen();
  });
});

describe('camera permission', () => {
  test('is requested once, although Android leaves the foreground for the prompt', async () => {
    const { setForeground } = await renderApp({
      camera: { permission: 'undetermined', promptAnswer: 'denied' },
    });
    await setForeground(false);
    await setForeground(true);

    expect(camera.promptCount).toBe(1);
  });

  test('can be requested again after a denial', async () => {
    await renderApp({ camera: { permission: 'denied' } });
    await pressButton('Allow camera');

    expect(queryCamera()).toBeOnTheScreen();
  });

  test('a permanent denial offers the settings', async () => {
    const { controls } = await renderApp({ camera: { permission: 'blocked' } });
    await pressButton('Open settings');

    expect(controls.calls.openSettings).toBe(1);
  });

  test('a grant in the settings starts the camera on return', async () => {
    const { setForeground } = await renderApp({ camera: { permission: 'blocked' } });
    await setForeground(false);
    camera.permission = 'granted';
    await setForeground(true);

    expect(queryCamera()).toBeOnTheScreen();
  });
});

describe('typed code', () => {
  test.each(['granted', 'blocked'])('finds the recycler with the camera %s', async (permission) => {
    const { server } = await renderApp({ camera: { permission } });
    server.addRecycler({ id: 'ABCDEFGHIJKL', displayName: 'Omar Said' });
    await pressButton('Type code');
    await enterText('Recycler code', 'abcd-efgh ijkl c4');
    await pressButton('Find recycler');

    expect(screen.getByText('Omar Said')).toBeOnTheScreen();
  });

  test('wrong check characters show an error and keep the text', async () => {
    await renderApp();
    await pressButton('Type code');
    await enterText('Recycler code', 'ABCDEFGHIJKLC5');
    await pressButton('Find recycler');

    expect(screen.getByRole('alert')).toHaveTextContent(/Not a recycler code/);
    expect(screen.getByLabelText('Recycler code')).toHaveDisplayValue('ABCDEFGHIJKLC5');
  });

  test('the field is focused after the sheet is shown, when Android can open the keyboard', async () => {
    await renderApp();
    await pressButton('Type code');
    await sendEvent(screen.UNSAFE_getByType(Modal), 'show');
    await waitForDuration(SECOND_MS);

    expect(screen.UNSAFE_getByType(TextInput).instance.focus).toHaveBeenCalledTimes(1);
  });

  test('system back closes the sheet', async () => {
    await renderApp();
    await pressButton('Type code');
    await goBackWithSystem();

    expect(screen.queryByLabelText('Recycler code')).toBeNull();
  });
});

describe('award banner', () => {
  test('says "saved" while offline and "awarded" after the sync', async () => {
    const { recycler, setOnline } = await renderApp();
    await setOnline(false);
    await awardCollection(recycler);
    expect(screen.getByText('19 points saved – waiting to sync')).toBeOnTheScreen();

    await setOnline(true);
    expect(screen.getByText('19 points awarded')).toBeOnTheScreen();
  });

  test('gives the reason of a rejection', async () => {
    const { server, recycler } = await renderApp();
    await openSummary(recycler);
    server.updateRecycler(recycler.id, { status: 'blocked' });
    await pressButton('Confirm and award');

    expect(getControl(/Not awarded/)).toHaveTextContent(/Recycler is blocked/);
  });

  test('is announced once, also after a visit to another tab', async () => {
    const { recycler } = await renderApp();
    await awardCollection(recycler);
    await openTab('History');
    await openTab('Collect');

    expect(getAnnouncements().filter((text) => text.includes('awarded'))).toHaveLength(1);
  });

  test('opens the collection', async () => {
    const { recycler } = await renderApp();
    await awardCollection(recycler);
    await pressButton(/19 points awarded/);

    expect(queryHeading('Collection')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('shows today’s totals, and the queued count while offline', async () => {
    await renderApp({ prepare: (testApp) => testApp.queueCollections(2) });

    expect(screen.getByText('Today • 2 • 5 kg')).toBeOnTheScreen();
    expect(screen.getByText('Offline • 2 queued')).toBeOnTheScreen();
  });

  test('shows progress while a backlog uploads', async () => {
    const { server, setOnline } = await renderApp({
      prepare: (testApp) => testApp.queueCollections(3),
    });
    server.injectFault({ type: 'hang', route: 'POST /collections/batch' });
    await setOnline(true);

    expect(screen.getByText('Syncing 0 of 3')).toBeOnTheScreen();
  });

  test('warns of a wrong clock', async () => {
    await renderApp({ prepare: (testApp) => testApp.setPhoneTime(START_TIME + DAY_MS) });

    expect(screen.getByText(/clock is wrong/)).toBeOnTheScreen();
  });
});

describe('draft recovery', () => {
  async function restartDuringEntry() {
    const { recycler, restart } = await renderApp();
    await openEntry(recycler);
    await fillLine({ weightText: '7.25' });
    await restart();
    return { recycler };
  }

  test('Continue restores the lines', async () => {
    await restartDuringEntry();
    await pressButton('Continue');

    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('7.25');
  });

  test('Discard resumes scanning', async () => {
    const { recycler } = await restartDuringEntry();
    await pressButton('Discard');
    await scanRecycler(recycler);

    expect(queryHeading('Recycler')).toBeOnTheScreen();
  });
});
