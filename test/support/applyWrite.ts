import type { Session } from '../../src/lib/connection/Session';
import { runWrite } from '../../src/lib/write/runWrite';
import type { Writer } from '../../src/lib/write/Writer';

/** Runs `write` on the write path, confirmed. Resolves with its result or rejects with its error. */
export async function applyWrite<Args extends unknown[], Result>(
  session: Session,
  write: (writer: Writer, ...args: Args) => Promise<Result>,
  ...args: Args
): Promise<Result> {
  const outcome = await runWrite(
    session,
    async () => true,
    (writer) => write(writer, ...args),
  );
  if (!('result' in outcome)) throw outcome.error;
  return outcome.result;
}
