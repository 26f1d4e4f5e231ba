import * as v from 'valibot';
import { asBytes, type ByteString, EMPTY_BYTES } from '../bytes/byteString';
import { getConnectionDocumentKey } from '../storage/connectionDocuments';
import type { DocumentFormat } from '../storage/DocumentStore';

const subscriptionSchema = v.object({
  id: v.string(),
  connectionId: v.string(),
  /** `shard` is a cluster's sharded channel. */
  kind: v.picklist(['channel', 'pattern', 'shard']),
  name: v.pipe(v.string(), v.transform(asBytes)),
});

export type Subscription = v.InferOutput<typeof subscriptionSchema>;
export type SubscriptionTarget = Pick<Subscription, 'kind' | 'name'>;

export function getSubscriptionsFormat(
  connectionId: string,
): DocumentFormat<Subscription[]> {
  return {
    key: getConnectionDocumentKey('subscriptions', connectionId),
    version: 1,
    schema: v.array(subscriptionSchema),
  };
}

export function isSameTarget(
  first: SubscriptionTarget,
  second: SubscriptionTarget,
): boolean {
  return first.kind === second.kind && first.name === second.name;
}

/** Ordinary channels reach every node, but PUBLISH counts one node's subscribers, so they all use the same one. */
export const CHANNEL_ROUTING_KEY = EMPTY_BYTES;

/** The key whose cluster node serves `target`. */
export function getRoutingKey({ kind, name }: SubscriptionTarget): ByteString {
  return kind === 'shard' ? name : CHANNEL_ROUTING_KEY;
}
