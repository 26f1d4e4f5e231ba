import { parseWholeKey } from '../../../src/lib/transfer/read/wholeKeys';

const STRING_KEY = { key: 'k', type: 'string', byteCount: 56 };

test('an empty string is read as empty', () => {
  expect(parseWholeKey(STRING_KEY, ['', -1, 0]).rows).toEqual([['']]);
});

test('a string that was created again just after its read is not taken as empty', () => {
  expect(parseWholeKey(STRING_KEY, ['', -1, 5])).toBeUndefined();
});
