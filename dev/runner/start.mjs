import { startCodesPage } from '../codes/codesPage.mjs';
import { seedDatabase } from '../seed/seedDatabase.mjs';
import { TEST_LOGINS } from '../seed/testLogins.mjs';
import { runExpo } from '../stack/expo.mjs';
import { startPythonModule, stopProcess } from '../stack/serverProcesses.mjs';
import { startStack } from '../stack/stack.mjs';
import { waitForHttp } from '../stack/waitForHttp.mjs';
import { readOptions } from './options.mjs';
import { checkPrerequisites, REDIS_URL, SetupError } from './prerequisites.mjs';

function startJobs(stack, { databaseName }) {
  const worker = ['--app', 'weighpoint.jobs.worker', '--quiet', 'worker', '--pool', 'solo'];
  const scheduler = ['--beat', '--schedule', `celerybeat-schedule-${databaseName}`];
  return startPythonModule(['celery', ...worker, ...scheduler, '--loglevel', 'WARNING'], {
    ...stack.environment,
    REDIS_URL,
    JOB_QUEUE_NAME: databaseName,
  });
}

function startMetro(stack, { isLan, host, ports }) {
  return runExpo(['start', isLan ? '--lan' : '--localhost', '--port', String(ports.app)], {
    env: { EXPO_PUBLIC_API_URL: stack.apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: 'inherit',
    reject: false,
  });
}

function printInstructions(stack, { isLan, host, ports, databaseName }) {
  const loginLines = TEST_LOGINS.map(
    ({ fullName, description }) => `  ${fullName.padEnd(17)}${description}`,
  );
  const phoneAddress = isLan ? `exp://${host}:${ports.app}` : 'run `npm run dev -- --lan`';
  console.log(`
Weighpoint is running. Press Ctrl-C to stop it.

  App in a browser http://localhost:${ports.app}
  App in Expo Go   ${phoneAddress}
  Recycler codes   http://${host}:${ports.codes}
  API              ${stack.apiUrl}
  Database         ${databaseName}

Test logins (choose one on the sign-in page; there is no password):
${loginLines.join('\n')}
`);
}

/** Runs every service until one exits. Adds the function that stops each to `closeCallbacks`. */
async function runServices(closeCallbacks) {
  const options = readOptions();
  const { host, ports, databaseName } = options;
  await checkPrerequisites(options);

  console.log(`Preparing the database ${databaseName} and starting the API…`);
  const appOrigins = ['localhost', host].map((hostname) => `http://${hostname}:${ports.app}`);
  const stack = await startStack({ databaseName, host, ports, appOrigins });
  closeCallbacks.push(stack.close);
  await seedDatabase(stack);

  const codesPage = await startCodesPage({ host, port: ports.codes, database: stack.database });
  closeCallbacks.push(codesPage.close);
  const jobs = startJobs(stack, options);
  closeCallbacks.push(() => stopProcess(jobs));
  const metro = startMetro(stack, options);
  closeCallbacks.push(() => stopProcess(metro));

  await waitForHttp(`http://${host}:${ports.app}/status`, metro);
  printInstructions(stack, options);

  // In a terminal, Metro reads Ctrl-C as a key press and exits with code 0.
  const { exitCode, command } = await Promise.race([metro, jobs, stack.api.waitForExit()]);
  if (exitCode !== 0) throw new SetupError(`A service stopped unexpectedly: ${command}`);
}

const closeCallbacks = [];
try {
  const stopSignals = ['SIGINT', 'SIGTERM'].map(
    (signal) => new Promise((resolve) => process.on(signal, resolve)),
  );
  await Promise.race([runServices(closeCallbacks), ...stopSignals]);
} catch (error) {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exitCode = 1;
}
for (const close of closeCallbacks.reverse()) await close();
// Ends a start-up that a signal interrupted; execa stops its subprocesses on exit.
process.exit();
