import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../lib/createThrottle';
import type { BatchOptions } from '../lib/write/runBatches';
import type { AppThunk } from './AppThunk';
import { sessionClosed, sessionOpened } from './sessionSlice';
import type { Workspace } from './Workspace';

/** A running write to many pending entries or failed jobs. */
export interface QueueOperation {
  title: string;
  totalCount: number;
  doneCount: number;
}

export const queueOperationSlice = createSlice({
  name: 'queueOperation',
  initialState: null as QueueOperation | null,
  reducers: {
    operationChanged: (_state, action: PayloadAction<QueueOperation | null>) =>
      action.payload,
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sessionOpened, sessionClosed), () => null),
});

/** Publishes the progress of `task`, which outlives the screen that started it. */
export function runQueueOperation(
  workspace: Workspace,
  operation: Omit<QueueOperation, 'doneCount'>,
  task: (options: BatchOptions) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { workspaces }) => {
    const signal = workspace.queueJob.start();
    const publishOperation = (state: QueueOperation | null) => {
      const isCurrent =
        workspaces.active === workspace && workspace.queueJob.isLatest(signal);
      if (!isCurrent) return;
      dispatch(queueOperationSlice.actions.operationChanged(state));
    };
    let doneCount = 0;
    const publishProgress = () => publishOperation({ ...operation, doneCount });
    const throttle = createThrottle(publishProgress, PROGRESS_INTERVAL_MS);

    publishProgress();
    try {
      await task({
        signal,
        onProgress(count) {
          doneCount = count;
          throttle.schedule();
        },
      });
    } finally {
      throttle.cancel();
      publishOperation(null);
    }
  };
}
