import { formatRecyclerCode, parseScannedCode, parseTypedCode } from './recyclerCode';

const RECYCLER_ID = 'ABCDEFGHIJKL';

test('the code carries the plain and the weighted check character', () => {
  expect(formatRecyclerCode(RECYCLER_ID)).toBe('rc1:ABCDEFGHIJKL:C4');
});

describe('parseScannedCode', () => {
  test.each(['rc1:ABCDEFGHIJKL:C4', ' rc1:ABCDEFGHIJKL:C4\n'])('accepts %j', (text) => {
    expect(parseScannedCode(text)).toBe(RECYCLER_ID);
  });

  test.each([
    ['other text', 'hello'],
    ['a wrong check character', 'rc1:ABCDEFGHIJKL:C5'],
    ['two transposed characters', 'rc1:BACDEFGHIJKL:C4'],
    ['lower case', 'rc1:abcdefghijkl:c4'],
    ['another version', 'rc2:ABCDEFGHIJKL:C4'],
    ['a missing prefix', 'ABCDEFGHIJKL:C4'],
    ['a code inside a URL', 'https://example.com/rc1:ABCDEFGHIJKL:C4'],
  ])('refuses %s', (_, text) => {
    expect(parseScannedCode(text)).toBeNull();
  });
});

describe('parseTypedCode', () => {
  test.each([
    'rc1:ABCDEFGHIJKL:C4',
    'RC1ABCDEFGHIJKLC4',
    'abcdefghijklc4',
    'abcd efgh ijkl c4',
    'ABCD-EFGH–IJKL-C4',
  ])('accepts %j', (text) => {
    expect(parseTypedCode(text)).toBe(RECYCLER_ID);
  });

  test.each(['', 'ABCDEFGHIJKL', 'ABCDEFGHIJKMC4', 'ABCDEFGH1JKLC4'])('refuses %j', (text) => {
    expect(parseTypedCode(text)).toBeNull();
  });
});
