import type { ByteString } from '../bytes/byteString';
import type { Session } from '../connection/Session';
import { AppError } from '../errors';
import { type ScanCoverage, TARGET_REPLY_BYTE_COUNT } from '../scan/NodeCursor';
import { UNMEASURED_SCAN_COUNT } from '../scan/scanCount';
import { scanKeyspace } from '../scan/scanKeyspace';
import { KeyList } from './KeyList';
import type { KeyQuery } from './KeyQuery';
import { isListable, type KeySummaries } from './KeySummary';
import type { KeySummaryCache } from './KeySummaryCache';
import { PageScan } from './PageScan';

export const MAX_LISTED_KEY_COUNT = 200_000;
export const MAX_LISTED_BYTE_COUNT = 32 * 1024 * 1024;
/** How many rows `revalidate` looks up if it cannot scan the whole database. */
const CHECKED_KEY_COUNT = 500;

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
  /** True if keys may have been created since the search of all keys. */
  isOutdated = false;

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
        const newNames = this.list.append(keys);
        void this.summaries.load(newNames);
        this.scanCoverage = scan.coverage;
        this.onProgress();
        return newNames.length;
      },
    });
    if (!signal.aborted) this.setPageExtent(scan, isFull);
  }

  /** Lists names only; the rows that become visible fetch their own summaries. */
  async searchAll(signal: AbortSignal): Promise<void> {
    const { pattern, type, rules } = this.query;
    this.hasSearchedAll = true;
    this.isOutdated = false;
    this.updatedTotal = undefined;
    this.extent = 'searchStopped';
    const { outcome, ...coverage } = await this.session.runJob(
      signal,
      ({ reader }) =>
        scanKeyspace(reader, {
          pattern,
          type,
          rules,
          keyLimit: MAX_LISTED_KEY_COUNT,
          byteLimit: MAX_LISTED_BYTE_COUNT,
          signal,
          onBatch: (keys) => this.summaries.invalidate(this.list.append(keys)),
          onProgress: (progress) => {
            this.scanCoverage = progress;
            this.onProgress();
          },
        }),
    );
    if (outcome === 'cancelled') return;
    this.scanCoverage = coverage;
    this.extent = outcome === 'finished' ? 'complete' : 'limitReached';
  }

  /**
   * Updates the rows, and keeps their order, after any key may have changed.
   * Resolves with false if most of them are gone, so that a new listing is better.
   */
  async revalidate(pageSize: number, signal: AbortSignal): Promise<boolean> {
    const { list, query } = this;
    const lookup = this.lookUpNames();
    if (query.exactName !== undefined) {
      await lookup;
      this.extent = 'complete';
      return true;
    }

    const unconfirmedNames = new Set(list.getNames());
    // A cursor does not survive a restart or a failover, so the scan starts again.
    const scan = new PageScan(this.session.main, query);
    const isFull = await scan
      .loadPage({
        pageSize: Math.max(pageSize, this.getRescanCount(pageSize)),
        signal,
        onKeys: (keys) => {
          for (const key of keys) unconfirmedNames.delete(key);
          list.append(keys);
          return keys.length;
        },
      })
      .finally(() => lookup);
    if (signal.aborted) return true;

    const { coverage } = scan;
    this.updatedTotal = coverage.totalKeyCount;
    this.isOutdated = this.hasSearchedAll && scan.hasMore;
    if (!this.isOutdated) {
      this.pageScan = scan;
      this.scanCoverage = coverage;
      this.setPageExtent(scan, isFull);
    }
    for (const name of query.lookupNames) unconfirmedNames.delete(name);
    if (!scan.hasMore && coverage.unreachableNodes.length === 0) {
      list.remove([...unconfirmedNames]);
      return true;
    }
    const checkedNames = [...unconfirmedNames].slice(0, CHECKED_KEY_COUNT);
    await this.summaries.load(checkedNames);
    const missingCount = checkedNames.filter((name) => !list.has(name)).length;
    return missingCount <= CHECKED_KEY_COUNT / 2;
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

  private setPageExtent(scan: PageScan, isPageFull: boolean): void {
    const { size, byteCount } = this.list;
    if (!scan.hasMore) this.extent = 'complete';
    else if (size >= MAX_LISTED_KEY_COUNT || byteCount >= MAX_LISTED_BYTE_COUNT)
      this.extent = 'limitReached';
    else this.extent = isPageFull ? 'fullPage' : 'sparsePage';
  }

  /** The COUNT that covers the scanned keys again, up to the limits of one SCAN call. */
  private getRescanCount(pageSize: number): number {
    const { size, byteCount } = this.list;
    const margin = this.extent === 'complete' ? pageSize : 0;
    return Math.min(
      this.scanCoverage.scannedKeyCount + margin,
      UNMEASURED_SCAN_COUNT,
      Math.floor((TARGET_REPLY_BYTE_COUNT * size) / Math.max(1, byteCount)),
    );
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
