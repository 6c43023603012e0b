// Jest's asynchronous timer functions wait for a real timeout per timer, which is too slow here.

/** Runs every promise callback that is ready, and those that they make ready. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Runs `tickCount` rounds of promise callbacks, which stops the app partway through its work. */
export async function runMicrotasks(tickCount) {
  for (let tick = 0; tick < tickCount; tick += 1) await Promise.resolve();
}

/** Runs fake timers in order until `isDone()` holds or `timeoutMs` has passed. */
export async function runTimersUntil(isDone, timeoutMs) {
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
  }, timeoutMs);
  await flushPromises();
  while (!isDone() && !hasTimedOut) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
  clearTimeout(timer);
}

export function advanceTime(durationMs) {
  return runTimersUntil(() => false, durationMs);
}

/** Resolves like `promise`, running fake timers for as long as it needs them. */
export async function waitForResult(promise) {
  const timeoutMs = 10 * 60 * 1000;
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  await runTimersUntil(() => isSettled, timeoutMs);
  if (!isSettled) throw new Error(`A store action did not settle within ${timeoutMs} ms`);
  return promise;
}
