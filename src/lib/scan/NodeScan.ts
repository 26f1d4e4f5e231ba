import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import type { ServerNode } from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { NodeCursor, type ScanStep } from './NodeCursor';
import { RecentKeySet } from './RecentKeySet';
import { getNextScanCount, INITIAL_SCAN_COUNT } from './scanCount';
import { createRuleCheck, type ScanFilter } from './ScanFilter';

/** The most keys that one task examines or passes to `onBatch`. */
export const SLICE_KEY_COUNT = 2_000;
/** How many replies of SCAN may await their `onBatch` while the cursor moves on. */
const MAX_PENDING_STEP_COUNT = 2;

/** How many more matches, and bytes of their names, may be delivered. */
export interface ScanBudget {
  keyCount: number;
  byteCount: number;
}

export interface NodeScanOptions extends ScanFilter {
  /**
   * Receives each match once, in slices. If it returns a promise, the scan runs
   * only a little ahead of it, and ends after it. Never called after the scan settles.
   */
  onBatch: (keys: ByteString[], node: ServerNode) => void | Promise<void>;
  /** Receives each match of the glob that `rules` leaves out. */
  onExcluded?: (key: ByteString) => void;
}

export interface ScanFailure {
  error: unknown;
}

/** What the scans of all primaries share. */
export interface ScanContext {
  options: NodeScanOptions;
  isStopped: boolean;
  /** `host:port` of the nodes that `onBatch` failed to reach. */
  failedNodes: Set<string>;
  addProgress: (matchCount: number, scannedKeyCount: number) => void;
  stop: (failure: ScanFailure) => void;
}

/** A long scan of one primary. The next SCAN is in flight while the keys of the last are handled. */
export class NodeScan {
  readonly cursor: NodeCursor;

  private readonly recentKeys: RecentKeySet;
  private readonly passesRules: (name: ByteString) => boolean;
  private count = INITIAL_SCAN_COUNT;
  private isTimed = false;
  private nextStep?: Promise<ScanStep | undefined>;
  /** The rest of a step that the budget did not cover. */
  private unfinishedStep?: ScanStep;

  constructor(
    node: ServerNode,
    private readonly context: ScanContext,
    recentKeyCapacity: number,
  ) {
    this.cursor = new NodeCursor(node, context.options);
    this.recentKeys = new RecentKeySet(recentKeyCapacity);
    this.passesRules = createRuleCheck(context.options);
  }

  get hasMore(): boolean {
    const hasStep = (this.unfinishedStep ?? this.nextStep) !== undefined;
    return !this.cursor.isUnreachable && (hasStep || this.cursor.hasMore);
  }

  /** Takes the first step, which gives the size of the node, and delivers no keys. */
  async takeFirstStep(): Promise<void> {
    const [replies, step] = await Promise.all([
      this.cursor.runBatch([['COMMAND', 'INFO', 'KEYDB.CRON']]),
      this.requestStep(),
    ]);
    // KeyDB stalls a command that is written after SCAN, so a server must first show that it is another.
    this.isTimed = Array.isArray(replies?.[0]) && replies[0][0] === null;
    this.unfinishedStep = step;
  }

  /** Delivers matches until the node or `budget` ends. It can be called again with a new budget. */
  async deliverMatches(budget: ScanBudget): Promise<void> {
    const pendingSteps: Promise<unknown>[] = [];
    while (this.hasMore && !isSpent(budget) && !this.context.isStopped) {
      const step = await this.takeStep();
      if (step === undefined) break;
      if (this.cursor.hasMore && step.keys.length < budget.keyCount) {
        this.nextStep ??= this.requestStep();
        // Its failure is reported when the step is taken, if it ever is.
        this.nextStep.catch(() => undefined);
      }
      pendingSteps.push(Promise.all(await this.deliverStep(step, budget)));
      if (pendingSteps.length >= MAX_PENDING_STEP_COUNT) {
        await pendingSteps.shift();
      }
    }
    await Promise.all(pendingSteps);
  }

  private async requestStep(): Promise<ScanStep | undefined> {
    const { isTimed } = this;
    const step = await this.cursor.advance(this.count, { isTimed });
    if (step === undefined) return undefined;
    if (isTimed && step.durationUs === undefined) this.isTimed = false;
    this.count = getNextScanCount(step.count, step.durationUs);
    return step;
  }

  private async takeStep(): Promise<ScanStep | undefined> {
    const { unfinishedStep, nextStep } = this;
    this.unfinishedStep = undefined;
    if (unfinishedStep) return unfinishedStep;
    this.nextStep = undefined;
    return nextStep ?? this.requestStep();
  }

  /** Resolves when every slice has been passed to `onBatch`, with the promises of those calls. */
  private async deliverStep(step: ScanStep, budget: ScanBudget) {
    const { keys, scannedKeyCount } = step;
    const getShare = (keyCount: number) =>
      scannedKeyCount * (keys.length === 0 ? 1 : keyCount / keys.length);
    const deliveries: Promise<void>[] = [];
    let index = 0;
    do {
      const startIndex = index;
      const endIndex = Math.min(keys.length, index + SLICE_KEY_COUNT);
      const matches: ByteString[] = [];
      for (; index < endIndex && !isSpent(budget); index++) {
        const key = keys[index];
        if (key === undefined || !this.acceptKey(key)) continue;
        matches.push(key);
        budget.keyCount--;
        budget.byteCount -= key.length;
      }
      deliveries.push(this.deliverKeys(matches, getShare(index - startIndex)));
      await yieldToEventLoop();
    } while (
      index < keys.length &&
      !isSpent(budget) &&
      !this.context.isStopped
    );

    if (index < keys.length) {
      this.unfinishedStep = {
        ...step,
        keys: keys.slice(index),
        scannedKeyCount: getShare(keys.length - index),
      };
    }
    return deliveries;
  }

  private acceptKey(key: ByteString): boolean {
    if (!this.recentKeys.add(key)) return false;
    if (this.passesRules(key)) return true;
    this.context.options.onExcluded?.(key);
    return false;
  }

  /** Never rejects: a failure is reported to the context at once. */
  private async deliverKeys(keys: ByteString[], scannedKeyCount: number) {
    const { context, cursor } = this;
    if (context.isStopped) return;
    try {
      if (keys.length > 0) await context.options.onBatch(keys, cursor.node);
      context.addProgress(keys.length, scannedKeyCount);
    } catch (error) {
      if (!(error instanceof NodeFailure)) return context.stop({ error });
      const address = formatEndpoint(error.endpoint);
      context.failedNodes.add(address);
      cursor.isUnreachable ||= address === formatEndpoint(cursor.node.endpoint);
    }
  }
}

export function isSpent({ keyCount, byteCount }: ScanBudget): boolean {
  return keyCount <= 0 || byteCount <= 0;
}
