import type { Session } from '../connection/Session';
import {
  type Isolation,
  findUncheckedFallback,
  type UncheckedReason,
} from '../keys/checkAndSet';
import { findMemoryShortage, type MemoryShortage } from '../keys/headroom';
import type { KeySize } from '../keys/keySizes';
import { runWrite } from '../write/runWrite';
import { CANCELLED, type WriteOutcome } from '../write/WriteOutcome';
import type { Change } from './Change';
import {
  type Revert,
  type RevertConflict,
  RevertConflictError,
} from './Revert';

export type RevertQuestion =
  | { kind: 'policy' }
  | { kind: 'memory'; shortage: MemoryShortage }
  | { kind: 'conflict'; conflict: RevertConflict }
  | { kind: 'unchecked'; reason: UncheckedReason };

/** Resolves with true if the user confirms. */
export type AskRevertQuestion = (question: RevertQuestion) => Promise<boolean>;

function listWriteSizes({ keys, before, revert }: Change): readonly KeySize[] {
  const byteCount = before?.length ?? 0;
  return (
    revert?.keySizes ?? keys.slice(0, 1).map((key) => ({ key, byteCount }))
  );
}

/**
 * Reverts `change` on the write path of `session`, which is connected to the
 * change's database. Never rejects, and overwrites a newer state only after `ask`.
 */
export async function runRevert(
  session: Session,
  change: Change & { revert: Revert },
  title: string,
  ask: AskRevertQuestion,
): Promise<WriteOutcome<unknown>> {
  const confirmFirstAttempt = async (isRequired: boolean) => {
    const sizes = listWriteSizes(change);
    const shortage = await findMemoryShortage(session.main, sizes);
    if (shortage) return ask({ kind: 'memory', shortage });
    return !isRequired || ask({ kind: 'policy' });
  };

  let confirm = confirmFirstAttempt;
  let { revert } = change;
  let isolation: Isolation = 'watched';
  for (;;) {
    const outcome: WriteOutcome<unknown> = await runWrite(
      session,
      confirm,
      (writer) => {
        writer.record({ revertedId: change.id });
        return revert.run(writer, isolation);
      },
      title,
    );
    const fallback = findUncheckedFallback(outcome.error);
    let question: RevertQuestion;
    if (outcome.error instanceof RevertConflictError) {
      question = { kind: 'conflict', conflict: outcome.error.conflict };
      revert = question.conflict.overwrite;
    } else if (fallback) {
      question = { kind: 'unchecked', reason: fallback.reason };
      isolation = fallback.isolation;
    } else {
      return outcome;
    }
    if (!(await ask(question))) return { ...CANCELLED, change: outcome.change };
    confirm = () => Promise.resolve(true);
  }
}
