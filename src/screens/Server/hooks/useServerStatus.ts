import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { useSession } from '../../../hooks/useSession';
import type { ErrorInfo } from '../../../lib/errors';
import {
  appendSample,
  type MetricSample,
} from '../../../lib/server/metricHistory';
import { type PollResult, pollStatus } from '../../../lib/server/pollStatus';
import { StatusReader } from '../../../lib/server/StatusReader';
import { selectIsConnected } from '../../../store/selectors';

interface StatusState {
  /** The latest poll that a node answered. */
  reading?: PollResult;
  /** Why the latest poll failed. */
  error?: ErrorInfo;
  samples: MetricSample[];
}

export interface ServerStatus extends StatusState {
  isConnected: boolean;
  /** Polls at once, also after a denial. */
  refresh: () => void;
}

/** Polls while `isEnabled`, the screen is visible and the session is connected. */
export function useServerStatus(isEnabled: boolean): ServerStatus {
  const session = useSession();
  const isCluster = useIsCluster();
  const isVisible = useIsVisible();
  const isConnected = useAppSelector(selectIsConnected);
  const [state, setState] = useState<StatusState>({ samples: [] });
  const [refreshCount, setRefreshCount] = useState(0);
  // A reader remembers members and failures, which a reconnect makes obsolete.
  const reader = useMemo(
    () => (isConnected ? new StatusReader(session.main, isCluster) : undefined),
    [session, isCluster, isConnected],
  );

  useEffect(() => {
    if (!isEnabled || !isVisible || reader === undefined) return;
    // A transition renders in slices, so that a poll never blocks a scroll or a touch.
    return pollStatus(reader, (result) =>
      startTransition(() =>
        setState((current) => ({
          reading: result.error ? current.reading : result,
          error: result.error,
          samples: appendSample(current.samples, result),
        })),
      ),
    );
  }, [isEnabled, isVisible, reader, refreshCount]);

  const refresh = useCallback(() => setRefreshCount((count) => count + 1), []);
  return { ...state, isConnected, refresh };
}
