import * as fc from 'fast-check';
import {
  asBytes,
  decodeUtf8,
  encodeUtf8,
  fromUint8Array,
  toUint8Array,
} from '../../../src/lib/bytes/byteString';
import {
  escapeBytes,
  escapeUnreadableBytes,
  isPlainText,
  parseEditableText,
  toDisplayText,
  toEditableText,
  toggleEscaping,
  toPreviewText,
  truncateBytes,
  tryParseEditableText,
  unescapeText,
} from '../../../src/lib/bytes/escapedText';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };

/** Random bytes are rarely UTF-8, so this mixes in text and escape look-alikes. */
const anyBytes = fc
  .array(
    fc.oneof(
      fc.uint8Array({ maxLength: 4 }).map(fromUint8Array),
      fc.string({ unit: 'binary', maxLength: 4 }).map(encodeUtf8),
      fc.constantFrom('\\', '\\x41', '\\n', '\n', '\r\n', '\t', '\xef\xbb\xbf'),
    ),
  )
  .map((parts) => asBytes(parts.join('')));

describe('byte strings', () => {
  it('round-trips any byte array', async () => {
    await fc.assert(
      fc.property(fc.uint8Array(), (array) => {
        expect([...toUint8Array(fromUint8Array(array))]).toEqual([...array]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps a leading byte order mark when decoding', () => {
    expect(decodeUtf8(encodeUtf8('\ufeffé😀'))).toBe('\ufeffé😀');
  });
});

describe('escaping', () => {
  it('round-trips any bytes through the escaped form', async () => {
    await fc.assert(
      fc.property(anyBytes, fc.boolean(), (bytes, isMultiline) => {
        expect(unescapeText(escapeBytes(bytes, { isMultiline }))).toBe(bytes);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('round-trips any bytes through editable text', async () => {
    await fc.assert(
      fc.property(anyBytes, fc.boolean(), (bytes, isMultiline) => {
        const text = toEditableText(bytes, { isMultiline });
        expect(parseEditableText(text)).toBe(bytes);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('produces only text that a field leaves unaltered', async () => {
    await fc.assert(
      fc.property(anyBytes, (bytes) => {
        expect(isPlainText(encodeUtf8(escapeBytes(bytes)))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['readable UTF-8', encodeUtf8('Zürich 東京 😀'), 'Zürich 東京 😀'],
    ['a backslash in plain text', 'C:\\temp', 'C:\\temp'],
    ['invalid UTF-8', '\xac\xedid\\', '\\xac\\xedid\\\\'],
    ['control characters', 'a\r\n\0', 'a\\r\\n\\x00'],
    ['a bidirectional override', encodeUtf8('a\u202e'), 'a\\xe2\\x80\\xae'],
  ])('displays %s', (_name, bytes, expectedText) => {
    expect(toDisplayText(asBytes(bytes))).toBe(expectedText);
  });

  it('leaves the escapes of JSON alone when it marks unreadable bytes', () => {
    expect(escapeUnreadableBytes(asBytes('"\\n\xff"'))).toBe('"\\n\\xff"');
  });

  it.each(['\\q', '\\x4', '\\xzz', 'end\\'])(
    'rejects the escape %s',
    (text) => {
      expect(tryParseEditableText({ text, isEscaped: true })).toBeUndefined();
    },
  );
});

describe('toggleEscaping', () => {
  it('doubles backslashes on the way to the escaped form', () => {
    expect(toggleEscaping({ text: 'a\\b', isEscaped: false })).toEqual({
      text: 'a\\\\b',
      isEscaped: true,
    });
  });

  it('resolves escapes on the way to the plain form', () => {
    expect(toggleEscaping({ text: '\\x41', isEscaped: true })).toEqual({
      text: 'A',
      isEscaped: false,
    });
  });

  it('has no plain form for binary', () => {
    expect(toggleEscaping({ text: '\\xff', isEscaped: true })).toBeUndefined();
  });
});

describe('truncation', () => {
  it('never splits a character', () => {
    expect(decodeUtf8(truncateBytes(encodeUtf8('a😀'), 4))).toBe('a');
  });

  it('marks a cut preview with an ellipsis', () => {
    expect(toPreviewText(asBytes('abcdef'), 3)).toBe('abc…');
  });
});
