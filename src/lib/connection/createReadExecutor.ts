import type { CommandRunner, RunOptions } from '../resp/CommandRunner';
import type { CommandExecutor, ServerNode } from './CommandExecutor';

/** Calls `read`, now or later and maybe again, with options to add to the caller's. */
export type RunRead = <Result>(
  read: (addedOptions?: RunOptions) => Promise<Result>,
) => Promise<Result>;

/** Returns an executor for reads only, whose requests each pass through `runRead`. */
export function createReadExecutor(
  executor: CommandExecutor,
  runRead: RunRead,
): CommandExecutor {
  const wrapRunner = (getRunner: () => CommandRunner): CommandRunner => ({
    runBatch: (commands, options) =>
      runRead(async (addedOptions) =>
        getRunner().runBatch(commands, { ...options, ...addedOptions }),
      ),
  });
  const wrapNode = ({ endpoint }: ServerNode): ServerNode => ({
    endpoint,
    ...wrapRunner(() => executor.forNode(endpoint)),
  });
  return {
    ...executor,
    forKey: (key) => wrapRunner(() => executor.forKey(key)),
    runForKeys: (requests, options) =>
      runRead((addedOptions) =>
        executor.runForKeys(requests, { ...options, ...addedOptions }),
      ),
    listPrimaries: () => executor.listPrimaries().map(wrapNode),
    forNode: (endpoint) => wrapNode(executor.forNode(endpoint)),
  };
}
