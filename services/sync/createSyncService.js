import { catchErrorCode, combineResults } from '../errors';
import { createDownloader } from './createDownloader';
import { createUploader } from './createUploader';

/**
 * Synchronizes one account with the server. Uploads and downloads run independently, so a long
 * history download never delays a new collection.
 *
 * @param {object} options
 * @param {object} options.account From `openAccount`.
 * @param {() => boolean} options.canRecord While false, the queue and the history download pause.
 * @param {() => Promise<{ errorCode?: string }>} options.refreshProfileAndRates
 * @param {(status: object) => void} options.onStatusChange Receives `{ isSyncing, progress,
 *   lastSyncedAt, errorCode }`, until the account closes.
 */
export function createSyncService({
  services: { clock, connectivity },
  account,
  canRecord,
  refreshProfileAndRates,
  onStatusChange,
}) {
  const { signal } = account;
  const upload = { progress: null, errorCode: null };
  const download = { isRunning: false, errorCode: null };
  let { lastSyncedAt } = account.initialState;

  const isSyncing = () => upload.progress !== null || download.isRunning;
  const getErrorCode = () => upload.errorCode ?? download.errorCode;

  function publishStatus() {
    if (signal.aborted) return;
    onStatusChange({
      isSyncing: isSyncing(),
      progress: upload.progress?.totalCount > 1 ? upload.progress : null,
      lastSyncedAt,
      errorCode: getErrorCode(),
    });
  }

  function finishRun() {
    if (!isSyncing() && !getErrorCode()) {
      lastSyncedAt = clock.getTime();
      catchErrorCode(() => account.settings.setValue('lastSyncedAt', lastSyncedAt));
    }
    publishStatus();
  }

  const uploader = createUploader({
    account,
    canAutoUpload: () => connectivity.isActive() && canRecord(),
    onProgress(progress) {
      upload.progress = progress;
      publishStatus();
    },
    onFinish({ errorCode = null }) {
      Object.assign(upload, { progress: null, errorCode });
      finishRun();
    },
  });

  const runDownload = createDownloader({
    signal,
    canAutoDownload: connectivity.isActive,
    async download() {
      const result = await refreshProfileAndRates();
      if (result.errorCode) return result;
      await account.refreshTokenIfDue();
      if (canRecord()) await account.historyDownload.downloadUpdates();
      return {};
    },
    onStart() {
      download.isRunning = true;
      publishStatus();
    },
    onFinish({ errorCode = null }) {
      Object.assign(download, { isRunning: false, errorCode });
      finishRun();
    },
  });

  async function forceUpload() {
    return canRecord() ? uploader.forceUpload() : {};
  }

  return {
    uploadDueRows: uploader.uploadDueRows,
    holdUploads: uploader.holdUploads,
    forceUpload,

    /** Uploads and downloads now, whatever the back-off and the reported network state. */
    async syncAll() {
      const downloadPromise = runDownload();
      // The downloaded profile may show that the agent has been approved or reinstated.
      if (!canRecord()) await downloadPromise;
      return combineResults([forceUpload(), downloadPromise]);
    },
  };
}
