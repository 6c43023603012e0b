import { randomUUID } from 'node:crypto';

import getPort from 'get-port';

import { dropDatabase } from './database.mjs';
import { LOOPBACK_HOST, startStack } from './stack.mjs';

/** Starts a stack for tests, on free loopback ports and a new database that `close` drops. */
export async function startTemporaryStack({ appOrigins = [] } = {}) {
  const databaseName = `weighpoint_test_${randomUUID().replaceAll('-', '')}`;
  const getFreePort = () => getPort({ host: LOOPBACK_HOST });
  const ports = {
    api: await getFreePort(),
    signIn: await getFreePort(),
    verification: await getFreePort(),
  };

  try {
    const stack = await startStack({ databaseName, host: LOOPBACK_HOST, ports, appOrigins });
    return {
      ...stack,
      async close() {
        await stack.close();
        await dropDatabase(databaseName);
      },
    };
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  }
}
