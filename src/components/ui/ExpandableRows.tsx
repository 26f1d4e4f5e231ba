import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { RowGroup } from './Card';

const PAGE_ROW_COUNT = 50;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  /** Returns a row with a `key`. */
  renderRow: (item: Item, index: number) => ReactElement;
  initialCount?: number;
  /** Shows an item beyond the first rows as well. */
  isPinned?: (item: Item) => boolean;
  /** A row above the items. */
  heading?: ReactNode;
  /** Follows the card once every item is shown. */
  footer?: ReactNode;
}

/** The first rows of `items` in a card, and more on request. */
export function ExpandableRows<Item>({
  items,
  renderRow,
  initialCount = 3,
  isPinned,
  heading,
  footer,
}: ExpandableRowsProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialCount);
  const selectItems = (count: number) =>
    // One more item takes no more room than the button that would show it.
    items.length <= count + 1
      ? items
      : items.filter((item, index) => index < count || isPinned?.(item));
  const shownItems = selectItems(rowCount);
  const nextRowCount = rowCount + PAGE_ROW_COUNT;
  const addedCount = selectItems(nextRowCount).length - shownItems.length;
  const isComplete = shownItems.length === items.length;

  return (
    <>
      <RowGroup>
        {heading}
        {shownItems.map(renderRow)}
        {!isComplete && (
          <Button
            variant="link"
            label={t('showMore', { count: addedCount })}
            onPress={() => setRowCount(nextRowCount)}
          />
        )}
      </RowGroup>
      {isComplete && footer}
    </>
  );
}
