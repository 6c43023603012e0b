import { createHistoryItems, groupByDay } from '../domain/history';
import { getDayStart } from '../domain/periods';
import { coalesceCalls, createSerialQueue } from '../services/concurrency';
import { catchErrorCode } from '../services/errors';

const PAGE_SIZE = 50;
const EXPORT_PAGE_SIZE = 1000;

/**
 * The History list of one account under one filter. It shows what SQLite has at once, then
 * downloads any older collections that the shown days lack.
 *
 * @param {object} options
 * @param {(changes: object) => void} options.onChange Receives changes to the history state.
 */
export function createHistoryList({ account, filter, onChange }) {
  const pager = account.historyDownload.createPager(filter);
  const enqueueRead = createSerialQueue();
  let collections = [];
  let rowLimit = PAGE_SIZE;
  let downloadErrorCode = null;
  let isClosed = false;

  const listCollections = (after, limit) =>
    account.collections.listCollections({ filter, after, limit });

  const hasLastLocalRow = () => collections.length < rowLimit;

  function needsDownload() {
    const oldestDayStart = hasLastLocalRow()
      ? null
      : getDayStart(collections[collections.length - 1].capturedAt);
    return !isClosed && !pager.isCompleteFrom(oldestDayStart);
  }

  function publishState(changes) {
    if (isClosed) return;
    const isDownloading = needsDownload() && !downloadErrorCode;
    // An empty list means "no collections" only once the server has confirmed it.
    const status = collections.length === 0 && isDownloading ? 'loading' : 'ready';
    onChange({ status, isLoadingMore: isDownloading, downloadErrorCode, ...changes });
  }

  /** Shows the collections that `readCollections` resolves with. */
  function showCollections(readCollections) {
    return enqueueRead(async () => {
      const result = await catchErrorCode(async () => {
        collections = await readCollections();
        const days = groupByDay(collections);
        const dayRanges = days.map(({ from, to }) => ({ from, to }));
        const dayTotals = await account.collections.getTotals(dayRanges, filter.wasteType);
        if (!needsDownload()) downloadErrorCode = null;
        publishState({
          items: createHistoryItems(days, dayTotals),
          listedWasteType: filter.wasteType,
        });
      });
      if (result.errorCode) publishState({ status: 'failed', isLoadingMore: false });
      return result;
    });
  }

  const rereadCollections = coalesceCalls(() =>
    showCollections(() => listCollections(null, rowLimit)),
  );

  async function readNextPage() {
    if (hasLastLocalRow()) return collections;
    const page = await listCollections(collections[collections.length - 1], PAGE_SIZE);
    rowLimit += PAGE_SIZE;
    return [...collections, ...page];
  }

  const downloadMissingPages = coalesceCalls(async () => {
    while (needsDownload() && !downloadErrorCode) {
      ({ errorCode: downloadErrorCode = null } = await catchErrorCode(pager.downloadNextPage));
      if ((await rereadCollections()).errorCode) return;
    }
  });

  async function completeRead(readPromise) {
    if (!(await readPromise).errorCode) await downloadMissingPages();
  }

  async function listAllCollections() {
    const allCollections = [];
    let page;
    do {
      page = await listCollections(allCollections[allCollections.length - 1], EXPORT_PAGE_SIZE);
      allCollections.push(...page);
    } while (page.length === EXPORT_PAGE_SIZE);
    return allCollections;
  }

  return {
    /** Reads the loaded rows again, and retries a failed download. */
    reload() {
      downloadErrorCode = null;
      return completeRead(rereadCollections());
    },

    loadMore: coalesceCalls(() => completeRead(showCollections(readNextPage))),

    async getExportCollections() {
      const { errorCode } = await catchErrorCode(async () => {
        while (!pager.isCompleteFrom(null)) await pager.downloadNextPage();
      });
      return catchErrorCode(async () => ({
        collections: await listAllCollections(),
        ...(errorCode && { isPartial: true }),
      }));
    },

    close() {
      isClosed = true;
    },
  };
}
