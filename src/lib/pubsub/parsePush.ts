import type { ByteString } from '../bytes/byteString';
import type { RespReply } from '../resp/reply';

export interface Publication {
  channel: ByteString;
  /** The subscribed pattern that matched `channel`. */
  pattern?: ByteString;
  isSharded: boolean;
  payload: ByteString;
}

/** Returns the message that `reply` carries, or undefined if it answers a command. */
export function parsePublication(reply: RespReply): Publication | undefined {
  if (!Array.isArray(reply)) return undefined;
  const [type, first, second, third] = reply;
  if (typeof first !== 'string' || typeof second !== 'string') return undefined;
  if (type === 'message' || type === 'smessage') {
    return { channel: first, isSharded: type === 'smessage', payload: second };
  }
  if (type !== 'pmessage' || typeof third !== 'string') return undefined;
  return { channel: second, pattern: first, isSharded: false, payload: third };
}

/** Returns the channel of a `sunsubscribe` reply, which a node also sends unprompted when it loses the slot. */
export function parseShardUnsubscribe(
  reply: RespReply,
): ByteString | undefined {
  const [type, channel] = Array.isArray(reply) ? reply : [];
  return type === 'sunsubscribe' && typeof channel === 'string'
    ? channel
    : undefined;
}

/** True for the server's confirmation of a subscription, which precedes that subscription's messages. */
export function isSubscribeReply(reply: RespReply): boolean {
  const [type] = Array.isArray(reply) ? reply : [];
  return type === 'subscribe' || type === 'psubscribe' || type === 'ssubscribe';
}
