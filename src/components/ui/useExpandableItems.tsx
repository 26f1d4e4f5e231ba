import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

const PAGE_ITEM_COUNT = 50;

/** Returns the first `initialCount` of `items`, the pinned ones, and a button that adds more while any are hidden. */
export function useExpandableItems<Item>(
  items: readonly Item[],
  initialCount: number,
  isPinned?: (item: Item) => boolean,
) {
  const { t } = useTranslation();
  const [itemCount, setItemCount] = useState(initialCount);
  const selectItems = (count: number) =>
    // One more item takes no more room than the button that would show it.
    items.length <= count + 1
      ? items
      : items.filter((item, index) => index < count || isPinned?.(item));
  const shownItems = selectItems(itemCount);
  const nextItemCount = itemCount + PAGE_ITEM_COUNT;
  const addedCount = selectItems(nextItemCount).length - shownItems.length;

  const showMoreButton = shownItems.length < items.length && (
    <Button
      variant="link"
      label={t('showMore', { count: addedCount })}
      onPress={() => setItemCount(nextItemCount)}
    />
  );
  return { shownItems, showMoreButton };
}
