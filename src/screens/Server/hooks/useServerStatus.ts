import { useAppSelector } from '../../../hooks/useAppStore';
import { useCanPoll } from '../../../hooks/useCanPoll';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useWorkspace } from '../../../hooks/useSession';
import {
  getStatusPollDelayMs,
  type ServerStatus,
} from '../../../lib/server/StatusMonitor';
import { serverStatusQuery } from '../../../store/queries/serverQueries';
import { selectIsConnected } from '../../../store/selectors';

export interface PolledStatus extends ServerStatus {
  isConnected: boolean;
  /** Polls at once, also after a denial. */
  refresh: () => Promise<void>;
}

/** Polls while the screen is visible and the session is connected. */
export function useServerStatus(): PolledStatus {
  const { statusMonitor } = useWorkspace();
  const isConnected = useAppSelector(selectIsConnected);
  const canPoll = useCanPoll();
  const { data, reload } = useServerQuery(
    serverStatusQuery,
    canPoll ? null : undefined,
    getStatusPollDelayMs,
  );
  return { ...(data ?? statusMonitor.status), isConnected, refresh: reload };
}
