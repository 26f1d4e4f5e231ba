import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnreachableNodesNotice } from '../../components/bulk/UnreachableNodesNotice';
import { useQueueSummaries } from '../../components/queues/useQueueSummaries';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
  SkeletonRows,
  useListContentStyle,
  VirtualList,
} from '../../components/ui';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { MAX_QUEUE_COUNT, type QueueSearch } from '../../lib/bullmq/findQueues';
import type { QueueId } from '../../lib/bullmq/layout';
import { rankQueues } from '../../lib/bullmq/queueSummary';
import { spacing, useLayout } from '../../theme';
import { QueueCard } from './QueueCard';

/** Half of the gap between two columns. */
const CELL_INSET = spacing.md / 2;

interface QueueListProps {
  search: QueueSearch;
  onSearch: () => Promise<void>;
}

export function QueueList({ search, onSearch }: QueueListProps) {
  const { t } = useTranslation('queues');
  const { queues, outcome, unreachableNodes } = search;
  const { summaries, error, reload } = useQueueSummaries(queues);
  // The first reading sets the order, so that no card moves under a finger.
  const [rankedIds, setRankedIds] = useState<QueueId[]>();
  if (summaries && !rankedIds) setRankedIds(rankQueues(summaries));
  const summariesById = new Map(summaries?.map((item) => [item.id, item]));
  const { isWide, isLargeText } = useLayout();
  const refreshControl = useRefreshControl(reload);
  const contentStyle = useListContentStyle();
  const hasNotice =
    outcome !== 'finished' || unreachableNodes.length > 0 || !!error;

  const notices = (
    <View style={styles.notices}>
      {outcome !== 'finished' && (
        <Notice message={t(`search.${outcome}`, { limit: MAX_QUEUE_COUNT })} />
      )}
      <UnreachableNodesNotice addresses={unreachableNodes} />
      {error && (
        <ErrorNotice title={t('countsFailed')} error={error} onRetry={reload} />
      )}
    </View>
  );

  if (queues.length === 0) {
    return (
      <>
        {hasNotice && <View style={styles.gutter}>{notices}</View>}
        <EmptyState
          icon={SearchX}
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('search.again')}
            onPress={onSearch}
          />
        </EmptyState>
      </>
    );
  }

  return (
    <VirtualList
      data={rankedIds?.flatMap((id) => summariesById.get(id) ?? [])}
      numColumns={isWide && !isLargeText ? 2 : 1}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <QueueCard summary={item} />
        </View>
      )}
      ListHeaderComponent={hasNotice ? notices : undefined}
      ListFooterComponent={
        summaries || error ? undefined : <SkeletonRows rowCount={3} />
      }
      ListHeaderComponentStyle={styles.cellInset}
      ListFooterComponentStyle={styles.cellInset}
      refreshControl={refreshControl}
      contentContainerStyle={{
        ...contentStyle,
        paddingHorizontal: spacing.lg - CELL_INSET,
      }}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingBottom: spacing.md },
  gutter: { paddingHorizontal: spacing.lg },
  cellInset: { paddingHorizontal: CELL_INSET },
  cell: {
    flexGrow: 1,
    paddingHorizontal: CELL_INSET,
    paddingBottom: spacing.md,
  },
});
