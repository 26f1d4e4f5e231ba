import { isSameServer } from '../connection/serverAddress';
import type { Session } from '../connection/Session';
import { Emitter } from '../Emitter';
import { type Change, type ChangeCopy, getCountsStatus } from './Change';

export const MAX_COPY_BYTE_COUNT = 32 * 1024 * 1024;

const NO_COPY: Record<keyof ChangeCopy | 'verify', undefined> = {
  element: undefined,
  before: undefined,
  after: undefined,
  commands: undefined,
  revert: undefined,
  verify: undefined,
};

function countCopyBytes(copy: ChangeCopy): number {
  const { element, before, after, commands = [], revert } = copy;
  const sizes = [
    ...[element, before, after, ...commands].map((text) => text?.length ?? 0),
    ...(revert?.keySizes ?? []).map(({ byteCount }) => byteCount),
  ];
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** Every write since the app started, in memory only. */
export class ChangeLog {
  /** Fires with each entry that is added or replaced. */
  readonly updates = new Emitter<Change>();
  /** The changes whose revert is under way. */
  readonly revertingIds = new Set<string>();

  /** Oldest first. */
  private readonly changesById = new Map<string, Change>();
  private copyByteCount = 0;
  private snapshot?: readonly Change[];

  constructor(private readonly byteLimit = MAX_COPY_BYTE_COUNT) {}

  /** Newest first. The array is the same until an entry changes. */
  list(): readonly Change[] {
    return (this.snapshot ??= [...this.changesById.values()].reverse());
  }

  get(id: string): Change | undefined {
    return this.changesById.get(id);
  }

  /** Calls `listener` once, when a read has settled the unknown outcome of `id`. */
  onSettled(id: string, listener: (change: Change) => void): void {
    const unsubscribe = this.updates.subscribe((change) => {
      if (change.id !== id || change.status === 'unknown') return;
      unsubscribe();
      listener(change);
    });
  }

  /** Records the writes of `session`, and settles unknown outcomes as soon as it can read. */
  observeSession(session: Session): void {
    session.writes.subscribe((change) => {
      this.addChange(change);
      // Until it reconnects, a session can still be on the primary that a failover has replaced.
      if (session.connection.sentinelEnabled) return;
      void this.verifyChange(session, change);
    });
    session.stateChanges.subscribe(({ status }) => {
      if (status !== 'connected') return;
      for (const change of this.list()) void this.verifyChange(session, change);
    });
  }

  private async verifyChange(session: Session, change: Change): Promise<void> {
    const isReachable =
      change.status === 'unknown' &&
      session.state.status === 'connected' &&
      session.dbIndex === change.dbIndex &&
      isSameServer(session.connection, change.connection);
    if (!isReachable) return;
    // After a failed read, the next connect tries again.
    const isApplied = await change
      .verify?.(session.main)
      .catch(() => undefined);
    const current = this.get(change.id);
    if (isApplied === undefined || current?.status !== 'unknown') return;
    const { unknown = 1, ...counts } = current.counts ?? {};
    const countName = isApplied ? 'applied' : 'failed';
    counts[countName] = (counts[countName] ?? 0) + unknown;
    this.addChange({
      ...current,
      status: getCountsStatus(counts),
      counts,
      error: undefined,
      verify: undefined,
    });
  }

  private addChange(change: Change): void {
    const reverted = change.revertedId && this.get(change.revertedId);
    if (reverted && ['applied', 'unchanged'].includes(change.status)) {
      this.storeChange({ ...reverted, isReverted: true, revert: undefined });
    }
    // A copy that can never fit must not displace the others.
    const canFit = countCopyBytes(change) <= this.byteLimit;
    this.storeChange(canFit ? change : dropCopy(change));
    for (const oldest of this.changesById.values()) {
      if (this.copyByteCount <= this.byteLimit) break;
      if (countCopyBytes(oldest) > 0) this.storeChange(dropCopy(oldest));
    }
  }

  private storeChange(change: Change): void {
    const previous = this.get(change.id) ?? {};
    this.copyByteCount += countCopyBytes(change) - countCopyBytes(previous);
    this.changesById.set(change.id, change);
    this.snapshot = undefined;
    this.updates.emit(change);
  }
}

function dropCopy(change: Change): Change {
  return { ...change, ...NO_COPY, isCopyDropped: true };
}
