import type { ByteString } from '../../bytes/byteString';
import { isUtf8 } from '../../bytes/escapedText';
import type { ByteCursor } from '../ByteCursor';
import {
  createLiteral,
  createNumber,
  createScalar,
  type ValueNode,
} from '../tree/ValueNode';
import {
  createBigInteger,
  encodeCodePoint,
  formatFloat,
  markFloat,
  reverseBytes,
} from './scalars';

const INTEGER = /^-?\d+L?$/;
const FLOAT = /^-?(?:\d[\d.]*(?:e[-+]?\d+)?|inf|nan)$/;
const UNICODE_ESCAPE = /\\u[\da-fA-F]{4}|\\U00[\da-fA-F]{6}|[\x80-\xff]/g;
const STRING_ESCAPE = /\\(?:x[\da-f]{2}|.)/g;
const BYTE_BY_ESCAPE: Record<string, string> = { n: '\n', r: '\r', t: '\t' };

/** Returns undefined unless `opcode` pushes a scalar from its own operand. */
export function readPickleScalar(
  cursor: ByteCursor,
  opcode: string,
): ValueNode | undefined {
  switch (opcode) {
    case '\x8c': // SHORT_BINUNICODE
      return createScalar('string', readSized(cursor, 1));
    case 'X': // BINUNICODE
      return createScalar('string', readSized(cursor, 4));
    case '\x8d': // BINUNICODE8
      return createScalar('string', readSized(cursor, 8));
    case 'V': // UNICODE
      return createScalar('string', unescapeUnicode(cursor.readUntil('\n')));
    case 'K': // BININT1
      return createNumber(cursor.readByte());
    case 'M': // BININT2
      return createNumber(cursor.readUintLE(2));
    case 'J': // BININT
      return createNumber(cursor.readUintLE(4) | 0);
    case '\x8a': // LONG1
    case '\x8b': {
      // LONG4
      const bytes = readSized(cursor, opcode === '\x8a' ? 1 : 4);
      return createBigInteger(reverseBytes(bytes), 'twosComplement');
    }
    case 'I': // INT
    case 'L': {
      // LONG
      const text = readNumberLine(cursor, INTEGER);
      return text === '00' || text === '01'
        ? createLiteral(text === '01')
        : createNumber(text.replace('L', ''));
    }
    case 'G': // BINFLOAT
      return createNumber(formatFloat(cursor.readFloat(8)));
    case 'F': // FLOAT
      return createNumber(markFloat(readNumberLine(cursor, FLOAT)));
    case 'N': // NONE
      return createLiteral(null);
    case '\x88': // NEWTRUE
    case '\x89': // NEWFALSE
      return createLiteral(opcode === '\x88');
    case 'C': // SHORT_BINBYTES
      return createScalar('binary', readSized(cursor, 1));
    case 'B': // BINBYTES
      return createScalar('binary', readSized(cursor, 4));
    case '\x8e': // BINBYTES8
      return createScalar('binary', readSized(cursor, 8));
    case '\x96': // BYTEARRAY8
      return createScalar('binary', readSized(cursor, 8), 'bytearray');
    case 'U': // SHORT_BINSTRING
      return createLegacyString(readSized(cursor, 1));
    case 'T': // BINSTRING
      return createLegacyString(readSized(cursor, 4));
    case 'S': // STRING
      return createLegacyString(unescapeRepr(cursor.readUntil('\n')));
    case 'P': // PERSID
      return createScalar('string', cursor.readUntil('\n'), 'persistent ID');
    case '\x82': // EXT1
    case '\x83': // EXT2
    case '\x84': {
      // EXT4
      const code = cursor.readUintLE(1 << (opcode.charCodeAt(0) - 0x82));
      return createLiteral(`extension ${code}`);
    }
    case '\x97': // NEXT_BUFFER
      return createLiteral('(out-of-band buffer)');
    default:
      return undefined;
  }
}

function readSized(cursor: ByteCursor, lengthByteCount: number): ByteString {
  return cursor.readBytes(cursor.readUintLE(lengthByteCount));
}

function readNumberLine(cursor: ByteCursor, pattern: RegExp): string {
  const start = cursor.offset;
  const text = cursor.readUntil('\n');
  return pattern.test(text)
    ? text
    : cursor.throwCorrupt('Invalid number', start);
}

/** Python 2's `str` holds either text or bytes. */
function createLegacyString(bytes: string): ValueNode {
  return createScalar(isUtf8(bytes as ByteString) ? 'string' : 'binary', bytes);
}

/** `raw-unicode-escape` is Latin-1 with `\u` escapes. */
function unescapeUnicode(line: string): string {
  return line.replace(UNICODE_ESCAPE, (match) =>
    encodeCodePoint(
      match.length === 1 ? match.charCodeAt(0) : parseInt(match.slice(2), 16),
    ),
  );
}

function unescapeRepr(line: string): string {
  return line.slice(1, -1).replace(STRING_ESCAPE, (match) => {
    const body = match.slice(1);
    return body.length === 3
      ? String.fromCharCode(parseInt(body.slice(1), 16))
      : (BYTE_BY_ESCAPE[body] ?? body);
  });
}
