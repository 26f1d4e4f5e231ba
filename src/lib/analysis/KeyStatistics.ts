import type { ByteString } from '../bytes/byteString';
import type { ErrorInfo } from '../errors';
import { MISSING_TYPE } from '../keys/keyType';
import { TTL_OF_MISSING_KEY, TTL_OF_PERSISTENT_KEY } from '../keys/ttl';
import type { Command } from '../resp/encodeCommands';
import {
  expectBytes,
  isUnavailable,
  type RespReply,
  ServerError,
} from '../resp/reply';
import type { ScannedKey } from '../scan/scanKeyspace';
import { type PrefixReport, PrefixTable } from './PrefixTable';
import {
  addUsage,
  compareUsage,
  createUsage,
  insertRanked,
  type Usage,
} from './usage';

const LARGEST_KEY_COUNT = 20;

/** A key falls into the first range whose `maxSeconds` covers its TTL. */
const EXPIRY_RANGES = [
  { name: 'minute', maxSeconds: 60 },
  { name: 'hour', maxSeconds: 60 * 60 },
  { name: 'day', maxSeconds: 24 * 60 * 60 },
  { name: 'week', maxSeconds: 7 * 24 * 60 * 60 },
  { name: 'later', maxSeconds: Infinity },
] as const;

export interface TypeUsage extends Usage {
  /** As TYPE returns it. */
  type: string;
}

export interface KeyUsage extends TypeUsage {
  key: ByteString;
}

export interface ExpiryUsage extends Usage {
  name: (typeof EXPIRY_RANGES)[number]['name'];
}

/** The keys for which the server refused one command. */
export interface Refusal {
  keyCount: number;
  /** The first error reply. */
  error: ErrorInfo;
}

export interface StatisticsReport {
  total: Usage;
  /** Largest first. */
  types: TypeUsage[];
  /** Largest first. Empty if no size is available. */
  largestKeys: KeyUsage[];
  /** Soonest first. */
  expiring: ExpiryUsage[];
  persistent: Usage;
  prefixes: PrefixReport;
  /** A key whose TYPE was refused is in no total. */
  refusals: Partial<Record<'type' | 'ttl' | 'size', Refusal>>;
}

/** Running totals, in memory that does not grow with the number of keys. */
export class KeyStatistics {
  private readonly total = createUsage();
  private readonly usageByType = new Map<string, TypeUsage>();
  private readonly largestKeys: KeyUsage[] = [];
  private readonly expiring = EXPIRY_RANGES.map((range) => ({
    ...range,
    ...createUsage(),
  }));
  private readonly persistent = createUsage();
  private readonly prefixes: PrefixTable;
  private readonly refusals: StatisticsReport['refusals'] = {};
  /** Set once MEMORY USAGE has proved to be denied or missing, after which it is not sent. */
  private sizeDenial?: ServerError;

  constructor(pattern: ByteString) {
    this.prefixes = new PrefixTable(pattern);
  }

  /** The commands whose replies `addKey` expects. */
  listCommands(key: ByteString): Command[] {
    const commands = [
      ['TYPE', key],
      ['TTL', key],
    ];
    if (!this.sizeDenial) commands.push(['MEMORY', 'USAGE', key]);
    return commands;
  }

  addKey({ key, replies }: ScannedKey): void {
    const typeReply = replies[0];
    const ttlReply = replies[1];
    const sizeReply = replies.length > 2 ? replies[2] : this.sizeDenial;
    if (typeReply instanceof ServerError) {
      this.addRefusal('type', typeReply);
      return;
    }
    const type = expectBytes(typeReply);
    const isMissing =
      type === MISSING_TYPE ||
      ttlReply === TTL_OF_MISSING_KEY ||
      sizeReply === null;
    if (isMissing) return;

    const byteCount = typeof sizeReply === 'number' ? sizeReply : 0;
    if (sizeReply instanceof ServerError) {
      this.addRefusal('size', sizeReply);
      if (isUnavailable(sizeReply) && this.largestKeys.length === 0) {
        this.sizeDenial = sizeReply;
      }
    } else {
      const keyUsage = { key, type, byteCount, keyCount: 1 };
      insertRanked(this.largestKeys, keyUsage, LARGEST_KEY_COUNT);
    }
    addUsage(this.total, byteCount);
    addUsage(this.getTypeUsage(type), byteCount);
    this.addExpiry(ttlReply, byteCount);
    this.prefixes.addKey(key, byteCount);
  }

  /** The report shares no mutable object with the running totals. */
  createReport(): StatisticsReport {
    return {
      total: { ...this.total },
      types: [...this.usageByType.values()]
        .map((usage) => ({ ...usage }))
        .sort(compareUsage),
      largestKeys: [...this.largestKeys],
      expiring: this.expiring.map(({ name, keyCount, byteCount }) => ({
        name,
        keyCount,
        byteCount,
      })),
      persistent: { ...this.persistent },
      prefixes: this.prefixes.createReport(),
      refusals: { ...this.refusals },
    };
  }

  private getTypeUsage(type: string): TypeUsage {
    let usage = this.usageByType.get(type);
    if (usage === undefined) {
      usage = { type, ...createUsage() };
      this.usageByType.set(type, usage);
    }
    return usage;
  }

  private addExpiry(ttlReply: RespReply | undefined, byteCount: number): void {
    if (ttlReply instanceof ServerError) {
      this.addRefusal('ttl', ttlReply);
      return;
    }
    const ttlSeconds = Number(ttlReply);
    const usage =
      ttlSeconds === TTL_OF_PERSISTENT_KEY
        ? this.persistent
        : this.expiring.find(({ maxSeconds }) => ttlSeconds <= maxSeconds);
    if (usage) addUsage(usage, byteCount);
  }

  private addRefusal(
    command: keyof StatisticsReport['refusals'],
    reply: ServerError,
  ): void {
    const { keyCount = 0, error = reply.info } = this.refusals[command] ?? {};
    this.refusals[command] = { keyCount: keyCount + 1, error };
  }
}

/** False if the server gave the size of no key. */
export function hasSizes(report: StatisticsReport): boolean {
  return report.largestKeys.length > 0;
}

export function getExpiringKeyCount(report: StatisticsReport): number {
  return report.expiring.reduce((sum, { keyCount }) => sum + keyCount, 0);
}
