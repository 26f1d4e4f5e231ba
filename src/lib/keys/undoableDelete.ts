import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { type RespReply, ServerError } from '../resp/reply';
import { toWriteFailure } from '../write/WriteOutcome';
import type { Writer } from '../write/Writer';
import {
  checkKeySizes,
  createRestoreCommand,
  isBusyKeyError,
  type KeyDump,
  listDumpCommands,
} from './keyDump';
import { canRunTransaction, runTransactions } from './transaction';

export const MAX_UNDO_BYTE_COUNT = 16 * 1024 * 1024;
export const MAX_UNDO_KEY_COUNT = 5000;
const BATCH_SIZE = 500;

export type UndoAvailability =
  'available' | 'tooLarge' | 'tooMany' | 'sizeUnknown' | 'denied';

export interface DeleteResult {
  /** Includes keys that were gone already. */
  removedKeys: ByteString[];
  dumps: KeyDump[];
  /** Why the other keys were not deleted. */
  error?: unknown;
}

export interface RestoreResult {
  restoredKeys: ByteString[];
  /** Keys that were created again after the deletion, and were left as they are. */
  skippedCount: number;
  failedDumps: KeyDump[];
  error?: unknown;
}

function canDumpAndRestore(
  executor: CommandExecutor,
  key: ByteString,
): Promise<boolean> {
  return canRunTransaction(executor, key, [
    ['DUMP', key],
    ['RESTORE', key, 0, ''],
  ]);
}

/** Executes no write and reads no value. Takes at most three round trips. */
export async function checkUndoAvailability(
  executor: CommandExecutor,
  keys: readonly ByteString[],
): Promise<UndoAvailability> {
  if (keys.length > MAX_UNDO_KEY_COUNT) return 'tooMany';
  const [firstKey] = keys;
  const [size, isAllowed] = await Promise.all([
    checkKeySizes(executor, keys, MAX_UNDO_BYTE_COUNT),
    firstKey === undefined || canDumpAndRestore(executor, firstKey),
  ]);
  if (!isAllowed) return 'denied';
  return size === 'fits' ? 'available' : size;
}

/** Returns the error in the reply to a write, if there is one. */
function getWriteError(reply: RespReply | undefined): unknown {
  return reply instanceof ServerError ? toWriteFailure(reply).error : undefined;
}

/** Returns the replies for each key. They end with UNLINK's, or with the error that prevented it. */
async function unlinkBatch(
  executor: CommandExecutor,
  keys: readonly ByteString[],
  shouldDump: boolean,
): Promise<RespReply[][]> {
  const requests = keys.map((key) => ({
    key,
    commands: [...(shouldDump ? listDumpCommands(key) : []), ['UNLINK', key]],
  }));
  if (!shouldDump) return executor.runForKeys(requests);
  // A transaction keeps other clients from writing between DUMP and UNLINK.
  const resultByKey = await runTransactions(executor, requests);
  return keys.map((key) => {
    const result = resultByKey.get(key) ?? null;
    return Array.isArray(result) ? result : [result];
  });
}

/**
 * Never rejects. One UNLINK per key, so that a forbidden key does not fail the
 * others. `shouldDump` requires `checkUndoAvailability` to have passed.
 */
export async function deleteKeys(
  writer: Writer,
  keys: readonly ByteString[],
  { shouldDump }: { shouldDump: boolean },
): Promise<DeleteResult> {
  const result: DeleteResult = { removedKeys: [], dumps: [] };
  try {
    for (let offset = 0; offset < keys.length; offset += BATCH_SIZE) {
      const batch = keys.slice(offset, offset + BATCH_SIZE);
      const repliesByKey = await writer.send(batch, () =>
        unlinkBatch(writer.session.main, batch, shouldDump),
      );
      batch.forEach((key, index) => {
        const replies = repliesByKey[index] ?? [];
        const error = getWriteError(replies.at(-1));
        if (error) {
          result.error ??= error;
          return;
        }
        result.removedKeys.push(key);
        const [ttlMs, payload] = replies;
        if (typeof ttlMs === 'number' && typeof payload === 'string') {
          result.dumps.push({ key, payload, ttlMs });
        }
      });
    }
  } catch (error) {
    result.error = error;
  }
  writer.markRemoved(result.removedKeys);
  return result;
}

/** Never rejects, and never overwrites a key. */
export async function restoreKeys(
  writer: Writer,
  dumps: KeyDump[],
): Promise<RestoreResult> {
  const result: RestoreResult = {
    restoredKeys: [],
    skippedCount: 0,
    failedDumps: [],
  };
  const requests = dumps.map((dump) => ({
    key: dump.key,
    commands: [createRestoreCommand(dump)],
  }));

  try {
    const repliesByKey = await writer.send(
      dumps.map(({ key }) => key),
      () => writer.session.main.runForKeys(requests),
    );
    dumps.forEach((dump, index) => {
      const reply = repliesByKey[index]?.[0];
      const error = getWriteError(reply);
      if (!error) {
        result.restoredKeys.push(dump.key);
      } else if (isBusyKeyError(reply)) {
        result.skippedCount++;
      } else {
        result.failedDumps.push(dump);
        result.error ??= error;
      }
    });
    return result;
  } catch (error) {
    return { ...result, failedDumps: dumps, error };
  }
}
