import type { MaskContext } from '../cli/cliEntry';
import { CommandLog } from '../cli/CommandLog';
import type { CommandOutcome } from '../cli/commandOutcome';
import {
  type CommandResult,
  type CommandStatus,
  getCommandResult,
  getQueuedResult,
} from '../cli/commandStatus';
import { type BoundedText, formatReply } from '../cli/formatReply';
import { createReplyMask } from '../cli/maskSecrets';
import { ServerError } from '../resp/reply';
import { ZERO_COUNTS } from './JobReport';
import { type BatchLine, endsTransaction } from './parseBatch';

/** The characters of reply text that a batch keeps, shared equally among its lines. */
const MAX_TOTAL_REPLY_LENGTH = 20_000_000;
export const MAX_REPLY_LENGTH = 12_000;

export interface LineResult {
  line: BatchLine;
  status: CommandStatus;
  /** With secrets masked. */
  reply?: BoundedText;
  /** The address of the cluster node that answered. */
  node?: string;
}

/** Turns the outcomes of a batch into results, and keeps no raw reply. */
export class BatchResults {
  /** In line order. */
  readonly results: LineResult[] = [];
  readonly counts = { ...ZERO_COUNTS };
  readonly log: CommandLog;
  /** The indexes in `results` of the commands that await an EXEC. */
  private queuedIndexes: number[] = [];
  private readonly maxReplyLength: number;

  constructor(
    private readonly lines: readonly BatchLine[],
    private readonly context: MaskContext,
    dbIndex: number,
  ) {
    this.log = new CommandLog(context, dbIndex);
    this.maxReplyLength = Math.min(
      MAX_REPLY_LENGTH,
      Math.floor(MAX_TOTAL_REPLY_LENGTH / lines.length),
    );
  }

  /** Takes the outcome of the next line. */
  addOutcome(outcome: CommandOutcome, node?: string): void {
    const index = this.results.length;
    const { args } = this.getLine(index);
    const result = getCommandResult(args, outcome);
    const isRefused =
      result.reply instanceof ServerError &&
      result.reply.prefix !== 'EXECABORT';
    if (endsTransaction(args) && !isRefused) {
      this.resolveQueue((position) => getQueuedResult(position, args, outcome));
    }
    if (result.status === 'queued') this.queuedIndexes.push(index);
    this.setResult(index, result, node);
  }

  /** Gives a final result to the lines that have none. */
  markRemainingNotRun(): void {
    const result = { status: 'notRun' } as const;
    this.resolveQueue(() => result);
    for (let index = this.results.length; index < this.lines.length; index++) {
      this.setResult(index, result);
    }
  }

  private resolveQueue(getResult: (position: number) => CommandResult): void {
    this.queuedIndexes.forEach((index, position) =>
      this.setResult(index, getResult(position), this.results[index]?.node),
    );
    this.queuedIndexes = [];
  }

  private setResult(index: number, result: CommandResult, node?: string): void {
    const { status, reply } = result;
    const line = this.getLine(index);
    const { knownSecrets } = this.context;
    const text =
      reply === undefined
        ? undefined
        : formatReply(reply, line.args, {
            maxLength: this.maxReplyLength,
            filter: createReplyMask(line.args, { reply, knownSecrets }),
          });
    this.results[index] = { line, status, reply: text, node };
    if (status === 'queued') return;
    if (status !== 'notRun') this.counts[status]++;
    this.log.addCommand(line.args, result);
  }

  private getLine(index: number): BatchLine {
    const line = this.lines[index];
    if (line === undefined) throw new RangeError(`No line at index ${index}`);
    return line;
  }
}
