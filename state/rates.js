import { observable } from '@legendapp/state';

import { DEFAULT_RATES, selectRatesAt } from '../domain/rates';
import { coalesceCalls } from '../services/concurrency';
import { catchErrorCode } from '../services/errors';
import { updateState } from './updateState';

export function createRatesStore({ services: { clock, settings }, activeAccount }) {
  const state$ = observable({ rates: DEFAULT_RATES });

  async function downloadRates() {
    const account = activeAccount.get();
    if (!account) return;
    const rates = await account.api.rates.listRates();
    updateState(state$, { rates });
    await settings.setValue('rates', rates);
  }

  return {
    state$,

    async restoreRates() {
      updateState(state$, { rates: (await settings.getValue('rates')) ?? DEFAULT_RATES });
    },

    refreshRates: coalesceCalls(() => catchErrorCode(downloadRates)),

    getCurrentRates: () => selectRatesAt(state$.peek().rates, clock.getTime()),
  };
}
