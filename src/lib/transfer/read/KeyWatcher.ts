import type { ByteString } from '../../bytes/byteString';
import { formatEndpoint } from '../../connection/Connector';
import type { Session } from '../../connection/Session';
import { expectValue } from '../../resp/reply';
import type { RespClient } from '../../resp/RespClient';

/** Watches one group of keys at a time, on a socket of its own to each node. */
export class KeyWatcher {
  private readonly clientsByAddress = new Map<string, RespClient>();

  constructor(private readonly session: Session) {}

  /** `keys` share a slot. Resolves with the socket whose next EXEC fails if one of them changes. */
  async watch(keys: readonly [ByteString, ...ByteString[]]) {
    const endpoint = this.session.jobs.locateKey(keys[0]);
    const address = formatEndpoint(endpoint);
    let client = this.clientsByAddress.get(address);
    if (client === undefined || client.isClosed) {
      client = await this.session.openClient({ endpoint });
      this.clientsByAddress.set(address, client);
    }
    const replies = await client.runBatch([['UNWATCH'], ['WATCH', ...keys]]);
    replies.forEach(expectValue);
    return client;
  }

  close(): void {
    for (const client of this.clientsByAddress.values()) client.close();
  }
}

/** Ends the watch of `client`. Resolves with undefined if its socket has closed or may not run a transaction. */
export async function hasWatchedKeyChanged(
  client: RespClient,
): Promise<boolean | undefined> {
  const replies = await client.runBatch([['MULTI'], ['EXEC']]).catch(() => []);
  if (replies[1] === null) return true;
  if (Array.isArray(replies[1])) return false;
  // The socket may still be inside MULTI.
  client.close();
  return undefined;
}
