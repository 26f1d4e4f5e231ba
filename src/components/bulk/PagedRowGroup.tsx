import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableRows, SectionLabel, Text } from '../ui';

const INITIAL_ROW_COUNT = 5;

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
  if (items.length === 0) return null;

  return (
    <>
      <SectionLabel title={title} />
      <ExpandableRows
        items={items}
        initialCount={INITIAL_ROW_COUNT}
        renderRow={renderRow}
        footer={
          totalCount > items.length && (
            <Text variant="caption" color="secondaryText" align="center">
              {t('count.more', { count: totalCount - items.length })}
            </Text>
          )
        }
      />
    </>
  );
}
