import type { ServerNode } from '../connection/CommandExecutor';
import type { Endpoint } from '../connection/Connector';
import { LazyClient } from '../connection/LazyClient';
import { AppError, hasErrorCode } from '../errors';
import type {
  CommandRunner,
  ExclusiveRunner,
  RunOptions,
} from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import type { RespReply } from '../resp/reply';
import type { RespClient } from '../resp/RespClient';
import { NodeFailure } from './NodeFailure';

interface NodeClientOptions {
  openClient: () => Promise<RespClient>;
  /** A socket to this node that is already open. */
  client?: RespClient;
  onFailure: () => void;
}

/** The on-demand socket to one cluster node. Every socket failure becomes a NodeFailure. */
export class NodeClient implements ServerNode {
  private readonly client: LazyClient;

  constructor(
    readonly endpoint: Endpoint,
    { openClient, client, onFailure }: NodeClientOptions,
  ) {
    this.client = new LazyClient(async () => {
      try {
        const opened = await openClient();
        opened.closed.subscribe((cause) => cause && onFailure());
        return opened;
      } catch (error) {
        onFailure();
        throw new NodeFailure(endpoint, error);
      }
    }, client);
  }

  /** Resolves once the socket is open. */
  async open(): Promise<this> {
    await this.client.runBatch([]);
    return this;
  }

  runBatch(
    commands: readonly Command[],
    options?: RunOptions,
  ): Promise<RespReply[]> {
    return this.runOn(this.client, commands, options);
  }

  runExclusive<Result>(
    task: (runner: ExclusiveRunner) => Promise<Result>,
  ): Promise<Result> {
    return this.client.runExclusive((runner) =>
      task({
        runBatch: (commands, options) => this.runOn(runner, commands, options),
        close: () => runner.close(),
      }),
    );
  }

  private async runOn(
    runner: CommandRunner,
    commands: readonly Command[],
    options?: RunOptions,
  ): Promise<RespReply[]> {
    try {
      return await runner.runBatch(commands, options);
    } catch (error) {
      // A reply that exceeds a limit closes the socket of a healthy node.
      const isSocketFailure =
        error instanceof AppError &&
        !(error instanceof NodeFailure) &&
        !hasErrorCode(
          error,
          'connection.replyTooLarge',
          'connection.replyTooDeep',
        );
      throw isSocketFailure ? new NodeFailure(this.endpoint, error) : error;
    }
  }
}
