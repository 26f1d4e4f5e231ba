import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { formatSize } from '../../../lib/format';
import type { CollectionElement } from '../../../lib/values/Collection';
import { MAX_EDITABLE_BYTE_COUNT } from '../../../lib/values/stringLimits';
import { Button, markCode, Notice, RowGroup, SheetLayout } from '../../ui';
import type { ElementContext } from './CollectionView';
import { ElementActions } from './ElementActions';
import { ElementRow } from './ElementRow';

/** A sheet is not virtualized. The full-screen view shows every pair. */
const MAX_LISTED_PAIR_COUNT = 50;

export interface ElementDetailsProps<
  Element extends CollectionElement,
> extends ElementContext<Element> {
  element: Element;
  onView: (bytes: ByteString) => Promise<void>;
  onClose: () => void;
}

/** An element that cannot be edited: a stream entry, or one too large for a text field. */
export function ElementDetails<Element extends CollectionElement>({
  onClose,
  ...props
}: ElementDetailsProps<Element>) {
  const { t } = useTranslation(['collections', 'common']);
  const { view, element, onView } = props;
  const { type } = view.collection;
  const { pairs } = view.toDraft(element);
  const summary = view.summarize(element);

  return (
    <SheetLayout
      title={t(`${type}.editTitle`, { id: element.id })}
      message={
        pairs &&
        [markCode(element.id), summary.detail].filter(Boolean).join('\n')
      }
      buttons={
        <Button
          label={t('common:close')}
          variant="secondary"
          onPress={onClose}
        />
      }
    >
      <ElementActions {...props} onRemoved={onClose} />
      <RowGroup>
        {pairs
          ?.slice(0, MAX_LISTED_PAIR_COUNT)
          .map(({ field, value }, index) => (
            <ElementRow
              key={index}
              type={type}
              label={toPreviewText(field)}
              text={toPreviewText(value)}
              onPress={() => onView(value)}
            />
          )) ?? (
          <ElementRow
            {...summary}
            type={type}
            onPress={() => onView(view.getContent(element))}
          />
        )}
      </RowGroup>
      {pairs && pairs.length > MAX_LISTED_PAIR_COUNT && (
        <Notice
          message={t('morePairs', {
            count: pairs.length - MAX_LISTED_PAIR_COUNT,
          })}
        />
      )}
      {!pairs && (
        <Notice
          message={t('tooLargeToEdit', {
            size: formatSize(MAX_EDITABLE_BYTE_COUNT),
          })}
        />
      )}
    </SheetLayout>
  );
}
