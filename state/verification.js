import { observable } from '@legendapp/state';

import { catchBrowserError, catchErrorCode } from '../services/errors';
import { updateState } from './updateState';

/** Just under 10 s, so that a decision is on screen within 10 s including the response time. */
const POLL_INTERVAL_MS = 9500;
const POLL_DURATION_MS = 2 * 60 * 1000;

const INITIAL_STATE = { isStarting: false, isChecking: false, isPolling: false, errorCode: null };

export function createVerificationStore({ services, activeAccount, session }) {
  const { browser } = services.device;
  const { isForeground$ } = services.connectivity;
  const state$ = observable({ ...INITIAL_STATE });
  let pollTimer;
  let pollEndTimer;

  async function pollStatus() {
    const { errorCode = null } = await session.refreshAgent();
    if (state$.peek().isPolling) updateState(state$, { errorCode });
  }

  function stopPolling() {
    clearInterval(pollTimer);
    clearTimeout(pollEndTimer);
    updateState(state$, { isPolling: false });
  }

  function restartPolling() {
    stopPolling();
    if (session.state$.peek().agent?.kycStatus !== 'pending' || !isForeground$.peek()) return;
    pollTimer = setInterval(pollStatus, POLL_INTERVAL_MS);
    pollEndTimer = setTimeout(stopPolling, POLL_DURATION_MS);
    updateState(state$, { isPolling: true });
  }

  async function openProviderPage({ api }) {
    const { url } = await api.agent.createKycSession(browser.returnUrl);
    return catchBrowserError(browser.openAuthSession(url));
  }

  /** Runs `task`, reloads the agent and restarts polling. `busyField` is true meanwhile. */
  async function runAndCheckStatus(busyField, task) {
    const account = activeAccount.get();
    if (!account || state$.peek()[busyField]) return;
    updateState(state$, { [busyField]: true, errorCode: null });
    const taskResult = await catchErrorCode(() => task?.(account));
    // Also after a refusal, which means that the cached status or attempt count is out of date.
    const refreshResult = await session.refreshAgent();
    if (account.signal.aborted) return;
    const errorCode = taskResult.errorCode ?? refreshResult.errorCode ?? null;
    updateState(state$, { [busyField]: false, errorCode });
    restartPolling();
  }

  activeAccount.onChange(() => {
    updateState(state$, INITIAL_STATE);
    restartPolling();
  });
  session.state$.agent.kycStatus.onChange(restartPolling);
  isForeground$.onChange(restartPolling);

  return {
    state$,
    startVerification: () => runAndCheckStatus('isStarting', openProviderPage),
    checkStatus: () => runAndCheckStatus('isChecking'),
  };
}
