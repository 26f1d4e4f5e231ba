import type { ByteString } from '../bytes/byteString';
import type { ChangeDetails } from '../changes/Change';
import type { ChangeRecorder } from '../changes/ChangeRecorder';
import type { Session } from '../connection/Session';
import { checkWritePolicy } from '../connection/writePolicy';
import { hasErrorCode } from '../errors';
import type { KeyChange } from '../keys/KeyChange';
import { createUnansweredError } from '../resp/RespClient';
import { PrimaryGuard } from './PrimaryGuard';
import { toWriteFailure } from './WriteOutcome';

/** After a write to more keys, screens reload instead of applying each change. */
const MAX_ANNOUNCED_KEY_COUNT = 5000;

/** The keys that a request can change. `any` is for a flush or a user's own command. */
export type WriteScope = readonly ByteString[] | 'any';

/**
 * The permission to write to one session. Only `runWrite` creates one, and each
 * function that writes takes one, so no write can skip the policy.
 */
export class Writer {
  private readonly staleKeys = new Set<ByteString>();
  private readonly removedKeys = new Set<ByteString>();
  private readonly renames: KeyChange[] = [];
  private readonly primaryGuard: PrimaryGuard;
  private isScopeUnknown = false;

  constructor(
    readonly session: Session,
    private readonly recorder: ChangeRecorder,
  ) {
    this.primaryGuard = new PrimaryGuard(session);
  }

  /**
   * Sends the commands of `request`, which write. Rejects with
   * `connection.outcomeUnknown` if they get no reply or overlap a failover.
   */
  async send<Reply>(
    scope: WriteScope,
    request: () => Promise<Reply>,
  ): Promise<Reply> {
    if (this.primaryGuard.isInDoubt) await this.primaryGuard.waitForPrimary();
    // The connection can become read-only during a job or a prompt.
    checkWritePolicy(this.session);
    this.markStale(scope);
    this.recorder.addRequest(scope === 'any' ? [] : scope);
    try {
      const reply = await this.primaryGuard.send(request);
      this.recorder.addReply(reply);
      return reply;
    } catch (cause) {
      const error = this.canBePartlySent(scope, cause)
        ? createUnansweredError()
        : cause;
      this.recorder.addError(error);
      throw toWriteFailure(error).error;
    }
  }

  /**
   * Adds to this write's entry in Changes, and replaces what an earlier call
   * gave for the same properties. The entry exists without it.
   */
  record(details: ChangeDetails): void {
    this.recorder.addDetails(details);
  }

  /** Makes the screens read `scope` again. */
  markStale(scope: WriteScope): void {
    if (this.isScopeUnknown) return;
    if (scope !== 'any') for (const key of scope) this.staleKeys.add(key);
    const keyCount = this.staleKeys.size + this.removedKeys.size;
    this.isScopeUnknown = scope === 'any' || keyCount > MAX_ANNOUNCED_KEY_COUNT;
  }

  markRemoved(keys: readonly ByteString[]): void {
    if (this.isScopeUnknown) return;
    for (const key of keys) {
      this.staleKeys.delete(key);
      this.removedKeys.add(key);
    }
  }

  markRenamed(from: ByteString, to: ByteString): void {
    this.staleKeys.delete(from);
    this.staleKeys.delete(to);
    this.renames.push({ kind: 'renamed', from, to });
  }

  /** Never empty: a write without a key still changes the server. */
  listChanges(): KeyChange[] {
    if (this.isScopeUnknown) return [{ kind: 'unknown' }];
    const changes = [...this.renames];
    if (this.removedKeys.size > 0) {
      changes.push({ kind: 'removed', keys: [...this.removedKeys] });
    }
    if (this.staleKeys.size > 0 || changes.length === 0) {
      changes.push({ kind: 'written', keys: [...this.staleKeys] });
    }
    return changes;
  }

  /** If the link ends, one node's share of a request can be unsent while another's has run. */
  private canBePartlySent(scope: WriteScope, error: unknown): boolean {
    return (
      this.session.isCluster &&
      scope !== 'any' &&
      scope.length > 1 &&
      hasErrorCode(error, 'connection.notConnected')
    );
  }
}
