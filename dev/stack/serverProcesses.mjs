import path from 'node:path';

import { execa } from 'execa';

import { waitForHttp } from './waitForHttp.mjs';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Runs the Python of server/.venv in server/. `options` are execa's. */
export function runPython(pythonArguments, options) {
  return execa(PYTHON_PATH, pythonArguments, {
    cwd: SERVER_DIRECTORY,
    stdin: 'ignore',
    ...options,
  });
}

/** Starts a long-running module. The returned subprocess resolves when it exits, for any reason. */
export function startPythonModule(moduleArguments, environment) {
  return runPython(['-m', ...moduleArguments], {
    env: environment,
    stdout: 'inherit',
    stderr: 'inherit',
    reject: false,
  });
}

export async function stopProcess(subprocess, signal = 'SIGTERM') {
  subprocess.kill(signal);
  await subprocess;
}

export async function migrateDatabase(environment) {
  await runPython(['-m', 'alembic', 'upgrade', 'head'], { env: environment });
}

/** Controls the API process, which can be killed and started again on the same port. */
export function createApiProcess({ host, port, apiUrl, environment }) {
  let subprocess;

  return {
    async start() {
      const application = ['weighpoint.main:create_app', '--factory'];
      const options = ['--host', host, '--port', String(port), '--log-level', 'warning'];
      subprocess = startPythonModule(['uvicorn', ...application, ...options], environment);
      await waitForHttp(`${apiUrl}/health`, subprocess);
    },
    stop: () => stopProcess(subprocess),
    kill: () => stopProcess(subprocess, 'SIGKILL'),
    waitForExit: () => subprocess,
  };
}
