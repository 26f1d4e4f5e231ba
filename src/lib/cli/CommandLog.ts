import { formatName } from '../bytes/nameText';
import type { ChangeCounts, ChangeDetails } from '../changes/Change';
import { type RespReply, ServerError } from '../resp/reply';
import { formatStoredCommand, type MaskContext, maskCommand } from './cliEntry';
import { findRoutingKey } from './commandCatalog';
import { getCommandName, isExec } from './commandNames';
import type { CommandOutcome } from './commandOutcome';
import { isWriteCommand } from './commandRules';
import {
  type CommandResult,
  type CommandStatus,
  getCommandResult,
  getQueuedResult,
} from './commandStatus';
import type { CommandArguments } from './parseCommandLine';
import type { SocketState } from './SocketState';

const MAX_LISTED_COMMAND_COUNT = 50;
const MAX_SUBJECT_NAME_COUNT = 4;
const SCRIPT_COMMAND = /^(EVAL|EVALSHA|FCALL)$/;
const SCRIPT_REFUSAL =
  /^(NOSCRIPT|NOPERM|ERR (Error compiling|Function not found|wrong number))/;

const COUNT_BY_STATUS = {
  succeeded: 'applied',
  failed: 'failed',
  unknown: 'unknown',
  queued: 'notRun',
  discarded: 'notRun',
  notRun: 'notRun',
} satisfies Record<CommandStatus, keyof ChangeCounts>;

/** A script that ends with an error keeps the writes that it made before. */
function isInterruptedScript(args: CommandArguments, reply?: RespReply) {
  return (
    reply instanceof ServerError &&
    SCRIPT_COMMAND.test(getCommandName(args)) &&
    !SCRIPT_REFUSAL.test(reply.message)
  );
}

/** Describes the writes among users' own commands for Changes. */
export class CommandLog {
  private readonly counts: ChangeCounts = {};
  private readonly commands: string[] = [];
  private readonly names = new Set<string>();
  private readonly writtenDbIndexes = new Set<number>();
  private firstKeyName?: string;

  /** `dbIndex` is the database of the first command. */
  constructor(
    private readonly context: MaskContext,
    private dbIndex: number,
  ) {}

  /** Ignores a read. EXEC counts as one, since the caller adds its queued commands. */
  addCommand(args: CommandArguments, { status, reply }: CommandResult): void {
    const { catalog } = this.context;
    if (status === 'succeeded' || status === 'unknown')
      this.trackDatabase(args);
    if (!isWriteCommand(args, catalog, [])) return;
    if (status !== 'notRun') this.writtenDbIndexes.add(this.dbIndex);
    const countName = isInterruptedScript(args, reply)
      ? 'unknown'
      : COUNT_BY_STATUS[status];
    this.counts[countName] = (this.counts[countName] ?? 0) + 1;
    if (this.commands.length >= MAX_LISTED_COMMAND_COUNT) return;

    const maskedArgs = maskCommand(args, reply, this.context);
    this.commands.push(formatStoredCommand(maskedArgs));
    if (maskedArgs[0] === args[0]) this.names.add(getCommandName(args));
    const key = findRoutingKey(maskedArgs, catalog);
    if (key !== undefined) this.firstKeyName ??= formatName(key);
  }

  /** The subject holds command names and a key, and the arguments are only in `commands`. */
  describeChange(): ChangeDetails {
    const { counts, commands } = this;
    const names = [...this.names].slice(0, MAX_SUBJECT_NAME_COUNT);
    if (this.names.size > names.length) names.push('…');
    const keyName = commands.length === 1 ? this.firstKeyName : undefined;
    const dbIndexes = [...this.writtenDbIndexes];
    const databases = dbIndexes.length > 1 && `(db ${dbIndexes.join(', db ')})`;
    const subject = [names.join(', '), keyName, databases]
      .filter(Boolean)
      .join(' ');
    return { subject, counts, commands, dbIndex: dbIndexes[0] ?? this.dbIndex };
  }

  private trackDatabase(args: CommandArguments): void {
    const name = getCommandName(args);
    if (name === 'SELECT') this.dbIndex = Number(args[1]);
    if (name === 'RESET') this.dbIndex = 0;
  }
}

/** Describes one CLI command for Changes. It takes the socket's state before the command, since an EXEC stands for the queued ones. */
export function describeCommand(
  args: CommandArguments,
  outcome: CommandOutcome,
  {
    queuedCommands = [],
    dbIndex,
  }: Pick<SocketState, 'queuedCommands' | 'dbIndex'>,
  context: MaskContext,
): ChangeDetails {
  const log = new CommandLog(context, dbIndex);
  log.addCommand(args, getCommandResult(args, outcome));
  if (isExec(args)) {
    queuedCommands.forEach((queuedArgs, index) =>
      log.addCommand(queuedArgs, getQueuedResult(index, args, outcome)),
    );
  }
  return log.describeChange();
}
