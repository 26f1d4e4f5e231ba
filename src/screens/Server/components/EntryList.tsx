import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  GroupedRow,
  SearchField,
  SectionLabel,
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
  /** Returns the heading that an entry stands under. Entries of one heading must be adjacent. */
  getSection?: (entry: Entry) => string;
  /** A new value scrolls back to the first entry. */
  order?: string;
  caption?: string;
  controls?: ReactNode;
  search?: Search;
  emptyState?: ReactElement;
  reload: () => Promise<void>;
}

/** A virtualized list below its search field, count and controls. */
export function EntryList<Entry>({
  entries,
  getKey,
  renderEntry,
  getSection,
  order,
  caption,
  controls,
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

  const renderRow = (entry: Entry, index: number) => {
    const section = getSection?.(entry);
    const isOutsideSection = (neighbor?: Entry) =>
      neighbor === undefined || getSection?.(neighbor) !== section;
    const isFirst = isOutsideSection(entries[index - 1]);
    return (
      <>
        {isFirst && section !== undefined && (
          <SectionLabel
            title={section}
            style={index === 0 ? styles.firstSection : styles.section}
          />
        )}
        <GroupedRow
          isFirst={isFirst}
          isLast={isOutsideSection(entries[index + 1])}
        >
          {renderEntry(entry)}
        </GroupedRow>
      </>
    );
  };

  return (
    <>
      <View style={[styles.toolbar, !caption && styles.searchOnly]}>
        {search && (
          <SearchField
            label={search.label}
            value={search.query}
            onChangeText={search.onChange}
          />
        )}
        {caption !== undefined && (
          <View style={styles.captionRow}>
            <Text
              variant="caption"
              color="secondaryText"
              style={styles.caption}
            >
              {caption}
            </Text>
            <View style={styles.controls}>{controls}</View>
          </View>
        )}
      </View>
      <VirtualList
        ref={listRef}
        data={entries}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderRow(item, index)}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={noMatchesState ?? emptyState}
        refreshControl={refreshControl}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg },
  searchOnly: { paddingBottom: spacing.sm },
  captionRow: {
    minHeight: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  caption: { flexGrow: 1, paddingLeft: spacing.xs },
  controls: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
  },
  firstSection: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  section: { paddingTop: spacing.xl, paddingBottom: spacing.md },
});
