import { parseWeight } from './weight';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['65,5', 65.5],
  ['٢٫٥', 2.5],
  ['۱۲٫۷۵', 12.75],
  ['२.५', 2.5],
  ['１２', 12],
  [' 2.5 ', 2.5],
  ['.5', 0.5],
  ['2.', 2],
  ['007', 7],
  ['0.01', 0.01],
  ['500', 500],
])('%j is %d kg', (text, weightKg) => {
  expect(parseWeight(text)).toEqual({ weightKg });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['.', 'not_a_number'],
  ['1e2', 'not_a_number'],
  ['-2', 'not_a_number'],
  ['2 5', 'not_a_number'],
  ['2kg', 'not_a_number'],
  ['١٬٠٠٠', 'not_a_number'],
  ['1.2.3', 'multiple_separators'],
  ['1,000.5', 'multiple_separators'],
  ['1,000', 'too_many_decimals'],
  ['0', 'too_light'],
  ['0.00', 'too_light'],
  ['500.01', 'too_heavy'],
  ['600', 'too_heavy'],
])('%j is refused as %s', (text, errorCode) => {
  expect(parseWeight(text)).toEqual({ errorCode });
});
