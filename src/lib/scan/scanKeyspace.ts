import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import { parseRedirection } from '../cluster/redirection';
import type {
  CommandExecutor,
  KeyRequest,
} from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import type { Command } from '../resp/encodeCommands';
import type { RespReply } from '../resp/reply';
import { yieldToEventLoop } from '../yieldToEventLoop';
import {
  NodeCursor,
  type ScanCoverage,
  type ScanFilter,
  sumCoverage,
} from './NodeCursor';
import { RecentKeySet } from './RecentKeySet';
import { getNextScanCount, INITIAL_SCAN_COUNT } from './scanCount';

/** The most keys that one task prepares or hands to `onBatch`. */
export const SLICE_KEY_COUNT = 2_500;

/** How many of each node's latest names are remembered, however many other nodes list meanwhile. */
const NODE_TAIL_KEY_COUNT = 1_000;

export interface ScannedKey {
  key: ByteString;
  /** One per command of `getKeyCommands`, with errors in position. */
  replies: RespReply[];
}

export interface ScanProgress extends ScanCoverage {
  /** The keys handed to `onBatch` so far. */
  matchCount: number;
}

export interface ScanResult extends ScanProgress {
  /** `finished` covers the reachable primaries only: see `unreachableNodes`. */
  outcome: 'finished' | 'limitReached' | 'cancelled';
}

export interface ScanOptions extends ScanFilter {
  /** Read commands to run for each match. They share a round trip with the next SCAN. */
  getKeyCommands?: (key: ByteString) => readonly Command[];
  /** The scan stops after this many matches. */
  keyLimit?: number;
  signal?: AbortSignal;
  /** Called at least once per reply, so `keys` may be empty. Never called after the scan settles. */
  onBatch: (keys: ScannedKey[], progress: ScanProgress) => void;
}

/** The matches of one SCAN reply. */
interface Batch {
  requests: KeyRequest[];
  commands: Command[];
  /** The node's coverage before and after this batch. */
  startKeyCount: number;
  endKeyCount: number;
}

class KeyspaceScan {
  isStopped = false;

  private readonly cursors: NodeCursor[];
  private readonly recentKeys = new RecentKeySet();
  /** Per node, the coverage of the batches that `onBatch` has received. */
  private readonly deliveredCoverage = new Map<NodeCursor, number>();
  private readonly failedRedirectionTargets = new Set<string>();
  private remainingKeyCount: number;
  private matchCount = 0;
  private hasExcessKeys = false;

  constructor(
    private readonly executor: CommandExecutor,
    private readonly options: ScanOptions,
  ) {
    this.remainingKeyCount = options.keyLimit ?? Infinity;
    this.cursors = executor
      .listPrimaries()
      .map((node) => new NodeCursor(node, options));
  }

  getProgress(): ScanProgress {
    const { totalKeyCount, unreachableNodes } = sumCoverage(this.cursors);
    const counts = [...this.deliveredCoverage.values()];
    return {
      matchCount: this.matchCount,
      scannedKeyCount: Math.round(counts.reduce((a, b) => a + b, 0)),
      totalKeyCount,
      unreachableNodes: [
        ...new Set([...unreachableNodes, ...this.failedRedirectionTargets]),
      ],
    };
  }

  async run(): Promise<ScanResult['outcome']> {
    await Promise.all(this.cursors.map((cursor) => this.scanNode(cursor)));
    const hasMore =
      this.hasExcessKeys || this.cursors.some((cursor) => cursor.hasMore);
    return hasMore ? 'limitReached' : 'finished';
  }

  private async scanNode(cursor: NodeCursor): Promise<void> {
    let count = INITIAL_SCAN_COUNT;
    /** The batch whose commands have not been sent yet. */
    let pendingBatch: Batch | undefined;
    const tailKeys = new RecentKeySet(NODE_TAIL_KEY_COUNT);

    while (cursor.hasMore && this.remainingKeyCount > 0 && !this.isStopped) {
      const startKeyCount = cursor.scannedKeyCount;
      const sentAt = Date.now();
      const step = await cursor.advance(count, pendingBatch?.commands);
      if (step === undefined) return;
      count = getNextScanCount(count, Date.now() - sentAt);

      if (pendingBatch) await this.deliver(cursor, pendingBatch, step.replies);
      const batch = await this.createBatch(
        cursor,
        step.keys,
        tailKeys,
        startKeyCount,
      );
      for (const key of step.keys.slice(-NODE_TAIL_KEY_COUNT))
        tailKeys.add(key);
      pendingBatch = batch.commands.length > 0 ? batch : undefined;
      if (!pendingBatch) await this.deliver(cursor, batch, []);
    }

    if (pendingBatch === undefined || this.isStopped) return;
    const replies = await cursor.runBatch(pendingBatch.commands);
    if (replies) await this.deliver(cursor, pendingBatch, replies);
  }

