import { seedDatabase } from '../../dev/seed/seedDatabase.mjs';
import { expect, test } from '../support/fixtures.mjs';

const SEEDED_TABLES = ['agents', 'recyclers', 'collections', 'points_ledger'];

function readSeededTables({ database }) {
  const readTable = async (table) =>
    (await database.query(`SELECT * FROM ${table} ORDER BY id`)).rows;
  return Promise.all(SEEDED_TABLES.map(readTable));
}

test.beforeEach(({ stack }) => seedDatabase(stack));

test('seeding twice changes nothing', async ({ stack }) => {
  const expectedTables = await readSeededTables(stack);

  await seedDatabase(stack);

  expect(await readSeededTables(stack)).toEqual(expectedTables);
});

test('a test login opens with its seeded history', async ({ app }) => {
  await app.open();

  await app.submitPopup(await app.pressForPopup('Sign in'), 'with 8 weeks of history');
  await app.openTab('History');

  await expect(app.getHistoryRows('Synced').first()).toBeVisible();
});
