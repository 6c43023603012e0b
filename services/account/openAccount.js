import { createCollectionQueries } from '../database/collections';
import { createDraftQueries } from '../database/drafts';
import { createQueueQueries } from '../database/queue';
import { createQueueScheduleQueries } from '../database/queueSchedule';
import { createSettingQueries } from '../database/settings';
import { openHistoryDownload } from '../sync/historyDownload';

/**
 * Binds the API and the database to one agent, for one session. Work that was started for this
 * agent can therefore never use the next agent's token or rows. After `close()`, `signal` is
 * aborted and every request and query of the account fails.
 */
export async function openAccount(services, { credentials, onUnauthorized, onAgentRefused }) {
  const { clock, collectionsChanged, sessionStorage } = services;
  const { agentId } = credentials;
  let { token, refreshAfter } = credentials;

  const controller = new AbortController();
  const { signal } = controller;
  const getToken = () => token;
  const api = services.createApi({ signal, getToken, onUnauthorized, onAgentRefused });

  const database = services.database.createScope(signal);
  const notifyChange = () => collectionsChanged.fire();
  const settings = createSettingQueries(database);
  const drafts = createDraftQueries(database, agentId);
  const collections = createCollectionQueries(database, agentId, notifyChange);
  const queue = createQueueQueries(database, agentId, notifyChange);

  return {
    signal,
    api,
    getToken,
    settings,
    drafts,
    collections,
    queue,
    queueSchedule: createQueueScheduleQueries(database, agentId),
    historyDownload: await openHistoryDownload({ api, collections, settings, clock }),

    /** What the first screen needs, read before the account is shown. */
    initialState: {
      draft: await drafts.getDraft(),
      lastSyncedAt: await settings.getValue('lastSyncedAt'),
      ...(await queue.getCounts()),
    },

    async refreshTokenIfDue() {
      if (clock.getTime() < Date.parse(refreshAfter)) return;
      const refreshed = await api.auth.refreshToken();
      await sessionStorage.saveCredentials({ agentId, ...refreshed });
      ({ token, refreshAfter } = refreshed);
    },

    close: () => controller.abort(),
  };
}
