import { KeyTree } from '../../../src/lib/browser/KeyTree';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { runTask } from '../../../src/lib/task';

/** One line per visible row, indented by its depth. */
function formatRows(
  names: string[],
  { choices = {}, separators = [':', '::'], rowLimit = 100 } = {},
) {
  const tree = new KeyTree(names.map(asBytes), separators.map(asBytes));
  const rows = runTask(
    tree.listRows(new Map(Object.entries(choices)), rowLimit),
  );
  return rows.map(({ name, depth, offset, group }) => {
    const count = group ? ` (${group.keyCount})` : '';
    return `${'  '.repeat(depth)}${name.slice(offset)}${count}`;
  });
}

test('groups come first, sorted and with their counts', () => {
  expect(
    formatRows(['z', 'user:1', 'cart:1', 'cart:2', 'user:2', 'a']),
  ).toEqual(['cart: (2)', 'user: (2)', 'a', 'z']);
});

test('an expanded group shows its subgroups and keys', () => {
  const names = ['user:1', 'user:1:cart', 'user:1:tags', 'other'];

  expect(formatRows(names, { choices: { 'user:': true } })).toEqual([
    'user: (3)',
    '  1: (2)',
    '  1',
    'other',
  ]);
});

test('a group that holds every key starts expanded, with numbers in order', () => {
  expect(formatRows(['a:10', 'a:2'])).toEqual(['a: (2)', '  2', '  10']);
});

test('a chain of single children is one row, with no empty level', () => {
  expect(formatRows(['Shop::Cart::1', 'Shop::Cart::2'])).toEqual([
    'Shop::Cart:: (2)',
    '  1',
    '  2',
  ]);
});

test('a chain that ends in one key is the row of that key', () => {
  expect(formatRows(['a:b:c', 'z'])).toEqual(['a:b:c', 'z']);
});

test('the separators of the connection form the groups', () => {
  expect(
    formatRows(['app.eu.a', 'app.eu.b', 'x:1', 'x:2'], { separators: ['.'] }),
  ).toEqual(['app.eu. (2)', 'x:1', 'x:2']);
});

test('without separators there is no group', () => {
  expect(formatRows(['a:1', 'a:2'], { separators: [] })).toEqual([
    'a:1',
    'a:2',
  ]);
});

test('a key that ends with the separator shows its whole name', () => {
  expect(formatRows(['a:', 'a:1'])).toEqual(['a: (2)', '  a:', '  1']);
});

test('the rows end at the row limit', () => {
  expect(formatRows(['a:1', 'a:2', 'a:3'], { rowLimit: 2 })).toHaveLength(2);
});
