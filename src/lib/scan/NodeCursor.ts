import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import type { ServerNode } from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import type { RunOptions } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { expectScanReply, type RespReply } from '../resp/reply';
import { MATCH_ALL } from './pattern';
import type { ScanFilter } from './ScanFilter';

/** The target size of a reply, with a margin below 1 MB. */
export const TARGET_REPLY_BYTE_COUNT = 768 * 1024;
/** What RESP adds to each name. */
const NAME_OVERHEAD_BYTE_COUNT = 8;

export interface ScanCoverage {
  /** The keys examined, matching or not. An estimate until the scan ends, since SCAN does not report it. */
  scannedKeyCount: number;
  /** The sum of DBSIZE over the reachable primaries. Undefined before the first reply or if it is denied. */
  totalKeyCount?: number;
  /** `host:port` of each primary that failed. If there is one, every total is partial. */
  unreachableNodes: string[];
  /** True if slots moved between primaries meanwhile, so that a key may have been missed or listed twice. */
  isInexact?: boolean;
}

export interface ScanStep {
  keys: ByteString[];
  /** The COUNT that was sent. */
  count: number;
  /** How much this step adds to `scannedKeyCount`. */
  scannedKeyCount: number;
  /** How long the call held the server, if that was measured. */
  durationUs?: number;
}

function parseTimeUs(reply: RespReply | undefined): number {
  return Array.isArray(reply) ? Number(reply[0]) * 1e6 + Number(reply[1]) : NaN;
}

/** The position of one scan on one primary. */
export class NodeCursor {
  /** True once the server has returned cursor 0. */
  isAtEnd = false;
  isUnreachable = false;
  totalKeyCount?: number;

  private cursor = '0';
  private examinedKeyCount = 0;
  /** The COUNT at which a reply like the last one would have `TARGET_REPLY_BYTE_COUNT`. */
  private maxCount = Infinity;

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
   * Sends the next SCAN, with DBSIZE the first time, and with a lower COUNT than
   * `requestedCount` if the names are long. `isTimed` puts it between two TIME
   * commands, which KeyDB does not allow. Returns undefined if this node of a
   * cluster fails.
   */
  async advance(
    requestedCount: number,
    { isTimed, signal }: { isTimed?: boolean; signal?: AbortSignal } = {},
  ): Promise<ScanStep | undefined> {
    const { pattern, type } = this.filter;
    const count = Math.min(requestedCount, this.maxCount);
    const isFirstStep = this.cursor === '0';
    const scan: Command = [
      ...['SCAN', this.cursor, 'MATCH', pattern, 'COUNT', count],
      ...(type === undefined ? [] : ['TYPE', type]),
    ];
    const replies = await this.runBatch(
      [
        ...(isFirstStep ? [['DBSIZE']] : []),
        ...(isTimed ? [['TIME'], scan, ['TIME']] : [scan]),
      ],
      { signal },
    );
    if (replies === undefined) return undefined;

    const sizeReply = isFirstStep ? replies.shift() : undefined;
    if (typeof sizeReply === 'number') this.totalKeyCount = sizeReply;
    const durationUs = isTimed
      ? parseTimeUs(replies.pop()) - parseTimeUs(replies.shift())
      : NaN;
    const { cursor, elements: keys } = expectScanReply(replies[0]);

    const previousKeyCount = this.scannedKeyCount;
    this.cursor = cursor;
    this.isAtEnd = cursor === '0';
    this.examinedKeyCount +=
      pattern === MATCH_ALL && type === undefined
        ? keys.length
        : Math.max(count, keys.length);
    let byteCount = 0;
    for (const key of keys) byteCount += key.length + NAME_OVERHEAD_BYTE_COUNT;
    this.maxCount = Math.ceil((count * TARGET_REPLY_BYTE_COUNT) / byteCount);
    return {
      keys,
      count,
      scannedKeyCount: this.scannedKeyCount - previousKeyCount,
      durationUs: Number.isNaN(durationUs) ? undefined : durationUs,
    };
  }

  /** Returns undefined if this node of a cluster fails. Any other failure rejects. */
  async runBatch(
    commands: readonly Command[],
    options?: RunOptions,
  ): Promise<RespReply[] | undefined> {
    try {
      return await this.node.runBatch(commands, options);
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
