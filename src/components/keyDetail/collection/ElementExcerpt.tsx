import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';
import { formatSize } from '../../../lib/format';
import { createKeySource } from '../../../lib/keys/ValueReader';
import type { CollectionElement } from '../../../lib/values/Collection';
import { MAX_READ_BYTE_COUNT } from '../../../lib/values/rows/Row';
import { MAX_LOADED_BYTE_COUNT } from '../../../lib/values/stringLimits';
import { Button, ErrorNotice, Notice, RowGroup, SheetLayout } from '../../ui';
import { ElementActions } from './ElementActions';
import type { ElementDetailsProps } from './ElementDetails';
import { ElementRow } from './ElementRow';

const EXCERPT_LINE_COUNT = 3;

interface ElementExcerptProps<
  Element extends CollectionElement,
> extends ElementDetailsProps<Element> {
  byteCount: number;
  onLoaded: (element: Element) => void;
}

/** An element of which only the start was listed. The rest loads at once, or on request if it is large. */
export function ElementExcerpt<Element extends CollectionElement>({
  byteCount,
  onLoaded,
  onClose,
  ...props
}: ElementExcerptProps<Element>) {
  const { t } = useTranslation(['collections', 'common']);
  const session = useSession();
  const { view, keyName, element } = props;
  const { collection } = view;
  const {
    run: loadWhole,
    isPending,
    error,
  } = useAsyncAction(async () => {
    const source = createKeySource(session, keyName);
    onLoaded(await collection.fetchWhole(source, element));
  });
  const isLarge = byteCount > MAX_READ_BYTE_COUNT;
  const canLoad = byteCount <= MAX_LOADED_BYTE_COUNT;
  useEffect(() => {
    if (!isLarge) void loadWhole();
  }, [isLarge, loadWhole]);

  const summary = view.summarize(element);
  const hint = canLoad
    ? t(
        `excerpt.${collection.isRemovedByValue ? 'loadableMember' : 'loadable'}`,
      )
    : t('excerpt.tooLarge', { size: formatSize(MAX_LOADED_BYTE_COUNT) });

  return (
    <SheetLayout
      title={t(`${collection.type}.editTitle`, { id: element.id })}
      buttons={
        <>
          <Button
            label={t('common:close')}
            variant="secondary"
            onPress={onClose}
          />
          <Button
            label={t('excerpt.load')}
            isDisabled={!canLoad}
            isLoading={isPending}
            onPress={() => loadWhole()}
          />
        </>
      }
    >
      <ElementActions {...props} onRemoved={onClose} />
      <RowGroup>
        <ElementRow
          {...summary}
          // The title has the index, and the notice the size of a large element.
          index={undefined}
          wholeByteCount={isLarge && summary.text ? undefined : byteCount}
          type={collection.type}
          maxLineCount={EXCERPT_LINE_COUNT}
        />
      </RowGroup>
      {isLarge && (
        <Notice
          title={t('excerpt.title', { size: formatSize(byteCount) })}
          message={hint}
        />
      )}
      {error && <ErrorNotice error={error} />}
    </SheetLayout>
  );
}
