import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import {
  NodeCursor,
  type ScanCoverage,
  type ScanFilter,
  sumCoverage,
} from '../scan/NodeCursor';

/** A page ends once it has this many matches, which fill a screen. */
const MIN_PAGE_KEY_COUNT = 30;
/** How long a page continues through replies with few or no matches. */
export const PAGE_TIME_LIMIT_MS = 3_000;

interface PageOptions {
  /** The COUNT of each SCAN. */
  pageSize: number;
  signal: AbortSignal;
  /** Called for each reply, even an empty one. */
  onKeys: (keys: ByteString[]) => void;
}

/** A scan of all primaries that the user continues page by page. */
export class PageScan {
  private readonly cursors: NodeCursor[];

  constructor(executor: CommandExecutor, filter: ScanFilter) {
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
    const scanNode = async (cursor: NodeCursor) => {
      while (cursor.hasMore && missingKeyCount > 0 && Date.now() < deadline) {
        const keys = (await cursor.advance(pageSize))?.keys ?? [];
        if (signal.aborted) return;
        missingKeyCount -= keys.length;
        onKeys(keys);
      }
    };
    await Promise.all(this.cursors.map(scanNode));
    return missingKeyCount <= 0;
  }
}
