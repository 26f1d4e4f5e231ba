import type { ByteString } from '../bytes/byteString';
import { TTL_OF_PERSISTENT_KEY } from '../keys/ttl';
import { createRuleCheck, type ScanFilter } from '../scan/ScanFilter';
import type { ScannedKey } from '../scan/KeyMetadataReader';

/** A trait makes its keys outliers if no more than this share has it. */
const MAX_OUTLIER_SHARE = 0.05;
const EXAMPLE_KEY_COUNT = 3;

export interface KeyExamples {
  keyCount: number;
  /** The first few. */
  keys: ByteString[];
}

/** Matches that differ from nearly all others. `word` is a word where the others have an ID. */
export type Outliers = KeyExamples &
  ({ trait: 'type'; type: string } | { trait: 'noTtl' | 'word' });

export interface MatchSummary {
  /** Extrapolated to the matches that were not measured. Undefined if the server gave no size. */
  byteCount?: number;
  /** Most keys first. Empty unless every match was measured. */
  types: { type: string; keyCount: number }[];
  /** Only for a pattern of an analysis. */
  outliers: Outliers[];
  /** The matches of the glob that belong to another pattern of the analysis, or are outside `scope`. */
  excluded: KeyExamples;
  scope?: ByteString;
}

const createExamples = (): KeyExamples => ({ keyCount: 0, keys: [] });

function addExample(examples: KeyExamples, key: ByteString): void {
  if (++examples.keyCount <= EXAMPLE_KEY_COUNT) examples.keys.push(key);
}

/** Describes the matches of a count, in constant memory. */
export class MatchSummarizer {
  private measuredKeyCount = 0;
  private byteCount?: number;
  private readonly keysByType = new Map<string, KeyExamples>();
  private readonly persistentKeys = createExamples();
  private readonly wordKeys = createExamples();
  private readonly excluded = createExamples();
  /** True if the name's variable parts all look like IDs. */
  private readonly hasIds: (name: ByteString) => boolean;

  constructor(private readonly filter: ScanFilter) {
    const { pattern, rules } = filter;
    this.hasIds = createRuleCheck({
      pattern,
      rules: rules && { ...rules, variablePositions: [] },
    });
  }

  addKey({ key, type, ttlSeconds, byteCount }: ScannedKey): void {
    this.measuredKeyCount++;
    if (typeof byteCount === 'number') {
      this.byteCount = (this.byteCount ?? 0) + byteCount;
    }
    if (typeof type === 'string') {
      const examples = this.keysByType.get(type) ?? createExamples();
      this.keysByType.set(type, examples);
      addExample(examples, key);
    }
    if (ttlSeconds === TTL_OF_PERSISTENT_KEY) {
      addExample(this.persistentKeys, key);
    }
    if (!this.hasIds(key)) addExample(this.wordKeys, key);
  }

  addExcludedKey(key: ByteString): void {
    addExample(this.excluded, key);
  }

  createSummary(unmeasuredKeyCount: number): MatchSummary {
    const { measuredKeyCount, byteCount, excluded } = this;
    const types = [...this.keysByType]
      .map(([type, examples]) => ({ type, ...examples }))
      .sort((first, second) => second.keyCount - first.keyCount);
    const traits: Outliers[] = [
      ...types.map((examples) => ({ trait: 'type' as const, ...examples })),
      { trait: 'noTtl', ...this.persistentKeys },
      { trait: 'word', ...this.wordKeys },
    ];
    const maxCount = this.filter.rules
      ? MAX_OUTLIER_SHARE * measuredKeyCount
      : 0;
    return {
      byteCount:
        byteCount &&
        Math.round(byteCount * (1 + unmeasuredKeyCount / measuredKeyCount)),
      types: unmeasuredKeyCount === 0 ? types : [],
      outliers: traits.filter(
        ({ keyCount }) => keyCount > 0 && keyCount <= maxCount,
      ),
      excluded,
      scope: this.filter.rules?.scope,
    };
  }
}
