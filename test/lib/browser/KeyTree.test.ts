import {
  getTreePosition,
  KeyTree,
  MAX_TREE_DEPTH,
} from '../../../src/lib/browser/KeyTree';
import { asBytes } from '../../../src/lib/bytes/byteString';

function createTree(...names: string[]): KeyTree {
  const tree = new KeyTree();
  for (const name of names) tree.add(asBytes(name));
  return tree;
}

/** One line per visible row, indented by its depth. */
function formatRows(tree: KeyTree, choices: Record<string, boolean> = {}) {
  const entries = Object.entries(choices).map(
    ([prefix, isExpanded]) => [asBytes(prefix), isExpanded] as const,
  );
  return tree.listRows(new Map(entries)).map((row) => {
    const { depth, segment } = getTreePosition(row);
    const count = typeof row === 'string' ? '' : ` (${row.keyCount})`;
    return `${'  '.repeat(depth)}${segment}${count}`;
  });
}

test('groups come first, sorted and with their counts', () => {
  const tree = createTree('z', 'user:1', 'cart:a:1', 'user:2', 'a');

  expect(formatRows(tree)).toEqual(['cart: (1)', 'user: (2)', 'a', 'z']);
});

test('an expanded group shows its subgroups and keys', () => {
  const tree = createTree('user:1', 'user:1:cart', 'other');

  expect(formatRows(tree, { 'user:': true })).toEqual([
    'user: (2)',
    '  1: (1)',
    '  1',
    'other',
  ]);
});

test('a group that holds every key starts expanded', () => {
  expect(formatRows(createTree('a:1', 'a:2'))).toEqual([
    'a: (2)',
    '  1',
    '  2',
  ]);
});

test('a key that ends with the separator shows its whole name', () => {
  expect(formatRows(createTree('a:'))).toEqual(['a: (1)', '  a:']);
});

test('removing the last key of a group removes the group', () => {
  const tree = createTree('a:b:1', 'a:2', 'a:3');
  formatRows(tree);

  tree.remove(asBytes('a:b:1'));

  expect(formatRows(tree)).toEqual(['a: (2)', '  2', '  3']);
});

test('nesting stops at the depth limit', () => {
  expect(formatRows(createTree(':'.repeat(1000)))).toHaveLength(
    MAX_TREE_DEPTH + 1,
  );
});
