import pg from 'pg';

/** A database on the PostgreSQL server, as a user who may create other databases. */
export const POSTGRES_URL =
  process.env.POSTGRES_URL ?? 'postgresql://postgres@127.0.0.1:5432/postgres';

const CONNECTION_TIMEOUT_MS = 10_000;

export async function queryPostgres(sql, parameters) {
  const client = new pg.Client({
    connectionString: POSTGRES_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName) {
  const { rowCount } = await queryPostgres('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) await queryPostgres(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);

  const databaseUrl = new URL(POSTGRES_URL);
  databaseUrl.pathname = databaseName;
  return databaseUrl.href;
}

export async function dropDatabase(databaseName) {
  await queryPostgres(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}

export function createPool(databaseUrl) {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  // The pool replaces an idle connection that PostgreSQL closes; an unhandled event would exit.
  pool.on('error', () => {});
  return pool;
}
