import { type RespReply, ServerError } from '../resp/reply';
import { isExec } from './commandNames';
import type { CommandOutcome } from './commandOutcome';
import type { CommandArguments } from './parseCommandLine';
import { isQueuedReply } from './SocketState';

export type CommandStatus =
  | 'succeeded'
  | 'failed'
  /** It may have run, and its result was not received. */
  | 'unknown'
  /** It awaits the end of its transaction. */
  | 'queued'
  | 'discarded'
  /** It was not sent, or its transaction never reached EXEC. */
  | 'notRun';

export interface CommandResult {
  status: CommandStatus;
  /** For a command in a transaction, its element of the reply to EXEC. */
  reply?: RespReply;
}

/** EXEC fails if it ran none of its commands, or if one of them failed. */
function isFailure(args: CommandArguments, reply: RespReply): boolean {
  if (!isExec(args)) return reply instanceof ServerError;
  return (
    !Array.isArray(reply) ||
    reply.some((element) => element instanceof ServerError)
  );
}

export function getCommandResult(
  args: CommandArguments,
  outcome: CommandOutcome,
): CommandResult {
  if (outcome.kind === 'failure') {
    return { status: outcome.mayHaveRun ? 'unknown' : 'notRun' };
  }
  const { reply } = outcome;
  if (isQueuedReply(reply)) return { status: 'queued', reply };
  return { status: isFailure(args, reply) ? 'failed' : 'succeeded', reply };
}

/** The result of the queued command at `index`, given the EXEC, DISCARD or RESET that ended its transaction. */
export function getQueuedResult(
  index: number,
  endArgs: CommandArguments,
  endOutcome: CommandOutcome,
): CommandResult {
  if (endOutcome.kind === 'failure') {
    const mayHaveRun = isExec(endArgs) && endOutcome.mayHaveRun;
    return { status: mayHaveRun ? 'unknown' : 'notRun' };
  }
  if (!isExec(endArgs)) return { status: 'discarded' };
  if (!Array.isArray(endOutcome.reply)) return { status: 'failed' };
  const reply = endOutcome.reply[index];
  // The element lies beyond the reply limit.
  if (reply === undefined) return { status: 'unknown' };
  const status = reply instanceof ServerError ? 'failed' : 'succeeded';
  return { status, reply };
}
