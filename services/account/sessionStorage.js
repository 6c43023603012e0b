import { createSerialQueue } from '../concurrency';
import { deleteAccountData } from '../database/accountData';
import { throwStorageError } from '../errors';

const CREDENTIALS_KEY = 'credentials';

/**
 * Persists a session in two parts: the credentials `{ agentId, token, refreshAfter }` in the secure
 * store and the profile in SQLite. It is valid only while both exist and name the same agent.
 */
export function createSessionStorage({ secureStore, database, settings }) {
  const enqueueTask = createSerialQueue();

  const writeCredentials = (credentials) =>
    secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)).catch(throwStorageError);

  const deleteCredentials = () => secureStore.deleteItem(CREDENTIALS_KEY).catch(throwStorageError);

  // Android's keystore can lose its key, after which every read throws.
  const readCredentials = () =>
    secureStore
      .getItem(CREDENTIALS_KEY)
      .then(JSON.parse)
      .catch(() => null);

  return {
    /** Resolves with `{ credentials, agent }`, or null. */
    loadSession: () =>
      enqueueTask(async () => {
        const [credentials, agent] = await Promise.all([
          readCredentials(),
          settings.getValue('agent'),
        ]);
        if (!credentials) return null;
        if (credentials.agentId === agent?.id) return { credentials, agent };
        // The iOS keychain outlives an uninstall; the database does not.
        await deleteCredentials().catch(() => {});
        return null;
      }),

    saveSession: ({ credentials, agent }) =>
      enqueueTask(async () => {
        // A session that ended without a sign-out has left its history behind.
        await deleteAccountData(database);
        await writeCredentials(credentials);
        await settings.setValue('agent', agent);
      }),

    saveCredentials: (credentials) => enqueueTask(() => writeCredentials(credentials)),

    /** Deleting either part ends the session, so each is attempted even if the other fails. */
    deleteSession: () => enqueueTask(() => deleteAccountData(database).finally(deleteCredentials)),
  };
}
