import type { ByteString } from '../bytes/byteString';
import type { Task } from '../task';
import {
  createTextExpression,
  findMatch,
  type MatchContext,
} from './findMatch';
import type { SizedKey } from './planReads';
import type { ElementTexts } from './wholeReads';

export const MAX_MATCH_COUNT = 1_000;
const LISTED_SKIPPED_COUNT = 20;

/** The first match in one key. */
export interface ValueMatch extends MatchContext {
  key: ByteString;
  type: string;
  /** The field of a hash, or the ID of a stream entry. */
  elementName?: ByteString;
}

export interface SearchTotals {
  /** In the order found. */
  matches: readonly ValueMatch[];
  searchedKeyCount: number;
  /** Of the values read. */
  byteCount: number;
  /** The keys without a match that were not searched whole, for their size. */
  skippedCount: number;
  /** The first of them. */
  skippedKeys: readonly SizedKey[];
  /** Denied, or of a type that the app cannot read. */
  unreadableCount: number;
}

export type KeyOutcome = 'matched' | 'unmatched' | 'skipped' | 'unreadable';

/** Searches the values that it is given, and keeps the totals of one search. */
export class SearchResults {
  readonly totals: SearchTotals = {
    matches: [],
    searchedKeyCount: 0,
    byteCount: 0,
    skippedCount: 0,
    skippedKeys: [],
    unreadableCount: 0,
  };

  private readonly expression: RegExp;

  constructor(text: string) {
    this.expression = createTextExpression(text);
  }

  get isFull(): boolean {
    return this.totals.matches.length >= MAX_MATCH_COUNT;
  }

  /** Records the first match among `elements`, which are all or part of the key. */
  *searchElements(
    { key, type }: SizedKey,
    elements: readonly ElementTexts[],
  ): Task<KeyOutcome> {
    const { totals } = this;
    for (const texts of elements) {
      for (const bytes of texts) totals.byteCount += bytes.length;
    }
    let outcome: KeyOutcome = 'unmatched';
    for (const texts of elements) {
      for (const bytes of texts) {
        const context = yield* findMatch(bytes, this.expression);
        if (context === 'truncated') {
          outcome = 'skipped';
        } else if (context) {
          const elementName = texts.length > 1 ? texts[0] : undefined;
          this.addMatch({ key, type, elementName, ...context });
          return 'matched';
        }
      }
      yield;
    }
    return outcome;
  }

  countKey(key: SizedKey, outcome: KeyOutcome): void {
    const { totals } = this;
    if (outcome === 'unreadable') totals.unreadableCount++;
    else if (outcome !== 'skipped') totals.searchedKeyCount++;
    else if (++totals.skippedCount <= LISTED_SKIPPED_COUNT) {
      totals.skippedKeys = [...totals.skippedKeys, key];
    }
  }

  private addMatch(match: ValueMatch): void {
    const { matches } = this.totals;
    // SCAN can repeat a key.
    if (this.isFull || matches.some(({ key }) => key === match.key)) return;
    this.totals.matches = [...matches, match];
  }
}
