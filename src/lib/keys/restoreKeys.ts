import type { ByteString } from '../bytes/byteString';
import { type Revert, RevertConflictError } from '../changes/Revert';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { ServerError } from '../resp/reply';
import { toWriteFailure } from '../write/WriteOutcome';
import type { Writer } from '../write/Writer';
import {
  checkKeysExist,
  createRestoreCommand,
  isBusyKeyError,
  type KeyDump,
} from './keyDump';
import { isLargeWrite, type KeySize, splitIntoBatches } from './serverRoom';

const MAX_COMPARED_BYTE_COUNT = 64 * 1024;

export interface DeletedKey extends KeyDump, KeySize {
  /** Present for a small string. */
  value?: ByteString;
}

/** Returns the string that now has the name of a single deleted string, if it is small. */
async function fetchCurrentValue(
  executor: CommandExecutor,
  [copy, ...otherCopies]: readonly DeletedKey[],
): Promise<ByteString | undefined> {
  if (copy?.value === undefined || otherCopies.length > 0) return undefined;
  const [reply] = await executor
    .forKey(copy.key)
    .runBatch([['GETRANGE', copy.key, 0, MAX_COMPARED_BYTE_COUNT]]);
  return typeof reply === 'string' && reply.length <= MAX_COMPARED_BYTE_COUNT
    ? reply
    : undefined;
}

async function verifyRestore(
  executor: CommandExecutor,
  copies: readonly DeletedKey[],
): Promise<boolean | undefined> {
  const keys = copies.map(({ key }) => key);
  const [doExist, value] = await Promise.all([
    checkKeysExist(executor, keys),
    fetchCurrentValue(executor, copies),
  ]);
  return doExist && (copies.length > 1 || value === copies[0]?.value);
}

/** Returns the error of each copy that was not restored, and stops after a batch that fails as a whole. */
async function sendRestores(
  writer: Writer,
  copies: Set<DeletedKey>,
  shouldReplace: boolean,
): Promise<Map<DeletedKey, unknown>> {
  const { main, jobs } = writer.session;
  const errorByCopy = new Map<DeletedKey, unknown>();
  for (const batch of splitIntoBatches([...copies])) {
    const executor = isLargeWrite(batch) ? jobs : main;
    const requests = batch.map((copy) => ({
      key: copy.key,
      commands: [createRestoreCommand(copy, { shouldReplace })],
    }));
    try {
      const repliesByKey = await writer.send(
        batch.map(({ key }) => key),
        () => executor.runForKeys(requests),
      );
      batch.forEach((copy, index) => {
        const reply = repliesByKey[index]?.[0];
        if (reply instanceof ServerError) errorByCopy.set(copy, reply);
        else copies.delete(copy);
      });
    } catch (error) {
      for (const copy of batch) errorByCopy.set(copy, error);
      break;
    }
  }
  return errorByCopy;
}

/** Restores values and TTLs. A key that fails stays in the revert, for another attempt. */
export function createRestoreRevert(
  copies: readonly DeletedKey[],
  { shouldReplace = false } = {},
): Revert {
  const pendingCopies = new Set(copies);
  return {
    keySizes: copies,
    async run(writer) {
      const totalCount = pendingCopies.size;
      const errorByCopy = await sendRestores(
        writer,
        pendingCopies,
        shouldReplace,
      );
      const listCopies = (isMatch: (error: unknown) => boolean) =>
        [...errorByCopy].flatMap(([copy, error]) =>
          isMatch(error) ? [copy] : [],
        );
      const unknownCopies = listCopies(
        (error) => toWriteFailure(error).status === 'unknown',
      );
      writer.record({
        counts: {
          applied: totalCount - pendingCopies.size,
          unknown: unknownCopies.length,
          failed: errorByCopy.size - unknownCopies.length,
          notRun: pendingCopies.size - errorByCopy.size,
        },
        verify: (executor) => verifyRestore(executor, unknownCopies),
      });

      const [failedCopy] = [
        ...unknownCopies,
        ...listCopies((error) => !isBusyKeyError(error)),
      ];
      if (failedCopy) throw toWriteFailure(errorByCopy.get(failedCopy)).error;
      const existingCopies = [...pendingCopies];
      if (existingCopies.length === 0) return;
      throw new RevertConflictError({
        existingKeys: existingCopies.map(({ key }) => key),
        current: await fetchCurrentValue(writer.session.main, existingCopies),
        overwrite: createRestoreRevert(existingCopies, { shouldReplace: true }),
      });
    },
  };
}
