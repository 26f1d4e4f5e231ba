import * as fc from 'fast-check';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { AppError } from '../../../src/lib/errors';
import { ServerError, StatusReply } from '../../../src/lib/resp/reply';
import {
  MAX_LINE_BYTES,
  MAX_REPLY_BYTES,
  MAX_REPLY_DEPTH,
  RespDecoder,
} from '../../../src/lib/resp/RespDecoder';

const FUZZ_OPTIONS = { seed: 20270110, numRuns: 2000 };

function decodeChunks(chunks) {
  const replies = [];
  const decoder = new RespDecoder((reply) => replies.push(reply));
  for (const chunk of chunks) decoder.push(asBytes(chunk));
  return replies;
}

function splitIntoChunks(input, chunkSize) {
  return input.match(new RegExp(`[^]{1,${chunkSize}}`, 'g')) ?? [];
}

function getErrorCode(chunks) {
  try {
    decodeChunks(chunks);
  } catch (error) {
    return error.code;
  }
}

describe.each([
  ['whole', (input) => [input]],
  ['byte by byte', (input) => [...input]],
])('input that arrives %s', (_name, split) => {
  test.each([
    ['+OK\r\n', new StatusReply('OK')],
    ['-ERR no\r\n', new ServerError('ERR no')],
    [':-42\r\n', -42],
    [':9007199254740993\r\n', 9007199254740993n],
    ['$0\r\n\r\n', ''],
    ['$5\r\n\r\n\x00\xff$\r\n', '\r\n\x00\xff$'],
    ['$-1\r\n', null],
    ['*-1\r\n', null],
    ['*0\r\n', []],
    ['*3\r\n*1\r\n:1\r\n*0\r\n$-1\r\n', [[1], [], null]],
  ])('decodes %j', (input, expected) => {
    expect(decodeChunks(split(input))).toEqual([expected]);
  });

  test.each([
    ':\r\n',
    ':1.5\r\n',
    '$-2\r\n',
    '$ 1\r\na\r\n',
    '$1\r\nab\r\n',
    '%1\r\n',
  ])('rejects %j', (input) => {
    expect(getErrorCode(split(input))).toBe('connection.notResp');
  });
});

test.each([
  ['a bulk string', `$${MAX_REPLY_BYTES + 1}\r\n`, 'connection.replyTooLarge'],
  ['an array', '*99999999999\r\n', 'connection.replyTooLarge'],
  ['nesting', '*1\r\n'.repeat(MAX_REPLY_DEPTH + 1), 'connection.replyTooDeep'],
  ['a line', `+${'x'.repeat(MAX_LINE_BYTES + 2)}`, 'connection.notResp'],
])('refuses %s past its limit at once', (_name, input, expectedCode) => {
  expect(getErrorCode([input])).toBe(expectedCode);
});

describe('the reply size limit', () => {
  const element = `$${2 ** 20}\r\n${'x'.repeat(2 ** 20)}\r\n`;
  const elements = Array(MAX_REPLY_BYTES / 2 ** 20 + 1).fill(element);

  test('covers the elements of an array together', () => {
    expect(getErrorCode(['*1000\r\n', ...elements])).toBe(
      'connection.replyTooLarge',
    );
  });

  test('applies to each reply separately', () => {
    expect(decodeChunks(elements)).toHaveLength(elements.length);
  });
});

test('decodes any reply the same, whatever the chunking', async () => {
  const { reply } = fc.letrec((tie) => ({
    reply: fc.oneof(
      { maxDepth: 3 },
      fc.uint8Array().map((array) => String.fromCharCode(...array)),
      fc.integer(),
      fc.constant(null),
      fc.array(tie('reply'), { maxLength: 5 }),
    ),
  }));
  const encodeReply = (value) => {
    if (value === null) return '$-1\r\n';
    if (typeof value === 'number') return `:${value}\r\n`;
    if (typeof value === 'string') return `$${value.length}\r\n${value}\r\n`;
    return `*${value.length}\r\n${value.map(encodeReply).join('')}`;
  };

  await fc.assert(
    fc.property(
      fc.array(reply),
      fc.integer({ min: 1, max: 40 }),
      (replies, size) => {
        const input = replies.map(encodeReply).join('');
        expect(decodeChunks(splitIntoChunks(input, size))).toEqual(replies);
      },
    ),
    FUZZ_OPTIONS,
  );
});

test('any input gives replies or an AppError, whatever the chunking', async () => {
  const token = fc.constantFrom(...'*$:+-012x\r\n\xff', '\r\n', '-1', '*2\r\n');
  const decodeOutcome = (chunks) => {
    try {
      return decodeChunks(chunks);
    } catch (error) {
      expect(error).toBeInstanceOf(AppError);
      return 'rejected';
    }
  };

  await fc.assert(
    fc.property(
      fc.array(token),
      fc.integer({ min: 1, max: 5 }),
      (tokens, size) => {
        const input = tokens.join('');
        expect(decodeOutcome(splitIntoChunks(input, size))).toEqual(
          decodeOutcome([input]),
        );
      },
    ),
    FUZZ_OPTIONS,
  );
});

describe('with a reply limit', () => {
  function decodeWithLimit(input, chunkSize, limit) {
    const replies = [];
    const onExceeded = jest.fn();
    const decoder = new RespDecoder(
      (reply) => replies.push(reply),
      () => ({
        byteCount: Infinity,
        elementCount: Infinity,
        onExceeded,
        ...limit,
      }),
    );
    for (const chunk of splitIntoChunks(input, chunkSize))
      decoder.push(asBytes(chunk));
    return { replies, onExceeded };
  }

  test('keeps the start of a long string and reports the whole size', () => {
    const { replies, onExceeded } = decodeWithLimit(
      '$10\r\n0123456789\r\n:1\r\n',
      1,
      { byteCount: 8 },
    );

    expect(replies).toEqual(['0123', 1]);
    expect(onExceeded.mock.calls).toEqual([[17]]);
  });

  test('keeps the first elements of nested arrays', () => {
    const input = '*3\r\n:1\r\n*2\r\n:2\r\n:3\r\n:4\r\n';

    expect(decodeWithLimit(input, 1, { elementCount: 3 }).replies).toEqual([
      [1, [2]],
    ]);
  });

  test('pairs the next reply wherever the limit and the chunks end', () => {
    const reply =
      '*5\r\n$4\r\n\r\n*1\r\n*2\r\n$-1\r\n*0\r\n-ERR x\r\n*-1\r\n$0\r\n\r\n';
    fc.assert(
      fc.property(
        fc.nat(60),
        fc.integer({ min: 1, max: 20 }),
        (byteCount, chunkSize) => {
          const { replies } = decodeWithLimit(`${reply}:7\r\n`, chunkSize, {
            byteCount,
          });
          expect(replies).toEqual([expect.any(Array), 7]);
        },
      ),
      FUZZ_OPTIONS,
    );
  });
});
