import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { isDocumentType } from '../keys/keyType';
import { type RespReply, ServerError } from '../resp/reply';
import type { ScannedKey } from '../scan/KeyMetadataReader';
import { splitIntoChunks } from '../splitIntoChunks';
import { isKnownKeyType, type KnownKeyType } from '../values/keyTypes';
import { PART_BYTE_LIMIT } from '../values/rows/Row';
import { MAX_DOCUMENT_BYTE_COUNT } from './wholeReads';

/** A larger collection is read in parts. Measuring or reading one of this size takes about 1 ms. */
const MAX_WHOLE_BYTE_COUNT = 128 * 1024;
/** A larger collection is skipped, since it would use up the budget alone. */
const MAX_COLLECTION_BYTE_COUNT = 16 * 1024 * 1024;
const BATCH_LIMITS = { count: 1000, byteCount: PART_BYTE_LIMIT };

export interface SizedKey {
  key: ByteString;
  type: KnownKeyType;
  /** Infinity if it is unknown. */
  byteCount: number;
}

export interface ReadPlan {
  /** Keys to read whole, in batches that are bounded in bytes. */
  batches: SizedKey[][];
  /** Collections to read in parts. */
  pagedKeys: SizedKey[];
  oversizedKeys: SizedKey[];
  /** Denied, or of a type that has no reader. */
  unreadableCount: number;
}

const toByteCount = (reply: RespReply | undefined) =>
  typeof reply === 'number' ? reply : Infinity;

/** A collection's sampled size can miss one huge element, and a denied size says nothing. */
async function refineSizes(
  executor: CommandExecutor,
  keys: SizedKey[],
  limits: typeof BATCH_LIMITS,
) {
  const estimatedKeys = keys.filter((key) =>
    isDocumentType(key.type)
      ? key.type === 'string' && key.byteCount === Infinity
      : key.byteCount <= MAX_WHOLE_BYTE_COUNT,
  );
  const getCost = (key: SizedKey) =>
    isDocumentType(key.type) ? 0 : key.byteCount;
  for (const batch of splitIntoChunks(estimatedKeys, limits, getCost)) {
    const replies = await executor.runForKeys(
      batch.map(({ key, type }) => ({
        key,
        commands: [
          type === 'string'
            ? ['STRLEN', key]
            : ['MEMORY', 'USAGE', key, 'SAMPLES', 0],
        ],
      })),
    );
    batch.forEach((key, index) => {
      key.byteCount = toByteCount(replies[index]?.[0]);
    });
  }
}

/** Decides how each key is read, so that no reply is much larger than 1 MB. */
export async function planReads(
  executor: CommandExecutor,
  scannedKeys: readonly ScannedKey[],
  limits = BATCH_LIMITS,
): Promise<ReadPlan> {
  const keys = scannedKeys.flatMap<SizedKey>(({ key, type, byteCount }) =>
    type instanceof ServerError || !isKnownKeyType(type)
      ? []
      : { key, type, byteCount: toByteCount(byteCount) },
  );
  await refineSizes(executor, keys, limits);

  const wholeKeys: SizedKey[] = [];
  const pagedKeys: SizedKey[] = [];
  const oversizedKeys: SizedKey[] = [];
  for (const key of keys) {
    const { byteCount } = key;
    if (isDocumentType(key.type)) {
      const isSmall = byteCount <= MAX_DOCUMENT_BYTE_COUNT;
      (isSmall ? wholeKeys : oversizedKeys).push(key);
    } else if (byteCount <= MAX_WHOLE_BYTE_COUNT) {
      wholeKeys.push(key);
    } else {
      const isOversized =
        byteCount > MAX_COLLECTION_BYTE_COUNT && byteCount < Infinity;
      (isOversized ? oversizedKeys : pagedKeys).push(key);
    }
  }
  return {
    batches: splitIntoChunks(wholeKeys, limits, (key) => key.byteCount),
    pagedKeys,
    oversizedKeys,
    unreadableCount: scannedKeys.length - keys.length,
  };
}
