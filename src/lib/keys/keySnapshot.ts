import { type ErrorInfo, isUnanswered, toErrorInfo } from '../errors';
import { parseKeyType } from './keyType';
import { toExpiryTime } from './ttl';
import { fetchValue, type KeySource, type ValueReader } from './ValueReader';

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

async function fetchMetadata({
  executor,
  memoryUsage,
  key,
}: KeySource): Promise<KeyMetadata> {
  const replies = await executor
    .forKey(key)
    .runBatch(memoryUsage.listMetadataCommands(key));
  memoryUsage.recordReplies(replies);
  const [typeReply, ttlReply, memoryReply] = replies;
  return {
    type: parseKeyType(typeReply),
    expiresAt:
      typeof ttlReply === 'number' ? toExpiryTime(ttlReply) : undefined,
    memoryBytes: typeof memoryReply === 'number' ? memoryReply : undefined,
  };
}

/** Reads the metadata of a key and the first part of its value, in one round trip if its size is ordinary. */
export async function fetchKeySnapshot<Value>(
  source: KeySource,
  expectedType?: string,
  reader?: ValueReader<Value>,
  sizeHint?: number,
): Promise<KeySnapshot<Value>> {
  const metadataRead = fetchMetadata(source);
  if (!reader) return metadataRead;
  const memoryBytes = metadataRead.then(
    (metadata) => metadata.memoryBytes,
    () => undefined,
  );
  const [metadata, result] = await Promise.all([
    metadataRead,
    fetchValue(reader, { ...source, sizeHint, memoryBytes }).then(
      (value) => ({ value }),
      (error: unknown) => {
        if (isUnanswered(error)) throw error;
        return { valueError: toErrorInfo(error) };
      },
    ),
  ]);
  return metadata.type === expectedType ? { ...metadata, ...result } : metadata;
}
