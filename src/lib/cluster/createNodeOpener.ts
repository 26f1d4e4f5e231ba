import { isSameEndpoint } from '../connection/Connector';
import type { ClientOptions, SeedServer } from '../connection/Routing';
import { runCommand } from '../resp/CommandRunner';
import type { RespClient } from '../resp/RespClient';
import type { ClusterNode } from './clusterNodes';

/**
 * Returns a function that reaches `seedNode` at the address that the user
 * entered, since the one that it announces is out of reach behind a port
 * forward. A load balancer can lead to another node, so each socket is checked.
 */
export function createNodeOpener(seed: SeedServer, seedNode?: ClusterNode) {
  const openEnteredAddress = async (options: ClientOptions) => {
    const client = await seed.openClient({
      ...options,
      endpoint: seed.endpoint,
    });
    const id = await runCommand(client, ['CLUSTER', 'MYID']).catch(() => null);
    if (id === seedNode?.id) return client;
    client.close();
    return undefined;
  };

  return async (options: ClientOptions): Promise<RespClient> => {
    const { endpoint = seed.endpoint } = options;
    const hasOtherAddress =
      seedNode !== undefined &&
      isSameEndpoint(endpoint, seedNode.endpoint) &&
      !isSameEndpoint(endpoint, seed.endpoint);
    const client = hasOtherAddress
      ? await openEnteredAddress(options).catch(() => undefined)
      : undefined;
    return client ?? seed.openClient(options);
  };
}
