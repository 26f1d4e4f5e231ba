import type { ReactElement, ReactNode } from 'react';
import { RowGroup } from './Card';
import { useExpandableItems } from './useExpandableItems';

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
  const { shownItems, showMoreButton } = useExpandableItems(
    items,
    initialCount,
    isPinned,
  );
  return (
    <>
      <RowGroup>
        {heading}
        {shownItems.map(renderRow)}
        {showMoreButton}
      </RowGroup>
      {!showMoreButton && footer}
    </>
  );
}
