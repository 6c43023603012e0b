import { ApiError } from './api/ApiError';

/** A failed read or write of SQLite or the secure store. */
export class StorageError extends Error {
  constructor(cause) {
    super(`Storage operation failed: ${cause.message}`);
    this.name = 'StorageError';
    this.code = 'storage_failed';
    this.cause = cause;
  }
}

export function throwStorageError(cause) {
  throw new StorageError(cause);
}

/**
 * Resolves with the object that `task` returns, `{}` if it returns nothing, or `{ errorCode }` if a
 * request or storage operation fails. Any other error is a defect and is rethrown.
 */
export async function catchErrorCode(task) {
  try {
    return (await task()) ?? {};
  } catch (error) {
    if (error instanceof ApiError || error instanceof StorageError) {
      return { errorCode: error.code };
    }
    throw error;
  }
}

/** Resolves with `{}` when `browserPromise` resolves, or with `{ errorCode }` when it rejects. */
export function catchBrowserError(browserPromise) {
  return browserPromise.then(
    () => ({}),
    () => ({ errorCode: 'browser_unavailable' }),
  );
}

/** Waits for every result, and resolves with the first that has an `errorCode`, or with `{}`. */
export async function combineResults(resultPromises) {
  const results = await Promise.all(resultPromises);
  return results.find((result) => result.errorCode) ?? {};
}
