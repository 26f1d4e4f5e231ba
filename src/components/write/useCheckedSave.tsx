import type { ByteString } from '../../lib/bytes/byteString';
import type { CheckAndSet } from '../../lib/keys/checkAndSet';
import { createOverwrite } from '../../lib/keys/createOverwrite';
import { CANCELLED, type WriteOutcome } from '../../lib/write/WriteOutcome';
import { useSheet } from '../ui';
import { type ConflictChoice, ConflictSheet } from '../value/ConflictSheet';
import { useKeyEdit } from './useKeyEdit';
import type { WriteRequest } from './useWrite';

/** The save of a draft over a document or an element. */
interface CheckedSave<Value> {
  request: WriteRequest;
  /** The value that the draft is based on. */
  expectedValue: Value;
  createEdit: (expectedValue: Value) => CheckAndSet;
  /** Returns the newer value if `error` reports only a changed value. */
  getRemoteValue: (error: unknown) => Value | undefined;
  /** True if the server already holds the draft, as after a save whose reply was lost. */
  isSaved?: (remoteValue: Value) => boolean;
  /** The two versions that the conflict sheet shows. */
  localBytes: ByteString;
  getRemoteBytes: (remoteValue: Value) => ByteString;
}

type SaveOutcome<Value> =
  | WriteOutcome<unknown>
  /** The user chose `remoteValue` over the draft. */
  | { status: 'discarded'; remoteValue: Value; error?: undefined };

/** Saves a draft, and asks which version to keep whenever another client has changed the value. */
export function useCheckedSave() {
  const showSheet = useSheet();
  const { runEdit, ...state } = useKeyEdit();

  async function runSave<Value>(
    save: CheckedSave<Value>,
  ): Promise<SaveOutcome<Value>> {
    const { request, createEdit, getRemoteValue } = save;
    let { expectedValue } = save;
    for (let conflictCount = 0; ; conflictCount++) {
      const outcome = await runEdit(
        conflictCount > 1
          ? createOverwrite(createEdit, expectedValue, getRemoteValue)
          : createEdit(expectedValue),
        { ...request, isConfirmed: conflictCount > 0 },
      );
      const remoteValue = getRemoteValue(outcome.error);
      if (remoteValue === undefined) return outcome;

      state.clearError();
      if (save.isSaved?.(remoteValue)) return { status: 'applied', result: [] };
      const choice = await showSheet<ConflictChoice | undefined>((close) => (
        <ConflictSheet
          localValue={save.localBytes}
          remoteValue={save.getRemoteBytes(remoteValue)}
          isRepeated={conflictCount > 0}
          onDone={close}
        />
      ));
      if (choice === undefined) return CANCELLED;
      if (choice === 'remote') return { status: 'discarded', remoteValue };
      expectedValue = remoteValue;
    }
  }

  return { runSave, ...state };
}
