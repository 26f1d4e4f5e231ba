import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { type ErrorInfo, toErrorInfo } from '../errors';
import { expectBytes } from '../resp/reply';
import { toExpiryTime } from './ttl';
import type { ValueReader } from './ValueReader';

export interface KeyMetadata {
  /** The TYPE reply; `MISSING_TYPE` if the key does not exist. */
  type: string;
  /** A device timestamp in ms; null for no expiry; undefined if PTTL is denied. */
  expiresAt?: number | null;
  /** The server's estimate; undefined if MEMORY USAGE is denied. */
  memoryBytes?: number;
}

export interface KeySnapshot<Value> extends KeyMetadata {
  /** Absent if the key has another type than expected, or if `valueError` is set. */
  value?: Value;
  valueError?: ErrorInfo;
}

/** Reads the metadata of `key` and the first page of its value in one round trip. */
export async function fetchKeySnapshot<Value>(
  executor: CommandExecutor,
  key: ByteString,
  expectedType: string | undefined,
  reader: ValueReader<Value> | undefined,
): Promise<KeySnapshot<Value>> {
  const [typeReply, ttlReply, memoryReply, ...valueReplies] = await executor
    .forKey(key)
    .runBatch([
      ['TYPE', key],
      ['PTTL', key],
      ['MEMORY', 'USAGE', key],
      ...(reader?.listCommands(key) ?? []),
    ]);
  const metadata: KeyMetadata = {
    type: expectBytes(typeReply),
    expiresAt:
      typeof ttlReply === 'number' ? toExpiryTime(ttlReply) : undefined,
    memoryBytes: typeof memoryReply === 'number' ? memoryReply : undefined,
  };
  if (metadata.type !== expectedType || !reader) return metadata;
  try {
    return { ...metadata, value: reader.parseReplies(valueReplies) };
  } catch (error) {
    return { ...metadata, valueError: toErrorInfo(error) };
  }
}
