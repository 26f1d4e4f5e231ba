import { formatEndpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import {
  type ErrorInfo,
  hasErrorCode,
  isUnanswered,
  toErrorInfo,
} from '../errors';
import { REPLY_TIMEOUT_MS } from '../resp/RespClient';
import { type RespReply, ServerError } from '../resp/reply';
import { toWriteFailure } from '../write/WriteOutcome';
import type { Delivery } from './sendCommand';

export type CommandOutcome = Delivery &
  (
    | { kind: 'reply'; reply: RespReply }
    /** There is no reply. */
    | { kind: 'failure'; error: ErrorInfo; mayHaveRun: boolean }
  );

interface FailureContext {
  isWrite: boolean;
  isCancelled: boolean;
}

/** True for an error reply or a failure. */
export function isErrorOutcome(outcome: CommandOutcome): boolean {
  return outcome.kind === 'failure' || outcome.reply instanceof ServerError;
}

/** The address of the node that answered or failed, in a cluster. */
export function getOutcomeNode(
  { endpoint }: CommandOutcome,
  session: Session,
): string | undefined {
  return session.isCluster && endpoint ? formatEndpoint(endpoint) : undefined;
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
