import { useRef, useState } from 'react';
import { useAppContext } from '../../contexts/AppContext';
import { useSession } from '../../hooks/useSession';
import type { Change, ChangeStatus } from '../../lib/changes/Change';
import { type ErrorInfo, toErrorInfo } from '../../lib/errors';
import { runWrite, type WriteTask } from '../../lib/write/runWrite';
import { CANCELLED, type WriteOutcome } from '../../lib/write/WriteOutcome';
import { type ConfirmOptions, useConfirm } from '../ui';
import { WriteTarget } from './WriteTarget';

const SETTLED_ERRORS: Partial<Record<ChangeStatus, ErrorInfo>> = {
  applied: { code: 'connection.appliedUnanswered' },
  notApplied: { code: 'connection.notAppliedUnanswered' },
};

export interface WriteRequest extends ConfirmOptions {
  /** Names the write in Changes, such as "Edit field". Defaults to `confirmLabel`. */
  changeTitle?: string;
  /** Asks also where the write policy would not. `typedConfirmation` implies it. */
  alwaysConfirm?: boolean;
  /** The user has just confirmed this write, as when resolving its conflict. */
  isConfirmed?: boolean;
  /** The database that the write goes to, if it is not the session's. */
  dbIndex?: number;
}

/** The write path as a screen uses it, with the confirmation sheet and the state of the latest write. */
export function useWrite() {
  const session = useSession();
  const { changeLog } = useAppContext().workspaces;
  const confirm = useConfirm();
  // State would let two presses within one frame through.
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ErrorInfo>();

  const confirmWrite = async (
    { alwaysConfirm, isConfirmed, dbIndex, ...options }: WriteRequest,
    isRequired: boolean,
  ) => {
    const shouldAsk = isRequired || alwaysConfirm || options.typedConfirmation;
    if (isConfirmed || !shouldAsk) return true;
    const content = (
      <>
        {options.content}
        <WriteTarget dbIndex={dbIndex} />
      </>
    );
    return confirm({ ...options, content });
  };

  /** The error of an unknown outcome gives way to the answer, once a read has found it. */
  const reportError = (info: ErrorInfo, change?: Change) => {
    setError(info);
    if (change?.status !== 'unknown') return;
    changeLog.onSettled(change.id, ({ status }) =>
      setError((current) =>
        current === info ? (SETTLED_ERRORS[status] ?? info) : current,
      ),
    );
  };

  /** Never rejects. While an earlier write is under way, this one is cancelled. */
  const submitWrite = async <Result,>(
    request: WriteRequest,
    task: WriteTask<Result>,
  ): Promise<WriteOutcome<Result>> => {
    if (isRunning.current) return CANCELLED;
    isRunning.current = true;
    const outcome = await runWrite(
      session,
      (isRequired) => confirmWrite(request, isRequired),
      (writer) => {
        setIsPending(true);
        setError(undefined);
        writer.record({ dbIndex: request.dbIndex });
        return task(writer);
      },
      request.changeTitle ?? request.confirmLabel,
    );
    isRunning.current = false;
    setIsPending(false);
    if (outcome.error) reportError(toErrorInfo(outcome.error), outcome.change);
    return outcome;
  };

  return {
    submitWrite,
    /** True from the confirmation until the outcome. */
    isPending,
    error,
    clearError: () => setError(undefined),
  };
}
