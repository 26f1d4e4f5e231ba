import type {
  ExclusiveRunner,
  LockableRunner,
  RunOptions,
} from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import type { RespReply } from '../resp/reply';
import type { RespClient } from '../resp/RespClient';

/** A socket that opens on first use, and again on the first use after it has closed. */
export class LazyClient implements LockableRunner {
  private client?: RespClient;
  private opening?: Promise<RespClient>;

  constructor(private readonly openClient: () => Promise<RespClient>) {}

  runBatch(
    commands: readonly Command[],
    options?: RunOptions,
  ): Promise<RespReply[]> {
    return this.withClient((client) => client.runBatch(commands, options));
  }

  runExclusive<Result>(
    task: (runner: ExclusiveRunner) => Promise<Result>,
  ): Promise<Result> {
    return this.withClient((client) => client.runExclusive(task));
  }

  /** Calls `task` synchronously if the socket is open, so that one tick is one write. */
  private withClient<Result>(
    task: (client: RespClient) => Promise<Result>,
  ): Promise<Result> {
    if (this.client && !this.client.isClosed) return task(this.client);
    this.opening ??= this.openClient()
      .then((client) => (this.client = client))
      .finally(() => (this.opening = undefined));
    return this.opening.then(task);
  }
}
