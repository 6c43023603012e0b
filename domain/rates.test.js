import { DEFAULT_RATES, selectRatesAt } from './rates';

const createPlasticRate = (pointsPerKg, effectiveFrom) => ({
  ...DEFAULT_RATES[0],
  pointsPerKg,
  effectiveFrom,
});
const RATES = [
  createPlasticRate(14, '2027-02-01T00:00:00Z'),
  createPlasticRate(12, '2027-01-01T00:00:00Z'),
];

test.each([
  ['2026-12-31T23:59:59Z', 10],
  ['2027-01-31T23:59:59Z', 12],
  ['2027-02-01T00:00:00Z', 14],
])('at %s the rate in force is %i per kg', (time, pointsPerKg) => {
  expect(selectRatesAt(RATES, Date.parse(time)).plastic.pointsPerKg).toBe(pointsPerKg);
});
