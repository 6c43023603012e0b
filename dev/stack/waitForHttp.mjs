import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 120_000;

async function isResponding(url) {
  try {
    return (await fetch(url, { signal: AbortSignal.timeout(START_TIMEOUT_MS) })).ok;
  } catch {
    return false;
  }
}

/** Resolves when `url` returns 2xx. Rejects if `subprocess`, which serves it, exits first. */
export async function waitForHttp(url, subprocess) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (subprocess.exitCode !== null || subprocess.signalCode !== null) {
      throw new Error(`The process that serves ${url} exited during start-up`);
    }
    if (Date.now() > deadline) throw new Error(`${url} did not respond in ${START_TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
