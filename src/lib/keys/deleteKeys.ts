import type { ByteString } from '../bytes/byteString';
import type { ChangeCounts, ChangeDetails } from '../changes/Change';
import { hasErrorCode } from '../errors';
import { expectNumber, type RespReply, ServerError } from '../resp/reply';
import { toWriteFailure } from '../write/WriteOutcome';
import type { Writer } from '../write/Writer';
import { runCheckAndSet } from './checkAndSet';
import { listDumpCommands, parseDump } from './keyDump';
import { isLargeWrite, type KeySize, splitIntoBatches } from './keySizes';
import {
  checkSameKeysExist,
  createRestoreRevert,
  type DeletedKey,
  getSingleValue,
} from './restoreKeys';
import { runTransactions } from './transaction';

type KeyStatus = keyof ChangeCounts;

export interface DeleteOptions {
  /** From `planUndo`. Without them, no copy is taken. */
  copySizes?: readonly KeySize[];
  /** Asked for a key that changes faster than it can be copied. */
  confirmOlderCopy?: (key: ByteString) => Promise<boolean>;
}

export interface DeleteResult {
  /** `skipped` counts the keys that were gone already. */
  counts: Required<ChangeCounts>;
  /** The first reason why a key was not deleted, or may not have been. */
  error?: unknown;
}

/** One deletion. No key is unlinked before its copy is in memory. */
class Deletion {
  private readonly statusByKey: Map<ByteString, KeyStatus>;
  private readonly copyByKey = new Map<ByteString, DeletedKey>();
  private error: unknown;

  constructor(
    private readonly writer: Writer,
    keys: readonly ByteString[],
  ) {
    this.statusByKey = new Map(keys.map((key) => [key, 'notRun']));
  }

  /** Runs `task`, which deletes `sizes`. Returns false if it failed. */
  async runStep(
    sizes: readonly KeySize[],
    task: () => Promise<void>,
  ): Promise<boolean> {
    try {
      await task();
      return true;
    } catch (error) {
      // An unanswered read has changed nothing.
      const isUnknown = hasErrorCode(error, 'connection.outcomeUnknown');
      for (const { key } of sizes) {
        if (this.statusByKey.get(key) !== 'notRun') continue;
        this.statusByKey.set(key, isUnknown ? 'unknown' : 'failed');
      }
      this.error ??= error;
      return false;
    }
  }

  /** One UNLINK per key, so that a forbidden key does not fail the others. */
  async unlinkWithoutCopy(sizes: readonly KeySize[]): Promise<void> {
    const keys = sizes.map(({ key }) => key);
    const repliesByKey = await this.writer.send(keys, () =>
      this.writer.session.main.runForKeys(
        keys.map((key) => ({ key, commands: [['UNLINK', key]] })),
      ),
    );
    keys.forEach((key, index) =>
      this.addUnlinkReply(key, repliesByKey[index]?.[0]),
    );
  }

  /**
   * For small keys, which one WATCH cannot cover in a cluster. Each is dumped
   * again in the transaction that unlinks it, and that copy replaces the first.
   */
  async copyAndUnlink(sizes: readonly KeySize[]): Promise<void> {
    const { main } = this.writer.session;
    const repliesByKey = await main.runForKeys(
      sizes.map(({ key }) => ({ key, commands: listDumpCommands(key) })),
    );
    const copiedSizes = sizes.filter((size, index) => {
      const replies = repliesByKey[index] ?? [];
      const error = replies.find((reply) => reply instanceof ServerError);
      if (error === undefined) return this.keepCopy(size, replies);
      this.statusByKey.set(size.key, 'failed');
      this.error ??= error;
      return false;
    });
    if (copiedSizes.length === 0) return;

    const keys = copiedSizes.map(({ key }) => key);
    const resultByKey = await this.writer.send(keys, () =>
      runTransactions(
        main,
        keys.map((key) => ({
          key,
          commands: [...listDumpCommands(key), ['UNLINK', key]],
        })),
      ),
    );
    for (const size of copiedSizes) {
      const result = resultByKey.get(size.key);
      if (Array.isArray(result)) this.keepCopy(size, result.slice(0, -1));
      this.addUnlinkReply(size.key, Array.isArray(result) ? result[2] : result);
    }
  }

