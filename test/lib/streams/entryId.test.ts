import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  compareIds,
  getNextId,
  getPreviousId,
  parsePosition,
} from '../../../src/lib/streams/entryId';
import { parseMaxLength } from '../../../src/lib/streams/trim';

const MAX = '18446744073709551615';
const NOW = new Date(2027, 0, 10, 12, 0).getTime();

test.each([
  [' 1799582692302-1 ', '1799582692302-1'],
  ['1799582692302', '1799582692302'],
  ['15m', NOW - 900_000],
  ['1.5 H ago', NOW - 5_400_000],
  ['9:41', new Date(2027, 0, 10, 9, 41).getTime()],
  ['23:10:05', new Date(2027, 0, 9, 23, 10, 5).getTime()],
  ['2027-01-08', new Date(2027, 0, 8).getTime()],
  ['2027-01-08  09:41', new Date(2027, 0, 8, 9, 41).getTime()],
  ['2027-01-08T09:41:07.120Z', Date.UTC(2027, 0, 8, 9, 41, 7, 120)],
  ['2027-01-08T09:41+02:00', Date.UTC(2027, 0, 8, 7, 41)],
])('the position %j is the ID %s', (text, id) => {
  expect(parsePosition(text, NOW).id).toBe(String(id));
});

test.each(['', 'soon', '2027-02-31', '25:00', '99999d', `${MAX}0-0`, '-1'])(
  '%j is no position',
  (text) => {
    expect(() => parsePosition(text, NOW)).toThrow('neither an entry ID');
  },
);

test('IDs above 2^53 compare exactly', () => {
  const [first, second] = ['9007199254740992-0', '9007199254740993-0'];
  expect(compareIds(asBytes(first), asBytes(second))).toBeLessThan(0);
});

test('the neighbors of an ID carry between its parts', () => {
  expect(getNextId(asBytes(`5-${MAX}`))).toBe('6-0');
  expect(getPreviousId(asBytes('6'))).toBe(`5-${MAX}`);
});

test('a length can have separators of thousands', () => {
  expect(parseMaxLength(' 10,000 ')).toBe(10_000);
});

test.each(['1,5', '1.000', '-1', ''])('%j is no length', (text) => {
  expect(() => parseMaxLength(text)).toThrow('whole number');
});
