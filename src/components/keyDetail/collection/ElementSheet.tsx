import { useMemo } from 'react';
import { useConfirmDiscard } from '../../ui/sheets/useConfirmDiscard';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import type { CollectionElement } from '../../../lib/values/Collection';
import { tryCreateDraftText } from '../../../lib/values/documentDraft';
import { useValueViewer } from '../../value/useValueViewer';
import { ElementDetails } from './ElementDetails';
import { ElementEditor, type ElementEditorProps } from './ElementEditor';

/** Opens an element for editing, or for reading if it cannot be edited. */
export function ElementSheet<Element extends CollectionElement>({
  expiresAt,
  hasFieldTtl,
  ...props
}: Omit<ElementEditorProps<Element>, 'onView'>) {
  const { view, keyName, element, onClose } = props;
  const viewValue = useValueViewer();
  const confirmDiscard = useConfirmDiscard();

  const openViewer = async (bytes: ByteString) => {
    if (!(await confirmDiscard())) return;
    onClose();
    const label = element && view.summarize(element).label;
    viewValue({ title: label ?? toPreviewText(keyName), bytes });
  };

  const { collection } = view;
  const isEditable = useMemo(
    () =>
      element === undefined ||
      (collection.planUpdate !== undefined &&
        collection.listContents(element).every(tryCreateDraftText)),
    [collection, element],
  );

  return element && !isEditable ? (
    <ElementDetails {...props} element={element} onView={openViewer} />
  ) : (
    <ElementEditor
      {...props}
      expiresAt={expiresAt}
      hasFieldTtl={hasFieldTtl}
      onView={openViewer}
    />
  );
}
