/** Returns `enqueueTask`, which starts each task after the previous one has settled. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

/**
 * Wraps `task` so that runs never overlap and all calls made during a run share one further run.
 * A caller therefore always gets the result of a run that started after its call.
 */
export function coalesceCalls(task) {
  const enqueueTask = createSerialQueue();
  let nextRun = null;
  return () => {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

/** Settles like `promise`, or resolves with null after `timeoutMs`. */
export function withTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
