import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../hooks/useSession';
import { formatName } from '../../../lib/bytes/nameText';
import { createKeySource } from '../../../lib/keys/ValueReader';
import type { RespValue } from '../../../lib/resp/reply';
import type {
  CollectionElement,
  ElementChange,
} from '../../../lib/values/Collection';
import {
  createElementEdit,
  type ElementEdit,
  toEditTarget,
} from '../../../lib/values/elementEdits';
import { ElementConflictError } from '../../../lib/values/elementErrors';
import { markCode } from '../../ui';
import type { ElementContext } from './CollectionView';

/** What the save and the removal of an element have in common. */
export function useElementEdits<Element extends CollectionElement>({
  view,
  keyName,
}: ElementContext<Element>) {
  const { t } = useTranslation('collections');
  const session = useSession();
  const [conflict, setConflict] = useState<ElementConflictError<Element>>();

  /** One write can plan several edits, one for each version that it meets. The last one is applied. */
  const startWrite = () => {
    let lastEdit: ElementEdit<Element> | undefined;
    const target = toEditTarget(createKeySource(session, keyName));
    setConflict(undefined);
    return {
      createEdit: (change: ElementChange<Element>) =>
        (lastEdit = createElementEdit(view.collection, target, change)),
      getChange: (replies?: RespValue[]) => lastEdit?.getChange(replies),
    };
  };

  return {
    startWrite,
    confirmMessage: t('confirmMessage', {
      name: markCode(formatName(keyName)),
    }),
    /** Why the latest write failed, if another client is the cause. */
    conflict,
    keepConflict: (error: unknown) => {
      const isConflict = error instanceof ElementConflictError;
      setConflict(
        isConflict ? (error as ElementConflictError<Element>) : undefined,
      );
    },
  };
}
