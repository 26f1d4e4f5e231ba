import type { ByteString } from '../bytes/byteString';
import { hasCommand } from '../connection/serverProfile';
import type { Session } from '../connection/Session';
import type { ErrorInfo } from '../errors';
import type { LocalFile } from '../files/LocalFile';
import type { KeySize } from '../keys/keySizes';
import { JSON_TYPE } from '../keys/keyType';
import { compareKeys, NO_CHECKSUM } from './compareKeys';
import { addFailure, type FailureLog } from './FailureLog';
import { readKeyFile, type StoredKey } from './file/readKeyFile';
import type { LinePosition } from './file/readLines';
import type { DifferenceSummary } from './keyDifference';
import { isExpired } from './KeyOutline';
import { type KeyReader, runWithKeyReader } from './read/KeyReader';
import type { TransferOptions } from './TransferOptions';
import { NodeSizes } from './write/NodeSizes';

/** Further differences are only counted. */
const MAX_LISTED_DIFFERENCE_COUNT = 1000;

export const ACTIONS = { skip: 0, create: 1, replace: 2 } as const;

export interface KeyDifference {
  key: ByteString;
  summary: DifferenceSummary;
  position: LinePosition;
}

export interface ImportPreview extends FailureLog {
  counts: Record<'new' | 'different' | 'identical' | 'expired', number>;
  differences: KeyDifference[];
  /** For each batch of `readKeyFile`, one of `ACTIONS` for each key. */
  actions: Uint8Array[];
  /** Likewise, the checksum of the server's key where the action is `replace`. */
  checksums: Int32Array[];
  /** The memory that each node needs. */
  newSizes: KeySize[];
  differentSizes: KeySize[];
}

class PreviewBuilder {
  private readonly preview: Omit<ImportPreview, `${string}Sizes`> = {
    counts: { new: 0, different: 0, identical: 0, expired: 0 },
    differences: [],
    actions: [],
    checksums: [],
    failures: [],
    failureCount: 0,
  };
  private readonly newSizes: NodeSizes;
  private readonly differentSizes: NodeSizes;

  constructor(
    private readonly session: Session,
    private readonly keyReader: KeyReader,
    private readonly sourceLog?: FailureLog,
  ) {
    this.preview.failures.push(...(sourceLog?.failures ?? []));
    this.preview.failureCount = sourceLog?.failureCount ?? 0;
    this.newSizes = new NodeSizes(session.jobs);
    this.differentSizes = new NodeSizes(session.jobs);
  }

  async addBatch(batch: readonly StoredKey[]): Promise<void> {
    const { preview } = this;
    const { counts, differences } = preview;
    const candidates = new Set(batch.filter((stored) => this.admitKey(stored)));
    const comparisons = await compareKeys(this.keyReader, [...candidates]);

    const checksums = new Int32Array(batch.length).fill(NO_CHECKSUM);

    const chooseAction = (stored: StoredKey, index: number) => {
      if (!candidates.has(stored)) return ACTIONS.skip;
      const { key, position, memoryByteCount } = stored;
      const comparison = comparisons.get(key);
      switch (comparison?.status) {
        case undefined:
          counts.new++;
          this.newSizes.addSize(key, memoryByteCount);
          return ACTIONS.create;
        case 'different':
          if (counts.different++ < MAX_LISTED_DIFFERENCE_COUNT) {
            differences.push({ key, position, summary: comparison.summary });
          }
          this.differentSizes.addSize(key, memoryByteCount);
          checksums[index] = comparison.checksum;
          return ACTIONS.replace;
        case 'identical':
          counts.identical++;
          return ACTIONS.skip;
        case 'unreadable':
          addFailure(preview, { key, error: comparison.error });
          return ACTIONS.skip;
      }
    };
    preview.actions.push(Uint8Array.from(batch, chooseAction));
    preview.checksums.push(checksums);
  }

  build(): ImportPreview {
    this.preview.differences.sort((first, second) =>
      first.key < second.key ? -1 : 1,
    );
    return {
      ...this.preview,
      newSizes: this.newSizes.listSizes(),
      differentSizes: this.differentSizes.listSizes(),
    };
  }

  /** Counts a key that cannot be written, and returns false for it. */
  private admitKey(stored: StoredKey): boolean {
    if (stored.isIncomplete && this.sourceLog) return false;
    if (!stored.isIncomplete && isExpired(stored)) {
      this.preview.counts.expired++;
      return false;
    }
    const error = this.findWriteError(stored);
    if (error) addFailure(this.preview, { key: stored.key, error });
    return error === undefined;
  }

  private findWriteError(stored: StoredKey): ErrorInfo | undefined {
    const { profile } = this.session.state;
    if (stored.isIncomplete) return { code: 'transfer.incompleteKey' };
    if (stored.type === JSON_TYPE && !hasCommand(profile, 'JSON.GET')) {
      return { code: 'transfer.noJsonModule' };
    }
    if (stored.expiringFieldCount > 0 && !hasCommand(profile, 'HTTL')) {
      return { code: 'transfer.noFieldTtl' };
    }
    return undefined;
  }
}

/**
 * Checks every line of `file`, and compares its keys with those of `session`.
 * It writes nothing. `sourceLog` has the keys that the export left out, if known.
 */
export function previewImport(
  session: Session,
  file: LocalFile,
  options: TransferOptions,
  sourceLog?: FailureLog,
): Promise<ImportPreview> {
  return runWithKeyReader(session, options, async (keyReader) => {
    const builder = new PreviewBuilder(session, keyReader, sourceLog);
    let keyCount = 0;
    for await (const batch of readKeyFile(file, options.signal)) {
      await builder.addBatch(batch);
      keyCount += batch.length;
      const offset = batch.at(-1)?.position.offset ?? 0;
      options.onProgress?.({ keyCount, fraction: offset / file.byteCount });
    }
    return builder.build();
  });
}

export function countWrites(preview: ImportPreview, shouldReplace: boolean) {
  const { counts } = preview;
  return counts.new + (shouldReplace ? counts.different : 0);
}
