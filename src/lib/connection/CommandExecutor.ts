import type { ByteString } from '../bytes/byteString';
import type {
  CommandRunner,
  ExclusiveRunner,
  RunOptions,
} from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import type { RespReply, ServerError } from '../resp/reply';
import type { Endpoint } from './Connector';

export interface ServerNode extends CommandRunner {
  endpoint: Endpoint;
}

/** Commands that all address `key`, or keys of the same slot. */
export interface KeyRequest {
  key: ByteString;
  commands: readonly Command[];
}

export interface Route {
  endpoint: Endpoint;
  /** The node imports the slot, so each command needs an ASKING before it. */
  isAsking: boolean;
}

/** Work on sockets that the caller owns. */
export interface RoutedTask<Socket, Result> {
  /** A key, which selects the node that holds it, or a node. */
  target: ByteString | Endpoint;
  /** Follows no redirection, as inside a transaction. */
  isPinned?: boolean;
  open: (endpoint: Endpoint) => Promise<Socket>;
  /** If it returns a cluster redirection, it runs again on the right node. */
  run: (socket: Socket, route: Route) => Promise<Result | ServerError>;
}

/** What features run commands through, whether the data is on one server or many. */
export interface CommandExecutor {
  /** Returns the runner for commands that address `key`. */
  forKey(key: ByteString): CommandRunner;
  /**
   * Runs all `requests` in one round trip per node, and returns the replies of
   * each. If one node of a cluster fails, its replies are `NodeFailure` errors.
   */
  runForKeys(
    requests: readonly KeyRequest[],
    options?: RunOptions,
  ): Promise<RespReply[][]>;
  /**
   * Runs `task` with sole use of the socket for `key`. If `task` throws a
   * cluster redirection, it runs again on the right node.
   */
  runExclusive<Result>(
    key: ByteString,
    task: (runner: ExclusiveRunner) => Promise<Result>,
  ): Promise<Result>;
  routeTask<Socket, Result>(
    task: RoutedTask<Socket, Result>,
  ): Promise<Result | ServerError>;
  /** The nodes that together hold every key. */
  listPrimaries(): ServerNode[];
  /** Returns the runner for any node, replicas included. It follows no redirection. */
  forNode(endpoint: Endpoint): ServerNode;
  /** The primary that holds `key`, as far as is known. */
  locateKey(key: ByteString): Endpoint;
  /** Splits `keys` into groups that may share one multi-key command. */
  groupBySlot(keys: readonly ByteString[]): ByteString[][];
}

/** Runs the commands of all `requests` as one batch, and returns the replies of each. */
export async function runRequests(
  runner: CommandRunner,
  requests: readonly KeyRequest[],
  options?: RunOptions,
): Promise<RespReply[][]> {
  const replies = await runner.runBatch(
    requests.flatMap((request) => request.commands),
    options,
  );
  let offset = 0;
  return requests.map(({ commands }) =>
    replies.slice(offset, (offset += commands.length)),
  );
}
