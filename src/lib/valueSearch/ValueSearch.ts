import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import type {
  CommandExecutor,
  ServerNode,
} from '../connection/CommandExecutor';
import type { Session } from '../connection/Session';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../createThrottle';
import { Emitter } from '../Emitter';
import { type ErrorInfo, toErrorInfo } from '../errors';
import { createKeySource } from '../keys/ValueReader';
import { type RespReply, returnServerError, ServerError } from '../resp/reply';
import { KeyMetadataReader } from '../scan/KeyMetadataReader';
import type { ScanCoverage } from '../scan/NodeCursor';
import type { ScanFilter } from '../scan/ScanFilter';
import { scanKeyspace } from '../scan/scanKeyspace';
import { Semaphore } from '../Semaphore';
import { runTaskInSlices, type Task } from '../task';
import type { PageCursor } from '../values/Collection';
import { planReads, type SizedKey } from './planReads';
import { PAGE_READERS } from './readPages';
import {
  type KeyOutcome,
  SearchResults,
  type SearchTotals,
} from './SearchResults';
import { WHOLE_READS } from './wholeReads';

/** How many bytes of values a search reads before it asks to go on. */
export const BUDGET_STEP_BYTE_COUNT = 32 * 1024 * 1024;
const MAX_CONCURRENT_READ_COUNT = 2;

export interface ValueQuery extends ScanFilter {
  text: string;
}

export interface ValueSearchState extends SearchTotals {
  status:
    | 'running'
    | 'budgetSpent'
    | 'finished'
    | 'limitReached'
    | 'cancelled'
    | 'failed';
  coverage: ScanCoverage;
  /** Why the status is `failed`. */
  error?: ErrorInfo;
}

/** One search for a text in the values of the keys that a filter covers. */
export class ValueSearch {
  readonly stateChanges = new Emitter();
  state: ValueSearchState;

  private readonly controller = new AbortController();
  private readonly results: SearchResults;
  private readonly reads = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  private readonly throttle = createThrottle(
    () => this.publishState(),
    PROGRESS_INTERVAL_MS,
  );
  private coverage: ScanCoverage = { scannedKeyCount: 0, unreachableNodes: [] };
  private byteLimit: number;

  constructor(
    private readonly session: Session,
    readonly query: ValueQuery,
    private readonly budgetStepByteCount = BUDGET_STEP_BYTE_COUNT,
  ) {
    this.results = new SearchResults(query.text);
    this.byteLimit = budgetStepByteCount;
    const { coverage } = this;
    this.state = { ...this.results.totals, status: 'running', coverage };
  }

  /** Resolves when the search ends or has spent its budget. It keeps the screen awake until then. */
  start(): Promise<void> {
    return this.session.runJob(this.controller.signal, ({ reader }) => {
      void this.scanKeys(reader);
      return this.waitWhile('running');
    });
  }

  /** Goes on after the budget was spent, and resolves like `start`. */
  async extendBudget(): Promise<void> {
    if (this.state.status !== 'budgetSpent') return;
    this.byteLimit = this.results.totals.byteCount + this.budgetStepByteCount;
    this.publishState({ status: 'running' });
    await this.session.runJob(this.controller.signal, () =>
      this.waitWhile('running'),
    );
  }

  stop(): void {
    this.endSearch({ status: 'cancelled' });
  }

  private async scanKeys(executor: CommandExecutor): Promise<void> {
    const { pattern, type, rules } = this.query;
    const metadata = new KeyMetadataReader(executor, this.session);
    try {
      this.coverage = await scanKeyspace(executor, {
        pattern,
        type,
        rules,
        signal: this.controller.signal,
        onBatch: (keys, node) =>
          this.searchKeys(executor, metadata, keys, node),
        onProgress: (progress) => {
          this.coverage = progress;
          this.throttle.schedule();
        },
      });
      this.endSearch({ status: 'finished' });
    } catch (error) {
      this.endSearch({ status: 'failed', error: toErrorInfo(error) });
    }
  }

