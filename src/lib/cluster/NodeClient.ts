import type { ServerNode } from '../connection/CommandExecutor';
import type { Endpoint } from '../connection/Connector';
import { AppError } from '../errors';
import type {
  CommandRunner,
  ExclusiveRunner,
  LockableRunner,
  RunOptions,
} from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { isSocketDroppedByRequest } from '../resp/protocolErrors';
import type { RespReply } from '../resp/reply';
import { NodeFailure } from './NodeFailure';

/** The on-demand sockets to one cluster node. Their failure becomes a NodeFailure, unless the whole link has failed. */
export class NodeClient implements ServerNode {
  /** `checkLink` is called after a failure, and resolves with true if the link is still up. */
  constructor(
    readonly endpoint: Endpoint,
    private readonly client: LockableRunner,
    private readonly checkLink: () => Promise<boolean>,
  ) {}

  /** Resolves once a socket is open. */
  async open(): Promise<this> {
    await this.runBatch([]);
    return this;
  }

  runBatch(
    commands: readonly Command[],
    options?: RunOptions,
  ): Promise<RespReply[]> {
    return this.runOn(this.client, commands, options);
  }

  async runExclusive<Result>(
    task: (runner: ExclusiveRunner) => Promise<Result>,
  ): Promise<Result> {
    let hasStarted = false;
    try {
      return await this.client.runExclusive((runner) => {
        hasStarted = true;
        return task({
          runBatch: (commands, options) =>
            this.runOn(runner, commands, options),
          close: () => runner.close(),
        });
      });
    } catch (error) {
      throw hasStarted ? error : await this.explainFailure(error);
    }
  }

  private async runOn(
    runner: CommandRunner,
    commands: readonly Command[],
    options?: RunOptions,
  ): Promise<RespReply[]> {
    try {
      return await runner.runBatch(commands, options);
    } catch (error) {
      throw await this.explainFailure(error);
    }
  }

  private async explainFailure(error: unknown): Promise<unknown> {
    const isSocketFailure =
      error instanceof AppError && !isSocketDroppedByRequest(error);
    return isSocketFailure && (await this.checkLink())
      ? new NodeFailure(this.endpoint, error)
      : error;
  }
}
