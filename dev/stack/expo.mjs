import path from 'node:path';

import { execa } from 'execa';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Runs the Expo CLI on the dev entry, without internet access. `options` are execa's. */
export function runExpo(expoArguments, { env, ...options } = {}) {
  return execa('expo', expoArguments, {
    cwd: DEV_DIRECTORY,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}
