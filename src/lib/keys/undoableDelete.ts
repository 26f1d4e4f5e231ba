import { asBytes, type ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import { awaitWrite } from '../connection/awaitWrite';
import type {
  CommandExecutor,
  KeyRequest,
} from '../connection/CommandExecutor';
import { createId } from '../createId';
import type { Command } from '../resp/encodeCommands';
import { isUnavailable, type RespReply, ServerError } from '../resp/reply';
import {
  checkKeySizes,
  createRestoreCommand,
  isBusyKeyError,
  type KeyDump,
  listDumpCommands,
} from './keyDump';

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

/** Both commands address a key that does not exist, and an empty payload is never restored. */
async function canDumpAndRestore(
  executor: CommandExecutor,
  key: ByteString,
): Promise<boolean> {
  // The prefix keeps the name inside the user's ACL key pattern.
  const probeKey = asBytes(`${key}:${createId()}`);
  const replies = await executor.forKey(probeKey).runBatch([
    ['DUMP', probeKey],
    ['RESTORE', probeKey, 0, ''],
  ]);
  return !replies.some(isUnavailable);
}

/** Changes nothing and reads no value. Takes at most two round trips. */
export async function checkUndoAvailability(
  executor: CommandExecutor,
  keys: readonly ByteString[],
): Promise<UndoAvailability> {
  if (keys.length > MAX_UNDO_KEY_COUNT) return 'tooMany';
  const [firstKey] = keys;
  const [isAllowed, size] = await Promise.all([
    firstKey === undefined || canDumpAndRestore(executor, firstKey),
    checkKeySizes(executor, keys, MAX_UNDO_BYTE_COUNT),
  ]);
  if (!isAllowed) return 'denied';
  return size === 'fits' ? 'available' : size;
}

/** Returns the error in the reply to a write, if there is one. */
function getWriteError(reply: RespReply | undefined): unknown {
  if (reply instanceof NodeFailure && reply.wasSent) {
    return new ServerError(reply.message, {
      code: 'connection.outcomeUnknown',
      detail: reply.message,
    });
  }
  return reply instanceof ServerError ? reply : undefined;
}

/** Never rejects. One UNLINK per key, so that a forbidden key does not fail the others. */
export async function deleteKeys(
  executor: CommandExecutor,
  keys: readonly ByteString[],
  { shouldDump }: { shouldDump: boolean },
): Promise<DeleteResult> {
  const result: DeleteResult = { removedKeys: [], dumps: [] };
  const createRequest = (key: ByteString): KeyRequest => {
    const unlink: Command = ['UNLINK', key];
    return {
      key,
      commands: shouldDump ? [...listDumpCommands(key), unlink] : [unlink],
    };
  };

  try {
    for (let offset = 0; offset < keys.length; offset += BATCH_SIZE) {
      const batch = keys.slice(offset, offset + BATCH_SIZE);
      const repliesByKey = await awaitWrite(
        executor.runForKeys(batch.map(createRequest)),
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
  return result;
}

/** Never rejects, and never overwrites a key. */
export async function restoreKeys(
  executor: CommandExecutor,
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
    const repliesByKey = await awaitWrite(executor.runForKeys(requests));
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
