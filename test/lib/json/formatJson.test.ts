import * as fc from 'fast-check';
import { encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { formatJson, minifyJson } from '../../../src/lib/json/formatJson';
import { highlightJson } from '../../../src/lib/json/highlightJson';
import { runTask } from '../../../src/lib/task';
import {
  jsonDocument,
  nearJsonText,
  PROPERTY_OPTIONS,
} from './jsonArbitraries';

const formatText = (text: string) => runTask(formatJson(text));
const minifyText = (text: string) => runTask(minifyJson(text));

function removeWhitespaceOutsideStrings(text: string): string {
  return text.replace(/("(?:[^"\\]|\\.)*")|[ \t\r\n]+/gs, '$1');
}

describe('formatJson', () => {
  it('changes only the whitespace between tokens', async () => {
    await fc.assert(
      fc.property(jsonDocument, ({ text, compactText }) => {
        expect(removeWhitespaceOutsideStrings(formatText(text))).toBe(
          compactText,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('indents as JSON.stringify does', async () => {
    await fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        expect(formatText(JSON.stringify(value))).toBe(
          JSON.stringify(value, null, 2),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same result for text and for its UTF-8 bytes', async () => {
    await fc.assert(
      fc.property(jsonDocument, ({ text }) => {
        expect(formatText(encodeUtf8(text))).toBe(encodeUtf8(formatText(text)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps number spelling, key order and duplicate keys', () => {
    expect(formatText('{"2":9007199254740993,"1":1.50,"1":1E3}')).toBe(
      '{\n  "2": 9007199254740993,\n  "1": 1.50,\n  "1": 1E3\n}',
    );
  });

  it('refuses a document that indentation would make too large', () => {
    const text = `${'['.repeat(500)}${'1,'.repeat(100_000)}1${']'.repeat(500)}`;

    expect(() => formatText(text)).toThrow(
      expect.objectContaining({ code: 'value.formatTooLarge' }),
    );
  });
});

describe('minifyJson', () => {
  it('removes all whitespace between tokens and nothing else', async () => {
    await fc.assert(
      fc.property(jsonDocument, ({ text, compactText }) => {
        expect(minifyText(text)).toBe(compactText);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('highlightJson', () => {
  it('keeps every character of any text', async () => {
    await fc.assert(
      fc.property(nearJsonText, fc.boolean(), (text, isInsideString) => {
        const spans = highlightJson(text, isInsideString);
        expect(spans.map((span) => span.text).join('')).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('tells property names from values', () => {
    const spans = highlightJson('"a": ["b", 1, null]');

    expect(spans.filter(({ role }) => role !== 'plain')).toEqual([
      { role: 'property', text: '"a"' },
      { role: 'string', text: '"b"' },
      { role: 'number', text: '1' },
      { role: 'literal', text: 'null' },
    ]);
  });
});
