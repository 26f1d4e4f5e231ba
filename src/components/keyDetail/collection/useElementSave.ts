import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  CollectionElement,
  ElementDraft,
} from '../../../lib/values/Collection';
import { getChangedElement } from '../../../lib/values/elementErrors';
import { useChangeToast } from '../../write/useChangeToast';
import { useCheckedSave } from '../../write/useCheckedSave';
import type { ElementContext } from './CollectionView';
import { useElementEdits } from './useElementEdits';

/** Saves a draft over `element`, or as a new element, and resolves conflicts with the user. */
export function useElementSave<Element extends CollectionElement>(
  context: ElementContext<Element>,
  element: Element | undefined,
) {
  const { t } = useTranslation(['collections', 'common']);
  const { runSave, isPending, error, clearError } = useCheckedSave();
  const { startWrite, confirmMessage, conflict, keepConflict } =
    useElementEdits(context);
  const showChangeToast = useChangeToast();
  const [target, setTarget] = useState(element);
  const { collection } = context.view;
  const { type } = collection;

  const saveDraft = async (draft: ElementDraft) => {
    const after = collection.createElement(draft);
    const write = startWrite();
    const outcome = await runSave<Element | undefined>({
      request: {
        changeTitle: t(target ? `${type}.saveChange` : `${type}.addChange`),
        title: t(target ? `${type}.confirmSave` : `${type}.confirmAdd`),
        message: confirmMessage,
        confirmLabel: t('common:save'),
      },
      expectedValue: target,
      createEdit: (before) =>
        write.createEdit(before ? { before, after } : { after }),
      getRemoteValue: getChangedElement<Element>,
      localBytes: collection.describeElement(after).value,
      getRemoteBytes: (remote) =>
        remote && collection.describeElement(remote).value,
    });
    keepConflict(outcome.error);
    if (outcome.status === 'discarded') setTarget(outcome.remoteValue);
    if (outcome.status === 'applied') {
      if (target) context.onReplaced(write.getChange()?.after);
      showChangeToast(outcome.change, {
        message: t(target ? `${type}.saved` : `${type}.added`),
      });
    }
    return outcome;
  };

  const isUnidentified = conflict?.code === 'collections.listChanged';
  const isTargetLost =
    isUnidentified || conflict?.code === 'collections.elementMissing';

  return {
    /** The element that the draft replaces; undefined if it is added. */
    target,
    /** What a list holds at the target's index, if the target cannot be found. */
    occupant: isUnidentified ? conflict.current : undefined,
    isPending,
    error,
    saveDraft,
    /** Defined if the target no longer exists. Turns the draft into a new element. */
    detachDraft: isTargetLost
      ? () => {
          setTarget(undefined);
          keepConflict(undefined);
          clearError();
        }
      : undefined,
  };
}
