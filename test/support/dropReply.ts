import type { TrafficRecorder } from '../../dev/server/TrafficRecorder';
import { waitUntil } from '../../dev/waitUntil';

/** Starts `write`, and drops its sockets once `hasRun` shows that the server has executed `commandName`. */
export async function dropReply<Result>(
  recorder: TrafficRecorder,
  commandName: string,
  write: () => Promise<Result>,
  hasRun: () => Promise<unknown>,
): Promise<Result> {
  recorder.holdReplies(commandName);
  const outcome = write();
  await waitUntil(async () => Boolean(await hasRun()));
  recorder.dropSockets();
  recorder.releaseReplies();
  return outcome;
}
