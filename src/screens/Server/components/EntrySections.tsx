import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  GroupedRow,
  useListContentStyle,
  VirtualList,
} from '../../../components/ui';
import { spacing } from '../../../theme';

interface EntrySectionsProps<Entry> {
  entries: readonly Entry[];
  getKey: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** The sections above the entries, which scroll with them. */
  children: ReactNode;
}

/** Several sections, of which the last is a virtualized list. */
export function EntrySections<Entry>({
  entries,
  getKey,
  renderEntry,
  refreshControl,
  children,
}: EntrySectionsProps<Entry>) {
  const contentStyle = useListContentStyle();
  return (
    <VirtualList
      data={entries}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
          {renderEntry(item)}
        </GroupedRow>
      )}
      ListHeaderComponent={<View style={styles.sections}>{children}</View>}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, paddingBottom: spacing.md },
});
