import { asBytes, type ByteString } from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import { inflateZlib } from '../compression/deflate';
import { runDecompressor } from '../compression/OutputBuffer';
import { throwTooLarge } from '../DecodeError';
import { linkReferences } from '../tree/linkReferences';
import {
  addEntry,
  createMap,
  createNumber,
  createScalar,
  findChild,
  replaceNode,
  type ValueNode,
} from '../tree/ValueNode';
import { readMarshalGraph } from './marshal';
import { readMessagePack } from './messagePack';
import { formatFloat } from './scalars';

const MARSHAL_HEADER = '\x04\x08';
const MESSAGE_PACK_HEADER = '\xcc\x80';
const COMPRESSED_FLAG = 0x80;
const OBJECT_TYPE = 1;
const BINARY_STRING_TYPE = 3;
const PACKED_FIELDS = ['value', 'expires_at', 'version'];

/** Follows cache/coder.rb and cache/serializer_with_fallback.rb in Active Support. */
export function* readRailsEntry(
  bytes: ByteString,
  byteLimit: number,
): Task<ValueNode> {
  function* inflatePayload(compressed: ByteString): Task<ByteString> {
    const output = yield* runDecompressor(inflateZlib, compressed, {
      byteLimit,
    });
    if (output.isTruncated) throwTooLarge('decompressed size', byteLimit);
    return output.bytes;
  }
  const cursor = new ByteCursor(bytes);
  if (cursor.accept('\x00\x11')) {
    return yield* linkReferences(yield* readFormat71(cursor, inflatePayload));
  }
  const read = bytes.startsWith(MARSHAL_HEADER) ? readFormat61 : readFormat70;
  return yield* linkReferences(yield* read(cursor, inflatePayload));
}

type Inflater = (compressed: ByteString) => Task<ByteString>;

/** A marshaled `Entry`, whose `@value` may be the zlib of another Marshal. */
function* readFormat61(
  cursor: ByteCursor,
  inflatePayload: Inflater,
): Task<ValueNode> {
  const entry = yield* readMarshalGraph(cursor.readRest());
  const value = findChild(entry, '@value');
  if (value && findChild(entry, '@compressed')?.text === 'true') {
    replaceNode(
      value,
      yield* readMarshalGraph(yield* inflatePayload(value.text)),
    );
  }
  return entry;
}

/** A compression flag, then a marshaled array of `PACKED_FIELDS`. */
function* readFormat70(
  cursor: ByteCursor,
  inflatePayload: Inflater,
): Task<ValueNode> {
  const isCompressed = cursor.readByte() === 1;
  const payload = cursor.readRest();
  const packed = yield* readMarshalGraph(
    isCompressed ? yield* inflatePayload(payload) : payload,
  );
  if (packed.kind !== 'list') return packed;
  const entry = createMap();
  packed.children?.forEach((child, index) =>
    addEntry(entry, PACKED_FIELDS[index] ?? String(index), child),
  );
  return entry;
}

function* readFormat71(
  cursor: ByteCursor,
  inflatePayload: Inflater,
): Task<ValueNode> {
  const flags = cursor.readByte();
  const expiresAt = cursor.readFloat(8, true);
  const versionLength = cursor.readUintLE(4) | 0;
  const version =
    versionLength < 0 ? undefined : cursor.readBytes(versionLength);
  const stored = cursor.readRest();
  const payload =
    flags & COMPRESSED_FLAG ? yield* inflatePayload(stored) : stored;

  const entry = createMap();
  addEntry(entry, 'value', yield* readPayload(payload, flags & 0x7f));
  if (expiresAt >= 0) {
    addEntry(entry, 'expires_at', createNumber(formatFloat(expiresAt)));
  }
  if (version !== undefined) {
    const node = version.startsWith(MARSHAL_HEADER)
      ? yield* readMarshalGraph(version)
      : createScalar('string', version);
    addEntry(entry, 'version', node);
  }
  return entry;
}

function* readPayload(payload: ByteString, type: number): Task<ValueNode> {
  if (type !== OBJECT_TYPE) {
    const kind = type === BINARY_STRING_TYPE ? 'binary' : 'string';
    return createScalar(kind, payload);
  }
  if (payload.startsWith(MARSHAL_HEADER)) {
    return yield* readMarshalGraph(payload);
  }
  // Otherwise the application chose its own serializer.
  return payload.startsWith(MESSAGE_PACK_HEADER)
    ? yield* readMessagePack(asBytes(payload.slice(MESSAGE_PACK_HEADER.length)))
    : createScalar('binary', payload);
}
