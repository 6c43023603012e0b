import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';

import { appState } from './appState';
import { createBrowser } from './browser';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { location } from './location';
import { network } from './network';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

const DATABASE_NAME = 'weighpoint.db';

/** Returns the app's wrappers of the platform. An entry point can replace any of them. */
export function createDevice() {
  return {
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    secureStore,
    browser: createBrowser(),
    location,
    network,
    appState,
    // Hermes has no global `crypto`.
    generateUuid: () => randomUUID(),
    haptics,
    sharing,
    openSettings: () => openSettings(),
    restartApp: () => reloadAppAsync(),
    DatePicker,
  };
}
