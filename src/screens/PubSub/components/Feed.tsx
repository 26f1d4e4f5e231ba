import Pause from 'lucide-react-native/icons/pause';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  markCode,
  SearchField,
  useSheet,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import { spacing } from '../../../theme';
import { AddSubscriptionSheet } from './AddSubscriptionSheet';
import { FeedList } from './FeedList';
import { FeedStatus } from './FeedStatus';
import { SubscriptionChips } from './SubscriptionChips';

const EXAMPLE_PATTERN = 'news.*';

function EmptyFeed({ query }: { query: string }) {
  const { t } = useTranslation('pubsub');
  const isPaused = useAppSelector((state) => state.pubSub.feed.isPaused);
  if (query.trim() !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.noMatchTitle')}
        message={t('empty.noMatchMessage', { query: markCode(query.trim()) })}
      />
    );
  }
  return (
    <EmptyState
      icon={isPaused ? Pause : Radio}
      title={t(isPaused ? 'empty.pausedTitle' : 'empty.waitingTitle')}
      message={t(isPaused ? 'empty.pausedMessage' : 'empty.waitingMessage')}
    />
  );
}

/** Everything between the header and the publish bar. */
export function Feed() {
  const { t } = useTranslation('pubsub');
  const showSheet = useSheet();
  const workspace = useWorkspace();
  const items = useAppSelector((state) => state.pubSub.feed.items);
  const hasSubscriptions = useAppSelector(
    (state) => state.pubSub.subscriptions.length > 0,
  );
  // Undefined while the filter field is closed.
  const [query, setQuery] = useState<string>();
  useLayoutEffect(
    () => workspace.feed?.setFilter(query ?? ''),
    [workspace, query],
  );
  const showAddSheet = useCallback(
    () =>
      showSheet((close) => (
        <AddSubscriptionSheet onDone={() => close(undefined)} />
      )),
    [showSheet],
  );

  if (!hasSubscriptions && items.length === 0 && query === undefined) {
    return (
      <EmptyState
        icon={RadioTower}
        title={t('empty.title')}
        message={t('empty.message', { example: markCode(EXAMPLE_PATTERN) })}
      >
        <Button icon={Plus} label={t('empty.add')} onPress={showAddSheet} />
      </EmptyState>
    );
  }
  return (
    <>
      <SubscriptionChips onAdd={showAddSheet} />
      <FeedStatus
        isFiltered={!!query?.trim()}
        isFilterOpen={query !== undefined}
        onToggleFilter={() => setQuery(query === undefined ? '' : undefined)}
      />
      {query !== undefined && (
        <SearchField
          autoFocus
          label={t('filter')}
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.filter}
        />
      )}
      {items.length > 0 ? (
        <FeedList key={query} items={items} />
      ) : (
        <EmptyFeed query={query ?? ''} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
});
