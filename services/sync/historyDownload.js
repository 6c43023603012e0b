import { NO_FILTER } from '../../domain/history';
import { getStatsWeekRanges } from '../../domain/periods';
import { parseApiCollection, toIsoString } from '../api/collectionMapping';
import { coalesceCalls } from '../concurrency';

const PAGE_SIZE = 200;
/** Covers server transactions that committed later than the `updatedAt` they wrote. */
const CHANGE_OVERLAP_MS = 5 * 60 * 1000;

// The open ends of a range. JSON cannot store Infinity.
const MIN_TIME = Number.MIN_SAFE_INTEGER;
const MAX_TIME = Number.MAX_SAFE_INTEGER;

const toQueryTime = (time) => (time === MIN_TIME || time === MAX_TIME ? null : toIsoString(time));

/**
 * Copies the agent's collections from the server to the phone. The stored coverage says what is
 * there already: every collection captured from `completeFrom` on, as it was at `downloadedAt`.
 */
export async function openHistoryDownload({ api, collections, settings, clock }) {
  let coverage = (await settings.getValue('historyCoverage')) ?? {
    completeFrom: MAX_TIME,
    downloadedAt: null,
  };

  function updateCoverage(changes) {
    coverage = { ...coverage, ...changes };
    return settings.setValue('historyCoverage', coverage);
  }

  async function downloadPage(query) {
    const page = await api.collections.listCollections({ ...query, limit: PAGE_SIZE });
    const serverTime = clock.getLastServerTime();
    const items = page.items.map(parseApiCollection);
    await collections.saveServerCollections(items);
    return { items, nextCursor: page.nextCursor, serverTime };
  }

  async function downloadChanges() {
    const updatedAfter = toIsoString(coverage.downloadedAt - CHANGE_OVERLAP_MS);
    const firstPage = await downloadPage({ updatedAfter });
    let { nextCursor } = firstPage;
    while (nextCursor) ({ nextCursor } = await downloadPage({ updatedAfter, cursor: nextCursor }));
    await updateCoverage({ downloadedAt: firstPage.serverTime });
  }

  /** Pages backwards through the collections that match `filter` and are not covered yet. */
  function createPager(filter) {
    const from = filter.from ?? MIN_TIME;
    const to = filter.to ?? MAX_TIME;
    let filterCompleteFrom = to;
    let cursorQuery = null;

    const getCompleteFrom = () => Math.min(filterCompleteFrom, coverage.completeFrom);

    /** Whether every match captured from `time` on is on the phone; null means every match. */
    const isCompleteFrom = (time) => getCompleteFrom() <= Math.max(time ?? MIN_TIME, from);

    function getNextQuery() {
      // Another pager may have extended the coverage past this pager's cursor.
      if (cursorQuery && filterCompleteFrom <= coverage.completeFrom) return cursorQuery;
      return {
        from: toQueryTime(from),
        to: toQueryTime(getCompleteFrom()),
        type: filter.wasteType,
      };
    }

    return {
      isCompleteFrom,

      downloadNextPage: coalesceCalls(async () => {
        if (isCompleteFrom(null)) return;
        const query = getNextQuery();
        const { items, nextCursor, serverTime } = await downloadPage(query);
        cursorQuery = { ...query, cursor: nextCursor };
        // The next page can hold more collections from the millisecond of the last item.
        filterCompleteFrom = nextCursor ? items[items.length - 1].capturedAt + 1 : from;

        const extendsCoverage = !filter.wasteType && to >= coverage.completeFrom;
        await updateCoverage({
          completeFrom: extendsCoverage ? getCompleteFrom() : coverage.completeFrom,
          downloadedAt: coverage.downloadedAt ?? serverTime,
        });
      }),
    };
  }

  return {
    createPager,

    /** Downloads what changed since the last call, then whatever is missing of the last 8 weeks. */
    async downloadUpdates() {
      if (coverage.downloadedAt !== null) await downloadChanges();
      const [oldestWeek] = getStatsWeekRanges(clock.getTime());
      const pager = createPager(NO_FILTER);
      while (!pager.isCompleteFrom(oldestWeek.from)) await pager.downloadNextPage();
    },
  };
}
