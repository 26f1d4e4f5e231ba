import { asBytes, encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { formatReply } from '../../../src/lib/cli/formatReply';
import { highlightReply } from '../../../src/lib/cli/highlight';
import { splitReply } from '../../../src/lib/cli/replyBlocks';
import { runTask } from '../../../src/lib/task';

const elements = Array.from({ length: 100_000 }, (_, index) =>
  asBytes(`element:${index}`),
);

test('leaves readable UTF-8 readable and escapes other bytes', () => {
  const reply = asBytes(`${encodeUtf8('Grüße 🌍')}\xff`);

  expect(formatReply(reply, [], { maxLength: 100 }).text).toBe(
    '"Grüße 🌍\\xff"',
  );
});

test('formats only as many elements as fit in maxLength', () => {
  const filter = jest.fn((bytes) => bytes);

  const { isTruncated } = formatReply(elements, [], { maxLength: 200, filter });

  expect(isTruncated).toBe(true);
  expect(filter.mock.calls.length).toBeLessThan(20);
});

test('splits 100,000 elements into small blocks that together are the whole text', () => {
  const { blocks, lineCount } = runTask(splitReply(elements, []));

  expect(lineCount).toBe(100_000);
  expect(Math.max(...blocks.map((block) => block.length))).toBeLessThanOrEqual(
    2000,
  );
  expect(blocks.join('')).toBe(
    `${formatReply(elements, [], { maxLength: Infinity }).text}\n`,
  );
});

test('can pause at least once per 200 elements', () => {
  const pauseCount = [...splitReply(elements, [])].length;

  expect(pauseCount).toBeGreaterThan(elements.length / 200);
});

test('splits a long string between characters', () => {
  const text = 'a🌍é'.repeat(5000);

  const { blocks } = runTask(splitReply(encodeUtf8(text), []));

  expect(blocks.join('')).toBe(`"${text}"\n`);
  expect(blocks.filter((block) => /[\ud800-\udbff]$/.test(block))).toEqual([]);
});

test('highlights each type of reply', () => {
  const spans = highlightReply(
    '1) "a"\n2) (integer) 7\n3) (error) ERR x\n',
    false,
  );

  expect(spans.filter(({ kind }) => kind !== 'muted')).toEqual([
    { text: '"a"\n', kind: 'string' },
    { text: '7\n', kind: 'number' },
    { text: '(error) ERR x', kind: 'error' },
  ]);
});
