import { useEffect, useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { JobSlot } from '../../../lib/JobSlot';

/** Holds a job's progress and result, and aborts it when its screen is left or the app leaves the foreground. */
export function useForegroundJob<Progress, Result>(
  runJob: (
    signal: AbortSignal,
    onProgress: (progress: Progress) => void,
  ) => Promise<Result>,
) {
  const isVisible = useIsVisible();
  const [slot] = useState(() => new JobSlot());
  const [progress, setProgress] = useState<Progress>();
  const [result, setResult] = useState<Result>();
  const { run, isPending, error } = useAsyncAction(async () => {
    setProgress(undefined);
    setResult(undefined);
    setResult(await runJob(slot.start(), setProgress));
  });

  useEffect(() => {
    if (isVisible) return () => slot.abort();
  }, [isVisible, slot]);

  return {
    start: run,
    stop: () => slot.abort(),
    clearResult: () => setResult(undefined),
    isRunning: isPending,
    progress,
    result,
    error,
  };
}
