import { createSerialQueue } from '../concurrency';
import { StorageError, throwStorageError } from '../errors';
import { migrateDatabase } from './migrations';

/** Wraps `runTask(task)`, which lends the connection to `task`, in the methods that queries use. */
function createQueryMethods(runTask) {
  return {
    readRows: (sql, params) => runTask((connection) => connection.getAllAsync(sql, params)),

    async writeRows(sql, params) {
      await runTask((connection) => connection.runAsync(sql, params));
    },

    /** Resolves with the result of `task(connection)` once its statements have been committed. */
    runTransaction: (task) =>
      runTask(async (connection) => {
        let result;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result;
      }),
  };
}

/**
 * Owns the app's one SQLite connection. Operations run one at a time, in call order, because
 * expo-sqlite would include a concurrent statement in whichever transaction is open.
 * Every failure is a StorageError.
 */
export function createDatabase(openConnection) {
  const enqueueTask = createSerialQueue();
  let connection = null;

  const runTask = (task) => enqueueTask(() => task(connection)).catch(throwStorageError);

  return {
    ...createQueryMethods(runTask),

    open: () =>
      runTask(async () => {
        connection ??= await openConnection();
        // FULL makes a commit survive a power loss, not only a crash of the app.
        await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
        await migrateDatabase(connection);
      }),

    waitUntilIdle: () => enqueueTask(() => {}),

    /** Returns query methods that refuse every call made after `signal` has aborted. */
    createScope: (signal) =>
      createQueryMethods((task) =>
        signal.aborted
          ? Promise.reject(new StorageError(new Error('The database scope is closed')))
          : runTask(task),
      ),
  };
}
