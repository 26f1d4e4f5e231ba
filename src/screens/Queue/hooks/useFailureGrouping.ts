import { useState } from 'react';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useSession } from '../../../hooks/useSession';
import { useStoppableRead } from '../../../hooks/useStoppableRead';
import { createQueueSource } from '../../../lib/bullmq/createQueueSource';
import {
  type FailureGrouping,
  groupFailures,
} from '../../../lib/bullmq/failures';
import type { QueueId } from '../../../lib/bullmq/layout';
import { newestFailuresQuery } from '../../../store/queries/queueQueries';

/** The newest failed jobs by reason, or on request all of them, until the newest are read again. */
export function useFailureGrouping(queue: QueueId, isEnabled: boolean) {
  const session = useSession();
  const newest = useServerQuery(
    newestFailuresQuery,
    isEnabled ? queue : undefined,
  );
  const fullRead = useStoppableRead<number>();
  const [full, setFull] = useState<{
    base: FailureGrouping;
    grouping: FailureGrouping;
  }>();
  if (full && full.base !== newest.data) setFull(undefined);

  const groupAll = async () => {
    const base = newest.data;
    const grouping = await fullRead.run(0, (reader, options) =>
      groupFailures(createQueueSource(session, queue, reader), queue, options),
    );
    if (base && grouping) setFull({ base, grouping });
  };

  return {
    grouping: full?.grouping ?? newest.data,
    error: newest.error ?? fullRead.error,
    /** Undefined unless `groupAll` is running. */
    groupedCount: fullRead.progress,
    groupAll,
    stopGrouping: fullRead.stop,
    reload: newest.reload,
  };
}

export type FailureView = ReturnType<typeof useFailureGrouping>;
