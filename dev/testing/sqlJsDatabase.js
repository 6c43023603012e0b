import initSqlJs from 'sql.js';

const WRITE_STATEMENT = /^\s*(INSERT|REPLACE|UPDATE|DELETE)\b/i;

/**
 * An in-memory SQLite database with the part of expo-sqlite's async API that the app uses.
 *
 * The data outlives its connections. `openConnection()` ends the previous connection and rolls back
 * its open transaction, as a restart of the app does.
 */
export function createSqlJsDatabase() {
  let database = null;
  let currentConnection = null;
  let shouldFail = () => false;
  let remainingWriteCount = Infinity;

  function selectRows(sql, params = []) {
    const statement = database.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  function createConnection() {
    async function runStatement(sql, execute) {
      if (currentConnection !== connection) throw new Error('The connection has been closed');
      if (shouldFail(sql)) throw new Error('database or disk is full');
      const result = execute();
      if (WRITE_STATEMENT.test(sql) || sql === 'COMMIT') remainingWriteCount -= 1;
      if (remainingWriteCount === 0) currentConnection = null;
      return result;
    }

    const connection = {
      execAsync: (sql) => runStatement(sql, () => void database.exec(sql)),
      getAllAsync: (sql, params) => runStatement(sql, () => selectRows(sql, params)),
      getFirstAsync: (sql, params) => runStatement(sql, () => selectRows(sql, params)[0] ?? null),
      runAsync: (sql, params) =>
        runStatement(sql, () => {
          selectRows(sql, params);
          return { changes: database.getRowsModified() };
        }),

      async withTransactionAsync(task) {
        try {
          await connection.execAsync('BEGIN');
          await task();
          await connection.execAsync('COMMIT');
        } catch (error) {
          await connection.execAsync('ROLLBACK');
          throw error;
        }
      },
    };
    return connection;
  }

  return {
    async openConnection() {
      database ??= new (await initSqlJs()).Database();
      // A savepoint opens a transaction if none is open, so the rollback is always valid.
      database.exec('SAVEPOINT restart; ROLLBACK');
      remainingWriteCount = Infinity;
      currentConnection = createConnection();
      return currentConnection;
    },

    /** Runs SQL directly, for assertions and fixtures. Needs a previous `openConnection()`. */
    selectRows,

    /** Makes the next write that matches `pattern` throw. */
    failNextWrite(pattern = /./) {
      shouldFail = (sql) => {
        const isMatch = WRITE_STATEMENT.test(sql) && pattern.test(sql);
        if (isMatch) shouldFail = () => false;
        return isMatch;
      };
    },

    /** Makes every statement that matches `pattern` throw, until it is called with null. */
    failStatements(pattern) {
      shouldFail = (sql) => pattern?.test(sql) ?? false;
    },

    /** Ends the connection after `writeCount` more writes or commits, as if the app were killed. */
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
