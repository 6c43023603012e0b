import { coalesceCalls } from '../concurrency';
import { catchErrorCode } from '../errors';
import { MIN_RETRY_DELAY_MS } from './retryDelay';
import { uploadQueue } from './uploadQueue';

/**
 * Runs one upload of the account's queue at a time, and schedules the retries.
 *
 * @param {object} options
 * @param {object} options.account From `openAccount`.
 * @param {() => boolean} options.canAutoUpload Whether an upload may start without being forced.
 * @param {(progress: { uploadedCount: number, totalCount: number }) => void} options.onProgress
 * @param {(result: { errorCode?: string }) => void} options.onFinish Called after each upload that
 *   sent a request or failed.
 */
export function createUploader({ account, canAutoUpload, onProgress, onFinish }) {
  const { queue, queueSchedule, signal } = account;
  const holds = new Set();
  let shouldClearBackoff = false;
  let retryTimer;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function scheduleRetry() {
    const delayMs = await queueSchedule.getNextUploadDelay().catch(() => MIN_RETRY_DELAY_MS);
    clearTimeout(retryTimer);
    if (delayMs !== null && !signal.aborted) retryTimer = setTimeout(uploadDueRows, delayMs);
  }

  const runUpload = coalesceCalls(async () => {
    let progress = null;

    async function updateProgress() {
      const { queuedCount } = await queue.getCounts();
      const totalCount = Math.max(progress?.totalCount ?? 0, queuedCount);
      progress = { uploadedCount: totalCount - queuedCount, totalCount };
      onProgress(progress);
    }

    async function listDueRows(limit) {
      while (holds.size > 0) await Promise.all(holds);
      const rows = await queueSchedule.listDueRows(limit);
      if (rows.length > 0) await updateProgress();
      return rows;
    }

    const result = await catchErrorCode(async () => {
      if (shouldClearBackoff) {
        shouldClearBackoff = false;
        await queueSchedule.clearBackoff();
      }
      return uploadQueue(account, listDueRows);
    });
    await scheduleRetry();
    if (progress || result.errorCode) onFinish(result);
    return result;
  });

  function uploadDueRows() {
    if (canAutoUpload()) runUpload();
  }

  return {
    uploadDueRows,

    /** Sends every row now, whatever its back-off. Resolves with `{ errorCode? }`. */
    forceUpload() {
      shouldClearBackoff = true;
      return runUpload();
    },

    /** Sends no further request until `promise` resolves. */
    async holdUploads(promise) {
      holds.add(promise);
      await promise;
      holds.delete(promise);
    },
  };
}
