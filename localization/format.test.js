import { formatDay, formatError, formatMaskedRecycler, formatStatusReason } from './format';
import { i18next } from './translator';

const NOW = new Date(2027, 0, 13, 0, 1);

afterEach(() => i18next.changeLanguage('en'));

test.each([
  ['Today', new Date(2027, 0, 13, 23, 59)],
  ['Yesterday', new Date(2027, 0, 12, 23, 59)],
  ['Monday 11 Jan', new Date(2027, 0, 11)],
  ['31 Dec 2026', new Date(2026, 11, 31)],
])('formatDay returns "%s"', (expectedText, time) => {
  expect(formatDay(time, NOW)).toBe(expectedText);
});

test('an Arabic date has Western digits', async () => {
  await i18next.changeLanguage('ar');

  expect(formatDay(new Date(2026, 11, 31), NOW)).toBe('31 ديسمبر 2026');
});

test('a recycler without an initial is masked to the ID suffix', () => {
  expect(formatMaskedRecycler({ recyclerId: 'ABCDEFGHIJKL', recyclerInitial: null })).toBe(
    '••••\u00A0IJKL',
  );
});

test('a masked recycler is a left-to-right isolate in Arabic', async () => {
  await i18next.changeLanguage('ar');

  expect(formatMaskedRecycler({ recyclerId: 'ABCDEFGHIJKL', recyclerInitial: 'M' })).toBe(
    '\u2066M. ••••\u00A0IJKL\u2069',
  );
});

test('an unknown error code has a general message', () => {
  expect(formatError('added_in_a_later_release')).toBe('Something went wrong. Try again.');
});

test('an unknown rejection code has a general reason', () => {
  expect(formatStatusReason({ status: 'rejected', rejectCode: 'added_in_a_later_release' })).toBe(
    'Refused by the network',
  );
});
