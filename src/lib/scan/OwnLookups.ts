import { type Endpoint, formatEndpoint } from '../connection/Connector';

/** Of a key's type, TTL and size, the first two count as keyspace lookups. */
export const LOOKUPS_PER_KEY = 2;

export interface LookupCounts {
  hitCount: number;
  missCount: number;
}

/** What the app's listings and scans have added to each node's `keyspace_hits` and `keyspace_misses`. */
export class OwnLookups {
  private readonly countsByAddress = new Map<string, LookupCounts>();

  /** `address` is `host:port`. The counts are cumulative, and include a lookup once its reply has arrived. */
  get(address: string): LookupCounts {
    return this.countsByAddress.get(address) ?? { hitCount: 0, missCount: 0 };
  }

  add(
    endpoint: Endpoint,
    { hitCount = 0, missCount = 0 }: Partial<LookupCounts>,
  ): void {
    const address = formatEndpoint(endpoint);
    const counts = this.get(address);
    this.countsByAddress.set(address, {
      hitCount: counts.hitCount + hitCount,
      missCount: counts.missCount + missCount,
    });
  }
}
