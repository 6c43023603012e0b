/**
 * The SQL that takes the database from `user_version` N to N + 1 is at index N.
 * Append to this list; never edit an entry that has been released.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE drafts (agentId TEXT PRIMARY KEY, draft TEXT NOT NULL);

  CREATE TABLE collections (
    id TEXT NOT NULL PRIMARY KEY,
    agentId TEXT NOT NULL,
    recyclerId TEXT NOT NULL,
    recyclerInitial TEXT,
    lines TEXT NOT NULL,
    totalKg REAL NOT NULL,
    totalPoints INTEGER NOT NULL,
    devicePoints INTEGER,
    plasticKg REAL NOT NULL,
    paperKg REAL NOT NULL,
    metalKg REAL NOT NULL,
    glassKg REAL NOT NULL,
    lat REAL,
    lng REAL,
    accuracyM REAL,
    capturedAt INTEGER NOT NULL,
    voidableUntil INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'synced', 'rejected', 'voided')),
    rejectCode TEXT,
    isRejectionUnseen INTEGER NOT NULL DEFAULT 0,
    voidReason TEXT,
    voidRefusalCode TEXT
  );
  -- History pages through one of the first five indexes; totals read only collections_totals.
  CREATE INDEX collections_all ON collections (agentId, capturedAt, id);
  CREATE INDEX collections_plastic ON collections (agentId, capturedAt, id) WHERE plasticKg > 0;
  CREATE INDEX collections_paper ON collections (agentId, capturedAt, id) WHERE paperKg > 0;
  CREATE INDEX collections_metal ON collections (agentId, capturedAt, id) WHERE metalKg > 0;
  CREATE INDEX collections_glass ON collections (agentId, capturedAt, id) WHERE glassKg > 0;
  CREATE INDEX collections_totals ON collections (
    agentId, capturedAt, status, totalKg, totalPoints, plasticKg, paperKg, metalKg, glassKg
  );
  CREATE INDEX collections_unseen ON collections (agentId) WHERE isRejectionUnseen;

  CREATE TABLE queue (
    sequence INTEGER PRIMARY KEY,
    collectionId TEXT NOT NULL UNIQUE,
    agentId TEXT NOT NULL,
    recyclerId TEXT NOT NULL,
    originalId TEXT,
    payload TEXT NOT NULL,
    voidPayload TEXT,
    isUploaded INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    nextAttemptAt INTEGER
  );
  CREATE INDEX queue_agent ON queue (agentId);
  CREATE INDEX queue_recycler ON queue (agentId, recyclerId);
  `,
];

/** Applies each missing migration in a transaction of its own, together with its version number. */
export async function migrateDatabase(connection, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database user_version is ${storedVersion}; this release supports up to ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
