/* eslint-disable no-control-regex -- The headers are binary. */
import type { ByteString } from '../bytes/byteString';
import type { Task } from '../task';
import { decompressBrotli } from './compression/brotli';
import {
  deflateContent,
  inflateGzip,
  inflateZlib,
} from './compression/deflate';
import {
  decompressLz4Block,
  decompressLz4Frames,
  decompressPhpredisLz4,
} from './compression/lz4';
import type { Decompressor } from './compression/OutputBuffer';
import {
  decompressSnappyBlock,
  decompressSnappyFrames,
  decompressSnappyJava,
} from './compression/snappy';
import { decompressZstd } from './compression/zstd';
import type { ScalarEncoder } from './ScalarInput';
import { readIgbinary } from './serialization/igbinary';
import { readJava } from './serialization/java';
import { encodeJsonScalar, readJson } from './serialization/json';
import { readMarshal } from './serialization/marshal';
import {
  encodeMessagePackScalar,
  readMessagePack,
} from './serialization/messagePack';
import {
  encodePhpScalar,
  readPhp,
  readPhpSession,
  unwrapPhpString,
  wrapPhpString,
} from './serialization/php';
import { readPickle } from './serialization/pickle';
import { readProtobuf } from './serialization/protobuf';
import { readRailsEntry } from './serialization/rails';
import type { ValueNode } from './tree/ValueNode';

interface FormatBase {
  name: string;
  /** A match identifies the format, so a failure to decode is reported. */
  header?: RegExp;
  /** A match may be chance, so it counts only if the whole value decodes. */
  hint?: RegExp;
  /** It is also tried on readable text. */
  canBeText?: boolean;
  /** It is offered under "Decode as". */
  isSelectable?: boolean;
}

/** A layer that holds other bytes. */
export interface Compression extends FormatBase {
  decompress: Decompressor;
  /** Defined if a value under this layer can be edited. */
  compress?: (content: ByteString) => Task<ByteString>;
}

export interface Serialization extends FormatBase {
  /** `byteLimit` bounds what the format itself decompresses. Throws `DecodeError`. */
  read: (bytes: ByteString, byteLimit: number) => Task<ValueNode>;
  /** Defined if the scalars with a `start` can be edited. */
  encodeScalar?: ScalarEncoder;
}

export type Format = Compression | Serialization;

