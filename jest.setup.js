import { NativeModules } from 'react-native';

// The mocks that the libraries ship, with the values that a test can change in dev/screenTesting/.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: require('./dev/screenTesting/fakeSystem').useReducedMotion,
}));
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  useKeyboardState: require('./dev/screenTesting/fakeSystem').useKeyboardState,
}));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: require('./dev/screenTesting/fakeSystem').WINDOW_METRICS,
}));

// FlashList's own jestSetup.js replaces FlashList with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { frame } = require('./dev/screenTesting/fakeSystem').WINDOW_METRICS;
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => frame,
    measureFirstChildLayout: () => frame,
    measureItemLayout: () => ({ ...frame, height: 70 }),
  };
});

jest.mock('expo-camera', () => require('./dev/screenTesting/fakeCamera'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('./app.config') },
}));
jest.mock('expo-localization', () => ({
  useLocales: require('./dev/screenTesting/fakeSystem').useLocales,
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

// The Android date picker requires all four of its native modules at import.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = {
    open: jest.fn(() => new Promise(() => {})),
    dismiss: jest.fn(),
  };
}

// Hermes lacks these constructors, so code that relies on one must fail here as well.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
