import type { ByteString } from '../bytes/byteString';
import type {
  CommandExecutor,
  KeyRequest,
  Route,
  RoutedTask,
} from '../connection/CommandExecutor';
import {
  type Endpoint,
  formatEndpoint,
  isSameEndpoint,
} from '../connection/Connector';
import { hasErrorCode } from '../errors';
import { groupBy } from '../groupBy';
import type {
  CommandRunner,
  ExclusiveRunner,
  RunOptions,
} from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { type RespReply, returnServerError, ServerError } from '../resp/reply';
import type { ClusterTopology } from './ClusterTopology';
import { createAskingRunner } from './createAskingRunner';
import { getSlot, getSlotGroup } from './getSlot';
import type { NodeClient } from './NodeClient';
import { NodeFailure } from './NodeFailure';
import {
  MAX_REDIRECTION_COUNT,
  MIGRATION_RETRY_DELAYS_MS,
  parseRedirection,
} from './redirection';

interface RoutedCommand {
  command: Command;
  slot: number;
  route: Route;
  reply: RespReply;
}

function createRedirectionLimitError({ endpoint }: Route): ServerError {
  const address = formatEndpoint(endpoint);
  return new ServerError(
    `More than ${MAX_REDIRECTION_COUNT} redirections, the last to ${address}`,
    { code: 'cluster.tooManyRedirections', params: { address } },
  );
}

const isMigrationError = (reply: unknown) =>
  hasErrorCode(reply, 'cluster.migrating');

/** Repeats `attempt`, a few times at most, while it reports keys that are split between two nodes. */
async function retryDuringMigration(
  attempt: () => Promise<boolean>,
): Promise<void> {
  let isMigrating = await attempt();
  for (const delayMs of MIGRATION_RETRY_DELAYS_MS) {
    if (!isMigrating) return;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    isMigrating = await attempt();
  }
}

/** Routes by slot. It sends a command again only if no node can have run it. */
export class ClusterExecutor implements CommandExecutor {
  private readonly nodes = new Map<string, NodeClient>();

  constructor(
    private readonly topology: ClusterTopology,
    private readonly createNode: (endpoint: Endpoint) => NodeClient,
  ) {}

  forKey(key: ByteString): CommandRunner {
    return {
      runBatch: async (commands, options) => {
        const [replies = []] = await this.runForKeys(
          [{ key, commands }],
          options,
        );
        const failure = replies.find((reply) => reply instanceof NodeFailure);
        if (failure) throw failure;
        return replies;
      },
    };
  }

  async runForKeys(
    requests: readonly KeyRequest[],
    options?: RunOptions,
  ): Promise<RespReply[][]> {
    const entriesByRequest = requests.map(({ key, commands }) => {
      const slot = getSlot(key);
      const route = this.getRoute(slot);
      return commands.map((command): RoutedCommand => ({
        command,
        slot,
        route,
        reply: null,
      }));
    });
    let pending = entriesByRequest.flat();
    await retryDuringMigration(async () => {
      await this.runRouted(pending, 0, options);
      pending = pending.filter(({ reply }) => isMigrationError(reply));
      for (const entry of pending) entry.route = this.getRoute(entry.slot);
      return pending.length > 0;
    });
    return entriesByRequest.map((entries) => entries.map(({ reply }) => reply));
  }

  async runExclusive<Result>(
    key: ByteString,
    task: (runner: ExclusiveRunner) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.routeTask({
      target: key,
      open: (endpoint) => this.forNode(endpoint).open(),
      run: (node, { isAsking }) =>
        node
          .runExclusive((runner) =>
            task(
              isAsking ? { ...runner, ...createAskingRunner(runner) } : runner,
            ),
          )
          .catch(returnServerError),
    });
    if (result instanceof ServerError) throw result;
    return result;
  }

