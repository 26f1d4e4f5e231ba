import type { ByteString } from '../../bytes/byteString';
import { AppError } from '../../errors';
import type { LocalFile } from '../../files/LocalFile';
import { runTaskInSlices, type Task } from '../../task';
import { extendOutline, type KeyOutline } from '../KeyOutline';
import { compareIds, ZERO_ID } from '../../streams/entryId';
import type { KeyPart } from '../KeyPart';
import { assertNotAborted } from '../TransferOptions';
import {
  checkHeaderLine,
  createLineError,
  type Line,
  parseKeyLine,
} from './parseLine';
import { type LinePosition, readLines } from './readLines';

/** One batch is held in memory, and written in one round trip. */
const BATCH_LIMITS = { count: 5000, byteCount: 1024 * 1024 };

export interface StoredKey extends KeyOutline {
  /** Of its first line. */
  position: LinePosition;
}

function hasRepeatedElement({ type, rows }: KeyPart): boolean {
  if (type !== 'hash' && type !== 'set' && type !== 'zset') return false;
  const nameIndex = type === 'zset' ? 1 : 0;
  return new Set(rows.map((row) => row[nameIndex])).size < rows.length;
}

/** A server holds no empty collection, except a stream that has its state. */
function isEmpty({ type, length, whole, isIncomplete }: StoredKey): boolean {
  if (length > 0 || type === 'string' || isIncomplete) return false;
  return type !== 'stream' || (whole !== undefined && !whole.stream);
}

/** Checks the lines of a file in order, and groups its keys into batches. */
class KeyFileParser {
  readonly batches: StoredKey[][] = [];
  phase: 'header' | 'keys' | 'ended' = 'header';
  private batch: StoredKey[] = [];
  private batchByteCount = 0;
  /** The key whose last line is still to come. */
  private openKey?: StoredKey;
  private lastEntryId?: ByteString;

  *addLines(lines: readonly Line[]): Task<void> {
    for (const line of lines) {
      if (this.phase === 'ended') {
        throw createLineError('transfer.lineAfterEnd', line);
      } else if (this.phase === 'header') {
        checkHeaderLine(line);
        this.phase = 'keys';
      } else {
        yield* this.addPart(parseKeyLine(line), line);
      }
      yield;
    }
  }

  private *addPart(part: KeyPart | undefined, line: Line): Task<void> {
    const { openKey } = this;
    if (openKey && (part?.key !== openKey.key || part.type !== openKey.type)) {
      throw createLineError('transfer.partMissing', line);
    }
    if (part === undefined) {
      this.phase = 'ended';
      return this.endBatch();
    }
    this.checkRows(part, line);
    const { offset, lineNumber } = openKey?.position ?? line;
    const storedKey = Object.assign(yield* extendOutline(openKey, part), {
      position: { offset, lineNumber },
    });
    this.openKey = part.hasMore ? storedKey : undefined;
    if (!part.hasMore) this.addKey(storedKey, line);
  }

  private checkRows(part: KeyPart, line: Line): void {
    if (hasRepeatedElement(part)) {
      throw createLineError('transfer.repeatedElement', line);
    }
    if (part.type !== 'stream') return;
    for (const [id = ZERO_ID] of part.rows) {
      if (compareIds(id, this.lastEntryId ?? ZERO_ID) <= 0) {
        throw createLineError('transfer.unorderedEntry', line, { id });
      }
      this.lastEntryId = id;
    }
  }

  private addKey(storedKey: StoredKey, line: Line): void {
    const { memoryByteCount } = storedKey;
    if (isEmpty(storedKey)) throw createLineError('transfer.emptyKey', line);
    this.lastEntryId = undefined;
    if (this.batchByteCount + memoryByteCount > BATCH_LIMITS.byteCount) {
      this.endBatch();
    }
    this.batch.push(storedKey);
    this.batchByteCount += memoryByteCount;
    if (this.batch.length >= BATCH_LIMITS.count) this.endBatch();
  }

  private endBatch(): void {
    if (this.batch.length > 0) this.batches.push(this.batch);
    this.batch = [];
    this.batchByteCount = 0;
  }
}

/** Yields the keys of an export, in the same batches each time. Throws at the first invalid line. */
export async function* readKeyFile(
  file: LocalFile,
  signal?: AbortSignal,
): AsyncGenerator<StoredKey[]> {
  const parser = new KeyFileParser();
  for await (const lines of readLines(file)) {
    assertNotAborted(signal);
    await runTaskInSlices(parser.addLines(lines));
    for (const batch of parser.batches.splice(0)) yield batch;
  }
  if (parser.phase === 'ended') return;
  throw new AppError('transfer.truncated', `${file.name} has no end line`);
}

/** Yields the parts of the key at `position`, which `readKeyFile` has checked. */
export async function* readStoredParts(
  file: LocalFile,
  position: LinePosition,
): AsyncGenerator<KeyPart> {
  for await (const lines of readLines(file, position)) {
    for (const line of lines) {
      const part = parseKeyLine(line);
      if (part) yield part;
      if (!part?.hasMore) return;
    }
  }
}
