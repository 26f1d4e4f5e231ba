import type { ByteString } from '../bytes/byteString';
import { AppError } from '../errors';
import type { Command } from '../resp/encodeCommands';
import {
  expectBytes,
  expectNumber,
  expectOptionalBytes,
  expectValue,
  type RespReply,
  ServerError,
} from '../resp/reply';
import type { Writer } from '../write/Writer';
import type { CheckAndSet } from './checkAndSet';
import {
  checkKeySizes,
  createRestoreCommand,
  isBusyKeyError,
  listDumpCommands,
} from './keyDump';

/** A copy across cluster slots passes through the device. */
const MAX_TRANSFER_BYTE_COUNT = 64 * 1024 * 1024;
/** Allows for clock drift when two PTTL replies are compared. */
const TTL_TOLERANCE_MS = 1000;

export interface KeyTransfer {
  source: ByteString;
  target: ByteString;
  shouldOverwrite: boolean;
}

export type TransferResult =
  | { status: 'targetExists' }
  /** A rename across slots is complete only after `sourceRemoval` has run. */
  | { status: 'written'; sourceRemoval?: CheckAndSet };

function createSourceMissingError(): AppError {
  return new AppError('connection.keyMissing', 'The source key does not exist');
}

function checkDistinct({ source, target }: KeyTransfer): void {
  if (source === target) {
    throw new AppError('keyDetail.sameName', 'target equals source');
  }
}

function isSameSlot(writer: Writer, { source, target }: KeyTransfer): boolean {
  return writer.session.main.groupBySlot([source, target]).length === 1;
}

function runWrites(
  writer: Writer,
  target: ByteString,
  commands: Command[],
): Promise<RespReply[]> {
  const runner = writer.session.main.forKey(target);
  return writer.send([target], () => runner.runBatch(commands));
}

/** Keeps the value and the TTL. */
export async function renameKey(
  writer: Writer,
  transfer: KeyTransfer,
): Promise<TransferResult> {
  checkDistinct(transfer);
  if (!isSameSlot(writer, transfer)) {
    return copyAcrossSlots(writer, transfer);
  }
  const { source, target, shouldOverwrite } = transfer;
  writer.markStale([source]);
  const [reply] = await runWrites(writer, target, [
    [shouldOverwrite ? 'RENAME' : 'RENAMENX', source, target],
  ]);
  if (reply instanceof ServerError && reply.message.includes('no such key')) {
    throw createSourceMissingError();
  }
  if (expectValue(reply) === 0) return { status: 'targetExists' };
  writer.markRenamed(source, target);
  return { status: 'written' };
}

/** Copies the value and the TTL. */
export async function duplicateKey(
  writer: Writer,
  transfer: KeyTransfer,
): Promise<TransferResult> {
  checkDistinct(transfer);
  if (!isSameSlot(writer, transfer)) {
    const { status } = await copyAcrossSlots(writer, transfer);
    return { status };
  }
  const { source, target, shouldOverwrite } = transfer;
  const [copyReply, existsReply] = await runWrites(writer, target, [
    ['COPY', source, target, ...(shouldOverwrite ? ['REPLACE'] : [])],
    ['EXISTS', source],
  ]);
  if (expectNumber(copyReply) === 1) return { status: 'written' };
  if (expectNumber(existsReply) === 0) throw createSourceMissingError();
  return { status: 'targetExists' };
}

async function copyAcrossSlots(
  writer: Writer,
  { source, target, shouldOverwrite }: KeyTransfer,
): Promise<TransferResult> {
  const executor = writer.session.main;
  const size = await checkKeySizes(executor, [source], MAX_TRANSFER_BYTE_COUNT);
  if (size === 'tooLarge') {
    throw new AppError(
      'keyDetail.transferTooLarge',
      `The source key exceeds ${MAX_TRANSFER_BYTE_COUNT} bytes`,
      { params: { limitMb: MAX_TRANSFER_BYTE_COUNT / 1024 / 1024 } },
    );
  }

  const requestTime = Date.now();
  const [typeReply, ttlReply, dumpReply] = await executor
    .forKey(source)
    .runBatch([['TYPE', source], ...listDumpCommands(source)]);
  const payload = expectOptionalBytes(dumpReply);
  if (payload === null) throw createSourceMissingError();
  const ttlMs = expectNumber(ttlReply);

  const restore = createRestoreCommand({ key: target, payload, ttlMs });
  const [restoreReply] = await runWrites(writer, target, [
    shouldOverwrite ? [...restore, 'REPLACE'] : restore,
  ]);
  if (isBusyKeyError(restoreReply)) return { status: 'targetExists' };
  expectValue(restoreReply);

  return {
    status: 'written',
    sourceRemoval: {
      key: source,
      renamedTo: target,
      expectedType: expectBytes(typeReply),
      reads: listDumpCommands(source),
      planWrites: ([currentTtlReply, currentDumpReply]) => {
        const isUnchanged =
          expectOptionalBytes(currentDumpReply) === payload &&
          isSameExpiry(ttlMs, expectNumber(currentTtlReply), requestTime);
        if (isUnchanged) return [['UNLINK', source]];
        throw new AppError(
          'keyDetail.sourceChanged',
          'The source key changed after it was copied',
        );
      },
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
