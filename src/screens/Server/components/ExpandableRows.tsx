import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Text } from '../../../components/ui';

interface ExpandableRowsProps<Item> {
  /** A row above the items. */
  heading?: ReactNode;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** How many of the first items are always shown. */
  initialCount?: number;
  /** Shows a later item as well. */
  isPinned?: (item: Item) => boolean;
}

/** A card of the first rows of `items`, with a row that shows the rest. */
export function ExpandableRows<Item>({
  heading,
  items,
  getKey,
  renderItem,
  initialCount = 4,
  isPinned,
}: ExpandableRowsProps<Item>) {
  const { t } = useTranslation('server');
  const [showsAll, setShowsAll] = useState(false);
  // One more item takes no more room than the row that would show it.
  const isShort = items.length <= initialCount + 1;
  const shownItems = items.filter(
    (item, index) =>
      showsAll || isShort || index < initialCount || isPinned?.(item),
  );
  return (
    <RowGroup>
      {heading}
      {shownItems.map((item) => (
        <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
      ))}
      {shownItems.length < items.length && (
        <ListRow
          title={
            <Text variant="label" weight="semibold" color="accentText">
              {t('showAll', { count: items.length })}
            </Text>
          }
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowGroup>
  );
}
