import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, StatusDot, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { countMessages } from '../../../lib/pubsub/MessageFeed';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';

interface FeedStatusProps {
  /** The number of messages that pass the filter, if one is set. */
  matchCount?: number;
  isFilterOpen: boolean;
  onToggleFilter: () => void;
}

function useListeningStatus() {
  const { t } = useTranslation('pubsub');
  const { subscriptions, feed } = useAppSelector((state) => state.pubSub);
  const isConnected = useAppSelector(selectIsConnected);
  const { isPaused, waitingCount, messagesPerSecond } = feed;

  if (!subscriptions.some(({ status }) => status === 'active')) {
    const isPending =
      isConnected && subscriptions.some(({ status }) => status !== 'refused');
    return isPending
      ? ({ dot: 'connecting', label: t('status.connecting') } as const)
      : ({ dot: 'idle', label: t('status.stopped') } as const);
  }
  if (isPaused) {
    const key = waitingCount > 0 ? 'status.pausedWaiting' : 'status.paused';
    return {
      dot: 'connecting',
      label: t(key, { count: waitingCount }),
    } as const;
  }
  const key = messagesPerSecond > 0 ? 'status.liveRate' : 'status.live';
  return {
    dot: 'connected',
    label: t(key, { count: messagesPerSecond }),
  } as const;
}

export function FeedStatus({
  matchCount,
  isFilterOpen,
  onToggleFilter,
}: FeedStatusProps) {
  const { t } = useTranslation('pubsub');
  const { items, droppedCount } = useAppSelector((state) => state.pubSub.feed);
  const { dot, label } = useListeningStatus();
  const total = countMessages(items);
  return (
    <View style={styles.row}>
      <StatusDot status={dot} />
      <Text variant="caption" color="secondaryText" style={styles.status}>
        {label}
      </Text>
      <View style={styles.counts}>
        <Text variant="caption" color="secondaryText" align="right">
          {matchCount === undefined
            ? t('messageCount', { count: total })
            : t('matchCount', { count: matchCount, total })}
        </Text>
        {droppedCount > 0 && (
          <Text variant="caption" color="accentText" align="right">
            {t('droppedCount', { count: droppedCount })}
          </Text>
        )}
      </View>
      <IconButton
        icon={isFilterOpen ? ChevronUp : Search}
        size={18}
        color="secondaryText"
        label={t(isFilterOpen ? 'hideFilter' : 'showFilter')}
        onPress={onToggleFilter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
  },
  status: { flex: 1, marginHorizontal: 6 },
  counts: { flexShrink: 1 },
});
