import type { Publication } from '../../lib/pubsub/parsePush';
import type { Subscription } from '../../lib/pubsub/subscription';
import type { ColorName } from '../../theme';

export const COLOR_BY_KIND: Record<Subscription['kind'], ColorName> = {
  channel: 'hash',
  pattern: 'string',
  shard: 'json',
};

/** The color of the kind of subscription that received the message. */
export function getMessageColor({
  pattern,
  isSharded,
}: Publication): ColorName {
  if (isSharded) return COLOR_BY_KIND.shard;
  return COLOR_BY_KIND[pattern === undefined ? 'channel' : 'pattern'];
}
