import { formatName } from '../bytes/nameText';
import type { ChangeDetails } from '../changes/Change';
import { type Revert, RevertConflictError } from '../changes/Revert';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { AppError, hasErrorCode } from '../errors';
import type { Command } from '../resp/encodeCommands';
import { expectNumber, expectValue, ServerError } from '../resp/reply';
import type { Writer } from '../write/Writer';
import { type CheckAndSet, runCheckAndSet } from './checkAndSet';
import {
  copyAcrossSlots,
  type CopyResult,
  createSourceMissingError,
  type KeyTransfer,
} from './copyAcrossSlots';
import { findMemoryShortage } from './headroom';
import { checkKeysExist, measureKeys } from './keyDump';

export type { KeyTransfer };

export type TransferResult =
  | Exclude<CopyResult, { status: 'copied' }>
  | { status: 'written' }
  /** A rename across slots wrote the target. `error` says why the source remains, or may. */
  | { status: 'sourceKept'; error: unknown; sourceRemoval: CheckAndSet };

function isInSlot(executor: CommandExecutor, { source, target }: KeyTransfer) {
  return executor.groupBySlot([source, target]).length === 1;
}

/** Returns undefined if the names are in different slots, by the layout or by the server's reply. */
async function sendInSlot(
  writer: Writer,
  transfer: KeyTransfer,
  commands: Command[],
) {
  const { source, target } = transfer;
  if (source === target) {
    throw new AppError('keyDetail.sameName', 'target equals source');
  }
  const { main } = writer.session;
  writer.record({
    subject: `${formatName(source)} → ${formatName(target)}`,
  });
  if (!isInSlot(main, transfer)) return undefined;
  const replies = await writer.send([source, target], () =>
    main.forKey(target).runBatch(commands),
  );
  // A sharded proxy has slots without being a cluster.
  const [reply] = replies;
  const isCrossSlot =
    reply instanceof ServerError && reply.message.includes('CROSSSLOT');
  return isCrossSlot ? undefined : replies;
}

function recordResult<Result extends TransferResult>(
  writer: Writer,
  result: Result,
): Result {
  const isWritten = result.status === 'written';
  writer.record({ counts: isWritten ? { applied: 1 } : { skipped: 1 } });
  return result;
}

/** A revert has no one to ask about the cost, so it copies no more than the rename did. */
function createRenameRevert(transfer: KeyTransfer): Revert {
  return {
    async run(writer) {
      const result = await renameKey(writer, transfer);
      if (result.status === 'sourceKept') throw result.error;
      if (result.status === 'costly') {
        throw new AppError(
          'keyDetail.revertTooCostly',
          'The copy back exceeds the accepted cost',
        );
      }
      if (result.status === 'written') return;
      throw new RevertConflictError({
        existingKeys: [transfer.target],
        overwrite: createRenameRevert({ ...transfer, shouldOverwrite: true }),
      });
    },
  };
}

function describeRename(transfer: KeyTransfer): ChangeDetails {
  const { source, target, shouldOverwrite, acceptedCost } = transfer;
  const inverse = {
    source: target,
    target: source,
    shouldOverwrite: false,
    acceptedCost: acceptedCost && { byteCount: acceptedCost.byteCount },
  };
  return {
    // Renaming back would not restore the key that was overwritten.
    revert: shouldOverwrite ? undefined : createRenameRevert(inverse),
    async verify(executor) {
      if (await checkKeysExist(executor, [source])) return false;
      return (await checkKeysExist(executor, [target])) || undefined;
    },
  };
}

async function renameAcrossSlots(
  writer: Writer,
  transfer: KeyTransfer,
): Promise<TransferResult> {
  writer.record({ revert: undefined, verify: undefined });
  const copy = await copyAcrossSlots(writer, transfer);
  if (copy.status !== 'copied') return recordResult(writer, copy);
  const sourceRemoval: CheckAndSet = {
    ...copy.sourceRemoval,
    describeChange: () => describeRename(transfer),
  };
  try {
    await runCheckAndSet(writer, sourceRemoval);
    return recordResult(writer, { status: 'written' });
  } catch (error) {
    const isUnknown = hasErrorCode(error, 'connection.outcomeUnknown');
    writer.record({
      counts: { applied: 1, [isUnknown ? 'unknown' : 'failed']: 1 },
      ...(!isUnknown && { revert: undefined }),
    });
    return { status: 'sourceKept', error, sourceRemoval };
  }
}

/** Keeps the value and the TTL. */
export async function renameKey(
  writer: Writer,
  transfer: KeyTransfer,
): Promise<TransferResult> {
  const { source, target, shouldOverwrite } = transfer;
  writer.record(describeRename(transfer));
  const replies = await sendInSlot(writer, transfer, [
    [shouldOverwrite ? 'RENAME' : 'RENAMENX', source, target],
  ]);
  if (replies === undefined) return renameAcrossSlots(writer, transfer);
  const [reply] = replies;
  if (reply instanceof ServerError && reply.message.includes('no such key')) {
    throw createSourceMissingError();
  }
  if (expectValue(reply) === 0) {
    return recordResult(writer, { status: 'targetExists' });
  }
  writer.markRenamed(source, target);
  return recordResult(writer, { status: 'written' });
}

/** Copies the value and the TTL. */
export async function duplicateKey(
  writer: Writer,
  transfer: KeyTransfer,
): Promise<TransferResult> {
  const { source, target, shouldOverwrite } = transfer;
  const { main } = writer.session;
  if (isInSlot(main, transfer) && !transfer.acceptedCost?.shortage) {
    const sizes = await measureKeys(main, [source], 0);
    const shortage = sizes && (await findMemoryShortage(main, sizes));
    if (shortage)
      return { status: 'costly', cost: { isInSlot: true, shortage } };
  }
  const replies = await sendInSlot(writer, transfer, [
    ['COPY', source, target, ...(shouldOverwrite ? ['REPLACE'] : [])],
    ['EXISTS', source],
  ]);
  if (replies === undefined) {
    const copy = await copyAcrossSlots(writer, transfer);
    const isCopied = copy.status === 'copied';
    return recordResult(writer, isCopied ? { status: 'written' } : copy);
  }
  const [copyReply, existsReply] = replies;
  const isCopied = expectNumber(copyReply) === 1;
  if (!isCopied && expectNumber(existsReply) === 0) {
    throw createSourceMissingError();
  }
  return recordResult(writer, {
    status: isCopied ? 'written' : 'targetExists',
  });
}
