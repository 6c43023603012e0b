import { createSqlJsDatabase } from '../../dev/testing/sqlJsDatabase';
import { migrateDatabase, MIGRATIONS } from './migrations';

const NEXT_MIGRATION = 'ALTER TABLE drafts ADD COLUMN note TEXT';

let database;
let connection;
beforeEach(async () => {
  database = createSqlJsDatabase();
  connection = await database.openConnection();
  await migrateDatabase(connection);
  database.selectRows("INSERT INTO drafts VALUES ('agent', '{}')");
});

const getVersion = () => database.selectRows('PRAGMA user_version')[0].user_version;
const getDrafts = () => database.selectRows('SELECT * FROM drafts');

test('a new database gets the latest version', () => {
  expect(getVersion()).toBe(MIGRATIONS.length);
});

test('migrating again keeps the data', async () => {
  await migrateDatabase(connection);

  expect(getDrafts()).toEqual([{ agentId: 'agent', draft: '{}' }]);
});

test('a later migration is applied to the existing data', async () => {
  await migrateDatabase(connection, [...MIGRATIONS, NEXT_MIGRATION]);

  expect(getDrafts()).toEqual([{ agentId: 'agent', draft: '{}', note: null }]);
});

test('a migration that fails midway changes neither the schema nor the version', async () => {
  const migrations = [...MIGRATIONS, `${NEXT_MIGRATION}; SELECT * FROM missing_table`];

  await expect(migrateDatabase(connection, migrations)).rejects.toThrow('missing_table');

  expect(getDrafts()).toEqual([{ agentId: 'agent', draft: '{}' }]);
  expect(getVersion()).toBe(MIGRATIONS.length);
});

test('a database from a newer release is refused', async () => {
  database.selectRows(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(migrateDatabase(connection)).rejects.toThrow('user_version');
});
