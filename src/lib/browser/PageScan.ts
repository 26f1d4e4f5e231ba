import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { NodeCursor, type ScanCoverage, sumCoverage } from '../scan/NodeCursor';
import { createRuleCheck, type ScanFilter } from '../scan/ScanFilter';

/** A page ends once it has this many matches, which fill a screen. */
const MIN_PAGE_KEY_COUNT = 30;
/** How long a page continues through replies with few or no matches. */
export const PAGE_TIME_LIMIT_MS = 3_000;

interface PageOptions {
  /** The COUNT of each SCAN. The primaries of a cluster share it at first. */
  pageSize: number;
  signal: AbortSignal;
  /** Called for each reply, even an empty one. Returns how many of `keys` count toward the page. */
  onKeys: (keys: ByteString[]) => number;
}

/** A scan of all primaries that the user continues page by page. */
export class PageScan {
  private readonly cursors: NodeCursor[];
  private readonly passesRules: (name: ByteString) => boolean;

  constructor(executor: CommandExecutor, filter: ScanFilter) {
    this.passesRules = createRuleCheck(filter);
    this.cursors = executor
      .listPrimaries()
      .map((node) => new NodeCursor(node, filter));
  }

  get hasMore(): boolean {
    return this.cursors.some((cursor) => cursor.hasMore);
  }

  get coverage(): ScanCoverage {
    return sumCoverage(this.cursors);
  }

  /** Resolves with false if the time limit or the end of the scan came before a full page. */
  async loadPage({ pageSize, signal, onKeys }: PageOptions): Promise<boolean> {
    const deadline = Date.now() + PAGE_TIME_LIMIT_MS;
    let missingKeyCount = Math.min(pageSize, MIN_PAGE_KEY_COUNT);
    const cursors = this.cursors.filter((cursor) => cursor.hasMore);
    const scanNode = async (cursor: NodeCursor) => {
      let count = Math.ceil(pageSize / cursors.length);
      while (cursor.hasMore && missingKeyCount > 0 && Date.now() < deadline) {
        const keys = (await cursor.advance(count, { signal }))?.keys ?? [];
        if (signal.aborted) return;
        const matchCount = onKeys(keys.filter(this.passesRules));
        missingKeyCount -= matchCount;
        if (matchCount < count / 2) count = Math.min(pageSize, 2 * count);
      }
    };
    await Promise.all(cursors.map(scanNode));
    return missingKeyCount <= 0;
  }
}
