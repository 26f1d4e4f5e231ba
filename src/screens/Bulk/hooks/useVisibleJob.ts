import { useAppSelector } from '../../../hooks/useAppStore';
import type { BulkJob } from '../../../store/bulkSlice';

/** A running job shows on every tab, since it blocks the others. A result shows on its own tab. */
export function useVisibleJob(): BulkJob | undefined {
  return useAppSelector(({ bulk: { job, tab } }) =>
    job?.kind === tab || job?.report.status === 'running' ? job : undefined,
  );
}
