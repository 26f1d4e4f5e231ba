import type { Endpoint } from '../connection/Connector';
import {
  type ErrorInfo,
  hasErrorCode,
  isUnanswered,
  toErrorInfo,
} from '../errors';
import { REPLY_TIMEOUT_MS } from '../resp/RespClient';
import { type RespReply, ServerError } from '../resp/reply';
import { toWriteFailure } from '../write/WriteOutcome';

export type CommandOutcome = {
  /** The node that answered or failed. */
  endpoint?: Endpoint;
  durationMs: number;
} & (
  | { kind: 'reply'; reply: RespReply }
  /** There is no reply. If `wasSent`, the server may have run the command. */
  | { kind: 'failure'; error: ErrorInfo; wasSent: boolean }
);

interface FailureContext {
  isWrite: boolean;
  isCancelled: boolean;
}

/** True for an error reply or a failure. */
export function isErrorOutcome(outcome: CommandOutcome): boolean {
  return outcome.kind === 'failure' || outcome.reply instanceof ServerError;
}

/** Says why a command has no reply, and whether it may have changed anything. */
export function explainFailure(
  error: unknown,
  { isWrite, isCancelled }: FailureContext,
): ErrorInfo {
  const failure = isWrite ? toWriteFailure(error) : undefined;
  if (isCancelled) {
    const mayHaveWritten = failure?.status === 'unknown';
    return { code: mayHaveWritten ? 'cli.writeCancelled' : 'cli.cancelled' };
  }
  if (isUnanswered(error) && hasErrorCode(error, 'connection.replyTimeout')) {
    return {
      code: isWrite ? 'cli.writeAbandoned' : 'cli.abandoned',
      params: { seconds: REPLY_TIMEOUT_MS / 1000 },
    };
  }
  return toErrorInfo(failure?.error ?? error);
}
