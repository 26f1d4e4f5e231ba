import { useEffect, useMemo, useState } from 'react';
import { runSlice, type Task } from '../lib/task';
import { yieldToEventLoop } from '../lib/yieldToEventLoop';

/** Empty while the task runs. */
export interface TaskState<Result> {
  result?: Result;
  error?: unknown;
}

function* settleTask<Result>(task: Task<Result>): Task<TaskState<Result>> {
  try {
    return { result: yield* task };
  } catch (error) {
    return { error };
  }
}

/**
 * Runs a task in slices, and abandons it when `createTask` (from useCallback)
 * changes. The first slice runs during render, so short work never shows a
 * pending state.
 */
export function useTask<Result>(
  createTask: () => Task<Result>,
): TaskState<Result> {
  const run = useMemo(() => {
    const task = settleTask(createTask());
    return { task, firstStep: runSlice(task) };
  }, [createTask]);
  const [settled, setSettled] = useState<{
    run: typeof run;
    state: TaskState<Result>;
  }>();

  useEffect(() => {
    if (run.firstStep.done) return;
    let isAbandoned = false;
    async function runNextSlice() {
      await yieldToEventLoop();
      if (isAbandoned) return;
      const step = runSlice(run.task);
      if (step.done) setSettled({ run, state: step.value });
      else void runNextSlice();
    }
    void runNextSlice();
    return () => {
      isAbandoned = true;
    };
  }, [run]);

  if (run.firstStep.done) return run.firstStep.value;
  return settled?.run === run ? settled.state : {};
}
