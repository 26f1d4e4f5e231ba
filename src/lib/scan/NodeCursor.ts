import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import type { ServerNode } from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import type { Command } from '../resp/encodeCommands';
import { expectScanReply, type RespReply } from '../resp/reply';
import { MATCH_ALL } from './pattern';
import { runPipeline } from './runPipeline';

export interface ScanFilter {
  pattern: ByteString;
  /** A type name as TYPE returns it. */
  type?: string;
}

export interface ScanCoverage {
  /** The keys examined, matching or not. An estimate until the scan ends, since SCAN does not report it. */
  scannedKeyCount: number;
  /** The sum of DBSIZE over the reachable primaries. Undefined before the first reply or if it is denied. */
  totalKeyCount?: number;
  /** `host:port` of each primary that failed. If there is one, every total is partial. */
  unreachableNodes: string[];
}

export interface ScanStep {
  keys: ByteString[];
  /** The replies to the commands that preceded the SCAN. */
  replies: RespReply[];
}

export function isUnfiltered({ pattern, type }: ScanFilter): boolean {
  return pattern === MATCH_ALL && type === undefined;
}

/** The position of one scan on one primary. */
export class NodeCursor {
  /** True once the server has returned cursor 0. */
  isAtEnd = false;
  isUnreachable = false;
  totalKeyCount?: number;

  private cursor = '0';
  private examinedKeyCount = 0;

  constructor(
    readonly node: ServerNode,
    private readonly filter: ScanFilter,
  ) {}

  get hasMore(): boolean {
    return !this.isAtEnd && !this.isUnreachable;
  }

  get scannedKeyCount(): number {
    if (this.totalKeyCount === undefined) return this.examinedKeyCount;
    if (this.isAtEnd) return this.totalKeyCount;
    return Math.min(this.examinedKeyCount, Math.max(0, this.totalKeyCount - 1));
  }

  /**
   * Sends `commands` and the next SCAN in one round trip, with DBSIZE the first
   * time. Returns undefined if this node of a cluster fails.
   */
  async advance(
    count: number,
    commands: readonly Command[] = [],
  ): Promise<ScanStep | undefined> {
    const { pattern, type } = this.filter;
    const isFirstStep = this.cursor === '0';
    const typeArguments = type === undefined ? [] : ['TYPE', type];
    const replies = await this.runBatch(
      commands.concat(isFirstStep ? [['DBSIZE']] : [], [
        [
          'SCAN',
          this.cursor,
          'MATCH',
          pattern,
          'COUNT',
          count,
          ...typeArguments,
        ],
      ]),
    );
    if (replies === undefined) return undefined;

    const scanReply = replies.pop();
    if (isFirstStep) {
      const sizeReply = replies.pop();
      if (typeof sizeReply === 'number') this.totalKeyCount = sizeReply;
    }
    const { cursor, elements: keys } = expectScanReply(scanReply);
    this.cursor = cursor;
    this.isAtEnd = cursor === '0';
    this.examinedKeyCount += isUnfiltered(this.filter)
      ? keys.length
      : Math.max(count, keys.length);
    return { keys, replies };
  }

  /** Returns undefined if this node of a cluster fails. Any other failure rejects. */
  async runBatch(
    commands: readonly Command[],
  ): Promise<RespReply[] | undefined> {
    try {
      return await runPipeline(this.node, commands);
    } catch (error) {
      if (!(error instanceof NodeFailure)) throw error;
      this.isUnreachable = true;
      return undefined;
    }
  }
}

export function sumCoverage(cursors: readonly NodeCursor[]): ScanCoverage {
  const coverage: ScanCoverage = { scannedKeyCount: 0, unreachableNodes: [] };
  for (const {
    node,
    scannedKeyCount,
    totalKeyCount,
    isUnreachable,
  } of cursors) {
    coverage.scannedKeyCount += scannedKeyCount;
    if (totalKeyCount !== undefined) {
      coverage.totalKeyCount = (coverage.totalKeyCount ?? 0) + totalKeyCount;
    }
    if (isUnreachable) {
      coverage.unreachableNodes.push(formatEndpoint(node.endpoint));
    }
  }
  return coverage;
}

/** Returns a value from 0 to 1, or undefined if the total is unknown. */
export function getScannedFraction({
  scannedKeyCount,
  totalKeyCount,
}: ScanCoverage): number | undefined {
  if (totalKeyCount === undefined) return undefined;
  return totalKeyCount === 0 ? 1 : Math.min(1, scannedKeyCount / totalKeyCount);
}
