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
    // Asking again would cost each batch the sentinels' timeout.
    if (await this.confirmation) return;
    const status = await this.session.sentinels?.checkPrimary();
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
    if (this.confirmation) return reply;
    const status = await check;
    if (status !== 'current') throw createOverlapError(status);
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
