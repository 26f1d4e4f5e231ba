import { asBytes, type ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import type { CommandExecutor } from '../connection/CommandExecutor';
import type { Session } from '../connection/Session';
import { AppError } from '../errors';
import type { LocalFile } from '../files/LocalFile';
import type { ScanFilter } from '../scan/ScanFilter';
import { scanKeyspace } from '../scan/scanKeyspace';
import { Semaphore } from '../Semaphore';
import { runTaskInSlices, type Task } from '../task';
import { addFailure, type FailureLog } from './FailureLog';
import { END_LINE, formatHeaderLine, formatKeyLine } from './file/formatLine';
import {
  type KeyReader,
  READ_KEY_COUNT,
  type ReadResult,
  runWithKeyReader,
} from './read/KeyReader';
import { assertNotAborted, type TransferOptions } from './TransferOptions';

/** The matches of a scan, or distinct names. */
export type KeySelection = ScanFilter | { keys: readonly ByteString[] };

export interface ExportReport extends FailureLog {
  /** The keys that the file holds whole. */
  keyCount: number;
  /** `host:port` of each primary whose keys are missing. */
  unreachableNodes: string[];
  /** True if slots moved during the scan, which may then have missed keys. */
  isInexact?: boolean;
}

export interface ExportedFile {
  file: LocalFile;
  report: ExportReport;
}

class KeyExport {
  readonly report: ExportReport = {
    keyCount: 0,
    failures: [],
    failureCount: 0,
    unreachableNodes: [],
  };
  private listedKeyCount = 0;
  /** The share of the keyspace that has been scanned. Undefined for a list of names. */
  private scanFraction?: number;

  constructor(
    private readonly keyReader: KeyReader,
    private readonly file: LocalFile,
    private readonly options: TransferOptions,
  ) {}

  async addNames(keys: readonly ByteString[]): Promise<void> {
    this.listedKeyCount = keys.length;
    for (let offset = 0; offset < keys.length; offset += READ_KEY_COUNT) {
      await this.addKeys(keys.slice(offset, offset + READ_KEY_COUNT));
    }
  }

  /** Collects the matches of several scan steps for one read, which saves round trips. */
  async addMatches(executor: CommandExecutor, filter: ScanFilter) {
    if (filter.pattern === '') {
      throw new AppError('bulk.emptyPattern', 'pattern is empty');
    }
    const { signal } = this.options;
    const lock = new Semaphore(1);
    const queuedKeys: ByteString[] = [];
    this.scanFraction = 0;
    const result = await scanKeyspace(executor, {
      ...filter,
      signal,
      onBatch: async (keys) => {
        this.listedKeyCount += keys.length;
        queuedKeys.push(...keys);
        if (queuedKeys.length < READ_KEY_COUNT) return;
        const batch = queuedKeys.splice(0, READ_KEY_COUNT);
        const releaseLock = await lock.acquire();
        // The scan would go on without the node, but the batch has keys of others too.
        await this.addKeys(batch).catch((error: unknown) => {
          if (!(error instanceof NodeFailure)) throw error;
          throw new AppError(error.code, error.message, error.info);
        });
        releaseLock();
      },
      onProgress: ({ scannedKeyCount, totalKeyCount }) => {
        this.scanFraction = totalKeyCount ? scannedKeyCount / totalKeyCount : 0;
        this.reportProgress();
      },
    });
    await this.addKeys(queuedKeys);
    this.report.unreachableNodes = result.unreachableNodes;
    this.report.isInexact = result.isInexact;
  }

  private async addKeys(keys: readonly ByteString[]): Promise<void> {
    assertNotAborted(this.options.signal);
    for await (const result of this.keyReader.read(keys)) {
      const lines = await runTaskInSlices(this.formatResult(result));
      if (lines !== '') await this.file.append(lines);
      this.reportProgress();
    }
  }

  private *formatResult({ parts, failures }: ReadResult): Task<ByteString> {
    for (const failure of failures) addFailure(this.report, failure);
    const lines: ByteString[] = [];
    for (const part of parts) {
      lines.push(formatKeyLine(part));
      if (!part.hasMore && !part.isIncomplete) this.report.keyCount++;
      yield;
    }
    return asBytes(lines.join(''));
  }

  private reportProgress(): void {
    const { keyCount, failureCount } = this.report;
    const readFraction =
      (keyCount + failureCount) / Math.max(1, this.listedKeyCount);
    // A scan counts for half of the work, and the reads of its matches for the rest.
    const fraction =
      this.scanFraction === undefined
        ? readFraction
        : (this.scanFraction * (1 + readFraction)) / 2;
    this.options.onProgress?.({ keyCount, fraction: Math.min(1, fraction) });
  }
}

/** Appends the keys of `selection` to the empty `file`. If it rejects, the file has no end line and cannot be imported. */
export function exportKeys(
  session: Session,
  selection: KeySelection,
  file: LocalFile,
  options: TransferOptions,
): Promise<ExportReport> {
  return runWithKeyReader(session, options, async (keyReader, executor) => {
    const keyExport = new KeyExport(keyReader, file, options);
    await file.append(formatHeaderLine());
    if ('keys' in selection) await keyExport.addNames(selection.keys);
    else await keyExport.addMatches(executor, selection);
    await file.append(END_LINE);
    return keyExport.report;
  });
}
