import * as fc from 'fast-check';
import {
  asBytes,
  type ByteString,
  encodeUtf8,
} from '../../../src/lib/bytes/byteString';
import { unescapeText } from '../../../src/lib/bytes/escapedText';
import {
  fitBytesPerLine,
  listHexBlocks,
  listHexLines,
} from '../../../src/lib/viewer/hexDump';
import {
  listTextLines,
  splitTextBlocks,
  type TextSyntax,
} from '../../../src/lib/viewer/textBlocks';
import { runTask } from '../../../src/lib/task';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

function listLines(bytes: ByteString, syntax: TextSyntax) {
  const { blocks } = runTask(splitTextBlocks(bytes, syntax));
  return blocks.flatMap((block) => listTextLines(bytes, block));
}

function joinLines(bytes: ByteString, syntax: TextSyntax): string {
  return listLines(bytes, syntax)
    .map(
      ({ number, spans }) =>
        (number ? '\n' : '') + spans.map((span) => span.text).join(''),
    )
    .join('')
    .slice(1);
}

function repeatFragments(...fragments: string[]) {
  return fc
    .array(
      fc.tuple(
        fc.constantFrom(...fragments),
        fc.constantFrom(1, 2, 17, 384, 1024),
      ),
    )
    .map((runs) =>
      runs.map(([fragment, count]) => fragment.repeat(count)).join(''),
    );
}

it.each(['plain', 'json'] as const)(
  'shows all of any text as %s',
  async (syntax) => {
    await fc.assert(
      fc.property(
        repeatFragments('a', 'é', '😀', '\n', '"', '\\', '1', ':'),
        (text) => {
          expect(joinLines(encodeUtf8(text), syntax)).toBe(text);
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);

it('shows all of any bytes in escaped form', async () => {
  await fc.assert(
    fc.property(
      repeatFragments('a', '\x80', '\xc3\xa9', '\n', '\r', '\\'),
      (bytes) => {
        expect(unescapeText(joinLines(asBytes(bytes), 'escaped'))).toBe(bytes);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('numbers a long line once', () => {
  const lines = listLines(asBytes(`${'x'.repeat(2500)}\ny`), 'plain');

  expect(lines.map((line) => line.number)).toEqual([
    1,
    undefined,
    undefined,
    2,
  ]);
});

it('highlights a string that spans many blocks as a string throughout', () => {
  const string = JSON.stringify('1, "true"\n'.repeat(1000));

  const spans = listLines(asBytes(`[${string}]`), 'json').flatMap(
    (line) => line.spans,
  );

  const stringSpans = spans.filter((span) => span.role === 'string');
  expect(stringSpans.map((span) => span.text).join('')).toBe(string);
});

it('dumps offsets, hex digits and printable characters', () => {
  const bytes = asBytes('ab\x00\xffc');
  const [block] = listHexBlocks(bytes.length, 4);

  expect(listHexLines(bytes, block)).toEqual([
    { offset: '0000', hex: '61 62 00 ff', ascii: 'ab··' },
    { offset: '0004', hex: '63         ', ascii: 'c' },
  ]);
});

test.each([
  { byteCount: 100, columnCount: 39, expectedCount: 8 },
  { byteCount: 100, columnCount: 38, expectedCount: 6 },
  { byteCount: 1_000_000, columnCount: 39, expectedCount: 6 },
  { byteCount: 100, columnCount: 200, expectedCount: 16 },
  { byteCount: 100, columnCount: 10, expectedCount: 4 },
])(
  'a hex dump of $byteCount bytes has $expectedCount per line in $columnCount columns',
  ({ byteCount, columnCount, expectedCount }) => {
    expect(fitBytesPerLine(byteCount, columnCount)).toBe(expectedCount);
  },
);
