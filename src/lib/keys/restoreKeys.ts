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
import { isLargeWrite, type KeySize, splitIntoBatches } from './keySizes';

const MAX_COMPARED_BYTE_COUNT = 64 * 1024;

export interface DeletedKey extends KeyDump, KeySize {
  /** Present for a small string. */
  value?: ByteString;
}

/** Returns the value of `copies` if they are one small string. */
export function getSingleValue(copies: readonly DeletedKey[]) {
  return copies.length === 1 ? copies[0]?.value : undefined;
}

/** Returns undefined unless `key` holds a small string. */
async function fetchSmallString(
  executor: CommandExecutor,
  key: ByteString,
): Promise<ByteString | undefined> {
  const [reply] = await executor
    .forKey(key)
    .runBatch([['GETRANGE', key, 0, MAX_COMPARED_BYTE_COUNT]]);
  return typeof reply === 'string' && reply.length <= MAX_COMPARED_BYTE_COUNT
    ? reply
    : undefined;
}

/** Like `checkKeysExist`, but undefined for a single string that no longer has `expectedValue`, since it may be a newer key. */
export async function checkSameKeysExist(
  executor: CommandExecutor,
  keys: readonly ByteString[],
  expectedValue: ByteString | undefined,
): Promise<boolean | undefined> {
  const doExist = await checkKeysExist(executor, keys);
  const [key] = keys;
  if (!doExist || key === undefined || expectedValue === undefined)
    return doExist;
  return (await fetchSmallString(executor, key)) === expectedValue || undefined;
}

const listKeys = (copies: readonly DeletedKey[]) =>
  copies.map(({ key }) => key);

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
      const repliesByKey = await writer.send(listKeys(batch), () =>
        executor.runForKeys(requests),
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
      const { main } = writer.session;
      const totalCount = pendingCopies.size;
      // After a lost reply, a key proves its restore only if the name was free.
      const didExist = await checkKeysExist(
        main,
        listKeys([...pendingCopies]),
      ).catch(() => undefined);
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
        verify:
          didExist === false
            ? (executor) =>
                checkSameKeysExist(
                  executor,
                  listKeys(unknownCopies),
                  getSingleValue(unknownCopies),
                )
            : undefined,
      });

      const [failedCopy] = [
        ...unknownCopies,
        ...listCopies((error) => !isBusyKeyError(error)),
      ];
      if (failedCopy) throw toWriteFailure(errorByCopy.get(failedCopy)).error;
      const existingCopies = [...pendingCopies];
      const [firstCopy] = existingCopies;
      if (firstCopy === undefined) return;
      throw new RevertConflictError({
        existingKeys: listKeys(existingCopies),
        current:
          getSingleValue(existingCopies) === undefined
            ? undefined
            : await fetchSmallString(main, firstCopy.key),
        overwrite: createRestoreRevert(existingCopies, { shouldReplace: true }),
      });
    },
  };
}
