import { useMemo, useState } from 'react';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import type { CollectionElement } from '../../../lib/values/Collection';
import { tryCreateDraftText } from '../../../lib/values/documentDraft';
import { useConfirmDiscard } from '../../ui/sheets/useConfirmDiscard';
import { useValueViewer } from '../../value/useValueViewer';
import { ElementDetails } from './ElementDetails';
import { ElementEditor, type ElementEditorProps } from './ElementEditor';
import { ElementExcerpt } from './ElementExcerpt';

/** Opens an element for editing, or for reading if it cannot be edited. */
export function ElementSheet<Element extends CollectionElement>({
  element: listedElement,
  expiresAt,
  hasFieldTtl,
  ...sheetProps
}: Omit<ElementEditorProps<Element>, 'onView'>) {
  const { view, keyName, onClose } = sheetProps;
  const viewValue = useValueViewer();
  const confirmDiscard = useConfirmDiscard();
  const [element, setElement] = useState(listedElement);

  const openViewer = async (bytes: ByteString) => {
    if (!(await confirmDiscard())) return;
    onClose();
    const label = element && view.summarize(element).label;
    viewValue({ title: label ?? formatName(keyName), bytes });
  };
  const props = { ...sheetProps, onView: openViewer };

  const { collection } = view;
  const isEditable = useMemo(
    () =>
      element === undefined ||
      (!collection.isImmutable &&
        collection.listContents(element).every(tryCreateDraftText)),
    [collection, element],
  );

  if (element?.excerpt) {
    return (
      <ElementExcerpt
        {...props}
        element={element}
        byteCount={element.excerpt.byteCount}
        onLoaded={setElement}
      />
    );
  }
  if (element && !isEditable) {
    return <ElementDetails {...props} element={element} />;
  }
  return (
    <ElementEditor
      {...props}
      element={element}
      expiresAt={expiresAt}
      hasFieldTtl={hasFieldTtl}
    />
  );
}
