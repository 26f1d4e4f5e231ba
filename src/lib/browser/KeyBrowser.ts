import type { ByteString } from '../bytes/byteString';
import type { Session } from '../connection/Session';
import { PROGRESS_INTERVAL_MS } from '../createThrottle';
import { Emitter } from '../Emitter';
import { type ErrorInfo, isUnanswered, toErrorInfo } from '../errors';
import { JobSlot } from '../JobSlot';
import { isSocketDroppedByRequest } from '../resp/protocolErrors';
import type { ScanCoverage } from '../scan/NodeCursor';
import type { KeyList } from './KeyList';
import { KeyListing, type ListingExtent } from './KeyListing';
import type { KeyQuery } from './KeyQuery';
import { KeySummaryCache } from './KeySummaryCache';
import { PendingChanges } from './PendingChanges';

/** One lost reply may be the network's fault. After a second, or a request that drops the socket, only the user retries. */
const MAX_FAILURE_COUNT = 2;

export type BrowserActivity =
  'idle' | 'loading' | 'refreshing' | 'loadingMore' | 'searching';

export interface BrowserState {
  query: KeyQuery;
  /** A new array whenever `list` has changed. */
  names: readonly ByteString[];
  list: KeyList;
  activity: BrowserActivity;
  extent: ListingExtent;
  coverage: ScanCoverage;
  /** True if keys may have been created since the search of all keys. */
  isOutdated: boolean;
  /** Why the latest activity failed. The rows found before it remain. */
  error?: ErrorInfo;
  /** Incremented when a written key is inserted at the top. */
  insertionCount: number;
}

/** The state of the Key Browser. It runs one activity at a time: a new one cancels the last. */
export class KeyBrowser {
  readonly stateChanges = new Emitter();
  readonly summaries: KeySummaryCache;
  state: BrowserState;

  private listing: KeyListing;
  private readonly pendingChanges = new PendingChanges();
  private readonly activitySlot = new JobSlot();
  private progressTimer?: ReturnType<typeof setTimeout>;
  private publishedAt = 0;
  private isActive = true;
  /** The activities in a row that have lost a reply. */
  private failureCount = 0;

  constructor(
    private readonly session: Session,
    query: KeyQuery,
    private readonly getPageSize: () => number,
  ) {
    this.summaries = new KeySummaryCache(session);
    this.summaries.loaded.subscribe((loaded) =>
      this.listing.removeUnlistable(loaded),
    );
    this.listing = this.createListing(query);
    this.state = {
      ...this.readListing(),
      activity: 'loading',
      insertionCount: 0,
    };
  }

  /** Loads the first page and follows the session's changes. Returns the function that ends both. */
  start(): () => void {
    const stopKeyChanges = this.session.keyChanges.subscribe((change) => {
      this.summaries.invalidate(
        this.pendingChanges.recordChange(change, this.listing),
      );
      this.publishProgress();
      void this.applyPendingChanges();
    });
    const stopStateChanges = this.session.stateChanges.subscribe(
      ({ status }) => {
        if (status === 'connected') this.resumeAfterReconnect();
        this.setActive(this.isActive);
      },
    );
    void this.open(this.listing.query);
    return () => {
      stopKeyChanges();
      stopStateChanges();
      this.activitySlot.abort();
      clearTimeout(this.progressTimer);
      this.progressTimer = undefined;
    };
  }