  async unlinkIfUnchanged(
    size: KeySize,
    { confirmOlderCopy }: DeleteOptions,
  ): Promise<void> {
    const { key } = size;
    const isLarge = isLargeWrite([size]);
    try {
      const [reply] = await runCheckAndSet(this.writer, {
        key,
        isLarge,
        // MGET gives Changes the value of a string, and is no error for other types.
        reads: [...listDumpCommands(key), ...(isLarge ? [] : [['MGET', key]])],
        planWrites: (replies) => {
          this.keepCopy(size, replies);
          return [['UNLINK', key]];
        },
      });
      this.addUnlinkReply(key, reply);
    } catch (error) {
      if (hasErrorCode(error, 'connection.keyMissing')) {
        this.statusByKey.set(key, 'skipped');
      } else if (hasErrorCode(error, 'connection.transactionDenied')) {
        await this.copyAndUnlink([size]);
      } else if (!hasErrorCode(error, 'keyDetail.keyBusy')) {
        throw error;
      } else if (await confirmOlderCopy?.(key)) {
        await (isLarge
          ? this.unlinkWithoutCopy([size])
          : this.copyAndUnlink([size]));
      }
    }
  }

  recordResult(): DeleteResult {
    const deletedKeys = this.listKeys('applied');
    const unknownKeys = this.listKeys('unknown');
    const missingKeys = this.listKeys('skipped');
    const counts = {
      applied: deletedKeys.length,
      unknown: unknownKeys.length,
      skipped: missingKeys.length,
      failed: this.listKeys('failed').length,
      notRun: this.listKeys('notRun').length,
    };
    const copies = [...deletedKeys, ...unknownKeys].flatMap(
      (key) => this.copyByKey.get(key) ?? [],
    );
    const before = getSingleValue(copies);
    this.writer.markRemoved([...deletedKeys, ...missingKeys]);
    this.writer.record({
      counts,
      before,
      revert: copies.length > 0 ? createRestoreRevert(copies) : undefined,
      verify: createVerify(unknownKeys, before),
    });
    return { counts, error: this.error };
  }

  private listKeys(status: KeyStatus): ByteString[] {
    return [...this.statusByKey].flatMap(([key, keyStatus]) =>
      keyStatus === status ? [key] : [],
    );
  }

  /** Returns false if the key is gone. */
  private keepCopy({ key, byteCount }: KeySize, replies: RespReply[]): boolean {
    const dump = parseDump(key, replies);
    if (dump === undefined) {
      this.statusByKey.set(key, 'skipped');
      return false;
    }
    const [, , valueReply] = replies;
    const [value] = Array.isArray(valueReply) ? valueReply : [];
    this.copyByKey.set(key, {
      ...dump,
      byteCount: Math.max(byteCount, dump.payload.length),
      value: typeof value === 'string' ? value : undefined,
    });
    return true;
  }

  private addUnlinkReply(key: ByteString, reply: RespReply | undefined): void {
    if (reply instanceof ServerError) {
      const { status, error } = toWriteFailure(reply);
      this.statusByKey.set(key, status === 'unknown' ? status : 'failed');
      this.error ??= error;
    } else {
      this.statusByKey.set(key, expectNumber(reply) ? 'applied' : 'skipped');
    }
  }
}

/** Outside the class, so that the entry in Changes keeps no reference to the copies. */
function createVerify(
  keys: readonly ByteString[],
  value: ByteString | undefined,
): ChangeDetails['verify'] {
  return async (executor) => {
    const doExist = await checkSameKeysExist(executor, keys, value);
    return doExist === undefined ? undefined : !doExist;
  };
}

/** Never rejects. Stops at the first request that fails as a whole. */
export async function deleteKeys(
  writer: Writer,
  keys: readonly ByteString[],
  options: DeleteOptions = {},
): Promise<DeleteResult> {
  const deletion = new Deletion(writer, keys);
  const { copySizes } = options;
  const sizes = copySizes ?? keys.map((key) => ({ key, byteCount: 0 }));
  for (const batch of splitIntoBatches(sizes)) {
    const isComplete = await deletion.runStep(batch, () => {
      if (copySizes === undefined) return deletion.unlinkWithoutCopy(batch);
      const [size] = batch;
      return size && batch.length === 1
        ? deletion.unlinkIfUnchanged(size, options)
        : deletion.copyAndUnlink(batch);
    });
    if (!isComplete) break;
  }
  return deletion.recordResult();
}