  /** Drops repeats and keys beyond the limit, and builds the commands for the rest. */
  private async createBatch(
    cursor: NodeCursor,
    keys: readonly ByteString[],
    tailKeys: RecentKeySet,
    startKeyCount: number,
  ): Promise<Batch> {
    const requests: KeyRequest[] = [];
    const commands: Command[] = [];
    let visitedCount = 0;
    for (const key of keys) {
      if (!tailKeys.has(key) && this.recentKeys.add(key)) {
        if (this.remainingKeyCount <= 0) {
          this.hasExcessKeys = true;
          break;
        }
        this.remainingKeyCount--;
        const keyCommands = this.options.getKeyCommands?.(key) ?? [];
        requests.push({ key, commands: keyCommands });
        commands.push(...keyCommands);
      }
      if (++visitedCount % SLICE_KEY_COUNT === 0) await yieldToEventLoop();
    }
    const visitedFraction = keys.length === 0 ? 1 : visitedCount / keys.length;
    const endKeyCount =
      startKeyCount +
      (cursor.scannedKeyCount - startKeyCount) * visitedFraction;
    return { requests, commands, startKeyCount, endKeyCount };
  }

  private async deliver(
    cursor: NodeCursor,
    { requests, startKeyCount, endKeyCount }: Batch,
    replies: RespReply[],
  ): Promise<void> {
    const sliceCount = Math.max(
      1,
      Math.ceil(requests.length / SLICE_KEY_COUNT),
    );
    let offset = 0;
    for (let sliceIndex = 0; sliceIndex < sliceCount; sliceIndex++) {
      const startIndex = sliceIndex * SLICE_KEY_COUNT;
      const slice = requests
        .slice(startIndex, startIndex + SLICE_KEY_COUNT)
        .map(({ key, commands }) => ({
          key,
          replies: replies.slice(offset, (offset += commands.length)),
        }));
      await this.followRedirections(cursor, slice);
      if (this.isStopped) return;

      const fraction = (sliceIndex + 1) / sliceCount;
      this.deliveredCoverage.set(
        cursor,
        startKeyCount + (endKeyCount - startKeyCount) * fraction,
      );
      this.matchCount += slice.length;
      this.options.onBatch(slice, this.getProgress());
      await yieldToEventLoop();
    }
  }

  /** Replaces the replies of keys that moved to another node after SCAN listed them. */
  private async followRedirections(
    { node }: NodeCursor,
    scannedKeys: ScannedKey[],
  ): Promise<void> {
    const movedKeys = scannedKeys.filter(({ replies }) =>
      replies.some((reply) => parseRedirection(reply, node.endpoint)),
    );
    if (movedKeys.length === 0 || this.isStopped) return;
    const repliesByKey = await this.executor.runForKeys(
      movedKeys.map(({ key }) => ({
        key,
        commands: this.options.getKeyCommands?.(key) ?? [],
      })),
    );
    movedKeys.forEach((movedKey, index) => {
      movedKey.replies = repliesByKey[index] ?? [];
      const failure = movedKey.replies.find(
        (reply) => reply instanceof NodeFailure,
      );
      if (failure) {
        this.failedRedirectionTargets.add(formatEndpoint(failure.endpoint));
      }
    });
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
  const outcome = await new Promise<ScanResult['outcome']>(
    (resolve, reject) => {
      const cancel = () => {
        scan.isStopped = true;
        resolve('cancelled');
      };
      if (signal?.aborted) return cancel();
      signal?.addEventListener('abort', cancel);
      void scan
        .run()
        .then(resolve, reject)
        .finally(() => {
          scan.isStopped = true;
          signal?.removeEventListener('abort', cancel);
        });
    },
  );
  return { ...scan.getProgress(), outcome };
}