  /** While inactive, changes are noted and their requests are deferred. */
  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.summaries.setPaused(!this.canSendRequests);
    void this.applyPendingChanges();
  }

  open(query: KeyQuery): Promise<void> {
    this.summaries.clear();
    this.pendingChanges.clear();
    const listing = (this.listing = this.createListing(query));
    return this.runActivity('loading', (signal) =>
      listing.loadFirstPage(this.getPageSize(), signal),
    );
  }

  /** Repeats a search of all keys if the rows came from one, and otherwise loads the first page. */
  refresh(): Promise<void> {
    if (!this.listing.hasSearchedAll) return this.reloadFirstPage();
    this.summaries.clear();
    this.listing = this.createListing(this.listing.query);
    return this.searchAll();
  }

  async loadMore(): Promise<void> {
    const { listing } = this;
    if (this.state.activity !== 'idle' || !hasNextPage(listing.extent)) return;
    await this.runActivity('loadingMore', (signal) =>
      listing.loadPage(this.getPageSize(), signal),
    );
  }

  searchAll(): Promise<void> {
    const { listing } = this;
    return this.runActivity('searching', (signal) => listing.searchAll(signal));
  }

  stopSearch(): void {
    this.activitySlot.abort();
    this.publishState({ activity: 'idle' });
    void this.applyPendingChanges();
  }

  private get canSendRequests(): boolean {
    return this.isActive && this.session.state.status === 'connected';
  }

  /** The current rows stay until the new page is complete. */
  private reloadFirstPage(): Promise<void> {
    if (this.listing.list.size === 0) return this.open(this.listing.query);
    this.pendingChanges.clear();
    const listing = this.createListing(this.listing.query);
    return this.runActivity('refreshing', async (signal) => {
      await listing.loadFirstPage(this.getPageSize(), signal);
      if (!signal.aborted) this.listing = listing;
    });
  }

  /** The rows and the scroll position stay. */
  private revalidate(): Promise<void> {
    const { listing } = this;
    this.pendingChanges.needsRevalidation = false;
    return this.runActivity('refreshing', async (signal) => {
      if (await listing.revalidate(this.getPageSize(), signal)) return;
      if (!signal.aborted) void this.open(listing.query);
    });
  }

  private resumeAfterReconnect(): void {
    this.summaries.invalidate();
    this.pendingChanges.recordReconnect(this.listing);
  }

  private async applyPendingChanges(): Promise<void> {
    const { listing, pendingChanges } = this;
    const { activity } = this.state;
    if (!this.canSendRequests) return;
    const canRepeat =
      activity === 'idle' && this.failureCount < MAX_FAILURE_COUNT;
    if (pendingChanges.needsRevalidation && canRepeat) {
      return this.revalidate();
    }
    if (activity === 'refreshing' || pendingChanges.isEmpty) return;
    const hasInserted = await pendingChanges.applyToListing(
      listing,
      this.session.main,
    );
    if (!hasInserted) return this.publishProgress();
    this.publishState({ insertionCount: this.state.insertionCount + 1 });
  }

  private async runActivity(
    activity: BrowserActivity,
    run: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const signal = this.activitySlot.start();
    this.publishState({ activity, error: undefined });
    const failure = await run(signal).then(
      () => undefined,
      (cause: unknown) => ({ cause }),
    );
    if (signal.aborted) return;
    // If one node has failed, this ends the requests to the others.
    this.activitySlot.abort();
    if (failure === undefined) this.failureCount = 0;
    else if (isSocketDroppedByRequest(failure.cause))
      this.failureCount = MAX_FAILURE_COUNT;
    else if (isUnanswered(failure.cause)) this.failureCount++;
    const error = failure && toErrorInfo(failure.cause);
    this.publishState({ activity: 'idle', error });
    await this.applyPendingChanges();
  }

  private createListing(query: KeyQuery): KeyListing {
    return new KeyListing(query, this.session, this.summaries, () =>
      this.publishProgress(),
    );
  }

  private readListing() {
    const { query, list, extent, coverage, isOutdated } = this.listing;
    const names = list.getNames();
    return { query, list, names, extent, coverage, isOutdated };
  }

  /** The first rows appear at once; later progress is throttled. */
  private publishProgress(): void {
    const hasFirstRows =
      this.state.names.length === 0 && this.listing.list.size > 0;
    const delayMs = this.publishedAt + PROGRESS_INTERVAL_MS - Date.now();
    if (hasFirstRows || delayMs <= 0) this.publishState();
    else this.progressTimer ??= setTimeout(() => this.publishState(), delayMs);
  }

  private publishState(changes?: Partial<BrowserState>): void {
    clearTimeout(this.progressTimer);
    this.progressTimer = undefined;
    this.publishedAt = Date.now();
    this.state = { ...this.state, ...this.readListing(), ...changes };
    this.stateChanges.emit();
  }
}

export function hasNextPage(extent: ListingExtent): boolean {
  return extent === 'fullPage' || extent === 'sparsePage';
}
