import type { ByteString } from '../bytes/byteString';
import { checkChunks, isReadableText } from '../bytes/escapedText';
import type { ErrorInfo } from '../errors';
import type { Task } from '../task';
import { runDecompressor } from './compression/OutputBuffer';
import { DecodeError } from './DecodeError';
import { type Format, FORMATS } from './formats';
import { MAX_DECOMPRESSED_BYTE_COUNT, MAX_LAYER_COUNT } from './limits';
import type { ValueNode } from './tree/ValueNode';

const HEADER_BYTE_COUNT = 512;

/** A value with its layers undone, as far as they could be. */
export interface Decoding {
  /** From the outside in. Only the last can be a serialization. */
  formats: Format[];
  /** The bytes under all compression. */
  content: ByteString;
  /** `content` is readable text. */
  isText: boolean;
  /** Defined if `content` is serialized. Its offsets refer to `content`. */
  tree?: ValueNode;
  /** Decompression stopped at the limit. */
  isTruncated: boolean;
  /** Why `content`, which starts like a format or was said to be one, did not decode. */
  failure?: ErrorInfo;
}

export interface DecodeOptions {
  /** "Decode as". It applies to the first layer that is not recognized by its header. */
  format?: Format;
  /** The bytes are only the start of the value. */
  isPartial?: boolean;
  byteLimit?: number;
}

/** `gzip › PHP` */
export function formatChain(formats: readonly Format[]): string {
  return formats.map((format) => format.name).join(' › ');
}

/** Undoes each recognized layer. A value that does not decode is no error. */
export function* decodeLayers(
  bytes: ByteString,
  options: DecodeOptions = {},
): Task<Decoding> {
  const { byteLimit = MAX_DECOMPRESSED_BYTE_COUNT } = options;
  const formats: Format[] = [];
  let selectedFormat = options.format;
  let content = bytes;
  let isTruncated = false;

  for (;;) {
    const isPartial: boolean = isTruncated || (options.isPartial ?? false);
    const isText = yield* checkChunks(content, isReadableText);
    const decoding = { formats, content, isText, isTruncated };
    if (formats.length === MAX_LAYER_COUNT) return decoding;

    const candidates = listCandidates(content, isText, selectedFormat);
    const layer: Layer = yield* decodeFirst(content, candidates, {
      byteLimit,
      isPartial,
    });
    if (!layer.format) return { ...decoding, failure: layer.failure };
    formats.push(layer.format);
    if (layer.tree) return { ...decoding, tree: layer.tree };
    if (layer.format === selectedFormat) selectedFormat = undefined;
    content = layer.bytes;
    isTruncated ||= layer.isTruncated;
  }
}

interface Candidate {
  format: Format;
  /** A failure to decode is reported. */
  isCertain: boolean;
}

function listCandidates(
  bytes: ByteString,
  isText: boolean,
  selectedFormat: Format | undefined,
): Candidate[] {
  const start = bytes.slice(0, HEADER_BYTE_COUNT);
  const candidates: Candidate[] = [];
  for (const format of FORMATS) {
    if (isText && !format.canBeText) continue;
    const isCertain = format.header?.test(start) ?? false;
    if (isCertain || format.hint?.test(start)) {
      candidates.push({ format, isCertain });
    }
  }
  if (!selectedFormat) return candidates;
  const compressions = candidates.filter(
    ({ format, isCertain }) => isCertain && 'decompress' in format,
  );
  return [...compressions, { format: selectedFormat, isCertain: true }];
}

type Layer =
  | { format: Format; tree: ValueNode }
  | { format: Format; tree?: never; bytes: ByteString; isTruncated: boolean }
  | { format?: never; failure?: ErrorInfo };

function* decodeFirst(
  bytes: ByteString,
  candidates: Candidate[],
  { byteLimit, isPartial }: { byteLimit: number; isPartial: boolean },
): Task<Layer> {
  let failure: ErrorInfo | undefined;
  for (const { format, isCertain } of candidates) {
    try {
      if ('decompress' in format) {
        const options = { byteLimit, isPartial: isPartial && isCertain };
        const output = yield* runDecompressor(
          format.decompress,
          bytes,
          options,
        );
        return { format, ...output };
      }
      if (!isPartial) {
        return { format, tree: yield* format.read(bytes, byteLimit) };
      }
    } catch (error) {
      if (!(error instanceof DecodeError)) throw error;
      if (isCertain || error.problem === 'tooLarge') {
        failure = {
          code: `value.${error.problem}Encoding`,
          params: { format: format.name, offset: error.offset },
          detail: error.message,
        };
      }
    }
  }
  return { failure };
}
