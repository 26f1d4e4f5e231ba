import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCanWrite } from '../../hooks/useCanWrite';
import { useWorkspace } from '../../hooks/useSession';
import type { BatchOptions } from '../../lib/write/runBatches';
import type { Writer } from '../../lib/write/Writer';
import { runQueueOperation } from '../../store/queueOperationSlice';
import { useWrite, type WriteRequest } from '../write/useWrite';
import { type OperationKind, useCountsToast } from './useCountsToast';

interface OperationRequest extends WriteRequest {
  kind: OperationKind;
  totalCount: number;
}

/** Runs a write to many entries or jobs as the session's one queue operation, and reports its counts. */
export function useQueueOperation() {
  const { t } = useTranslation('queueOperations');
  const workspace = useWorkspace();
  const dispatch = useAppDispatch();
  const { submitWrite } = useWrite();
  const showCountsToast = useCountsToast();
  const isRunning = useAppSelector((state) => state.queueOperation !== null);
  const canWrite = useCanWrite();

  /** Never rejects. Resolves with true if anything was sent. */
  const startOperation = async (
    { kind, totalCount, ...request }: OperationRequest,
    task: (writer: Writer, options: BatchOptions) => Promise<void>,
  ): Promise<boolean> => {
    const operation = { title: t(`${kind}.running`), totalCount };
    const outcome = await submitWrite(
      { ...request, changeTitle: t(`${kind}.change`) },
      (writer) =>
        dispatch(
          runQueueOperation(workspace, operation, (options) =>
            task(writer, options),
          ),
        ),
    );
    showCountsToast(kind, outcome);
    return outcome.change !== undefined;
  };

  return { startOperation, isRunning, canStart: canWrite && !isRunning };
}
