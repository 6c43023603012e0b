import { startTemporaryStack } from '../stack/temporaryStack.mjs';

/** Starts the real server once for all test files, which read its addresses from CONTRACT_STACK. */
export default async function startStack() {
  const stack = await startTemporaryStack();
  const { apiUrl, issuer, databaseUrl } = stack;
  process.env.CONTRACT_STACK = JSON.stringify({ apiUrl, issuer, databaseUrl });
  globalThis.contractStack = stack;
}
