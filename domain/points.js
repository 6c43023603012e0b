import { toHundredths } from './decimal';

// The product of three values in hundredths is in millionths.
const MILLIONTHS_PER_POINT = 1_000_000;

/** Returns weightKg × pointsPerKg × the grade's multiplier, rounded half up in exact decimal. */
export function calculateLinePoints({ weightKg, grade }, pointRate) {
  const millionths =
    toHundredths(weightKg) *
    toHundredths(pointRate.pointsPerKg) *
    toHundredths(pointRate.gradeMultipliers[grade]);
  return Math.floor((millionths + MILLIONTHS_PER_POINT / 2) / MILLIONTHS_PER_POINT);
}
