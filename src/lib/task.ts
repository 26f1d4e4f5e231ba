import { yieldToEventLoop } from './yieldToEventLoop';

/** Long synchronous work that yields wherever it may be paused, about once a millisecond. */
export type Task<Result> = Generator<void, Result, void>;

/** The time after which `runSlice` returns, so that input and rendering can run. */
const SLICE_DURATION_MS = 6;

/** Runs `task` to its end without pausing. For input of a bounded size. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Advances `task` for about `SLICE_DURATION_MS`. */
export function runSlice<Result>(
  task: Task<Result>,
): IteratorResult<void, Result> {
  const deadlineMs = Date.now() + SLICE_DURATION_MS;
  let step = task.next();
  while (!step.done && Date.now() < deadlineMs) step = task.next();
  return step;
}

/** Runs `task` to its end, with input and rendering between the slices. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
): Promise<Result> {
  let step = runSlice(task);
  while (!step.done) {
    await yieldToEventLoop();
    step = runSlice(task);
  }
  return step.value;
}
