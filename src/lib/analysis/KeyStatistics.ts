import type { ByteString } from '../bytes/byteString';
import type { ErrorInfo } from '../errors';
import { TTL_OF_PERSISTENT_KEY } from '../keys/ttl';
import { type PatternReport, PatternTable } from '../patterns/PatternTable';
import { ServerError } from '../resp/reply';
import type { ScannedKey } from '../scan/KeyMetadataReader';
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
  /** True if every element has been measured since the analysis. */
  isExact?: boolean;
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
  patterns: PatternReport;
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
  private readonly patterns: PatternTable;
  private readonly refusals: StatisticsReport['refusals'] = {};

  /** `scope` is the glob that selects the keys, unless they are all. */
  constructor(separators: readonly ByteString[], scope?: ByteString) {
    this.patterns = new PatternTable(separators, scope);
  }

  addKey({ key, type, ttlSeconds, byteCount: size }: ScannedKey): void {
    if (type instanceof ServerError) return this.addRefusal('type', type);

    const byteCount = size instanceof ServerError ? 0 : size;
    if (size instanceof ServerError) {
      this.addRefusal('size', size);
    } else {
      const keyUsage = { key, type, byteCount, keyCount: 1 };
      insertRanked(this.largestKeys, keyUsage, LARGEST_KEY_COUNT);
    }
    addUsage(this.total, byteCount);
    addUsage(this.getTypeUsage(type), byteCount);

    let hasTtl: boolean | undefined;
    if (ttlSeconds instanceof ServerError) {
      this.addRefusal('ttl', ttlSeconds);
    } else {
      hasTtl = ttlSeconds !== TTL_OF_PERSISTENT_KEY;
      const usage = hasTtl
        ? this.expiring.find(({ maxSeconds }) => ttlSeconds <= maxSeconds)
        : this.persistent;
      if (usage) addUsage(usage, byteCount);
    }
    this.patterns.addKey({ key, type, byteCount, hasTtl });
  }

  /** Call it after the last key. */
  createFinalReport(): StatisticsReport {
    this.patterns.mergeVariableSegments();
    return this.createReport();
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
      patterns: this.patterns.createReport(),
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
