import { observable } from '@legendapp/state';

import { WASTE_TYPES } from '../domain/limits';
import {
  calculateChangePercent,
  getComparisonRange,
  getDayRange,
  getStatsWeekRanges,
  getWeekStart,
} from '../domain/periods';
import { coalesceCalls } from '../services/concurrency';
import { catchErrorCode } from '../services/errors';
import { updateState } from './updateState';
import { watchCollections } from './watchCollections';

const ZERO_TOTALS = { collectionCount: 0, totalKg: 0, totalPoints: 0 };

function createInitialState(now) {
  return {
    status: 'loading',
    today: ZERO_TOTALS,
    week: ZERO_TOTALS,
    weekStart: getWeekStart(now),
    kgByWasteType: Object.fromEntries(WASTE_TYPES.map((wasteType) => [wasteType, 0])),
    weeks: getStatsWeekRanges(now).map(({ from }) => ({ weekStart: from, totalKg: 0 })),
    comparison: { currentKg: 0, previousKg: 0, changePercent: null },
  };
}

async function readToday(collections, now) {
  const [today] = await collections.getTotals([getDayRange(now, now)]);
  return { today };
}

async function readStats(collections, now) {
  const weekRanges = getStatsWeekRanges(now);
  const currentWeekRange = weekRanges[weekRanges.length - 1];
  const [[today, previousPeriod, ...weekTotals], kgByWasteType] = await Promise.all([
    collections.getTotals([getDayRange(now, now), getComparisonRange(now), ...weekRanges]),
    collections.getKgByWasteType(currentWeekRange),
  ]);
  const week = weekTotals[weekTotals.length - 1];
  return {
    status: 'ready',
    today,
    week,
    weekStart: currentWeekRange.from,
    kgByWasteType,
    weeks: weekRanges.map(({ from }, index) => ({
      weekStart: from,
      totalKg: weekTotals[index].totalKg,
    })),
    comparison: {
      currentKg: week.totalKg,
      previousKg: previousPeriod.totalKg,
      changePercent: calculateChangePercent(week.totalKg, previousPeriod.totalKg),
    },
  };
}

export function createStatsStore({ services, activeAccount }) {
  const { clock } = services;
  const state$ = observable(createInitialState(clock.getTime()));

  /** Returns a function that applies the result of `readChanges`, or `failureChanges`. */
  function createLoader(readChanges, failureChanges) {
    return coalesceCalls(async () => {
      const account = activeAccount.get();
      if (!account) return;
      const result = await catchErrorCode(() => readChanges(account.collections, clock.getTime()));
      if (!account.signal.aborted) updateState(state$, result.errorCode ? failureChanges : result);
    });
  }

  const reload = createLoader(readStats, { status: 'failed' });
  const reloadToday = createLoader(readToday, {});

  activeAccount.onChange(() => state$.set(createInitialState(clock.getTime())));

  return {
    state$,
    reload,
    subscribe: () => watchCollections({ services, activeAccount }, reload),
    subscribeToday: () => watchCollections({ services, activeAccount }, reloadToday),
  };
}