export const JSON_FORMAT: Serialization = {
  name: 'JSON',
  hint: /^[ \t\r\n]*[[{]/,
  canBeText: true,
  read: (bytes) => readJson(bytes),
  encodeScalar: (input) => encodeJsonScalar(input),
};

const PHP_VALUE = '(?:a:\\d+:\\{|[OCEs]:\\d+:"|[bid]:[-+.\\w]+;|N;)';

/**
 * In the order in which they are tried. Each decoder is called from an arrow
 * function, so that Metro's inline requires load its module on first use.
 */
export const FORMATS: readonly Format[] = [
  JSON_FORMAT,
  {
    name: 'gzip',
    header: /^\x1f\x8b\x08/,
    decompress: (bytes, output) => inflateGzip(bytes, output),
    compress: (content) => deflateContent('gzip', content),
  },
  {
    name: 'zlib',
    // Smaller windows are rare, and their two bytes also start other formats.
    header: /^\x78[\x01\x9c\xda]/,
    hint: /^[\x08\x18\x28\x38\x48\x58\x68\x78]/,
    decompress: (bytes, output) => inflateZlib(bytes, output),
    compress: (content) => deflateContent('zlib', content),
  },
  {
    name: 'zstd',
    header: /^\x28\xb5\x2f\xfd/,
    decompress: (bytes, output) => decompressZstd(bytes, output),
  },
  {
    name: 'LZ4',
    header: /^\x04\x22\x4d\x18/,
    decompress: (bytes, output) => decompressLz4Frames(bytes, output),
  },
  {
    name: 'Snappy',
    header: /^\xff\x06\0\0sNaPpY/,
    decompress: (bytes, output) => decompressSnappyFrames(bytes, output),
  },
  {
    name: 'Snappy',
    header: /^\x82SNAPPY\0/,
    decompress: (bytes, output) => decompressSnappyJava(bytes, output),
  },
  {
    name: 'PHP',
    hint: /^s:\d+:"(?:a:\d+:\{|O:\d+:"|\{")/,
    canBeText: true,
    decompress: (bytes, output) => unwrapPhpString(bytes, output),
    compress: (content) => wrapPhpString(content),
  },
  {
    name: 'PHP',
    header: /^(?:a:\d+:\{|[OCEs]:\d+:")/,
    hint: /^(?:[bid]:[-+.\w]+|N);$/,
    canBeText: true,
    read: (bytes) => readPhp(bytes),
    encodeScalar: (input, source) => encodePhpScalar(input, source),
  },
  {
    name: 'PHP session',
    header: /^[\w.-]+\|(?:a:\d+:\{|[Os]:\d+:"|[bi]:-?\d+;)/,
    hint: new RegExp(`^[^|]+\\|${PHP_VALUE}`),
    canBeText: true,
    read: (bytes) => readPhpSession(bytes, 'php'),
    encodeScalar: (input, source) => encodePhpScalar(input, source),
  },
  {
    name: 'Java',
    header: /^\xac\xed\0\x05/,
    read: (bytes) => readJava(bytes),
  },
  {
    name: 'Rails',
    header: /^(?:\0\x04\x08\[|\x04\x08o: ActiveSupport::Cache::Entry)/,
    hint: /^(?:\0\x11[\x01-\x04\x81-\x84][^]{7}[\x41\xbf]|\x01\x78)/,
    read: (bytes, byteLimit) => readRailsEntry(bytes, byteLimit),
  },
  {
    name: 'Marshal',
    header: /^\x04\x08[[{IoUuSC]/,
    hint: /^\x04\x08/,
    read: (bytes) => readMarshal(bytes),
  },
  {
    name: 'igbinary',
    header: /^\0\0\0\x02[\x14-\x17]/,
    hint: /^\0\0\0[\x01\x02][\x04-\x25]/,
    read: (bytes) => readIgbinary(bytes),
  },
  {
    name: 'Pickle',
    header: /^\x80(?:[\x02\x03][\]}(cX]|[\x04\x05]\x95)/,
    // Protocols 0 and 1 have no header, but they memoize their first object.
    hint: /^(?:\x80[\x02-\x05]|(?:\([^]*|[cSV][^]*\n)p[01]\n|[(\]}cSVX][^]*q[\0\x01])/,
    canBeText: true,
    isSelectable: true,
    read: (bytes) => readPickle(bytes),
  },
  {
    name: 'MessagePack',
    // Many short byte sequences are also a scalar, so only containers are tried.
    hint: /^[\x80-\x9f\xdc-\xdf]/,
    isSelectable: true,
    read: (bytes) => readMessagePack(bytes),
    encodeScalar: (input, source) => encodeMessagePackScalar(input, source),
  },
  {
    name: 'PHP session',
    hint: new RegExp(`^[\\x01-\\x7f][\\w.-]+?${PHP_VALUE}`),
    canBeText: true,
    read: (bytes) => readPhpSession(bytes, 'php_binary'),
    encodeScalar: (input, source) => encodePhpScalar(input, source),
  },
  {
    name: 'LZ4',
    hint: /^[^]{4}\0[\x10-\xff]/,
    decompress: (bytes, output) => decompressPhpredisLz4(bytes, output),
  },
  {
    name: 'Protobuf',
    isSelectable: true,
    read: (bytes) => readProtobuf(bytes),
  },
  {
    name: 'Brotli',
    isSelectable: true,
    decompress: (bytes, output) => decompressBrotli(bytes, output),
  },
  {
    name: 'LZ4 block',
    isSelectable: true,
    decompress: (bytes, output) => decompressLz4Block(bytes, output),
  },
  {
    name: 'Snappy block',
    isSelectable: true,
    decompress: (bytes, output) => decompressSnappyBlock(bytes, output),
  },
];

export const SELECTABLE_FORMATS = FORMATS.filter(
  (format) => format.isSelectable,
);
