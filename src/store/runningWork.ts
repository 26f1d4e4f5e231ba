import { selectIsJobRunning } from './bulkSlice';
import type { RootState } from './createRootReducer';
import { selectIsTransferRunning } from './transferSlice';

const SELECTOR_BY_WORK = {
  bulkJob: selectIsJobRunning,
  transfer: selectIsTransferRunning,
  analysis: ({ analysis }) => analysis.run?.report.status === 'running',
  queueOperation: ({ queueOperation }) => queueOperation !== null,
  command: ({ cli }) => cli.runningCommand !== undefined,
  transaction: ({ cli }) => cli.prompt?.queuedCount !== undefined,
  subscriptions: ({ pubSub }) => pubSub.subscriptions.length > 0,
} satisfies Record<string, (state: RootState) => boolean>;

export type RunningWork = keyof typeof SELECTOR_BY_WORK;

/** What stops when the active session closes. */
export function listRunningWork(state: RootState): RunningWork[] {
  const kinds = Object.keys(SELECTOR_BY_WORK) as RunningWork[];
  return kinds.filter((kind) => SELECTOR_BY_WORK[kind](state));
}
