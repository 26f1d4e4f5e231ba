import { useRef, useState } from 'react';
import { type ErrorInfo, toErrorInfo } from '../lib/errors';
import type { CheckAndSet } from '../lib/keys/checkAndSet';
import type { RespValue } from '../lib/resp/reply';
import { useSession } from './useSession';
import { useUncheckedFallback } from './useUncheckedFallback';
import { useWriteGuard, type WriteRequest } from './useWriteGuard';

export type EditOutcome =
  | { status: 'saved'; replies: RespValue[] }
  | { status: 'cancelled' }
  | { status: 'failed'; error: unknown };

const CANCELLED: EditOutcome = { status: 'cancelled' };

/** Runs a check-and-set write under the write policy, and announces it. */
export function useKeyEdit() {
  const session = useSession();
  const { confirmWrite } = useWriteGuard();
  const runWithFallback = useUncheckedFallback();
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ErrorInfo>();

  /**
   * Never rejects. `confirmation` is null if the user has just confirmed this
   * write, as when resolving its conflict.
   */
  const runEdit = async (
    edit: CheckAndSet,
    confirmation: WriteRequest | null,
  ): Promise<EditOutcome> => {
    if (isRunning.current) return CANCELLED;
    isRunning.current = true;
    try {
      if (confirmation && !(await confirmWrite(confirmation))) return CANCELLED;
      setIsPending(true);
      setError(undefined);
      const replies = await runWithFallback(edit);
      if (replies === undefined) return CANCELLED;
      session.keyChanges.emit({ kind: 'written', keys: [edit.key] });
      return { status: 'saved', replies };
    } catch (cause) {
      setError(toErrorInfo(cause));
      return { status: 'failed', error: cause };
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  };

  return { runEdit, isPending, error, clearError: () => setError(undefined) };
}
