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
import { getCommandName } from './commandNames';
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

export interface BatchOptions {
  catalog: CommandCatalog;
  /** The cluster node for commands without a key. Defaults to the first primary. */
  keylessEndpoint?: Endpoint;
  /** Required if a command writes. */
  writer?: Writer;
  /** Ends the batch after the pipeline that is in flight. */
  signal?: AbortSignal;
  /** Called after each pipeline with its outcomes. */
  onProgress?: (outcomes: CommandOutcome[]) => void;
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

  /**
   * Pipelines `commands`, which have passed `assertCommandAllowed`, and returns
   * their outcomes in order. The batch ends early, with fewer
   * outcomes than commands, after a failure or a refused AUTH, HELLO, MULTI,
   * SELECT or WATCH, also a SELECT in a transaction. One batch runs at a time.
   */
  async runBatch(
    commands: readonly CommandArguments[],
    options: BatchOptions,
  ): Promise<CommandOutcome[]> {
    this.wasClosed = false;
    this.hasLostState = false;
    const outcomes: CommandOutcome[] = [];
    let canContinue = true;
    while (canContinue && outcomes.length < commands.length) {
      const pipeline = takePipeline(commands, outcomes.length);
      const { targetDbIndex } = this.state;
      const results = await this.runPipeline(pipeline, options);
      canContinue = !pipeline.some((args, index) =>
        isFatal(args, results[index]),
      );
      outcomes.push(...results);
      // After a failed EXEC, the SELECT that it held has not run.
      const isExec = pipeline.some((args) => getCommandName(args) === 'EXEC');
      if (isExec && this.state.dbIndex !== targetDbIndex) canContinue = false;
      options.onProgress?.(results);
      if (options.signal?.aborted || this.wasClosed || this.hasLostState) break;
    }
    return outcomes;
  }

  /** Closes the sockets, which cancels the running commands. The next batch opens new ones. */
  close(): void {
    this.wasClosed = true;
    this.sockets.close();
    this.loseState();
  }

  private async runPipeline(
    pipeline: readonly CommandArguments[],
    options: BatchOptions,
  ): Promise<CommandOutcome[]> {
    const { catalog, writer } = options;
    const runCommands = () => {
      const preparation = this.moveUnusedTransaction(pipeline, catalog);
      return Promise.all(
        pipeline.map((args) => this.runOne(args, preparation, options)),
      );
    };
    if (!pipeline.some((args) => isWriteCommand(args, catalog))) {
      return runCommands();
    }
    if (!writer) throw new TypeError('A write command needs options.writer');
    return writer.send('any', runCommands).catch((cause: unknown) => {
      const error = toErrorInfo(cause);
      const wasSent = toWriteFailure(cause).status === 'unknown';
      return pipeline.map(
        () => ({ kind: 'failure', error, wasSent, durationMs: 0 }) as const,
      );
    });
  }

  private async runOne(
    args: CommandArguments,
    preparation: Promise<void>,
    options: BatchOptions,
  ): Promise<CommandOutcome> {
    const delivery: Delivery = { durationMs: 0 };
    try {
      await preparation;
      if (this.wasClosed || this.hasLostState) throw createNotConnectedError();
      const reply = await sendCommand(args, delivery, {
        executor: this.session.main,
        sockets: this.sockets,
        routingKey: findRoutingKey(args, options.catalog),
        pinnedEndpoint: this.state.pinnedEndpoint,
        keylessEndpoint: options.keylessEndpoint,
      });
      if (delivery.endpoint) this.applyReply(args, reply, delivery.endpoint);
      return { kind: 'reply', reply, ...delivery };
    } catch (cause) {
      const error = explainFailure(cause, {
        isWrite: isWriteCommand(args, options.catalog),
        isCancelled: this.wasClosed,
      });
      const wasSent = isUnanswered(cause);
      return { kind: 'failure', error, wasSent, ...delivery };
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
