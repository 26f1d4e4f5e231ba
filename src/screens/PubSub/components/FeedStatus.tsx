import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  HEADER_MAX_FONT_SCALE,
  IconButton,
  StatusDot,
  Text,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { formatClockTime } from '../../../lib/format';
import { countMessages } from '../../../lib/pubsub/MessageFeed';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';

/** The row never scrolls, so like the header it limits its text size. */
const CAPTION_PROPS = {
  variant: 'caption',
  maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE,
} as const;

interface FeedStatusProps {
  isFiltered: boolean;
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
  isFiltered,
  isFilterOpen,
  onToggleFilter,
}: FeedStatusProps) {
  const { t } = useTranslation('pubsub');
  const { items, droppedCount, latestGap } = useAppSelector(
    (state) => state.pubSub.feed,
  );
  const { dot, label } = useListeningStatus();
  return (
    <View style={styles.row}>
      <StatusDot status={dot} />
      <View style={styles.status}>
        <Text {...CAPTION_PROPS} color="secondaryText">
          {label}
        </Text>
        {latestGap && (
          <Text {...CAPTION_PROPS} color="accentText">
            {t('status.gap', { time: formatClockTime(latestGap.receivedAt) })}
          </Text>
        )}
      </View>
      <View style={styles.counts}>
        <Text {...CAPTION_PROPS} color="secondaryText" align="right">
          {t(isFiltered ? 'matchCount' : 'messageCount', {
            count: countMessages(items),
          })}
        </Text>
        {droppedCount > 0 && (
          <Text {...CAPTION_PROPS} color="accentText" align="right">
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
