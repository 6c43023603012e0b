const POLL_INTERVAL_MS = 50;
const RELEASE_TIMEOUT_MS = 10_000;

/** Opens and aborts a write, which changes nothing and fails while a worker holds the file. */
async function isFileLocked(file) {
  try {
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return error.name === 'NoModificationAllowedError';
  }
}

async function hasLockedFile(directory) {
  const entries = await Array.fromAsync(directory.values());
  const results = await Promise.all(
    entries.map((entry) => (entry.kind === 'file' ? isFileLocked(entry) : hasLockedFile(entry))),
  );
  return results.includes(true);
}

/**
 * After a reload, the previous page's SQLite worker can still hold the database files, and
 * expo-sqlite does not recover from a failed open. The timeout covers a second tab that holds them.
 */
export async function waitForStorageRelease() {
  const rootDirectory = await navigator.storage.getDirectory();
  const deadline = performance.now() + RELEASE_TIMEOUT_MS;
  while ((await hasLockedFile(rootDirectory)) && performance.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
