import {
  canVoid,
  getIdSuffix,
  getInitial,
  getMainWasteType,
  getReference,
  parseVoidReason,
} from './collection';

test.each([
  ['synced', 999, true],
  ['queued', 999, true],
  ['synced', 1000, false],
  ['voided', 0, false],
  ['rejected', 0, false],
])('canVoid of a %s collection voidable until 1000, at %i, is %s', (status, now, expected) => {
  expect(canVoid({ status, voidableUntil: 1000 }, now)).toBe(expected);
});

test('the reference is the start of the UUID in two groups', () => {
  expect(getReference('9f3a21c7-0000-4000-8000-000000000000')).toBe('9F3A-21C7');
});

test('the ID suffix is the last 4 characters', () => {
  expect(getIdSuffix('ABCDEFGHIJKL')).toBe('IJKL');
});

test.each([
  [' amara', 'A'],
  ['منى', 'م'],
  ['𠮷田', '𠮷'],
  ['', null],
  [null, null],
])('the initial of %j is %j', (name, initial) => {
  expect(getInitial(name)).toBe(initial);
});

test('the main waste type is the heaviest over all its lines', () => {
  const lines = [
    { wasteType: 'metal', weightKg: 3 },
    { wasteType: 'paper', weightKg: 2 },
    { wasteType: 'paper', weightKg: 2 },
  ];

  expect(getMainWasteType({ lines })).toBe('paper');
});

test.each([
  ['is trimmed', ' Wrong weight ', 'Wrong weight'],
  ['must not be blank', '  ', null],
  ['must not exceed 200 characters', 'x'.repeat(201), null],
  ['counts an emoji as one character', '😀'.repeat(200), '😀'.repeat(200)],
  ['has no unpaired surrogate', 'cut \uD83D', 'cut \uFFFD'],
])('a void reason %s', (_, text, expected) => {
  expect(parseVoidReason(text)).toBe(expected);
});
