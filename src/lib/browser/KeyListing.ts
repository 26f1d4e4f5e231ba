import type { ByteString } from '../bytes/byteString';
import type { Session } from '../connection/Session';
import { AppError } from '../errors';
import type { ScanCoverage } from '../scan/NodeCursor';
import { scanKeyspace } from '../scan/scanKeyspace';
import { KeyList } from './KeyList';
import type { KeyQuery } from './KeyQuery';
import { isListable, type KeySummaries } from './KeySummary';
import type { KeySummaryCache } from './KeySummaryCache';
import { PageScan } from './PageScan';

export const MAX_LISTED_KEY_COUNT = 200_000;

/** Why a listing holds no further keys at the moment. */
export type ListingExtent =
  /** The last page was full, and another can be loaded. */
  | 'fullPage'
  /** The last page ran out of time, so only the user continues the scan. */
  | 'sparsePage'
  | 'searchStopped'
  | 'limitReached'
  /** Every reachable primary has been scanned to its end. */
  | 'complete';

/** One pass over the keyspace for one query. Refreshing starts a new listing. */
export class KeyListing {
  readonly list = new KeyList();
  extent: ListingExtent = 'sparsePage';
  hasSearchedAll = false;

  private scanCoverage: ScanCoverage = {
    scannedKeyCount: 0,
    unreachableNodes: [],
  };
  private updatedTotal?: number;
  private pageScan?: PageScan;

  constructor(
    readonly query: KeyQuery,
    private readonly session: Session,
    private readonly summaries: KeySummaryCache,
    private readonly onProgress: () => void,
  ) {}

  get coverage(): ScanCoverage {
    const totalKeyCount = this.updatedTotal ?? this.scanCoverage.totalKeyCount;
    return { ...this.scanCoverage, totalKeyCount };
  }

  /** Replaces the total that the scan read when it started. */
  updateTotal(totalKeyCount: number): void {
    this.updatedTotal = totalKeyCount;
  }

  async loadFirstPage(pageSize: number, signal: AbortSignal): Promise<void> {
    // The lookup is issued first, so that it shares a write with the SCAN.
    const lookup = this.lookUpNames();
    if (this.query.exactName === undefined) {
      await this.loadPage(pageSize, signal).finally(() => lookup);
    } else {
      await lookup;
      this.extent = 'complete';
    }
  }

  async loadPage(pageSize: number, signal: AbortSignal): Promise<void> {
    const scan = (this.pageScan ??= new PageScan(
      this.session.main,
      this.query,
    ));
    const isFull = await scan.loadPage({
      pageSize,
      signal,
      onKeys: (keys) => {
        void this.summaries
          .load(this.list.append(keys))
          .then((summaries) => this.removeUnlistable(summaries));
        this.scanCoverage = scan.coverage;
        this.onProgress();
      },
    });
    if (signal.aborted) return;
    if (!scan.hasMore) this.extent = 'complete';
    else if (this.list.size >= MAX_LISTED_KEY_COUNT)
      this.extent = 'limitReached';
    else this.extent = isFull ? 'fullPage' : 'sparsePage';
  }

  /** Lists names only; the rows that become visible fetch their own summaries. */
  async searchAll(signal: AbortSignal): Promise<void> {
    this.hasSearchedAll = true;
    this.updatedTotal = undefined;
    this.extent = 'searchStopped';
    const { outcome, ...coverage } = await scanKeyspace(this.session.jobs, {
      pattern: this.query.pattern,
      type: this.query.type,
      keyLimit: MAX_LISTED_KEY_COUNT,
      signal,
      onBatch: (keys, progress) => {
        this.summaries.invalidate(this.list.append(keys.map(({ key }) => key)));
        this.scanCoverage = progress;
        this.onProgress();
      },
    });
    if (outcome === 'cancelled') return;
    this.scanCoverage = coverage;
    this.extent = outcome === 'finished' ? 'complete' : 'limitReached';
  }

  /** Lists those of `names` that exist with the query's type. Returns true if one is new at the top. */
  async insertExisting(names: readonly ByteString[]): Promise<boolean> {
    const summaries = await this.summaries.load(names);
    return this.list.prepend(
      [...summaries]
        .filter(
          ([, summary]) =>
            !summary.error && isListable(summary, this.query.type),
        )
        .map(([name]) => name),
    );
  }

  /** Removes the keys that `summaries` show to be gone or of another type. */
  removeUnlistable(summaries: KeySummaries): void {
    const names = [...summaries]
      .filter(
        ([name, summary]) =>
          this.list.has(name) && !isListable(summary, this.query.type),
      )
      .map(([name]) => name);
    if (names.length === 0) return;
    this.list.remove(names);
    this.onProgress();
  }

  /** Rejects if the exact name cannot be looked up, since that does not show it to be absent. */
  private async lookUpNames(): Promise<void> {
    const { lookupNames, exactName } = this.query;
    if (await this.insertExisting(lookupNames)) return this.onProgress();
    const error = exactName && this.summaries.get(exactName)?.error;
    if (error)
      throw new AppError(error.code, 'TYPE failed for exactName', error);
  }
}
