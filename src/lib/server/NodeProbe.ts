import { type Denial, parseAclLog } from '../access/aclLog';
import { LIBRARY_NAME } from '../connection/clientIdentification';
import type { CommandRunner } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { isUnavailable, type RespReply } from '../resp/reply';
import { getClockMs, parseErrorCounts } from './NodeSample';
import {
  expectInfo,
  getField,
  type InfoSections,
  parseInfo,
} from './parseInfo';
import { hasUnusedBacklog, parseReplication } from './replication';
import { type RawSlowLogEntry, readSlowLogEntry } from './slowLog';

/** At 32 arguments of 128 bytes each, the reply stays below 300 KB. */
export const MAX_SLOW_CALL_COUNT = 64;
const MAX_SLOW_CALL_AGE_MS = 600_000;
const MAX_DENIAL_COUNT = 16;

/** A log that the server denies or lacks is empty. */
export interface NodeReading {
  info: InfoSections;
  clusterInfo?: InfoSections;
  /** Of the last ten minutes, newest first. */
  slowCalls: RawSlowLogEntry[];
  denials: Denial[];
  /** True if the node has no replica, and a backlog that only a replica can have caused. */
  hasOrphanedBacklog: boolean;
}

function listElements(reply: RespReply | undefined): RespReply[] {
  return Array.isArray(reply) ? reply : [];
}

function parseSlowCalls(reply: RespReply | undefined): RawSlowLogEntry[] {
  return listElements(reply).flatMap((entry) => readSlowLogEntry(entry) ?? []);
}

/**
 * Reads one node in one round trip, and its logs in a second only if they have
 * grown. A command that the server denies is not sent again, since each denial
 * is itself logged and counted as an error.
 */
export class NodeProbe {
  private readonly unavailableNames = new Set<string>();
  private slowCalls: RawSlowLogEntry[] = [];
  private denials: Denial[] = [];
  private denialCount = 0;
  private backlogOrigin?: { syncCount?: string; isReplica: boolean };

  constructor(
    private readonly node: CommandRunner,
    private readonly isCluster: boolean,
  ) {}

  /** Rejects if the node fails or refuses INFO. */
  async read(): Promise<NodeReading> {
    // INFO is last, so that its counters already include a denial of the others.
    const [newestReply, clusterReply, [infoReply]] = await Promise.all([
      this.runOptional(['SLOWLOG', 'GET', 1]),
      this.isCluster ? this.runOptional(['CLUSTER', 'INFO']) : undefined,
      this.node.runBatch([['INFO']]),
    ]);
    const info = expectInfo(infoReply);
    const clockMs = getClockMs(info, Date.now());
    const [hasOrphanedBacklog] = await Promise.all([
      this.checkBacklog(info),
      this.updateSlowCalls(parseSlowCalls(newestReply)[0], clockMs),
      this.updateDenials(info, clockMs),
    ]);
    return {
      info,
      clusterInfo:
        typeof clusterReply === 'string' ? parseInfo(clusterReply) : undefined,
      slowCalls: this.slowCalls,
      denials: this.denials,
      hasOrphanedBacklog,
    };
  }

  private async runOptional(command: Command): Promise<RespReply | undefined> {
    const name = String(command[0]);
    if (this.unavailableNames.has(name)) return undefined;
    const [reply] = await this.node.runBatch([command]);
    if (isUnavailable(reply)) this.unavailableNames.add(name);
    return reply;
  }

  /** A backup leaves a backlog too, but sends SYNC where a replica sends PSYNC. */
  private async checkBacklog(info: InfoSections): Promise<boolean> {
    if (this.isCluster || !hasUnusedBacklog(parseReplication(info))) {
      return false;
    }
    const syncCount = getField(info, 'sync_full');
    if (!this.backlogOrigin || this.backlogOrigin.syncCount !== syncCount) {
      const reply = await this.runOptional(['INFO', 'commandstats']);
      const hasRun = (name: string) =>
        typeof reply === 'string' &&
        new RegExp(`^cmdstat_${name}:calls=[1-9]`, 'm').test(reply);
      const isReplica = hasRun('psync') && !hasRun('sync');
      this.backlogOrigin = { syncCount, isReplica };
    }
    return this.backlogOrigin.isReplica;
  }

  private async updateSlowCalls(
    newest: RawSlowLogEntry | undefined,
    clockMs: number,
  ): Promise<void> {
    const isRecent = ({ atMs }: RawSlowLogEntry) =>
      clockMs - atMs <= MAX_SLOW_CALL_AGE_MS;
    if (newest === undefined || !isRecent(newest)) {
      this.slowCalls = [];
      return;
    }
    const [known] = this.slowCalls;
    if (known?.id === newest.id && known.atMs === newest.atMs) return;
    const isNext = known !== undefined && newest.id === known.id + 1;
    const entries = isNext
      ? [newest, ...this.slowCalls]
      : parseSlowCalls(
          await this.runOptional(['SLOWLOG', 'GET', MAX_SLOW_CALL_COUNT]),
        );
    this.slowCalls = entries.filter(isRecent).slice(0, MAX_SLOW_CALL_COUNT);
  }

  private async updateDenials(
    info: InfoSections,
    clockMs: number,
  ): Promise<void> {
    const errorCounts = parseErrorCounts(info);
    const denialCount =
      (errorCounts.get('NOPERM') ?? 0) + (errorCounts.get('WRONGPASS') ?? 0);
    if (denialCount === this.denialCount) return;
    const reply = await this.runOptional(['ACL', 'LOG', MAX_DENIAL_COUNT]);
    this.denialCount = denialCount;
    this.denials = parseAclLog(reply, clockMs).filter(
      ({ clientName }) => !clientName.startsWith(LIBRARY_NAME),
    );
  }
}
