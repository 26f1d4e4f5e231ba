import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  GroupedRow,
  SearchField,
  Text,
  useListContentStyle,
  VirtualList,
} from '../../../components/ui';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { spacing } from '../../../theme';

interface Search {
  label: string;
  query: string;
  onChange: (query: string) => void;
  noMatchesMessage: string;
}

interface EntryListProps<Entry> {
  entries: readonly Entry[];
  getKey: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactNode;
  /** A new value scrolls back to the first entry. */
  order?: string;
  caption: string;
  sortControl?: ReactNode;
  search?: Search;
  emptyState?: ReactElement;
  reload: () => Promise<void>;
}

/** A virtualized list below its search field, count and sort control. */
export function EntryList<Entry>({
  entries,
  getKey,
  renderEntry,
  order,
  caption,
  sortControl,
  search,
  emptyState,
  reload,
}: EntryListProps<Entry>) {
  const { t } = useTranslation('server');
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(reload);
  const listRef = useScrollReset<Entry>(`${order} ${search?.query}`);

  const noMatchesState = search?.query ? (
    <EmptyState
      isInline
      icon={SearchX}
      title={t('noMatches')}
      message={search.noMatchesMessage}
    />
  ) : undefined;

  return (
    <>
      <View style={styles.toolbar}>
        {search && (
          <SearchField
            label={search.label}
            value={search.query}
            onChangeText={search.onChange}
          />
        )}
        <View style={styles.captionRow}>
          <Text variant="caption" color="secondaryText" style={styles.caption}>
            {caption}
          </Text>
          {sortControl}
        </View>
      </View>
      <VirtualList
        ref={listRef}
        data={entries}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <GroupedRow
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          >
            {renderEntry(item)}
          </GroupedRow>
        )}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={noMatchesState ?? emptyState}
        refreshControl={refreshControl}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg },
  captionRow: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  caption: { flex: 1 },
});
