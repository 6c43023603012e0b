import { batch, observable } from '@legendapp/state';

import { openAccount } from '../services/account/openAccount';
import { runLogin } from '../services/account/runLogin';
import { coalesceCalls } from '../services/concurrency';
import { catchBrowserError, catchErrorCode } from '../services/errors';
import { updateState } from './updateState';

export function createSessionStore({ services, activeAccount, uploadQueue }) {
  const { apiUrl, device, sessionStorage } = services;
  const state$ = observable({ status: 'signedOut', agent: null, errorCode: null });

  async function openSession({ credentials, agent }) {
    const account = await openAccount(services, {
      credentials,
      onUnauthorized: () => endSession('session_expired'),
      onAgentRefused: refreshAgent,
    });
    batch(() => {
      activeAccount.set(account);
      updateState(state$, { status: 'signedIn', agent, errorCode: null });
    });
  }

  /** Leaves the stored session in place. */
  function closeSession(errorCode = null) {
    batch(() => {
      activeAccount.set(null);
      updateState(state$, { status: 'signedOut', agent: null, errorCode });
    });
  }

  /** Closes the session and deletes what the phone stores of it. */
  async function endSession(errorCode) {
    closeSession(errorCode);
    const result = await catchErrorCode(sessionStorage.deleteSession);
    if (result.errorCode) updateState(state$, result);
  }

  /** Runs `request(api)` and merges the fields that it returns into the agent's profile. */
  async function updateAgent(request) {
    const account = activeAccount.get();
    if (!account) return { errorCode: 'unauthorized' };
    return catchErrorCode(async () => {
      const changes = await request(account.api);
      if (account.signal.aborted) return;
      const agent = { ...state$.peek().agent, ...changes };
      updateState(state$, { agent });
      await account.settings.setValue('agent', agent);
    });
  }

  // One request at a time, so that an older profile never replaces a newer one.
  const refreshAgent = coalesceCalls(() => updateAgent((api) => api.agent.getProfile()));

  return {
    state$,
    refreshAgent,
    closeSession,

    async restoreSession() {
      const session = await sessionStorage.loadSession();
      if (session) await openSession(session);
    },

    async signIn() {
      if (state$.peek().status !== 'signedOut') return;
      updateState(state$, { status: 'signingIn', errorCode: null });
      const { session, errorCode } = await catchErrorCode(async () => {
        const result = await runLogin({ api: services.createApi(), browser: device.browser });
        if (result.session) {
          await sessionStorage.saveSession(result.session);
          await openSession(result.session);
        }
        return result;
      });
      if (!session) closeSession(errorCode);
    },

    async signOut() {
      const account = activeAccount.get();
      if (!account) return;
      // Signing out must work offline, so the revocation is neither awaited nor retried.
      catchErrorCode(services.createApi({ getToken: account.getToken }).auth.deleteSession);
      await endSession();
    },

    requestDeletion: () =>
      updateAgent(async (api) => {
        await uploadQueue();
        const { dueAt } = await api.agent.requestDeletion();
        return { deletionDueAt: dueAt };
      }),

    openPrivacyPage: (language) =>
      catchBrowserError(device.browser.openPage(`${apiUrl}/privacy?language=${language}`)),
  };
}
