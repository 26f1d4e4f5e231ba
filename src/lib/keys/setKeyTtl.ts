import type { ByteString } from '../bytes/byteString';
import { AppError } from '../errors';
import { expectNumber } from '../resp/reply';
import type { Writer } from '../write/Writer';
import { createTtlCommand, type TtlSeconds } from './ttl';

/** Rejects with `connection.keyMissing` if `key` does not exist. */
export async function setKeyTtl(
  writer: Writer,
  key: ByteString,
  ttlSeconds: TtlSeconds,
): Promise<void> {
  // PERSIST returns 0 both for a missing key and for a key without a TTL.
  const [writeReply, existsReply] = await writer.send([key], () =>
    writer.session.main
      .forKey(key)
      .runBatch([createTtlCommand(key, ttlSeconds), ['EXISTS', key]]),
  );
  if (expectNumber(writeReply) === 0 && expectNumber(existsReply) === 0) {
    throw new AppError('connection.keyMissing', 'The key does not exist');
  }
}
