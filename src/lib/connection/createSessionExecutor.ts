import type { CommandExecutor } from './CommandExecutor';

/** An executor that stays valid across reconnects by looking up the current one on each call. */
export function createSessionExecutor(
  getExecutor: () => CommandExecutor,
): CommandExecutor {
  return {
    forKey: (key) => ({
      runBatch: async (commands, options) =>
        getExecutor().forKey(key).runBatch(commands, options),
    }),
    runForKeys: async (requests, options) =>
      getExecutor().runForKeys(requests, options),
    runExclusive: async (key, task) => getExecutor().runExclusive(key, task),
    routeTask: async (task) => getExecutor().routeTask(task),
    listPrimaries: () => getExecutor().listPrimaries(),
    forNode: (endpoint) => getExecutor().forNode(endpoint),
    locateKey: (key) => getExecutor().locateKey(key),
    groupBySlot: (keys) => getExecutor().groupBySlot(keys),
  };
}
