import type { ByteString } from '../bytes/byteString';
import type { Session } from '../connection/Session';
import { Emitter, type Unsubscribe } from '../Emitter';
import {
  createFailedSummary,
  fetchKeySummaries,
  type KeySummaries,
  type KeySummary,
} from './KeySummary';

const BATCH_KEY_COUNT = 500;
const MAX_SIZE_HINT_AGE_MS = 60_000;

/**
 * Types, TTLs and sizes by key name. A key that a mounted row observes is fetched when
 * its summary is missing or stale, so a long list costs only its visible rows.
 */
export class KeySummaryCache {
  readonly loaded = new Emitter<KeySummaries>();

  private readonly summaries: KeySummaries = new Map();
  /** The keys requested since they were last invalidated. */
  private readonly requestedNames = new Set<ByteString>();
  private readonly observers = new Set<{ name: ByteString }>();
  private readonly usedHints = new WeakSet<KeySummary>();
  private isPaused = false;
  private isLoadScheduled = false;

  constructor(private readonly session: Session) {}

  get(name: ByteString): KeySummary | undefined {
    return this.summaries.get(name);
  }

  /** Returns a recent size of `name` once, since the key can grow before the next read. */
  takeSizeHint(name: ByteString): number | undefined {
    const summary = this.get(name);
    if (!summary || this.usedHints.has(summary)) return undefined;
    this.usedHints.add(summary);
    const isRecent = Date.now() - summary.fetchedAt <= MAX_SIZE_HINT_AGE_MS;
    return isRecent ? summary.byteCount : undefined;
  }

  observe(name: ByteString): Unsubscribe {
    const observer = { name };
    this.observers.add(observer);
    if (!this.requestedNames.has(name)) this.scheduleLoad();
    return () => {
      this.observers.delete(observer);
    };
  }

  /** While paused, observed keys are not fetched. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.scheduleLoad();
  }

  /** Marks `names`, or every key, as stale. A stale summary is shown until it is replaced. */
  invalidate(names?: readonly ByteString[]): void {
    if (names === undefined) this.requestedNames.clear();
    for (const name of names ?? []) this.requestedNames.delete(name);
    this.scheduleLoad();
  }

  clear(): void {
    this.summaries.clear();
    this.requestedNames.clear();
  }

  /** Fetches `names` now. Never rejects: a failure becomes the `error` of each summary. */
  async load(names: readonly ByteString[]): Promise<KeySummaries> {
    if (names.length === 0) return new Map();
    for (const name of names) this.requestedNames.add(name);
    const summaries = await fetchKeySummaries(this.session, names).catch(
      (error: unknown): KeySummaries =>
        new Map(names.map((name) => [name, createFailedSummary(error)])),
    );
    for (const [name, summary] of summaries) this.summaries.set(name, summary);
    this.loaded.emit(summaries);
    return summaries;
  }

  /** Fetches those of `names` that are missing or stale, a batch at a time. */
  async loadStale(names: readonly ByteString[], signal: AbortSignal) {
    const staleNames = names.filter((name) => !this.requestedNames.has(name));
    while (staleNames.length > 0 && !signal.aborted && !this.isPaused) {
      await this.load(staleNames.splice(0, BATCH_KEY_COUNT));
    }
  }

  private listStaleObservedNames(): ByteString[] {
    if (this.isPaused) return [];
    return [...this.observers]
      .map(({ name }) => name)
      .filter((name) => !this.requestedNames.has(name));
  }

  /** Keeps one request in flight, so rows that scroll past meanwhile are never fetched. */
  private scheduleLoad(): void {
    if (this.isLoadScheduled) return;
    if (this.listStaleObservedNames().length === 0) return;
    this.isLoadScheduled = true;
    void Promise.resolve()
      .then(() => this.load(this.listStaleObservedNames()))
      .then(() => {
        this.isLoadScheduled = false;
        this.scheduleLoad();
      });
  }
}
