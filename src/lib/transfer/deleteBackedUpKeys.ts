import type { JobOptions } from '../bulk/JobReport';
import {
  type CountedJob,
  type KeyJobReport,
  runCountedJob,
} from '../bulk/runCountedJob';
import type { ByteString } from '../bytes/byteString';
import { runCommand } from '../resp/CommandRunner';
import {
  expectArray,
  expectNumber,
  returnServerError,
  ServerError,
} from '../resp/reply';
import { splitIntoChunks } from '../splitIntoChunks';
import type { Writer } from '../write/Writer';
import { compareKeys } from './compareKeys';
import type { ExportedFile } from './exportKeys';
import { readKeyFile, type StoredKey } from './file/readKeyFile';
import { createRereader, type KeyReader } from './read/KeyReader';
import { KeyWatcher } from './read/KeyWatcher';
import { assertNotAborted, ignoreCancellation } from './TransferOptions';
import { CachedScript } from './write/CachedScript';
import {
  DIGEST_FUNCTION,
  MAX_DIGESTED_BYTE_COUNT,
} from './write/digestFunction';

/** WATCH takes quadratic time in the number of keys. */
const WATCH_LIMITS = { count: 200, byteCount: 1024 * 1024 };

/**
 * Returns a digest of the key. With one in ARGV, it deletes the key if that is
 * still its digest. A key that has outgrown its backup is not read.
 */
const DELETE_SCRIPT = `${DIGEST_FUNCTION}
local key = KEYS[1]
if redis.call('EXISTS', key) == 0 then return false end
local size = redis.pcall('MEMORY', 'USAGE', key)
if type(size) == 'number' and size > ${16 * MAX_DIGESTED_BYTE_COUNT} then return 0 end
local digest = getDigest(key)
if not ARGV[1] then return digest end
return digest == ARGV[1] and redis.call('UNLINK', key) or 0`;

class BackedUpDeletion {
  private readonly script: CachedScript;
  private readonly watcher: KeyWatcher;
  private readonly keyReader: KeyReader;

  constructor(
    private readonly job: CountedJob,
    private readonly signal?: AbortSignal,
  ) {
    const { session } = job.writer;
    this.script = new CachedScript(job.reader, DELETE_SCRIPT);
    this.watcher = new KeyWatcher(session);
    this.keyReader = createRereader(session, job.reader, signal);
  }

  async deleteBatch(batch: readonly StoredKey[]): Promise<void> {
    const hasScript = await this.script.load();
    const isScripted = ({ memoryByteCount }: StoredKey) =>
      hasScript && memoryByteCount <= MAX_DIGESTED_BYTE_COUNT;
    await this.deleteByScript(batch.filter(isScripted));

    const storedByKey = new Map(
      batch.flatMap((item) => (isScripted(item) ? [] : [[item.key, item]])),
    );
    for (const keys of this.job.reader.groupBySlot([...storedByKey.keys()])) {
      const group = keys.flatMap((key) => storedByKey.get(key) ?? []);
      const getSize = ({ memoryByteCount }: StoredKey) => memoryByteCount;
      for (const chunk of splitIntoChunks(group, WATCH_LIMITS, getSize)) {
        await this.deleteWatched(chunk);
      }
    }
  }

  close(): void {
    this.watcher.close();
    this.keyReader.close();
  }

  /** Returns the keys that equal their backup, and counts the others. */
  private async findUnchanged(storedKeys: readonly StoredKey[]) {
    const { counter } = this.job;
    counter.assertServerAvailable();
    const comparisons = await compareKeys(this.keyReader, storedKeys);
    const unchangedKeys = storedKeys.filter(({ key }) => {
      const comparison = comparisons.get(key);
      if (comparison?.status === 'identical' && comparison.isStateSame) {
        return true;
      }
      if (comparison === undefined) counter.counts.missing++;
      else if (comparison.status !== 'unreadable') this.keepChangedKey(key);
      else counter.addFailure([key], comparison.error);
      return false;
    });
    await this.job.waitUntilReady();
    assertNotAborted(this.signal);
    return unchangedKeys;
  }