  async routeTask<Socket, Result>({
    target,
    isPinned = false,
    open,
    run,
  }: RoutedTask<Socket, Result>): Promise<Result | ServerError> {
    const isKey = typeof target === 'string';
    let route = isKey
      ? this.getRoute(getSlot(target))
      : { endpoint: target, isAsking: false };
    for (let count = 0; count <= MAX_REDIRECTION_COUNT; count++) {
      let socket: Socket;
      try {
        socket = await open(route.endpoint);
      } catch (error) {
        if (!isKey) throw error;
        await this.topology.refresh();
        const newRoute = this.findNewOwner(getSlot(target), route);
        if (newRoute === undefined) throw error;
        route = newRoute;
        continue;
      }
      const result = await run(socket, route);
      const nextRoute = this.followRedirection(result, route);
      if (nextRoute === undefined || isPinned) return result;
      route = nextRoute;
    }
    return createRedirectionLimitError(route);
  }

  listPrimaries(): NodeClient[] {
    return this.topology
      .listPrimaries()
      .map((primary) => this.forNode(primary));
  }

  forNode(endpoint: Endpoint): NodeClient {
    const address = formatEndpoint(endpoint);
    const node = this.nodes.get(address) ?? this.createNode(endpoint);
    this.nodes.set(address, node);
    return node;
  }

  locateKey(key: ByteString): Endpoint {
    return this.topology.getOwner(getSlot(key));
  }

  groupBySlot(keys: readonly ByteString[]): ByteString[][] {
    return [...groupBy(keys, getSlotGroup).values()];
  }

  private getRoute(slot: number): Route {
    return { endpoint: this.topology.getOwner(slot), isAsking: false };
  }

  private followRedirection(reply: unknown, route: Route): Route | undefined {
    const redirection = parseRedirection(reply, route.endpoint);
    if (redirection === undefined) return undefined;
    const { kind, slot, endpoint } = redirection;
    if (kind === 'MOVED') this.topology.moveSlot(slot, endpoint);
    return { endpoint, isAsking: kind === 'ASK' };
  }

  /** Returns the route to the node that has taken over `slot` from an unreachable one. */
  private findNewOwner(slot: number, failedRoute: Route): Route | undefined {
    const route = this.getRoute(slot);
    const isUnchanged = isSameEndpoint(route.endpoint, failedRoute.endpoint);
    return failedRoute.isAsking || isUnchanged ? undefined : route;
  }

  /** Fills in the `reply` of each entry, with all nodes working concurrently. */
  private async runRouted(
    entries: RoutedCommand[],
    redirectionCount: number,
    options?: RunOptions,
  ): Promise<void> {
    const groups = groupBy(
      entries,
      ({ route }) => `${route.isAsking} ${formatEndpoint(route.endpoint)}`,
    );
    const results = await Promise.all(
      [...groups.values()].map((group) => this.runGroup(group, options)),
    );
    const rerouted = results.flat();
    if (rerouted.length === 0) return;
    if (redirectionCount < MAX_REDIRECTION_COUNT) {
      return this.runRouted(rerouted, redirectionCount + 1, options);
    }
    for (const entry of rerouted) {
      if (entry.reply instanceof NodeFailure) continue;
      entry.reply = createRedirectionLimitError(entry.route);
    }
  }

  /** Runs entries that share a route, and returns those that now have another. */
  private async runGroup(
    group: [RoutedCommand, ...RoutedCommand[]],
    options?: RunOptions,
  ): Promise<RoutedCommand[]> {
    const { route } = group[0];
    const node = this.forNode(route.endpoint);
    const runner = route.isAsking ? createAskingRunner(node) : node;
    let getNextRoute: (entry: RoutedCommand) => Route | undefined;
    try {
      const commands = group.map(({ command }) => command);
      const replies = await runner.runBatch(commands, options);
      group.forEach((entry, index) => (entry.reply = replies[index] ?? null));
      getNextRoute = ({ reply }) => this.followRedirection(reply, route);
    } catch (error) {
      if (!(error instanceof NodeFailure)) throw error;
      for (const entry of group) entry.reply = error;
      if (error.isUnanswered) return [];
      getNextRoute = ({ slot }) => this.findNewOwner(slot, route);
    }
    return group.filter((entry) => {
      const nextRoute = getNextRoute(entry);
      entry.route = nextRoute ?? route;
      return nextRoute !== undefined;
    });
  }
}
