import { useEffect, useRef, useState } from 'react';
import type { CommandExecutor } from '../lib/connection/CommandExecutor';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../lib/createThrottle';
import { type ErrorInfo, toErrorInfo } from '../lib/errors';
import { useSession } from './useSession';

type Read<Progress, Result> = (
  reader: CommandExecutor,
  options: { signal: AbortSignal; onProgress: (progress: Progress) => void },
) => Promise<Result>;

/** Runs a long read as a job of the component. `stop` makes it return what it has, and unmounting discards it. */
export function useStoppableRead<Progress>() {
  const session = useSession();
  const [progress, setProgress] = useState<Progress>();
  const [error, setError] = useState<ErrorInfo>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(
    () => () => {
      controllerRef.current?.abort();
      controllerRef.current = undefined;
    },
    [],
  );

  /** Resolves with undefined if the read fails or is discarded, or if another one is running. */
  const run = async <Result>(
    initialProgress: Progress,
    read: Read<Progress, Result>,
  ): Promise<Result | undefined> => {
    if (controllerRef.current) return undefined;
    const controller = (controllerRef.current = new AbortController());
    const { signal } = controller;
    let latestProgress = initialProgress;
    const throttle = createThrottle(
      () => setProgress(latestProgress),
      PROGRESS_INTERVAL_MS,
    );
    const onProgress = (next: Progress) => {
      latestProgress = next;
      throttle.schedule();
    };
    setProgress(initialProgress);
    setError(undefined);
    try {
      const result = await session.runJob(signal, ({ reader }) =>
        read(reader, { signal, onProgress }),
      );
      return controllerRef.current === controller ? result : undefined;
    } catch (thrown) {
      setError(toErrorInfo(thrown));
      return undefined;
    } finally {
      throttle.cancel();
      controllerRef.current = undefined;
      setProgress(undefined);
    }
  };

  return {
    run,
    stop: () => controllerRef.current?.abort(),
    /** Undefined unless a read is running. */
    progress,
    error,
  };
}
