import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import type { KeyChange } from '../keys/KeyChange';
import { runCommand } from '../resp/CommandRunner';
import { expectNumber } from '../resp/reply';
import type { KeyListing } from './KeyListing';
import { matchesQueryName } from './KeyQuery';

/** With more new keys than this, the list is revalidated to find the others. */
const MAX_INSERTED_KEY_COUNT = 1_000;

/** Returns undefined if any primary fails or denies DBSIZE. */
async function fetchKeyCount(
  executor: CommandExecutor,
): Promise<number | undefined> {
  const results = await Promise.allSettled(
    executor
      .listPrimaries()
      .map(async (node) => expectNumber(await runCommand(node, ['DBSIZE']))),
  );
  let keyCount = 0;
  for (const result of results) {
    if (result.status === 'rejected') return undefined;
    keyCount += result.value;
  }
  return keyCount;
}

/** The effects of key changes on a listing that need the server, held until the browser is visible. */
export class PendingChanges {
  needsRevalidation = false;

  private needsRecount = false;
  /** Written keys that match the pattern and may be missing from the list. */
  private readonly writtenNames = new Set<ByteString>();
  /** Written keys whose lookup may have been lost with the connection. */
  private unconfirmedNames: ByteString[] = [];

  get isEmpty(): boolean {
    return !this.needsRecount && this.writtenNames.size === 0;
  }

  clear(): void {
    this.needsRevalidation = false;
    this.needsRecount = false;
    this.writtenNames.clear();
    this.unconfirmedNames = [];
  }

  recordReconnect(listing: KeyListing): void {
    this.recordWrites(this.unconfirmedNames.splice(0), listing);
    this.needsRevalidation = true;
  }

  /**
   * Applies the part of `change` that needs no request, and holds the rest.
   * Returns the keys whose summaries are now stale, or undefined for all.
   */
  recordChange(
    change: KeyChange,
    listing: KeyListing,
  ): readonly ByteString[] | undefined {
    const { list, query } = listing;
    switch (change.kind) {
      case 'unknown':
        this.needsRevalidation = true;
        return undefined;
      case 'written':
        this.recordWrites(change.keys, listing);
        return change.keys;
      case 'removed':
        this.needsRecount = true;
        list.remove(change.keys);
        return change.keys;
      case 'renamed':
        if (change.from === change.to) return [];
        this.needsRecount = true;
        if (list.has(change.from) && matchesQueryName(query, change.to)) {
          list.replace(change.from, change.to);
        }
        list.remove([change.from]);
        this.recordWrites([change.to], listing);
        return [change.from, change.to];
    }
  }

  /** Takes one round trip. Resolves with true if a key was inserted at the top. */
  async applyToListing(
    listing: KeyListing,
    executor: CommandExecutor,
  ): Promise<boolean> {
    const names = [...this.writtenNames];
    this.writtenNames.clear();
    this.needsRecount = false;
    const [hasInserted, totalKeyCount] = await Promise.all([
      listing.insertExisting(names),
      fetchKeyCount(executor),
    ]);
    if (totalKeyCount !== undefined) listing.updateTotal(totalKeyCount);
    else this.unconfirmedNames.push(...names);
    return hasInserted;
  }

  private recordWrites(
    names: readonly ByteString[],
    { list, query }: KeyListing,
  ): void {
    for (const name of names) {
      if (list.has(name)) continue;
      this.needsRecount = true;
      if (this.writtenNames.size >= MAX_INSERTED_KEY_COUNT) {
        this.needsRevalidation = true;
        return;
      }
      if (matchesQueryName(query, name)) this.writtenNames.add(name);
    }
  }
}
