import { coalesceCalls } from '../concurrency';
import { catchErrorCode } from '../errors';
import { getRetryDelay } from './retryDelay';

/**
 * Returns `runDownload`, which runs one `download` at a time and resolves with `{ errorCode? }`.
 * A failed download is retried on the queue's schedule, if `canAutoDownload()` holds at that time.
 */
export function createDownloader({ download, signal, canAutoDownload, onStart, onFinish }) {
  let failureCount = 0;
  let retryTimer;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function retryDownload() {
    if (canAutoDownload()) runDownload();
  }

  const runDownload = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    onStart();
    const result = await catchErrorCode(download);
    failureCount = result.errorCode ? failureCount + 1 : 0;
    if (result.errorCode && !signal.aborted) {
      retryTimer = setTimeout(retryDownload, getRetryDelay(failureCount));
    }
    onFinish(result);
    return result;
  });

  return runDownload;
}
