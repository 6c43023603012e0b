import { WASTE_TYPES } from './limits';

const DEFAULT_POINTS_PER_KG = { plastic: 10, paper: 5, metal: 15, glass: 4 };

/** The rates that apply until the first download succeeds. */
export const DEFAULT_RATES = WASTE_TYPES.map((wasteType) => ({
  wasteType,
  pointsPerKg: DEFAULT_POINTS_PER_KG[wasteType],
  gradeMultipliers: { A: 1, B: 0.75, C: 0.5 },
  effectiveFrom: new Date(0).toISOString(),
}));

/** Returns the rate in force at `time` for each waste type, as `{ plastic: PointRate, ... }`. */
export function selectRatesAt(rates, time) {
  const effectiveRates = rates
    .filter((rate) => Date.parse(rate.effectiveFrom) <= time)
    .sort((first, second) => Date.parse(first.effectiveFrom) - Date.parse(second.effectiveFrom));
  // The last entry of each waste type wins.
  return Object.fromEntries(
    [...DEFAULT_RATES, ...effectiveRates].map((rate) => [rate.wasteType, rate]),
  );
}
