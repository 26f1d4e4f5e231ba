import type { ByteString } from '../bytes/byteString';
import type { Session } from '../connection/Session';
import { hasErrorCode } from '../errors';
import type { RespClient } from '../resp/RespClient';
import { isUnavailable, ServerError } from '../resp/reply';
import { findMemoryShortage } from './headroom';
import { getCopyByteLimit, measureKeys } from './keyDump';
import { type KeySize, sumKeySizes } from './keySizes';

export const MAX_UNDO_BYTE_COUNT = 16 * 1024 * 1024;
export const MAX_UNDO_KEY_COUNT = 5000;
const MIN_PROBE_TIMEOUT_MS = 1000;

/** `serverFull`: RESTORE is refused for now. `unconfirmed`: the server did not answer the probe. */
type RestoreStatus = 'available' | 'serverFull' | 'unconfirmed';

export type UndoPlan =
  | {
      status: RestoreStatus;
      sizes: KeySize[];
      /** The copy is too large to take unless the user asks for it. */
      needsConsent: boolean;
    }
  | {
      status:
        | 'tooLarge'
        | 'tooMany'
        | 'sizeUnknown'
        | 'denied'
        | 'outOfMemory'
        | 'noHeadroom'
        | 'copyFailed';
      sizes?: undefined;
      needsConsent?: undefined;
    };

/**
 * The server checks the ACL and its memory as it queues a command, so a
 * transaction that is never executed shows whether DUMP and RESTORE would run.
 * A write pause blocks the queueing, so the probe has a socket of its own.
 */
async function probeRestore(
  session: Session,
  key: ByteString,
): Promise<RestoreStatus | 'denied' | 'outOfMemory'> {
  const timeoutMs = MIN_PROBE_TIMEOUT_MS + 3 * (session.state.roundTripMs ?? 0);
  let client: RespClient | undefined;
  try {
    client = await session.openClient({
      endpoint: session.main.locateKey(key),
      canPing: () => false,
    });
    // Two empty transactions test DISCARD and EXEC. RESTORE waits until a third is open.
    const replies = await client.runBatch(
      ['MULTI', 'DISCARD', 'MULTI', 'EXEC', 'MULTI'].map((name) => [name]),
      { timeoutMs },
    );
    if (replies.some((reply) => reply instanceof ServerError)) return 'denied';
    const [dumpReply, restoreReply] = await client.runBatch(
      [
        ['DUMP', key],
        ['RESTORE', key, 0, ''],
      ],
      { timeoutMs },
    );
    if ([dumpReply, restoreReply].some(isUnavailable)) return 'denied';
    if (hasErrorCode(dumpReply, 'connection.outOfMemory')) return 'outOfMemory';
    const isFull = hasErrorCode(restoreReply, 'connection.outOfMemory');
    return isFull ? 'serverFull' : 'available';
  } catch {
    return 'unconfirmed';
  } finally {
    client?.close();
  }
}

async function planCopy(
  { main }: Session,
  keys: readonly ByteString[],
  byteLimit: number,
): Promise<UndoPlan> {
  const sizes = await measureKeys(main, keys, byteLimit);
  if (sizes === undefined) return { status: 'sizeUnknown' };
  const byteCount = sumKeySizes(sizes);
  if (byteCount > MAX_UNDO_BYTE_COUNT) return { status: 'tooLarge' };
  // The reply to DUMP counts toward `maxmemory`. A server that refuses writes already has nothing to lose.
  const shortage = await findMemoryShortage(main, sizes);
  const isHarmful =
    shortage && (shortage.status === 'evicts' || shortage.freeByteCount > 0);
  if (isHarmful) return { status: 'noHeadroom' };
  return { status: 'available', sizes, needsConsent: byteCount > byteLimit };
}

/**
 * Finds out whether a deletion of `keys` can be undone. Executes no write and
 * reads no value. `acceptedByteCount` is the size that the user has agreed to copy.
 */
export async function planUndo(
  session: Session,
  keys: readonly [ByteString, ...ByteString[]],
  acceptedByteCount?: number,
): Promise<UndoPlan> {
  if (keys.length > MAX_UNDO_KEY_COUNT) return { status: 'tooMany' };
  const [plan, status] = await Promise.all([
    planCopy(session, keys, getCopyByteLimit(acceptedByteCount)),
    probeRestore(session, keys[0]),
  ]);
  if (status === 'denied' || status === 'outOfMemory') return { status };
  return plan.sizes ? { ...plan, status } : plan;
}
