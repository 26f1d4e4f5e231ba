import type { PrimaryStatus } from '../cluster/SentinelWatcher';
import type { Session } from '../connection/Session';
import { AppError } from '../errors';

/** Keeps one write's requests from a primary that the sentinels have replaced. */
export class PrimaryGuard {
  /** The user's answer, which holds for the whole write. */
  private confirmation?: Promise<boolean>;

  constructor(private readonly session: Session) {}

  /** True if `waitForPrimary` has to precede the next request. Otherwise the check costs no round trip. */
  get isInDoubt(): boolean {
    return this.session.sentinels?.isPrimaryCurrent === false;
  }

  /** Rejects during a failover, and if no sentinel answers and the user declines. */
  async waitForPrimary(): Promise<void> {
    // After a confirmation, waiting would cost each batch the sentinels' timeout.
    const status = (await this.confirmation)
      ? this.session.sentinels?.status
      : await this.session.sentinels?.checkPrimary();
    if (status === 'failingOver' || status === 'replaced') {
      throw new AppError('cluster.failingOver', `The primary is ${status}`);
    }
    if (status !== 'unverified') return;
    this.confirmation ??= this.session.confirmUnverifiedPrimary();
    if (await this.confirmation) return;
    throw new AppError('cluster.primaryUnverified', 'No sentinel answered');
  }

  /** Asks the sentinels alongside `request`. The outcome is unknown unless they confirm the primary. */
  async send<Reply>(request: () => Promise<Reply>): Promise<Reply> {
    const { sentinels } = this.session;
    if (sentinels === undefined) return request();
    const check = sentinels.checkPrimary();
    const reply = await request();
    if (!this.confirmation) await check;
    // A slow request can overlap a failover that starts after `check` has settled.
    const { status } = sentinels;
    const isAllowed = status === 'unverified' && this.confirmation;
    if (status !== 'current' && !isAllowed) throw createOverlapError(status);
    return reply;
  }
}

function createOverlapError(status: PrimaryStatus): AppError {
  return new AppError(
    'connection.outcomeUnknown',
    `The primary was ${status} during the write`,
    { params: { context: status === 'unverified' ? status : 'failover' } },
  );
}
