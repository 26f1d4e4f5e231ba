import type { FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FloatingPill } from '../../../components/FloatingPill';
import { GroupedRow, VirtualList } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { useWorkspace } from '../../../hooks/useSession';
import type { FeedItem } from '../../../lib/pubsub/MessageFeed';
import { spacing } from '../../../theme';
import { GapRow, MessageRow } from './FeedRow';

/** Scrolling further than this from the newest message holds the feed still. */
const HOLD_OFFSET = 8;

/** The messages, newest first. It holds still while scrolled, and under a finger so that a tap hits its row. */
export function FeedList({ items }: { items: readonly FeedItem[] }) {
  const { t } = useTranslation('pubsub');
  const workspace = useWorkspace();
  const { waitingCount, isPaused } = useAppSelector(
    ({ pubSub }) => pubSub.feed,
  );
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  // A covered list is not worth rendering again.
  const isVisible = useIsVisible();
  const isHeld = isScrolled || isTouched || !isVisible;

  useEffect(() => {
    workspace.feed?.setHeld(isHeld);
    return () => workspace.feed?.setHeld(false);
  }, [workspace, isHeld]);

  const showNewest = () => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setIsScrolled(false);
  };

  return (
    <View style={styles.container}>
      <VirtualList
        ref={listRef}
        aria-label={t('feed')}
        data={items}
        keyExtractor={(item) => String(item.id)}
        getItemType={(item) => item.kind}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            {item.kind === 'gap' ? (
              <GapRow gap={item} />
            ) : (
              <MessageRow message={item} />
            )}
          </GroupedRow>
        )}
        // A burst replaces every rendered row on each update.
        {...(!isHeld && { drawDistance: 0 })}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > HOLD_OFFSET)
        }
        onTouchStart={() => setIsTouched(true)}
        onTouchEnd={() => setIsTouched(false)}
        onTouchCancel={() => setIsTouched(false)}
        contentContainerStyle={styles.content}
      />
      {isScrolled && !isPaused && waitingCount > 0 && (
        <FloatingPill
          edge="top"
          icon={ArrowUp}
          label={t('newMessages', { count: waitingCount })}
          onPress={showNewest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
