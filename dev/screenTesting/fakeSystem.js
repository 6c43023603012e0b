import { useSyncExternalStore } from 'react';
import { Dimensions, useColorScheme } from 'react-native';

/** A phone with a display cutout and a home bar. */
export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const ARABIC_PHONE = { locales: [{ languageCode: 'ar' }] };

const DEFAULT_STATE = {
  colorScheme: 'light',
  fontScale: 1,
  isKeyboardVisible: false,
  isMotionReduced: false,
  locales: [{ languageCode: 'en' }],
};

const listeners = new Set();
let state = DEFAULT_STATE;

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function useSystemField(fieldName) {
  return useSyncExternalStore(subscribe, () => state[fieldName]);
}

/** Changes what the operating system reports. `changes` has fields of DEFAULT_STATE. */
export function updateSystem(changes) {
  state = { ...state, ...changes };
  const { width, height } = WINDOW_METRICS.frame;
  Dimensions.set({ window: { width, height, scale: 3, fontScale: state.fontScale } });
  listeners.forEach((listener) => listener());
}

/** Restores the defaults, applies `changes` and connects React Native's own mocks to the state. */
export function resetSystem(changes) {
  useColorScheme.mockImplementation(function useFakeColorScheme() {
    return useSystemField('colorScheme');
  });
  updateSystem({ ...DEFAULT_STATE, ...changes });
}

export function useLocales() {
  return useSystemField('locales');
}

export function useReducedMotion() {
  return useSystemField('isMotionReduced');
}

export function useKeyboardState(selectValue) {
  return selectValue({ isVisible: useSystemField('isKeyboardVisible') });
}
