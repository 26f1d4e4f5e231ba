import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { describeError } from '../../../lib/describeError';
import { formatSize } from '../../../lib/format';
import type { CheckAndSet } from '../../../lib/keys/checkAndSet';
import { createOverwrite } from '../../../lib/keys/createOverwrite';
import { MAX_UNDO_BYTE_COUNT } from '../../../lib/keys/planUndo';
import type { CollectionElement } from '../../../lib/values/Collection';
import {
  createElementRemoval,
  parseElementRemoval,
} from '../../../lib/values/elementEdits';
import { getChangedElement } from '../../../lib/values/elementErrors';
import { countElementBytes } from '../../../lib/values/elementListing';
import { markCode, showToast } from '../../ui';
import { useKeyEdit } from '../../write/useKeyEdit';
import type { ElementContext } from './CollectionView';

/** Removes an element and offers Undo. */
export function useElementRemoval<Element extends CollectionElement>({
  view: { collection },
  keyName,
}: ElementContext<Element>) {
  const { t } = useTranslation(['collections', 'common']);
  const { runEdit, isPending, error } = useKeyEdit();
  const { type } = collection;
  const name = markCode(toPreviewText(keyName));

  const createUndoAction = (undo: CheckAndSet) => ({
    label: t('common:undo'),
    onPress: () => restoreElement(undo),
  });

  const restoreElement = async (undo: CheckAndSet) => {
    const outcome = await runEdit(undo, {
      title: t('undo.confirmTitle'),
      message: t('confirmMessage', { name }),
      confirmLabel: t('undo.confirm'),
    });
    if (outcome.status === 'applied') {
      showToast({ message: t('undo.done') });
      return;
    }
    // The toast is the only owner of the removed element, so it offers Undo again.
    const hasFailed = outcome.status !== 'cancelled';
    const cause = hasFailed ? describeError(outcome.error) : undefined;
    showToast({
      tone: hasFailed ? 'danger' : 'info',
      message: [t('undo.notRestored'), cause?.message].join(' ').trim(),
      detail: cause?.detail,
      action: createUndoAction(undo),
    });
  };

  const getNoUndoReason = (element: Element) => {
    if (!collection.planRestore) return t('undo.immutable');
    if (countElementBytes(collection, [element]) > MAX_UNDO_BYTE_COUNT) {
      return t('undo.tooLarge', { size: formatSize(MAX_UNDO_BYTE_COUNT) });
    }
    return undefined;
  };

  /** Resolves to true if `element` was removed. `isForced` removes it whatever its value is by then. */
  const removeElement = async (
    element: Element,
    { isForced }: { isForced: boolean },
  ): Promise<boolean> => {
    const noUndoReason = getNoUndoReason(element);
    // Undo restores the version that the last plan removed.
    let removed = element;
    const createEdit = (expected: Element) => {
      removed = expected;
      return createElementRemoval(collection, keyName, expected);
    };
    const edit = isForced
      ? createOverwrite(createEdit, element, getChangedElement<Element>)
      : createEdit(element);
    const outcome = await runEdit(edit, {
      icon: Trash,
      title: t(`${type}.confirmRemove`),
      message: [t('confirmMessage', { name }), noUndoReason].join(' ').trim(),
      confirmLabel: t('common:delete'),
      isDestructive: true,
      alwaysConfirm: noUndoReason !== undefined,
    });
    if (outcome.status !== 'applied') return false;

    const { isKeyDeleted, undo } = parseElementRemoval(
      collection,
      keyName,
      removed,
      outcome.result,
    );
    showToast({
      message: isKeyDeleted ? t('lastRemoved') : t(`${type}.removed`),
      action: undo && !noUndoReason ? createUndoAction(undo) : undefined,
    });
    return true;
  };

  return { removeElement, isPending, error };
}
