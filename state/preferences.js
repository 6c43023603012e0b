import { observable } from '@legendapp/state';

import { catchErrorCode } from '../services/errors';
import { updateState } from './updateState';

/** Preferences belong to the phone, not to an agent, so they also apply to the sign-in screen. */
export function createPreferencesStore({ services: { settings } }) {
  const state$ = observable({ appearance: 'system', language: 'system', lastWasteType: 'plastic' });

  return {
    state$,

    async restorePreferences() {
      updateState(state$, await settings.getValue('preferences'));
    },

    /** Applies at once, and resolves with `{ errorCode? }` when the value has been stored. */
    setPreference(key, value) {
      updateState(state$, { [key]: value });
      return catchErrorCode(() => settings.setValue('preferences', state$.peek()));
    },
  };
}
