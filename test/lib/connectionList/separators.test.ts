import { parseSeparators } from '../../../src/lib/connectionList/separators';

test.each([
  [' :  :: . ', [':', '::', '.']],
  ['\\ -> \\', ['\\', '->']],
  ['\\x20-\\x20', [' - ']],
  ['', []],
])('reads %j as %j', (text, expected) => {
  expect(parseSeparators(text)).toEqual(expected);
});
