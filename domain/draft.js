import { sumDecimals } from './decimal';
import { MAX_TOTAL_WEIGHT_KG, REVIEW_WEIGHT_KG } from './limits';
import { calculateLinePoints } from './points';
import { parseWeight } from './weight';

function getReviewCode(weightKg, points) {
  if (weightKg > REVIEW_WEIGHT_KG) return 'heavy';
  return points === 0 ? 'zero_points' : null;
}

function evaluateLine(line, currentRates) {
  const { weightKg = null, errorCode = null } = parseWeight(line.weightText);
  const isComplete = weightKg !== null && line.grade !== null;
  const points = isComplete
    ? calculateLinePoints({ weightKg, grade: line.grade }, currentRates[line.wasteType])
    : null;
  return {
    ...line,
    weightKg,
    points,
    weightErrorCode: errorCode,
    isComplete,
    reviewCode: getReviewCode(weightKg, points),
  };
}

function getDraftErrorCode(lines, totalKg) {
  if (lines.length === 0) return 'no_lines';
  if (totalKg > MAX_TOTAL_WEIGHT_KG) return 'total_too_heavy';
  return lines.every((line) => line.isComplete) ? null : 'incomplete_line';
}

/**
 * Parses and prices the lines of a draft. The draft can be recorded when `errorCode` is null.
 *
 * @param {{ wasteType: string, weightText: string, grade: string | null }[]} draftLines
 * @param {object} currentRates One PointRate per waste type, from `selectRatesAt`.
 */
export function evaluateDraft(draftLines, currentRates) {
  const lines = draftLines.map((line) => evaluateLine(line, currentRates));
  const totalKg = sumDecimals(lines.map((line) => line.weightKg ?? 0));
  const totalPoints = lines.reduce((sum, line) => sum + (line.points ?? 0), 0);
  return { lines, totalKg, totalPoints, errorCode: getDraftErrorCode(lines, totalKg) };
}
