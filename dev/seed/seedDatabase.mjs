import { createAgent, createRecycler } from '../stack/records.mjs';
import { uploadCollections } from '../stack/uploadCollections.mjs';
import { createHistory } from './history.mjs';
import { RECYCLERS, REGULAR_RECYCLERS } from './recyclers.mjs';
import { TEST_LOGINS } from './testLogins.mjs';

async function hasCollections({ database }, agent) {
  const { rowCount } = await database.query('SELECT FROM collections WHERE agent_id = $1 LIMIT 1', [
    agent.id,
  ]);
  return rowCount > 0;
}

/** Adds the test logins, the recyclers and one agent's history, where they are missing. */
export async function seedDatabase(stack) {
  // Agents are keyed on the issuer, which changes with --lan and --port.
  await stack.database.query('UPDATE agents SET auth_issuer = $1 WHERE auth_issuer <> $1', [
    stack.issuer,
  ]);

  for (const recycler of RECYCLERS) await createRecycler(stack, recycler);

  for (const testLogin of TEST_LOGINS) {
    const agent = await createAgent(stack, testLogin);
    if (testLogin.hasHistory && !(await hasCollections(stack, agent))) {
      await uploadCollections(stack, agent, createHistory(REGULAR_RECYCLERS));
    }
  }
}
