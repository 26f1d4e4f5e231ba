import {
  decode,
  decodeTimestampToTimeSpec,
  EXT_TIMESTAMP,
  ExtData,
  ExtensionCodec,
} from '@msgpack/msgpack';
import {
  asBytes,
  type ByteString,
  fromUint8Array,
  toUint8Array,
} from '../bytes/byteString';
import { encodeHex } from '../bytes/hex';
import type { Task } from '../task';

/** The library cannot pause inside a value, so this bounds how long it holds the thread. */
const MAX_MESSAGE_PACK_BYTE_COUNT = 1024 * 1024;

/** Leaves timestamps undecoded: the default, a Date, drops their nanoseconds. */
const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: EXT_TIMESTAMP,
  encode: () => null,
  decode: (data, type) => new ExtData(type, data),
});

/** Keeps a string key as bytes. The quotes also get `constructor` past the library's check. */
const keyDecoder = {
  canBeCached: () => true,
  decode: (bytes: Uint8Array, offset: number, byteCount: number) =>
    toJsonString(bytes.subarray(offset, offset + byteCount)),
};

/**
 * Converts one MessagePack value to JSON, or returns undefined if `bytes` is
 * not one. What JSON cannot express becomes `$binary`, `$timestamp`,
 * `$extension` or `$float`.
 */
export function* convertMessagePackToJson(
  bytes: ByteString,
): Task<ByteString | undefined> {
  if (bytes.length > MAX_MESSAGE_PACK_BYTE_COUNT) return undefined;
  const array = toUint8Array(bytes);
  try {
    // One pass tells a string from binary; the other keeps a string's exact bytes.
    const typedValue = decodeMessagePack(array, false);
    yield;
    const rawValue = decodeMessagePack(array, true);
    yield;
    return asBytes(serializeValue(typedValue, rawValue));
  } catch {
    return undefined;
  }
}

function decodeMessagePack(array: Uint8Array, rawStrings: boolean): unknown {
  let keyCount = 0;
  return decode(array, {
    rawStrings,
    useBigInt64: true,
    extensionCodec,
    keyDecoder,
    // An object would reorder integer keys and merge duplicates, so each gets a serial number.
    mapKeyConverter: (key) => {
      const name =
        typeof key === 'string'
          ? key
          : JSON.stringify(serializeValue(key, key));
      return `${keyCount++} ${name}`;
    },
  });
}

/** The library limits the depth, and so this recursion, to 100. */
function serializeValue(value: unknown, rawValue: unknown): string {
  if (typeof value === 'string') return toJsonString(rawValue as Uint8Array);
  if (typeof value === 'number') return serializeNumber(value);
  if (typeof value === 'bigint') return value.toString();
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (value instanceof Uint8Array)
    return `{"$binary":"${encodeHex(fromUint8Array(value))}"}`;
  if (value instanceof ExtData) return serializeExtension(value);

  const rawChildren = Object.values(rawValue as object) as unknown[];
  const children = Object.entries(value).map(([key, child], index) => {
    const json = serializeValue(child, rawChildren[index]);
    return Array.isArray(value)
      ? json
      : `${key.slice(key.indexOf(' ') + 1)}:${json}`;
  });
  return Array.isArray(value) ? `[${children.join()}]` : `{${children.join()}}`;
}

function serializeNumber(value: number): string {
  if (!Number.isFinite(value)) return `{"$float":"${value}"}`;
  return Object.is(value, -0) ? '-0' : String(value);
}

function serializeExtension(extension: ExtData): string {
  const data = extension.data as Uint8Array;
  if (extension.type !== EXT_TIMESTAMP) {
    return `{"$extension":${extension.type},"$binary":"${encodeHex(fromUint8Array(data))}"}`;
  }
  const { sec, nsec } = decodeTimestampToTimeSpec(data);
  const fraction = String(nsec).padStart(9, '0');
  const time = new Date(sec * 1000)
    .toISOString()
    .replace('.000', `.${fraction}`);
  return `{"$timestamp":"${time}"}`;
}

function toJsonString(array: Uint8Array): string {
  return JSON.stringify(fromUint8Array(array));
}
