import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Modal, Platform, StatusBar } from 'react-native';

import {
  awardCollection,
  getControl,
  goBackWithSystem,
  openEntry,
  openTab,
  pressButton,
  queryCamera,
  queryHeading,
  scanRecycler,
  selectRadio,
} from '../dev/screenTesting/actions';
import { takeWarnings } from '../dev/screenTesting/failOnWarnings';
import { ARABIC_PHONE, updateSystem, WINDOW_METRICS } from '../dev/screenTesting/fakeSystem';
import { getDirection, getInset } from '../dev/screenTesting/inheritedStyles';
import { renderApp, runAndFlush } from '../dev/screenTesting/renderApp';
import { DARK_COLORS, LIGHT_COLORS } from '../styles/colors';

describe('start', () => {
  test('opens offline from the cached profile and hides the splash screen', async () => {
    await renderApp({ prepare: (testApp) => testApp.setOnline(false) });

    expect(queryCamera()).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('still syncs after Android recreates the activity', async () => {
    const { server, recycler, remount, setOnline } = await renderApp();
    await remount();
    await setOnline(false);
    await awardCollection(recycler);
    await setOnline(true);

    expect(server.getLedger()).toHaveLength(1);
  });

  test('the status bar is light over the dark headers', async () => {
    await renderApp();

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });
});

describe('crash', () => {
  async function crashWithQueuedCollection() {
    const app = await renderApp({ prepare: (testApp) => testApp.queueCollections(1) });
    app.device.DatePicker = () => {
      throw new Error('Render error');
    };
    await openTab('History');
    await pressButton('Dates: All dates');
    await pressButton(/^From/);
    expect(takeWarnings()).toEqual([expect.stringContaining('Render error')]);
    return app;
  }

  test('a render error offers a restart', async () => {
    const { controls } = await crashWithQueuedCollection();
    await pressButton('Restart');

    expect(controls.calls.restartApp).toBe(1);
  });

  test('the queue syncs after the restart', async () => {
    const { server, restart, setOnline } = await crashWithQueuedCollection();
    await restart();
    await setOnline(true);

    expect(server.getLedger()).toHaveLength(1);
  });

  test('a database that cannot open replaces the splash screen with the crash screen', async () => {
    const { device, restart } = await renderApp();
    device.openDatabase = () => Promise.reject(new Error('Disk I/O error'));
    SplashScreen.hide.mockClear();
    await restart();

    expect(takeWarnings()).toEqual([expect.stringContaining('Disk I/O error')]);
    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

describe('language', () => {
  async function chooseLanguage(rowName, choiceName) {
    await openTab('Profile');
    await pressButton(rowName);
    await selectRadio(choiceName);
  }

  test('the first launch on an Arabic phone is Arabic and right-to-left', async () => {
    await renderApp({ isSignedIn: false, system: ARABIC_PHONE });

    expect(getDirection(getControl('تسجيل الدخول'))).toBe('rtl');
  });

  test('choosing Arabic mirrors the layout without a restart', async () => {
    const { controls } = await renderApp();
    await chooseLanguage(/^Language/, 'العربية');

    expect(getDirection(getControl(/^اللغة/))).toBe('rtl');
    expect(controls.calls.restartApp).toBe(0);
  });

  test('English chosen on an Arabic phone survives a restart', async () => {
    const { restart } = await renderApp({ system: ARABIC_PHONE });
    await chooseLanguage(/^اللغة/, 'English');
    await restart();

    expect(getDirection(getControl('Type code'))).toBe('ltr');
  });

  test('the native stack gets the direction, which sets the edge of the back swipe', async () => {
    await renderApp({ system: ARABIC_PHONE });

    expect(screen.UNSAFE_getByType('RNSScreenStackHeaderConfig').props.direction).toBe('rtl');
  });

  test('a sheet, which has its own window, is mirrored too', async () => {
    await renderApp({ system: ARABIC_PHONE });
    await openTab('Profile');
    await pressButton(/^اللغة/);

    expect(getDirection(getControl('English', 'radio'))).toBe('rtl');
  });

  test('the weight stays left-to-right in Arabic', async () => {
    const { recycler } = await renderApp({ system: ARABIC_PHONE });
    await openEntry(recycler);

    expect(getDirection(screen.getByDisplayValue(''))).toBe('ltr');
  });
});

describe('appearance', () => {
  test('follows a change of the system', async () => {
    await renderApp({ isSignedIn: false });
    await runAndFlush(() => updateSystem({ colorScheme: 'dark' }));

    expect(screen.getByText('Scan')).toHaveStyle({ color: DARK_COLORS.text });
  });

  test('the preference overrides the system', async () => {
    await renderApp({ system: { colorScheme: 'dark' } });
    await openTab('Profile');
    await pressButton(/^Appearance/);
    await selectRadio('Light');

    expect(screen.getByText('Area')).toHaveStyle({ color: LIGHT_COLORS.text });
  });

  test.each([
    [false, 'default'],
    [true, 'none'],
  ])(
    'with reduced motion %s, the screen transition is "%s"',
    async (isMotionReduced, animation) => {
      await renderApp({ system: { isMotionReduced } });

      expect(screen.UNSAFE_getAllByType('RNSScreen')[0].props.stackAnimation).toBe(animation);
    },
  );
});

describe('safe area', () => {
  const { insets } = WINDOW_METRICS;

  test('the camera’s status and the tab bar are inside it', async () => {
    await renderApp();

    expect(getInset(screen.getByText(/^Today/), 'top')).toBeGreaterThanOrEqual(insets.top);
    expect(getInset(screen.getByLabelText('Stats'), 'bottom')).toBeGreaterThanOrEqual(
      insets.bottom,
    );
  });

  test.each([
    ['Rescan', scanRecycler],
    ['Record', openEntry],
  ])('Back and %s are inside it', async (buttonName, openScreen) => {
    const { recycler } = await renderApp();
    await openScreen(recycler);

    expect(getInset(getControl('Back'), 'top')).toBeGreaterThanOrEqual(insets.top);
    expect(getInset(getControl(buttonName), 'bottom')).toBeGreaterThanOrEqual(insets.bottom);
  });

  test('a sheet draws edge to edge and keeps its button inside it', async () => {
    await renderApp({ agentFields: { status: 'suspended' } });
    await pressButton('Sign out');

    expect(screen.UNSAFE_getByType(Modal).props).toMatchObject({
      statusBarTranslucent: true,
      navigationBarTranslucent: true,
    });
    expect(getInset(getControl('Cancel'), 'bottom')).toBeGreaterThanOrEqual(insets.bottom);
  });
});

if (Platform.OS === 'android') {
  test('the back button on another tab returns to Collect', async () => {
    await renderApp();
    await openTab('Stats');
    await goBackWithSystem();

    expect(queryCamera()).toBeOnTheScreen();
  });
}
