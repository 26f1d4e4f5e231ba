import { AppError, hasErrorCode } from '../errors';

/**
 * Awaits the reply to a write. If the socket fails after the write was sent,
 * the server may or may not have run it, and this rejects with
 * `connection.outcomeUnknown`.
 */
export async function awaitWrite<Result>(
  write: Promise<Result>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    const isUnanswered = hasErrorCode(
      error,
      'connection.lost',
      'connection.replyTimeout',
      'connection.notResp',
      'connection.replyTooLarge',
      'connection.replyTooDeep',
      'cluster.nodeLost',
    );
    if (!isUnanswered) throw error;
    throw new AppError(
      'connection.outcomeUnknown',
      'The socket closed before the write was answered',
      { detail: error.info.detail },
    );
  }
}
