import { type ByteString, encodeUtf8 } from '../bytes/byteString';
import type { ChangeDetails } from '../changes/Change';
import { createEditRevert } from '../changes/Revert';
import { AppError } from '../errors';
import { formatTtl } from '../format';
import { expectNumber } from '../resp/reply';
import type { Writer } from '../write/Writer';
import type { CheckAndSet } from './checkAndSet';
import {
  createTtlCommand,
  TTL_OF_PERSISTENT_KEY,
  type TtlSeconds,
} from './ttl';

/** Allows for the link's delay when a TTL is compared with the time that has passed. */
const COUNTDOWN_TOLERANCE_MS = 3000;

class TtlConflictError extends AppError {
  constructor(readonly currentTtlMs: number) {
    super('connection.conflict', 'The TTL changed after it was set');
  }
}

function formatTtlMs(ttlMs: number): string {
  return formatTtl(ttlMs < 0 ? TTL_OF_PERSISTENT_KEY : Math.ceil(ttlMs / 1000));
}

/** Sets `ttlMs` if the TTL has only counted down from `expectedTtlMs` since this call. */
function createTtlEdit(
  key: ByteString,
  expectedTtlMs: number,
  ttlMs: number,
): CheckAndSet {
  const startTime = Date.now();
  let currentTtlMs = expectedTtlMs;
  return {
    key,
    reads: [['PTTL', key]],
    planWrites([reply]) {
      currentTtlMs = expectNumber(reply);
      const driftMs = expectedTtlMs - (Date.now() - startTime) - currentTtlMs;
      const isUnchanged =
        expectedTtlMs < 0 || currentTtlMs < 0
          ? expectedTtlMs === currentTtlMs
          : Math.abs(driftMs) <= COUNTDOWN_TOLERANCE_MS;
      if (!isUnchanged) throw new TtlConflictError(currentTtlMs);
      return [
        ttlMs < 0 ? ['PERSIST', key] : ['PEXPIRE', key, Math.max(1, ttlMs)],
      ];
    },
    describeChange: () => describeTtlChange(key, currentTtlMs, ttlMs),
  };
}

/** The revert restores the TTL that remained, and not its deadline, which could delete the key. */
function describeTtlChange(
  key: ByteString,
  beforeMs: number,
  afterMs: number,
): ChangeDetails {
  return {
    subject: `${formatTtlMs(beforeMs)} → ${formatTtlMs(afterMs)}`,
    revert: createEditRevert(createTtlEdit(key, afterMs, beforeMs), (error) =>
      error instanceof TtlConflictError
        ? {
            current: encodeUtf8(formatTtlMs(error.currentTtlMs)),
            restored: encodeUtf8(formatTtlMs(beforeMs)),
            edit: createTtlEdit(key, error.currentTtlMs, beforeMs),
          }
        : undefined,
    ),
  };
}

/** Rejects with `connection.keyMissing` if `key` does not exist. */
export async function setKeyTtl(
  writer: Writer,
  key: ByteString,
  ttlSeconds: TtlSeconds,
): Promise<void> {
  const afterMs =
    ttlSeconds === null ? TTL_OF_PERSISTENT_KEY : ttlSeconds * 1000;
  writer.record({ subject: formatTtlMs(afterMs) });
  // PERSIST returns 0 both for a missing key and for a key without a TTL.
  const [ttlReply, writeReply, existsReply] = await writer.send([key], () =>
    writer.session.main
      .forKey(key)
      .runBatch([
        ['PTTL', key],
        createTtlCommand(key, ttlSeconds),
        ['EXISTS', key],
      ]),
  );
  const isChanged = expectNumber(writeReply) === 1;
  if (!isChanged && expectNumber(existsReply) === 0) {
    throw new AppError('connection.keyMissing', 'The key does not exist');
  }
  writer.record({ counts: isChanged ? { applied: 1 } : { skipped: 1 } });
  if (typeof ttlReply === 'number') {
    writer.record(describeTtlChange(key, ttlReply, afterMs));
  }
}
