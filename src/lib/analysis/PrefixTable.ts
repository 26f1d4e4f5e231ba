import { asBytes, type ByteString } from '../bytes/byteString';
import { getExactName } from '../scan/pattern';
import { addUsage, createUsage, insertRanked, type Usage } from './usage';

/** Keys under further prefixes, or under longer ones, count as `other`. */
export const MAX_TRACKED_PREFIX_COUNT = 10_000;
const MAX_PREFIX_LENGTH = 256;
export const LISTED_PREFIX_COUNT = 20;

const SEPARATOR = ':';
/** The part of a glob before its first wildcard. */
const LITERAL_START = /^(?:\\[^]|[^*?[\\])*/;

export interface PrefixUsage extends Usage {
  /** Ends with the separator. */
  prefix: ByteString;
}

export interface PrefixReport {
  /** Largest first. */
  largest: PrefixUsage[];
  /** The keys under all prefixes that `largest` lacks. */
  other: Usage;
  /** The keys without a separator after the pattern's literal start. */
  unprefixed: Usage;
  /** True if a limit kept a prefix out of the ranking. */
  hasUntrackedPrefixes: boolean;
}

/**
 * Groups keys by their first segment after the literal start of the pattern:
 * `cache:page:home` is under `cache:` for `*`, and under `cache:page:` for
 * `cache:*`. No prefix is evicted, so every listed total is exact.
 */
export class PrefixTable {
  private readonly usageByPrefix = new Map<ByteString, PrefixUsage>();
  private readonly untracked = createUsage();
  private readonly unprefixed = createUsage();
  private readonly literalLength: number;

  constructor(pattern: ByteString) {
    const literalGlob = asBytes(LITERAL_START.exec(pattern)?.[0] ?? '');
    this.literalLength = getExactName(literalGlob)?.length ?? 0;
  }

  addKey(key: ByteString, byteCount: number): void {
    addUsage(this.getUsage(key), byteCount);
  }

  createReport(): PrefixReport {
    const ranking: PrefixUsage[] = [];
    const other = { ...this.untracked };
    this.usageByPrefix.forEach((usage) => {
      insertRanked(ranking, usage, LISTED_PREFIX_COUNT);
      addUsage(other, usage.byteCount, usage.keyCount);
    });
    for (const { byteCount, keyCount } of ranking) {
      addUsage(other, -byteCount, -keyCount);
    }
    return {
      largest: ranking.map((usage) => ({ ...usage })),
      other,
      unprefixed: { ...this.unprefixed },
      hasUntrackedPrefixes: this.untracked.keyCount > 0,
    };
  }

  private getUsage(key: ByteString): Usage {
    const prefixLength = key.indexOf(SEPARATOR, this.literalLength) + 1;
    if (prefixLength === 0) return this.unprefixed;
    if (prefixLength > MAX_PREFIX_LENGTH) return this.untracked;
    const prefix = asBytes(key.slice(0, prefixLength));
    const usage = this.usageByPrefix.get(prefix);
    if (usage) return usage;
    if (this.usageByPrefix.size >= MAX_TRACKED_PREFIX_COUNT) {
      return this.untracked;
    }
    const newUsage = { prefix, ...createUsage() };
    this.usageByPrefix.set(prefix, newUsage);
    return newUsage;
  }
}