  /** The digests precede the comparison, so a write after it makes the deletion fail. */
  private async deleteByScript(storedKeys: readonly StoredKey[]) {
    const { writer, reader, counter } = this.job;
    const digestReplies = await reader.runForKeys(
      storedKeys.map(({ key }) => this.script.createRequest(key)),
    );
    const digests = new Map(
      storedKeys.map(({ key }, index) => [key, digestReplies[index]?.[0]]),
    );
    const requests = (await this.findUnchanged(storedKeys)).map(({ key }) => {
      const digest = digests.get(key);
      return this.script.createRequest(key, [
        typeof digest === 'string' ? digest : '',
      ]);
    });
    if (requests.length === 0) return;
    const keys = requests.map(({ key }) => key);
    const replies = await counter.sendWrites(writer, keys, requests);
    keys.forEach((key, index) => {
      const reply = replies[index]?.[0];
      if (reply instanceof ServerError) counter.addWriteError([key], reply);
      else if (reply === 0) this.keepChangedKey(key);
      else this.countDeleted([key], reply === null ? 0 : 1);
    });
    this.job.reportProgress();
  }

  /** One write aborts the transaction of all of `storedKeys`, which are then tried in halves. */
  private async deleteWatched(storedKeys: readonly StoredKey[]): Promise<void> {
    const { writer, counter } = this.job;
    const [firstKey, ...otherKeys] = storedKeys.map(({ key }) => key);
    if (firstKey === undefined) return;
    const client = await this.watcher
      .watch([firstKey, ...otherKeys])
      .catch(returnServerError);
    if (client instanceof ServerError) {
      return counter.addWriteError([firstKey, ...otherKeys], client);
    }
    const unchangedKeys = await this.findUnchanged(storedKeys);
    const keys = unchangedKeys.map(({ key }) => key);
    if (keys.length === 0) return;

    // If an ACL denies MULTI, an UNLINK in the same pipeline would still run.
    await runCommand(client, ['MULTI']);
    const replies = await counter.countUnanswered(
      keys,
      writer.send(keys, () => client.runBatch([['UNLINK', ...keys], ['EXEC']])),
    );
    const error = replies.flat().find((reply) => reply instanceof ServerError);
    if (error) {
      counter.addWriteError(keys, error);
    } else if (replies[1] !== null) {
      this.countDeleted(keys, expectNumber(expectArray(replies[1])[0]));
    } else if (storedKeys.length === 1) {
      this.keepChangedKey(firstKey);
    } else {
      const middleIndex = Math.ceil(unchangedKeys.length / 2);
      await this.deleteWatched(unchangedKeys.slice(0, middleIndex));
      await this.deleteWatched(unchangedKeys.slice(middleIndex));
    }
    this.job.reportProgress();
  }

  private countDeleted(keys: ByteString[], deletedCount: number): void {
    const { counts } = this.job.counter;
    counts.succeeded += deletedCount;
    counts.missing += keys.length - deletedCount;
    this.job.writer.markRemoved(keys);
  }

  private keepChangedKey(key: ByteString): void {
    this.job.counter.addFailure([key], { code: 'transfer.changedSinceBackup' });
  }
}

/**
 * Deletes the keys of a backup that still equal it. Those that differ, and
 * those of the `totalCount` keys that it left out, fail. Never rejects.
 */
export function deleteBackedUpKeys(
  writer: Writer,
  { file, report }: ExportedFile,
  totalCount: number,
  options: JobOptions<KeyJobReport>,
): Promise<KeyJobReport> {
  const { signal } = options;
  return runCountedJob(writer, totalCount, options, async (job) => {
    const { counter } = job;
    for (const { key, error } of report.failures) {
      counter.addFailure([key], { code: 'transfer.notInBackup', cause: error });
    }
    counter.counts.failed = report.failureCount;
    counter.counts.missing = totalCount - report.keyCount - report.failureCount;

    const deletion = new BackedUpDeletion(job, signal);
    try {
      for await (const batch of readKeyFile(file, signal)) {
        await deletion.deleteBatch(batch.filter((key) => !key.isIncomplete));
      }
    } catch (error) {
      ignoreCancellation(error);
    } finally {
      deletion.close();
    }
  });
}
