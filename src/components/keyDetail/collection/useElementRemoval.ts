import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { formatSize } from '../../../lib/format';
import { createOverwrite } from '../../../lib/keys/createOverwrite';
import { MAX_UNDO_BYTE_COUNT } from '../../../lib/keys/planUndo';
import type { CollectionElement } from '../../../lib/values/Collection';
import { canRestore } from '../../../lib/values/elementEdits';
import { getChangedElement } from '../../../lib/values/elementErrors';
import { useChangeToast } from '../../write/useChangeToast';
import { useKeyEdit } from '../../write/useKeyEdit';
import type { ElementContext } from './CollectionView';
import { useElementEdits } from './useElementEdits';

/** Removes an element and offers Undo. */
export function useElementRemoval<Element extends CollectionElement>(
  context: ElementContext<Element>,
) {
  const { t } = useTranslation(['collections', 'common']);
  const { runEdit, isPending, error } = useKeyEdit();
  const { startWrite, confirmMessage, conflict, keepConflict } =
    useElementEdits(context);
  const showChangeToast = useChangeToast();
  const { collection } = context.view;
  const { type } = collection;

  const getNoUndoReason = (element: Element) => {
    if (canRestore(collection, element)) return undefined;
    if (collection.isImmutable) return t('undo.immutable');
    return element.excerpt
      ? t('undo.notLoaded')
      : t('undo.tooLarge', { size: formatSize(MAX_UNDO_BYTE_COUNT) });
  };

  /** Resolves to true if `element` was removed. `isForced` removes a field or member whatever its value is by then. */
  const removeElement = async (
    element: Element,
    { isForced }: { isForced: boolean },
  ): Promise<boolean> => {
    const noUndoReason = getNoUndoReason(element);
    const write = startWrite();
    const createEdit = (before: Element) => write.createEdit({ before });
    const edit = isForced
      ? createOverwrite(createEdit, element, getChangedElement<Element>)
      : createEdit(element);
    const outcome = await runEdit(edit, {
      changeTitle: t(`${type}.removeChange`),
      icon: Trash,
      title: t(`${type}.confirmRemove`),
      message: [confirmMessage, noUndoReason].join(' ').trim(),
      confirmLabel: t('common:delete'),
      isDestructive: true,
      alwaysConfirm: noUndoReason !== undefined,
    });
    keepConflict(outcome.error);
    if (outcome.status !== 'applied') return false;

    context.onReplaced(undefined);
    const isKeyDeleted = write.getChange()?.isKeyDeleted;
    showChangeToast(outcome.change, {
      message: isKeyDeleted ? t('lastRemoved') : t(`${type}.removed`),
    });
    return true;
  };

  return { removeElement, isPending, error, conflict };
}
