import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../hooks/useAppStore';
import { formatSize } from '../../../lib/format';
import type { CollectionType } from '../../../lib/values/Collection';
import {
  type ElementListing,
  hasMoreElements,
  isListingFull,
  MAX_LISTING_BYTE_COUNT,
} from '../../../lib/values/elementListing';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { Button, EmptyState, Notice, Text } from '../../ui';

interface ListingFooterProps {
  type: CollectionType;
  listing: ElementListing<unknown>;
  totalCount: number;
  isPending: boolean;
  onLoadMore: () => Promise<void> | undefined;
  onClearFilter: () => void;
}

/** Says how much of the key is listed, and loads more of it. */
export function ListingFooter({
  type,
  listing,
  totalCount,
  isPending,
  onLoadMore,
  onClearFilter,
}: ListingFooterProps) {
  const { t } = useTranslation(['collections', 'common']);
  const isConnected = useAppSelector(selectIsConnected);
  const count = Math.min(listing.elements.length, listing.visibleCount);
  const isFiltered = listing.query.filter !== '';
  const hasMore = hasMoreElements(listing);
  const isComplete = !hasMore && listing.startCursor === undefined;

  const { unsearchedCount, largeReadByteCount } = listing;
  const unsearchedNote =
    unsearchedCount > 0
      ? t('footer.unsearched', { count: unsearchedCount })
      : undefined;

  if (isComplete && count === 0) {
    return isFiltered ? (
      <EmptyState
        icon={SearchX}
        title={t('footer.noMatchesTitle')}
        message={unsearchedNote ?? t('footer.noMatchesMessage')}
        isInline
      >
        <Button
          label={t('footer.clearFilter')}
          variant="secondary"
          onPress={onClearFilter}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon={Inbox}
        title={t('footer.emptyTitle')}
        message={t('footer.emptyMessage')}
        isInline
      />
    );
  }
  if (isComplete && !isFiltered) return null;

  const isFull = hasMore && isListingFull(listing);
  const getStatus = () => {
    if (!isFiltered) return t(`${type}.progress`, { count, totalCount });
    return t(hasMore ? 'footer.matchesSoFar' : 'footer.matches', { count });
  };
  const getButtonLabel = () => {
    if (largeReadByteCount) {
      return t('footer.loadLarge', { size: formatSize(largeReadByteCount) });
    }
    if (isFull) return t('footer.showNext');
    return isFiltered ? t('footer.keepSearching') : t('common:loadMore');
  };
  const notes = [
    (count > 0 || !largeReadByteCount) && getStatus(),
    unsearchedNote,
    isFull && t('footer.full', { size: formatSize(MAX_LISTING_BYTE_COUNT) }),
  ].filter((note) => typeof note === 'string');

  return (
    <View style={[styles.footer, count > 0 && styles.belowRows]}>
      {notes.map((note) => (
        <Text key={note} variant="caption" color="secondaryText" align="center">
          {note}
        </Text>
      ))}
      {!!largeReadByteCount && (
        <Notice tone="warning" message={t('footer.large')} />
      )}
      {hasMore && (
        <Button
          label={getButtonLabel()}
          variant="secondary"
          isDisabled={!isConnected}
          isLoading={isPending}
          onPress={onLoadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  belowRows: { paddingTop: spacing.md },
});
