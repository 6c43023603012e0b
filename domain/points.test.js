import pointVectors from '../server/tests/point_vectors.json';
import { calculateLinePoints } from './points';

test.each(pointVectors)(
  '$weightKg kg at $pointsPerKg per kg and multiplier $multiplier is $expectedPoints points',
  ({ weightKg, pointsPerKg, multiplier, expectedPoints }) => {
    const pointRate = { pointsPerKg, gradeMultipliers: { B: multiplier } };

    expect(calculateLinePoints({ weightKg, grade: 'B' }, pointRate)).toBe(expectedPoints);
  },
);
