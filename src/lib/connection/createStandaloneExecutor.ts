import {
  type CommandExecutor,
  runRequests,
  type ServerNode,
} from './CommandExecutor';
import type { Endpoint } from './Connector';
import type { LazyClient } from './LazyClient';

export function createStandaloneExecutor(
  client: LazyClient,
  endpoint: Endpoint,
): CommandExecutor {
  const node: ServerNode = {
    endpoint,
    runBatch: (commands, options) => client.runBatch(commands, options),
  };
  return {
    forKey: () => client,
    runForKeys: (requests) => runRequests(client, requests),
    runExclusive: (_key, task) => client.runExclusive(task),
    listPrimaries: () => [node],
    forNode: () => node,
    locateKey: () => endpoint,
    groupBySlot: (keys) => (keys.length === 0 ? [] : [[...keys]]),
  };
}
