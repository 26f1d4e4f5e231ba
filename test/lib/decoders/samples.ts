import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import {
  type ByteString,
  fromUint8Array,
} from '../../../src/lib/bytes/byteString';
import { escapeUnreadableBytes } from '../../../src/lib/bytes/escapedText';
import {
  decodeLayers,
  type DecodeOptions,
  formatChain,
} from '../../../src/lib/decoders/decodeLayers';
import { SELECTABLE_FORMATS } from '../../../src/lib/decoders/formats';
import { formatTree } from '../../../src/lib/decoders/tree/formatTree';
import { runTask } from '../../../src/lib/task';

export const SAMPLE_DIRECTORY = `${__dirname}/../../fixtures/values`;

const FORMAT_NAME_BY_HEADERLESS_SAMPLE = {
  brotli: 'Brotli',
  'brotli-32mib': 'Brotli',
  'lz4-block-prefixed': 'LZ4 block',
  'snappy-raw': 'Snappy block',
  protobuf: 'Protobuf',
};

export const readSample = (name: string) =>
  fromUint8Array(readFileSync(`${SAMPLE_DIRECTORY}/${name}.bin`));

export const fromHex = (hex: string) =>
  fromUint8Array(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

export const findFormat = (name: string) =>
  SELECTABLE_FORMATS.find((format) => format.name === name);

/** What the user would choose under "Decode as" for the sample. */
export const findSampleFormat = (name: string) =>
  findFormat(FORMAT_NAME_BY_HEADERLESS_SAMPLE[name]);

export const decode = (bytes: string, options?: DecodeOptions) =>
  runTask(decodeLayers(bytes as ByteString, options));

/** The chain and the tree on one line, such as `gzip › JSON: [1]`. */
export function describeValue(bytes: string, options?: DecodeOptions): string {
  const { formats, tree, content, failure } = decode(bytes, options);
  const text = tree
    ? runTask(formatTree(tree, { byteLimit: Infinity, isInline: true }))
    : content;
  return `${formatChain(formats)}: ${failure?.detail ?? escapeUnreadableBytes(text)}`;
}

export const compressGzip = (data: string | Uint8Array, level = 6) =>
  fromUint8Array(gzipSync(data, { level }));
