import { AppError } from '../errors';
import {
  expectValue,
  isUnavailable,
  type RespReply,
  type RespValue,
} from '../resp/reply';

/** Like `expectValue`, but the error for a denied or missing command names `command`. */
export function expectAvailable(
  reply: RespReply | undefined,
  command: string,
): RespValue {
  if (!isUnavailable(reply)) return expectValue(reply);
  throw new AppError(
    reply.code === 'connection.denied' ? 'record.denied' : 'record.disabled',
    `${command} is unavailable`,
    { params: { command }, detail: reply.message },
  );
}
