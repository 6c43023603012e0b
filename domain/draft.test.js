import { evaluateDraft } from './draft';
import { DEFAULT_RATES, selectRatesAt } from './rates';

const createLine = (weightText, grade = 'A') => ({ wasteType: 'plastic', weightText, grade });
const evaluateLines = (...lines) => evaluateDraft(lines, selectRatesAt(DEFAULT_RATES, 0));

test('the total is the sum of the rounded lines', () => {
  expect(evaluateLines(createLine('2.5', 'B'), createLine('2.5', 'B')).totalPoints).toBe(38);
});

test('weights add up without floating-point error', () => {
  expect(evaluateLines(createLine('0.1'), createLine('0.2')).totalKg).toBe(0.3);
});

test('a line without a grade has no points', () => {
  expect(evaluateLines(createLine('2', null)).lines[0]).toMatchObject({
    weightKg: 2,
    points: null,
    isComplete: false,
  });
});

test.each([
  ['no_lines', []],
  ['incomplete_line', [createLine('2'), createLine('600')]],
  ['total_too_heavy', [createLine('500'), createLine('500'), createLine('0.01')]],
  [null, [createLine('500'), createLine('500')]],
])('the error code is %s', (errorCode, lines) => {
  expect(evaluateLines(...lines).errorCode).toBe(errorCode);
});

test.each([
  ['50', null],
  ['50.01', 'heavy'],
  ['0.04', 'zero_points'],
])('a line of %s kg has the review code %s', (weightText, reviewCode) => {
  expect(evaluateLines(createLine(weightText)).lines[0].reviewCode).toBe(reviewCode);
});
