import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup } from '../ui';

const ROW_COUNT_STEP = 20;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  initialCount?: number;
  /** Returns a row with a `key`. */
  renderRow: (item: Item) => ReactElement;
}

/** The first rows of `items` in a card, and more on request. */
export function ExpandableRows<Item>({
  items,
  initialCount = 3,
  renderRow,
}: ExpandableRowsProps<Item>) {
  const { t } = useTranslation('queueOperations');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <RowGroup>
      {items.slice(0, visibleCount).map(renderRow)}
      {items.length > visibleCount && (
        <Button
          variant="link"
          label={t('showMore', { count: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + ROW_COUNT_STEP)}
        />
      )}
    </RowGroup>
  );
}
