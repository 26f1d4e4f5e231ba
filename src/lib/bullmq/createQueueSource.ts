import type { CommandExecutor } from '../connection/CommandExecutor';
import type { Session } from '../connection/Session';
import { createKeySource, type KeySource } from '../keys/ValueReader';
import { getQueueKey, type QueueId } from './layout';

/** Routes every read of `queue` by its meta key. */
export function createQueueSource(
  session: Session,
  queue: QueueId,
  executor?: CommandExecutor,
): KeySource {
  return createKeySource(session, getQueueKey(queue, 'meta'), executor);
}
