import { type Endpoint, isSameEndpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import { Emitter } from '../Emitter';
import { isUnanswered, toErrorInfo } from '../errors';
import { runCommand } from '../resp/CommandRunner';
import { createNotConnectedError } from '../resp/RespClient';
import { type RespReply, ServerError } from '../resp/reply';
import { toWriteFailure } from '../write/WriteOutcome';
import type { Writer } from '../write/Writer';
import { CliSockets } from './CliSockets';
import { type CommandCatalog, findRoutingKey } from './commandCatalog';
import { getCommandName, isExec } from './commandNames';
import {
  type CommandOutcome,
  explainFailure,
  isErrorOutcome,
} from './commandOutcome';
import { isWriteCommand } from './commandRules';
import type { CommandArguments } from './parseCommandLine';
import { type Delivery, sendCommand } from './sendCommand';
import { isStateCommand, SocketState } from './SocketState';

const MAX_PIPELINE_LENGTH = 500;

const PRECONDITION_COMMAND = /^(AUTH|HELLO|MULTI|SELECT|WATCH)$/;

export interface CommandOptions {
  catalog: CommandCatalog;
  /** The cluster node for commands without a key. Defaults to the first primary. */
  keylessEndpoint?: Endpoint;
  /** Required if a command writes. */
  writer?: Writer;
  /** Lowers how much is kept of each reply but that to EXEC, which answers many commands. */
  maxReplyByteCount?: number;
}

export interface BatchOptions extends CommandOptions {
  /** Ends the batch after the pipeline that is in flight. */
  signal?: AbortSignal;
  /** Awaited between pipelines, except while a transaction or watch depends on the socket. */
  waitUntilReady?: () => Promise<void>;
  /** Called in the order of the commands. */
  onOutcome: (outcome: CommandOutcome) => void;
}

/** Returns the commands from `start` that may share a round trip. A state command goes alone. */
function takePipeline(commands: readonly CommandArguments[], start: number) {
  const window = commands.slice(start, start + MAX_PIPELINE_LENGTH);
  const stateIndex = window.findIndex(isStateCommand);
  return stateIndex < 0 ? window : window.slice(0, Math.max(1, stateIndex));
}

/** True if later commands would run in a database, transaction or role that their author did not intend. */
function isFatal(args: CommandArguments, outcome?: CommandOutcome): boolean {
  if (outcome?.kind !== 'reply') return true;
  return (
    isErrorOutcome(outcome) && PRECONDITION_COMMAND.test(getCommandName(args))
  );
}

/** Runs users' own commands on dedicated sockets, so that SELECT, MULTI or blocking disturbs nothing else. */
export class CliRunner {
  readonly state: SocketState;
  /** Fires when a closed socket took an open transaction or watched keys with it. */
  readonly stateLost = new Emitter<'transaction' | 'watch'>();

  private readonly sockets: CliSockets;
  private wasClosed = false;
  private hasLostState = false;

  constructor(private readonly session: Session) {
    this.state = new SocketState(session.dbIndex);
    this.sockets = new CliSockets(session, this.state);
    this.sockets.dropped.subscribe((endpoint) => {
      const { pinnedEndpoint } = this.state;
      if (pinnedEndpoint && isSameEndpoint(pinnedEndpoint, endpoint)) {
        this.loseState();
      }
    });
  }

  /** Runs one command that has passed `assertCommandAllowed`. */
  async runCommand(
    args: CommandArguments,
    options: CommandOptions,
  ): Promise<CommandOutcome> {
    this.wasClosed = this.hasLostState = false;
    const [outcome] = await this.runPipeline([args], options);
    if (outcome === undefined) throw new RangeError('args has no outcome');
    return outcome;
  }

  /**
   * Pipelines `commands`, which have passed `assertCommandAllowed`. The batch
   * ends early after a failure or a refused AUTH, HELLO, MULTI, SELECT or WATCH,
   * also a SELECT in a transaction. One batch or command runs at a time.
   */
  async runBatch(
    commands: readonly CommandArguments[],
    options: BatchOptions,
  ): Promise<void> {
    this.wasClosed = this.hasLostState = false;
    const { state } = this;
    let offset = 0;
    while (offset < commands.length) {
      const pipeline = takePipeline(commands, offset);
      offset += pipeline.length;
      const { targetDbIndex } = state;
      const outcomes = await this.runPipeline(pipeline, options);
      for (const outcome of outcomes) options.onOutcome(outcome);
      if (pipeline.some((args, index) => isFatal(args, outcomes[index]))) break;
      // After a failed EXEC, the SELECT that it held has not run.
      if (pipeline.some(isExec) && state.dbIndex !== targetDbIndex) break;
      if (offset < commands.length && state.pinnedEndpoint === undefined) {
        await options.waitUntilReady?.();
      }
      if (options.signal?.aborted || this.wasClosed || this.hasLostState) break;
    }
  }

  /** Closes the sockets, which cancels the running commands. The next batch opens new ones. */
  close(): void {
    this.wasClosed = true;
    this.sockets.close();
    this.loseState();
  }

  /** A write in a transaction takes effect only with its EXEC. */
  private canChangeData(args: CommandArguments, catalog: CommandCatalog) {
    const { queuedCommands = [] } = this.state;
    return (
      !this.state.willQueue(args) &&
      isWriteCommand(args, catalog, queuedCommands)
    );
  }

  private async runPipeline(
    pipeline: readonly CommandArguments[],
    options: CommandOptions,
  ): Promise<CommandOutcome[]> {
    const { catalog, writer } = options;
    const runCommands = () => {
      const preparation = this.moveUnusedTransaction(pipeline, catalog);
      return Promise.all(
        pipeline.map((args) => this.runOne(args, preparation, options)),
      );
    };
    if (!pipeline.some((args) => this.canChangeData(args, catalog))) {
      return runCommands();
    }
    if (!writer) throw new TypeError('A write command needs options.writer');
    writer.record({ dbIndex: this.state.targetDbIndex });
    return writer.send('any', runCommands).catch((cause: unknown) => {
      const error = toErrorInfo(cause);
      const mayHaveRun = toWriteFailure(cause).status === 'unknown';
      return pipeline.map(
        () => ({ kind: 'failure', error, mayHaveRun, durationMs: 0 }) as const,
      );
    });
  }

  private async runOne(
    args: CommandArguments,
    preparation: Promise<void>,
    { catalog, keylessEndpoint, maxReplyByteCount }: CommandOptions,
  ): Promise<CommandOutcome> {
    const delivery: Delivery = { durationMs: 0 };
    // A failure ends the transaction, so these cannot be read after it.
    const isWrite = this.canChangeData(args, catalog);
    const willQueue = this.state.willQueue(args);
    try {
      await preparation;
      if (this.wasClosed || this.hasLostState) throw createNotConnectedError();
      const reply = await sendCommand(args, delivery, {
        executor: this.session.main,
        sockets: this.sockets,
        routingKey: findRoutingKey(args, catalog),
        pinnedEndpoint: this.state.pinnedEndpoint,
        keylessEndpoint,
        maxReplyByteCount: isExec(args) ? undefined : maxReplyByteCount,
      });
      if (delivery.endpoint) this.applyReply(args, reply, delivery.endpoint);
      return { kind: 'reply', reply, ...delivery };
    } catch (cause) {
      const isCancelled = this.wasClosed;
      const error = explainFailure(cause, { isWrite, isCancelled });
      const mayHaveRun = isUnanswered(cause) && !willQueue;
      return { kind: 'failure', error, mayHaveRun, ...delivery };
    }
  }

  private applyReply(
    args: CommandArguments,
    reply: RespReply,
    endpoint: Endpoint,
  ): void {
    const { state } = this;
    const { dbIndex, authCommand } = state;
    state.applyReply(args, reply, endpoint);
    const isReset = /^(QUIT|RESET)$/.test(getCommandName(args));
    if (isReset && !(reply instanceof ServerError)) {
      this.sockets.close();
    } else if (state.dbIndex !== dbIndex || state.authCommand !== authCommand) {
      this.sockets.close(endpoint);
    }
  }

  /** MULTI has no key, so in a cluster the transaction moves to the node of its first key. */
  private async moveUnusedTransaction(
    pipeline: readonly CommandArguments[],
    catalog: CommandCatalog,
  ): Promise<void> {
    const { pinnedEndpoint: source, canMoveTransaction } = this.state;
    if (source === undefined || !canMoveTransaction) return;
    const key = pipeline
      .map((args) => findRoutingKey(args, catalog))
      .find(Boolean);
    const target =
      key === undefined ? source : this.session.main.locateKey(key);
    if (isSameEndpoint(target, source)) return;
    await runCommand(await this.sockets.getClient(target), ['MULTI']);
    // Closing a socket discards its transaction.
    if (this.hasLostState) return this.sockets.close();
    this.state.pinnedEndpoint = target;
    this.sockets.close(target);
  }

  private loseState(): void {
    const { isInTransaction, isWatching } = this.state;
    if (!isInTransaction && !isWatching) return;
    this.state.endTransaction();
    this.hasLostState = true;
    this.stateLost.emit(isInTransaction ? 'transaction' : 'watch');
  }
}
