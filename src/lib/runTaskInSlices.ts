import { runSlice, type Task } from './task';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Runs `task` to its end, and lets the UI work between slices. */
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
