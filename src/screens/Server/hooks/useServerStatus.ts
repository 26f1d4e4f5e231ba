import { useCanPoll } from '../../../hooks/useCanPoll';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useWorkspace } from '../../../hooks/useSession';
import { getStatusPollDelayMs } from '../../../lib/server/StatusMonitor';
import { serverStatusQuery } from '../../../store/queries/serverQueries';

/** Polls while the screen is visible and the session is connected. Until a poll ends, returns the earlier readings. */
export function useServerStatus() {
  const { statusMonitor } = useWorkspace();
  const { data, reload } = useServerQuery(
    serverStatusQuery,
    useCanPoll() ? null : undefined,
    getStatusPollDelayMs,
  );
  return { status: data ?? statusMonitor.status, reload };
}
