import { once } from 'node:events';
import net from 'node:net';

import { POSTGRES_URL, queryPostgres } from '../stack/database.mjs';
import { runPython } from '../stack/serverProcesses.mjs';

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

const PING_REDIS =
  'import sys, redis; redis.from_url(sys.argv[1], socket_connect_timeout=5, socket_timeout=5).ping()';

/** A problem that the developer can fix. The runner prints its message without a stack trace. */
export class SetupError extends Error {}

/** Leaves the credentials out of a URL that is printed. */
const getAddress = (url) => URL.parse(url)?.host ?? 'an invalid URL';

async function checkPythonPackages() {
  const { failed } = await runPython(['-c', 'import alembic, celery, fastapi, redis, uvicorn'], {
    reject: false,
  });
  if (failed) {
    throw new SetupError(
      "The server's Python packages are not installed in server/.venv. Run:\n" +
        '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
}

async function checkPostgres() {
  try {
    await queryPostgres('SELECT');
  } catch (error) {
    throw new SetupError(
      `Cannot use PostgreSQL at ${getAddress(POSTGRES_URL)} (${error.message || error.code}).\n` +
        'Start it, or set POSTGRES_URL for a user who may create databases:\n' +
        '  POSTGRES_URL=postgresql://user:password@127.0.0.1:5432/postgres npm run dev',
    );
  }
}

async function checkRedis() {
  const { failed } = await runPython(['-c', PING_REDIS, REDIS_URL], { reject: false });
  if (failed) {
    throw new SetupError(
      `Cannot use Redis at ${getAddress(REDIS_URL)}, which the background jobs need.\n` +
        'Start it, or set REDIS_URL:\n' +
        '  REDIS_URL=redis://127.0.0.1:6379/0 npm run dev',
    );
  }
}

async function checkPort(host, port) {
  const server = net.createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${error.code}).\n` +
        'Stop the program that uses the port, or choose another first port:\n' +
        '  npm run dev -- --port 9000',
    );
  }
  await once(server.close(), 'close');
}

/** Throws a SetupError for the first prerequisite that is unavailable. */
export async function checkPrerequisites({ host, ports }) {
  await checkPythonPackages();
  await checkPostgres();
  await checkRedis();
  for (const port of Object.values(ports)) await checkPort(host, port);
}
