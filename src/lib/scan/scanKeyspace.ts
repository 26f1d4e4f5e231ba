import type { CommandExecutor } from '../connection/CommandExecutor';
import { Emitter } from '../Emitter';
import { fetchOwnSlots, isMigrating } from './fetchOwnSlots';
import { type ScanCoverage, sumCoverage } from './NodeCursor';
import {
  isSpent,
  NodeScan,
  type NodeScanOptions,
  type ScanBudget,
  type ScanContext,
  type ScanFailure,
} from './NodeScan';
import { RECENT_KEY_CAPACITY } from './RecentKeySet';

export interface ScanProgress extends ScanCoverage {
  /** The keys that `onBatch` has handled so far. */
  matchCount: number;
}

export interface ScanResult extends ScanProgress {
  /** `finished` covers the reachable primaries only: see `unreachableNodes`. */
  outcome: 'finished' | 'limitReached' | 'cancelled';
}

export interface ScanOptions extends NodeScanOptions {
  /** The scan stops after this many matches. */
  keyLimit?: number;
  /** Unless `isSample` is set, the scan stops once the names of its matches total this many bytes. */
  byteLimit?: number;
  /** Divides `keyLimit` among the primaries in proportion to their sizes. */
  isSample?: boolean;
  signal?: AbortSignal;
  /** Called at least once per reply, and never after the scan settles. */
  onProgress?: (progress: ScanProgress) => void;
}

class KeyspaceScan implements ScanContext {
  isStopped = false;
  readonly failedNodes = new Set<string>();

  private readonly stopped = new Emitter<ScanFailure | undefined>();
  private readonly nodeScans: NodeScan[];
  private readonly budget: ScanBudget;
  private matchCount = 0;
  private scannedKeyCount = 0;
  private isInexact?: boolean;
  private readonly initialSlots = new Map<NodeScan, string | undefined>();

  constructor(
    executor: CommandExecutor,
    readonly options: ScanOptions,
  ) {
    const { keyLimit = Infinity, byteLimit = Infinity } = options;
    this.budget = { keyCount: keyLimit, byteCount: byteLimit };
    const primaries = executor.listPrimaries();
    this.nodeScans = primaries.map(
      (node) =>
        new NodeScan(node, this, RECENT_KEY_CAPACITY / primaries.length),
    );
  }

  stop(failure?: ScanFailure): void {
    this.isStopped = true;
    this.stopped.emit(failure);
  }

  /** Rejects if the scan is stopped by a failure. */
  async waitUntilStopped(): Promise<'cancelled'> {
    const failure = await new Promise<ScanFailure | undefined>((resolve) =>
      this.stopped.subscribe(resolve),
    );
    if (failure) throw failure.error;
    return 'cancelled';
  }

  addProgress(matchCount: number, scannedKeyCount: number): void {
    if (this.isStopped) return;
    this.matchCount += matchCount;
    this.scannedKeyCount += scannedKeyCount;
    this.options.onProgress?.(this.getProgress());
  }

  getProgress(): ScanProgress {
    const { totalKeyCount, unreachableNodes } = sumCoverage(
      this.nodeScans.map(({ cursor }) => cursor),
    );
    return {
      matchCount: this.matchCount,
      scannedKeyCount: Math.round(this.scannedKeyCount),
      totalKeyCount,
      unreachableNodes: [
        ...new Set([...unreachableNodes, ...this.failedNodes]),
      ],
      isInexact: this.isInexact,
    };
  }

  async scanPrimaries(): Promise<ScanResult['outcome']> {
    const { nodeScans, budget } = this;
    const isSample = this.options.isSample && budget.keyCount < Infinity;
    await Promise.all(
      nodeScans.map(async (scan) => {
        await Promise.all([this.checkSlots(scan), scan.takeFirstStep()]);
        if (!isSample) await scan.deliverMatches(budget);
      }),
    );
    if (isSample) await this.runSample();
    if (!this.isStopped) {
      await Promise.all(nodeScans.map((scan) => this.checkSlots(scan)));
    }
    return nodeScans.some((scan) => scan.hasMore) ? 'limitReached' : 'finished';
  }

  /** The quota that a primary leaves unused is divided again among the others. */
  private async runSample(): Promise<void> {
    const { budget } = this;
    const getWeight = ({ cursor }: NodeScan) =>
      Math.max(1, cursor.totalKeyCount ?? 1);
    let scans = this.nodeScans.filter((scan) => scan.hasMore);
    while (scans.length > 0 && !isSpent(budget) && !this.isStopped) {
      let weight = scans.reduce((sum, scan) => sum + getWeight(scan), 0);
      const runs = scans.map(async (scan) => {
        const keyCount = Math.round(
          (budget.keyCount * getWeight(scan)) / weight,
        );
        weight -= getWeight(scan);
        budget.keyCount -= keyCount;
        const quota = { keyCount, byteCount: Infinity };
        await scan.deliverMatches(quota);
        budget.keyCount += quota.keyCount;
      });
      await Promise.all(runs);
      scans = scans.filter((scan) => scan.hasMore);
    }
  }

  /** Runs before and after the scan of a cluster, to notice slots that move meanwhile. */
  private async checkSlots(scan: NodeScan): Promise<void> {
    if (this.nodeScans.length === 1) return;
    const slots = await fetchOwnSlots(scan.cursor);
    if (slots === undefined) return;
    const hasChanged = slots !== (this.initialSlots.get(scan) ?? slots);
    if (hasChanged || isMigrating(slots)) this.isInexact = true;
    this.initialSlots.set(scan, slots);
  }
}

/**
 * Scans all primaries of `executor` concurrently. Resolves at once when
 * `signal` aborts. A cluster node that fails is named in the result; any other
 * failure, such as a drop or a denied SCAN, rejects.
 */
export async function scanKeyspace(
  executor: CommandExecutor,
  options: ScanOptions,
): Promise<ScanResult> {
  const { signal } = options;
  const scan = new KeyspaceScan(executor, options);
  const stopScan = () => scan.stop();
  if (signal?.aborted) return { ...scan.getProgress(), outcome: 'cancelled' };
  signal?.addEventListener('abort', stopScan);
  try {
    const outcome = await Promise.race([
      scan.waitUntilStopped(),
      scan.scanPrimaries(),
    ]);
    return { ...scan.getProgress(), outcome };
  } finally {
    scan.stop();
    signal?.removeEventListener('abort', stopScan);
  }
}
