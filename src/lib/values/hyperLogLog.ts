import type { ByteString } from '../bytes/byteString';
import { ByteCursor } from '../decoders/ByteCursor';
import { runCommand } from '../resp/CommandRunner';
import { expectNumber } from '../resp/reply';
import type { Writer } from '../write/Writer';

const HEADER_BYTE_COUNT = 16;
const CACHE_OFFSET = 8;
/** Set in the cache's last byte by any change since the last count. */
const STALE_BIT = 0x80;

/** Returns undefined unless `bytes` starts with the header of hyperloglog.c. */
export function readHyperLogLog(
  bytes: ByteString,
): { cachedCount?: number } | undefined {
  const hasHeader =
    bytes.length >= HEADER_BYTE_COUNT &&
    ['HYLL\0\0\0\0', 'HYLL\x01\0\0\0'].includes(bytes.slice(0, CACHE_OFFSET));
  if (!hasHeader) return undefined;
  return bytes.charCodeAt(HEADER_BYTE_COUNT - 1) & STALE_BIT
    ? {}
    : { cachedCount: new ByteCursor(bytes, CACHE_OFFSET).readUintLE(8) };
}

/** PFCOUNT stores its result in the header, so it is a write whatever its flags say. */
export async function countHyperLogLog(
  writer: Writer,
  key: ByteString,
): Promise<number> {
  const runner = writer.session.main.forKey(key);
  return expectNumber(
    await writer.send([key], () => runCommand(runner, ['PFCOUNT', key])),
  );
}
