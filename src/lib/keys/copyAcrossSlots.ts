import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { AppError } from '../errors';
import { expectNumber, expectValue } from '../resp/reply';
import type { Writer } from '../write/Writer';
import type { CheckAndSet } from './checkAndSet';
import { findMemoryShortage, type MemoryShortage } from './headroom';
import {
  createRestoreCommand,
  getCopyByteLimit,
  isBusyKeyError,
  type KeyDump,
  listDumpCommands,
  measureKeys,
  parseDump,
} from './keyDump';
import { isLargeWrite } from './keySizes';

/** The copy passes through the device. */
const MAX_COPY_BYTE_COUNT = 64 * 1024 * 1024;
/** Allows for clock drift when two PTTL replies are compared. */
const TTL_TOLERANCE_MS = 1000;

/** What the user has to accept before a copy starts. */
export interface CopyCost {
  /** The server copies the key itself, so only its memory matters. */
  isInSlot?: boolean;
  /** Undefined if the server does not say. */
  byteCount?: number;
  shortage?: MemoryShortage;
}

export interface KeyTransfer {
  source: ByteString;
  target: ByteString;
  shouldOverwrite: boolean;
  acceptedCost?: CopyCost;
}

export type CopyResult =
  | { status: 'targetExists' }
  /** Nothing was read or written. */
  | { status: 'costly'; cost: CopyCost }
  | { status: 'copied'; sourceRemoval: CheckAndSet };

export function createSourceMissingError(): AppError {
  return new AppError('connection.keyMissing', 'The source key does not exist');
}

async function fetchCopyCost(
  executor: CommandExecutor,
  { source, target }: KeyTransfer,
  byteLimit: number,
): Promise<CopyCost> {
  const [size] = (await measureKeys(executor, [source], byteLimit)) ?? [];
  if (size === undefined) return {};
  const { byteCount } = size;
  if (byteCount > MAX_COPY_BYTE_COUNT) {
    throw new AppError(
      'keyDetail.transferTooLarge',
      `The source key exceeds ${MAX_COPY_BYTE_COUNT} bytes`,
      { params: { limitMb: MAX_COPY_BYTE_COUNT / 1024 / 1024 } },
    );
  }
  if (!isLargeWrite([size])) return { byteCount };
  // The source's node holds the reply, and the target's node the new key.
  const shortage = await findMemoryShortage(executor, [
    size,
    { key: target, byteCount },
  ]);
  return { byteCount, shortage };
}

/** Copies a key with DUMP and RESTORE, for names that one command cannot address. */
export async function copyAcrossSlots(
  writer: Writer,
  transfer: KeyTransfer,
): Promise<CopyResult> {
  const { source, target, shouldOverwrite, acceptedCost } = transfer;
  const { main, jobs } = writer.session;
  const byteLimit = getCopyByteLimit(acceptedCost?.byteCount);
  const cost = await fetchCopyCost(main, transfer, byteLimit);
  const { byteCount = Infinity, shortage } = cost;
  const isSizeAccepted =
    cost.byteCount === undefined ? acceptedCost : byteCount <= byteLimit;
  if (!isSizeAccepted || (shortage && !acceptedCost?.shortage)) {
    return { status: 'costly', cost };
  }

  const isLarge = isLargeWrite([{ key: source, byteCount }]);
  const executor = isLarge ? jobs : main;
  const requestTime = Date.now();
  const dump = parseDump(
    source,
    await executor.forKey(source).runBatch(listDumpCommands(source)),
  );
  if (dump === undefined) throw createSourceMissingError();

  const restore = createRestoreCommand(
    { ...dump, key: target },
    { shouldReplace: shouldOverwrite },
  );
  const [reply] = await writer.send([source, target], () =>
    executor.forKey(target).runBatch([restore]),
  );
  if (isBusyKeyError(reply)) return { status: 'targetExists' };
  expectValue(reply);
  const removal = createSourceRemoval(dump, requestTime);
  return {
    status: 'copied',
    sourceRemoval: { ...removal, isLarge, renamedTo: target },
  };
}

function createSourceRemoval(
  { key, payload, ttlMs }: KeyDump,
  requestTime: number,
): CheckAndSet {
  return {
    key,
    reads: listDumpCommands(key),
    planWrites: ([ttlReply, dumpReply]) => {
      const isUnchanged =
        expectValue(dumpReply) === payload &&
        isSameExpiry(ttlMs, expectNumber(ttlReply), requestTime);
      if (isUnchanged) return [['UNLINK', key]];
      throw new AppError(
        'keyDetail.sourceChanged',
        'The source key changed after it was copied',
      );
    },
  };
}

/** True if `earlierTtlMs`, requested at `requestTime`, can have counted down to `laterTtlMs`. */
function isSameExpiry(
  earlierTtlMs: number,
  laterTtlMs: number,
  requestTime: number,
): boolean {
  if (earlierTtlMs < 0 || laterTtlMs < 0) return earlierTtlMs === laterTtlMs;
  const decreaseMs = earlierTtlMs - laterTtlMs;
  const elapsedMs = Date.now() - requestTime;
  return decreaseMs >= 0 && decreaseMs <= elapsedMs + TTL_TOLERANCE_MS;
}
