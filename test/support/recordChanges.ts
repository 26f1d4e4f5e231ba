import { waitUntil } from '../../dev/waitUntil';
import { ChangeLog } from '../../src/lib/changes/ChangeLog';
import { runRevert } from '../../src/lib/changes/runRevert';
import type { Session } from '../../src/lib/connection/Session';
import { runWrite } from '../../src/lib/write/runWrite';

/** Lists the writes of `session` in a log of their own, as the app does. */
export function recordChanges(session: Session, byteLimit?: number) {
  const log = new ChangeLog(byteLimit);
  log.observeSession(session);
  const questions = [];
  return {
    log,
    /** What the reverts have asked. */
    questions,
    write: (task, ...args) =>
      runWrite(
        session,
        async () => true,
        (writer) => task(writer, ...args),
        'Write',
      ),
    /** Reverts the oldest change, and gives `answer` to each question. */
    revert: (answer = false) =>
      runRevert(session, log.list().at(-1), 'Revert', async (question) => {
        questions.push(question);
        return answer;
      }),
    /** Reconnects, and resolves with the newest change once its outcome is known. */
    async waitUntilSettled() {
      await session.connect();
      await waitUntil(() => log.list()[0].status !== 'unknown');
      return log.list()[0];
    },
  };
}
