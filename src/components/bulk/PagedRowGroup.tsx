import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, SectionLabel, Text } from '../ui';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

interface PagedRowGroupProps<Item> {
  title: string;
  items: readonly Item[];
  /** Includes the items that were only counted. */
  totalCount: number;
  renderRow: (item: Item, index: number) => ReactElement;
}

/** The first few of `items`, and more on request. Renders nothing without items. */
export function PagedRowGroup<Item>({
  title,
  items,
  totalCount,
  renderRow,
}: PagedRowGroupProps<Item>) {
  const { t } = useTranslation('bulk');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  const hasHiddenRows = items.length > rowCount;

  return (
    <>
      <SectionLabel title={title} />
      <RowGroup>
        {items.slice(0, rowCount).map(renderRow)}
        {hasHiddenRows && (
          <Button
            variant="link"
            label={t('job.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </RowGroup>
      {!hasHiddenRows && totalCount > items.length && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('count.more', { count: totalCount - items.length })}
        </Text>
      )}
    </>
  );
}
