import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toPreviewText } from '../../../lib/bytes/escapedText';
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
import { useCheckedSave } from '../../write/useCheckedSave';
import type { ElementContext } from './CollectionView';
import { getMutableBytes } from './elementForm';

/** Saves a draft over `element`, or as a new element, and resolves conflicts with the user. */
export function useElementSave<Element extends CollectionElement>(
  { view, keyName }: ElementContext<Element>,
  element: Element | undefined,
) {
  const { t } = useTranslation(['collections', 'common']);
  const { runSave, isPending, error, clearError } = useCheckedSave();
  const [target, setTarget] = useState(element);
  const { type } = view.collection;

  const saveDraft = async (draft: ElementDraft): Promise<boolean> => {
    const outcome = await runSave<Element | undefined>({
      request: {
        title: t(target ? `${type}.confirmSave` : `${type}.confirmAdd`),
        message: t('confirmMessage', {
          name: markCode(toPreviewText(keyName)),
        }),
        confirmLabel: t('common:save'),
      },
      expectedValue: target,
      createEdit: (expectedElement) =>
        createElementSave(view.collection, keyName, expectedElement, draft),
      getRemoteValue: getChangedElement<Element>,
      localBytes: getMutableBytes(draft),
      getRemoteBytes: (remoteElement) =>
        getMutableBytes({
          ...EMPTY_DRAFT,
          ...(remoteElement && view.toDraft(remoteElement)),
        }),
    });
    if (outcome.status === 'applied') {
      showToast({ message: t(target ? `${type}.saved` : `${type}.added`) });
    }
    if (outcome.error instanceof ElementConflictError) {
      // The element has moved, or else it is gone.
      const { current } = outcome.error as ElementConflictError<Element>;
      if (current) setTarget(current);
    }
    return outcome.status === 'applied' || outcome.status === 'discarded';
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
    saveDraft,
    /** Defined if the target no longer exists. Turns the draft into a new element. */
    detachDraft: isTargetLost
      ? () => {
          setTarget(undefined);
          clearError();
        }
      : undefined,
  };
}
