import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyEdit } from '../../../hooks/useKeyEdit';
import { useSession } from '../../../hooks/useSession';
import type { WriteRequest } from '../../../hooks/useWriteGuard';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { createOverwrite } from '../../../lib/keys/createOverwrite';
import type {
  CollectionElement,
  ElementDraft,
} from '../../../lib/values/Collection';
import {
  createElementSave,
  EMPTY_DRAFT,
} from '../../../lib/values/elementEdits';
import {
  ElementConflictError,
  getChangedElement,
} from '../../../lib/values/elementErrors';
import { markCode, showToast } from '../../ui';
import { useConflictResolver } from '../../value/useConflictResolver';
import type { ElementContext } from './CollectionView';
import { getMutableBytes } from './elementForm';

/** Saves a draft over `element`, or as a new element, and resolves conflicts with the user. */
export function useElementSave<Element extends CollectionElement>(
  { view, keyName }: ElementContext<Element>,
  element: Element | undefined,
) {
  const { t } = useTranslation(['collections', 'common']);
  const session = useSession();
  const resolveConflict = useConflictResolver();
  const { runEdit, isPending, error, clearError } = useKeyEdit();
  const [target, setTarget] = useState(element);
  const { type } = view.collection;

  const confirmation: WriteRequest = {
    title: t(target ? `${type}.confirmSave` : `${type}.confirmAdd`),
    message: t('confirmMessage', { name: markCode(toPreviewText(keyName)) }),
    confirmLabel: t('common:save'),
  };

  /** `conflictCount` is how often the user has chosen the draft over a newer value. */
  const write = async (
    seen: Element | undefined,
    draft: ElementDraft,
    conflictCount: number,
  ): Promise<boolean> => {
    const createEdit = (expected: Element | undefined) =>
      createElementSave(view.collection, keyName, expected, draft);
    const outcome = await runEdit(
      conflictCount > 1
        ? createOverwrite(createEdit, seen, getChangedElement<Element>)
        : createEdit(seen),
      conflictCount === 0 ? confirmation : null,
    );
    if (outcome.status === 'cancelled') return false;
    if (outcome.status === 'saved') {
      showToast({ message: t(seen ? `${type}.saved` : `${type}.added`) });
      return true;
    }
    if (!(outcome.error instanceof ElementConflictError)) return false;

    session.keyChanges.emit({ kind: 'written', keys: [keyName] });
    const { code, current } = outcome.error as ElementConflictError<Element>;
    if (current === undefined) return false;
    if (code === 'collections.elementMoved') {
      setTarget(current);
      return false;
    }
    const choice = await resolveConflict({
      mine: getMutableBytes(draft),
      theirs: getMutableBytes({ ...EMPTY_DRAFT, ...view.toDraft(current) }),
      isRepeated: conflictCount > 0,
    });
    return choice === 'mine'
      ? write(current, draft, conflictCount + 1)
      : choice === 'theirs';
  };

  const isTargetLost =
    error?.code === 'collections.elementMissing' ||
    error?.code === 'collections.listChanged';

  return {
    /** The element that the draft replaces; undefined if it is added. */
    target,
    isPending,
    error,
    /** Resolves to true if the draft is no longer needed. */
    save: (draft: ElementDraft) => write(target, draft, 0),
    /** Defined if the target no longer exists. Turns the draft into a new element. */
    detachDraft: isTargetLost
      ? () => {
          setTarget(undefined);
          clearError();
        }
      : undefined,
  };
}