  private async searchKeys(
    executor: CommandExecutor,
    metadata: KeyMetadataReader,
    keys: ByteString[],
    node: ServerNode,
  ): Promise<void> {
    const scannedKeys = await metadata.read(keys, node);
    const plan = await this.runRead(() => planReads(executor, scannedKeys));
    if (plan === undefined) return;
    this.results.totals.unreadableCount += plan.unreadableCount;
    for (const key of plan.oversizedKeys) this.results.countKey(key, 'skipped');
    await Promise.all([
      ...plan.batches.map((batch) =>
        this.runRead(() => this.searchBatch(executor, batch, node)),
      ),
      ...plan.pagedKeys.map((key) => this.searchPages(executor, key)),
    ]);
  }

  private async searchBatch(
    executor: CommandExecutor,
    keys: SizedKey[],
    node: ServerNode,
  ): Promise<void> {
    const replies = await executor.runForKeys(
      keys.map(({ key, type }) => ({
        key,
        commands: [WHOLE_READS[type].createCommand(key)],
      })),
    );
    this.session.ownLookups.add(node.endpoint, { hitCount: keys.length });
    await runTaskInSlices(this.searchReplies(keys, replies));
  }

  private *searchReplies(keys: SizedKey[], replies: RespReply[][]): Task<void> {
    for (const [index, key] of keys.entries()) {
      const reply = replies[index]?.[0] ?? null;
      if (reply instanceof NodeFailure) throw reply;
      const outcome =
        reply instanceof ServerError
          ? 'unreadable'
          : yield* this.results.searchElements(
              key,
              WHOLE_READS[key.type].parseElements(reply),
            );
      this.results.countKey(key, outcome);
    }
  }

  private async searchPages(executor: CommandExecutor, key: SizedKey) {
    const source = createKeySource(this.session, key.key, executor);
    const readPage = PAGE_READERS.get(key.type);
    let cursor: PageCursor | null | undefined;
    let outcome: KeyOutcome = 'unmatched';
    const searchPage = async () => {
      const page = await readPage?.(source, cursor ?? undefined).catch(
        returnServerError,
      );
      if (page instanceof NodeFailure) throw page;
      if (page === undefined || page instanceof ServerError)
        return 'unreadable';
      cursor = page.nextCursor;
      const pageOutcome = await runTaskInSlices(
        this.results.searchElements(key, page.elements),
      );
      return pageOutcome === 'unmatched' && page.isPartial
        ? 'skipped'
        : pageOutcome;
    };
    while (cursor !== null) {
      const pageOutcome = await this.runRead(searchPage);
      if (pageOutcome === undefined) return;
      if (pageOutcome !== 'unmatched') outcome = pageOutcome;
      if (outcome === 'matched' || outcome === 'unreadable') break;
    }
    this.results.countKey(key, outcome);
  }

  /** Runs `read` once the semaphore and the byte budget allow. Resolves with undefined if the search has ended. */
  private async runRead<Result>(read: () => Promise<Result>) {
    const release = await this.reads.acquire();
    try {
      const isSpent = this.results.totals.byteCount >= this.byteLimit;
      if (isSpent && this.state.status === 'running') {
        this.publishState({ status: 'budgetSpent' });
      }
      await this.waitWhile('budgetSpent');
      if (this.controller.signal.aborted) return undefined;
      const result = await read();
      if (this.results.isFull) this.endSearch({ status: 'limitReached' });
      if (!this.controller.signal.aborted) this.throttle.schedule();
      return result;
    } finally {
      release();
    }
  }

  private async waitWhile(status: ValueSearchState['status']): Promise<void> {
    if (this.state.status !== status) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = this.stateChanges.subscribe(() => {
        if (this.state.status === status) return;
        unsubscribe();
        resolve();
      });
    });
  }

  private endSearch(changes: Partial<ValueSearchState>): void {
    if (this.controller.signal.aborted) return;
    this.controller.abort();
    this.throttle.cancel();
    this.publishState(changes);
  }

  private publishState(changes?: Partial<ValueSearchState>): void {
    const { coverage } = this;
    this.state = {
      ...this.state,
      ...this.results.totals,
      coverage,
      ...changes,
    };
    this.stateChanges.emit();
  }
}
