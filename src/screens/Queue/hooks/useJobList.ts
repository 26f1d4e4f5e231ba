import { useState } from 'react';
import { useServerQuery } from '../../../hooks/useServerQuery';
import type { JobState, QueueId } from '../../../lib/bullmq/layout';
import { PAGE_SIZE } from '../../../lib/values/Collection';
import { jobPageQuery } from '../../../store/queries/queueQueries';
import { useFailureGrouping } from './useFailureGrouping';

interface JobFilter {
  state: JobState;
  /** Of the reason whose failed jobs are listed. */
  digest?: string;
  pageIndex: number;
}

/** One page of the jobs of a state, or of a reason for failing. */
export function useJobList(queue: QueueId, initialState: JobState) {
  const [filter, setFilter] = useState<JobFilter>({
    state: initialState,
    pageIndex: 0,
  });
  const { state, digest, pageIndex } = filter;
  const failures = useFailureGrouping(queue, state === 'failed');
  const group = failures.grouping?.groups.find(
    (item) => item.digest === digest,
  );
  if (digest !== undefined && !group) setFilter({ state, pageIndex: 0 });

  const offset = pageIndex * PAGE_SIZE;
  const ids = group?.jobs
    .slice(offset, offset + PAGE_SIZE + 1)
    .map(({ id }) => id);
  const { data, error, reload } = useServerQuery(jobPageQuery, {
    queue,
    state,
    pageIndex,
    ids,
  });

  return {
    state,
    pageIndex,
    group,
    failures,
    page: data,
    error,
    showJobs: (next: Omit<JobFilter, 'pageIndex'>) =>
      setFilter({ ...next, pageIndex: 0 }),
    showPage: (index: number) => setFilter({ ...filter, pageIndex: index }),
    reload: () => Promise.all([reload(), failures.reload()]),
  };
}
