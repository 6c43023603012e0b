import { randomUUID } from 'node:crypto';

import { createSqlJsDatabase } from './sqlJsDatabase';

const RETURN_URL = 'weighpoint://return';
export const DEFAULT_POSITION = { lat: 30.0444, lng: 31.2357, accuracyM: 8 };

/** A boolean with listeners, which `set` notifies even if the value is unchanged. */
function createFlag(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    get: () => value,
    set(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * A stand-in for `createDevice()`, with `controls` to drive and inspect it.
 * Pass one device to a second `createServices` to model a restart.
 */
export function createFakeDevice({ database = createSqlJsDatabase() } = {}) {
  const onlineFlag = createFlag(true);
  const foregroundFlag = createFlag(true);
  const secureItems = new Map();
  const calls = { haptics: [], sharedFiles: [], openedPages: [], openSettings: 0, restartApp: 0 };
  let secureStoreError = null;
  let loginHandler = async () => null;
  let locationState = { permission: true, position: DEFAULT_POSITION };

  async function accessSecureStore(operation) {
    if (secureStoreError) throw secureStoreError;
    return operation();
  }

  return {
    openDatabase: () => database.openConnection(),
    secureStore: {
      getItem: (key) => accessSecureStore(() => secureItems.get(key) ?? null),
      setItem: (key, value) => accessSecureStore(() => void secureItems.set(key, value)),
      deleteItem: (key) => accessSecureStore(() => void secureItems.delete(key)),
    },
    browser: {
      returnUrl: RETURN_URL,
      openAuthSession: async (url) => loginHandler(url),
      openPage: async (url) => void calls.openedPages.push(url),
    },
    location: {
      requestPermission: async () => locationState.permission,
      async getPosition() {
        const { position } = locationState;
        if (position instanceof Error) throw position;
        return position === 'hang' ? new Promise(() => {}) : position;
      },
    },
    network: { isConnected: async () => onlineFlag.get(), subscribe: onlineFlag.subscribe },
    appState: { isForeground: foregroundFlag.get, subscribe: foregroundFlag.subscribe },
    generateUuid: () => randomUUID(),
    haptics: {
      notifyScan: async () => void calls.haptics.push('scan'),
      notifySuccess: async () => void calls.haptics.push('success'),
      notifyError: async () => void calls.haptics.push('error'),
    },
    sharing: {
      sharePdf: async (file) => void calls.sharedFiles.push(file),
      shareTextFile: async (file) => void calls.sharedFiles.push(file),
    },
    openSettings: async () => void (calls.openSettings += 1),
    restartApp: async () => void (calls.restartApp += 1),
    DatePicker: () => null,

    controls: {
      database,
      secureItems,
      calls,
      /** Changes only the reported state; whether requests succeed is up to the HTTP adapter. */
      setOnline: onlineFlag.set,
      setForeground: foregroundFlag.set,

      /** Makes every secure store operation reject with `error`, until it is called with null. */
      setSecureStoreError(error) {
        secureStoreError = error;
      },

      /** `handler(url)` returns the redirect URL of the login or verification page, or null. */
      setLoginHandler(handler) {
        loginHandler = handler;
      },

      /**
       * `permission` is a boolean and `position` is `{ lat, lng, accuracyM }`; either can be a
       * promise. `position` can also be an Error or 'hang'.
       */
      setLocation(changes) {
        locationState = { ...locationState, ...changes };
      },
    },
  };
}
