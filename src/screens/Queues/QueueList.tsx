import SearchX from 'lucide-react-native/icons/search-x';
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
import { spacing } from '../../theme';
import { QueueCard } from './QueueCard';

interface QueueListProps {
  search: QueueSearch;
  onSearch: () => Promise<void>;
}

export function QueueList({ search, onSearch }: QueueListProps) {
  const { t } = useTranslation('queues');
  const { queues, outcome, unreachableNodes } = search;
  const { summaries, error, reload } = useQueueSummaries(queues);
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
  const footer =
    queues.length === 0 ? (
      <EmptyState
        isInline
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
    ) : (
      <>{!summaries && !error && <SkeletonRows rowCount={3} />}</>
    );

  return (
    <VirtualList
      data={summaries ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <QueueCard summary={item} />}
      ListHeaderComponent={hasNotice ? notices : undefined}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingBottom: spacing.md },
});
