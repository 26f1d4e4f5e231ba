import * as v from 'valibot';
import type { ByteString } from '../bytes/byteString';
import { truncateBytes } from '../bytes/escapedText';
import { describeError } from '../describeError';
import type { RespReply } from '../resp/reply';
import type { CommandCatalog } from './commandCatalog';
import { getCommandName } from './commandNames';
import { type CommandOutcome, isErrorOutcome } from './commandOutcome';
import { formatReply, truncateText } from './formatReply';
import { createReplyMask, maskArguments } from './maskSecrets';
import type { CommandArguments } from './parseCommandLine';
import { formatCommandLine, quoteArgument } from './quoteArgument';
import { isQueuedReply } from './SocketState';
import { tokenizeCommandLine } from './tokenizeCommandLine';

export const MAX_STORED_COMMAND_LENGTH = 4000;
export const MAX_STORED_RESPONSE_LENGTH = 12_000;

/** One item of the transcript, as stored and exported: bounded in size, with secrets masked. */
export const cliEntrySchema = v.object({
  id: v.string(),
  connectionId: v.string(),
  /** Milliseconds since the epoch. */
  at: v.number(),
  /** `failure` has the app's explanation as its response, and `notice` has no command. */
  kind: v.picklist(['reply', 'failure', 'notice']),
  dbIndex: v.number(),
  /** The address of the cluster node that answered. */
  node: v.optional(v.string()),
  command: v.string(),
  isCommandTruncated: v.boolean(),
  response: v.string(),
  isResponseTruncated: v.boolean(),
  /** The size of the whole reply, if it exceeded what the CLI keeps. */
  fullReplyByteCount: v.optional(v.number()),
  isError: v.boolean(),
  durationMs: v.number(),
});

export type CliEntry = v.InferOutput<typeof cliEntrySchema>;

export interface MaskContext {
  catalog: CommandCatalog;
  knownSecrets: readonly ByteString[];
}

export interface ParsedLine {
  line: string;
  args: CommandArguments;
}

/** Returns the line as typed, without a pasted prompt, and with the arguments that differ in `newArgs` replaced. */
export function rewriteLine(
  { line, args }: ParsedLine,
  newArgs: CommandArguments,
): string {
  return tokenizeCommandLine(line)
    .map(({ start, end, bytes }, index) => {
      const argument = newArgs[index] ?? bytes;
      return argument === args[index]
        ? line.slice(start, end)
        : quoteArgument(argument, index);
    })
    .join(' ');
}

/** The command as the screen shows it, with its password arguments masked. */
export function formatLiveCommand(parsedLine: ParsedLine): string {
  const line = rewriteLine(parsedLine, maskArguments(parsedLine.args));
  return truncateText(line, MAX_STORED_COMMAND_LENGTH).text;
}

/** Masks `args` for storage. `reply` is undefined if the command got none. */
export function maskCommand(
  args: CommandArguments,
  reply: RespReply | undefined,
  { catalog, knownSecrets }: MaskContext,
): CommandArguments {
  return maskArguments(args, {
    knownSecrets,
    reply,
    isUnverified: reply === undefined || isQueuedReply(reply),
    isUnrecognized: reply === undefined && !catalog.has(getCommandName(args)),
  });
}

/** A line of bounded length, which ends with an ellipsis if it was cut. */
export function formatStoredCommand(args: CommandArguments): string {
  const line = formatCommandLine(
    args.map((bytes) => truncateBytes(bytes, MAX_STORED_COMMAND_LENGTH + 1)),
  );
  const { text, isTruncated } = truncateText(line, MAX_STORED_COMMAND_LENGTH);
  return isTruncated ? `${text}…` : text;
}

function formatFailure(error: unknown) {
  const { message, detail } = describeError(error);
  const text = detail ? `${message} (${detail})` : message;
  return { text, isTruncated: false };
}

/** Returns the fields of an entry that follow from the command and its outcome. */
export function summarizeOutcome(
  parsedLine: ParsedLine,
  outcome: CommandOutcome,
  context: MaskContext,
) {
  const { args } = parsedLine;
  const { knownSecrets } = context;
  const reply = outcome.kind === 'reply' ? outcome.reply : undefined;
  const command = truncateText(
    rewriteLine(parsedLine, maskCommand(args, reply, context)),
    MAX_STORED_COMMAND_LENGTH,
  );
  const response =
    outcome.kind === 'reply'
      ? formatReply(outcome.reply, args, {
          maxLength: MAX_STORED_RESPONSE_LENGTH,
          filter: createReplyMask(args, { knownSecrets, reply }),
        })
      : formatFailure(outcome.error);
  return {
    kind: outcome.kind,
    command: command.text,
    isCommandTruncated: command.isTruncated,
    response: response.text,
    isResponseTruncated: response.isTruncated,
    fullReplyByteCount: outcome.fullReplyByteCount,
    isError: isErrorOutcome(outcome),
    durationMs: outcome.durationMs,
  } satisfies Partial<CliEntry>;
}

/** Returns the fields of an entry that tells the user `message` and has no command. */
export function createNoticeFields(message: string) {
  return {
    kind: 'notice',
    command: '',
    isCommandTruncated: false,
    response: message,
    isResponseTruncated: false,
    isError: false,
    durationMs: 0,
  } satisfies Partial<CliEntry>;
}
