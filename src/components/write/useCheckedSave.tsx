import { t } from 'i18next';
import type { ByteString } from '../../lib/bytes/byteString';
import { findBrokenChain } from '../../lib/decoders/editScalar';
import type { DiffOptions } from '../../lib/diff/diffValues';
import type { CheckAndSet } from '../../lib/keys/checkAndSet';
import { createOverwrite } from '../../lib/keys/createOverwrite';
import { runTaskInSlices } from '../../lib/task';
import { CANCELLED, type WriteOutcome } from '../../lib/write/WriteOutcome';
import { useSheet } from '../ui';
import { type ConflictChoice, ConflictSheet } from '../value/ConflictSheet';
import { ValueChange } from '../value/ValueChange';
import { useKeyEdit } from './useKeyEdit';
import type { WriteRequest } from './useWrite';

/** The save of a draft over a document or an element. */
export interface CheckedSave<Value> {
  request: WriteRequest;
  /** The value that the draft is based on. */
  expectedValue: Value;
  createEdit: (expectedValue: Value) => CheckAndSet;
  /** Returns the newer value if `error` reports only a changed value. */
  getRemoteValue: (error: unknown) => Value | undefined;
  /** True if the server already holds the draft, as after a save whose reply was lost. */
  isSaved?: (remoteValue: Value) => boolean;
  /** The versions that the sheets compare. Undefined stands for a value that does not exist. */
  localBytes: ByteString | undefined;
  getRemoteBytes: (remoteValue: Value) => ByteString | undefined;
  diffOptions?: DiffOptions;
}

type SaveOutcome<Value> =
  | WriteOutcome<unknown>
  /** The user chose `remoteValue` over the draft. */
  | { status: 'discarded'; remoteValue: Value; error?: undefined };

/** Adds the change to the confirmation, and insists on it if the value would no longer decode. */
async function describeSave<Value>(
  save: CheckedSave<Value>,
): Promise<WriteRequest> {
  const { localBytes: after, diffOptions } = save;
  const before = save.getRemoteBytes(save.expectedValue);
  const request = {
    ...save.request,
    content: <ValueChange {...diffOptions} before={before} after={after} />,
  };
  const format =
    before !== undefined &&
    after !== undefined &&
    (await runTaskInSlices(
      findBrokenChain(before, after, diffOptions?.format),
    ));
  if (!format) return request;
  return {
    ...request,
    title: t('value:broken.title'),
    message: t('value:broken.message', { format }),
    confirmLabel: t('value:broken.confirm'),
    cancelLabel: t('value:conflict.keepEditing'),
    isDestructive: true,
    alwaysConfirm: true,
  };
}

/** Saves a draft, and asks which version to keep whenever another client has changed the value. */
export function useCheckedSave() {
  const showSheet = useSheet();
  const { runEdit, ...state } = useKeyEdit();

  async function runSave<Value>(
    save: CheckedSave<Value>,
  ): Promise<SaveOutcome<Value>> {
    const { createEdit, getRemoteValue } = save;
    const request = await describeSave(save);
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
          {...save.diffOptions}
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
