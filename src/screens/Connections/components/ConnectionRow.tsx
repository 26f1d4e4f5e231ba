import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { ConnectionListRow } from '../../../components/connections/ConnectionListRow';
import { StatusDot, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { Connection } from '../../../lib/connection/Connection';
import { formatRelativeTime } from '../../../lib/format';
import { describeHealth } from '../describeHealth';
import type { ConnectionActions } from '../hooks/useConnectionActions';
import { HealthFigures, HealthLine } from './HealthStatus';
import { SwipeActions } from './SwipeActions';

/** The row's padding and avatar, which a swipe may move out of view. */
const LEADING_WIDTH = 54;

interface ConnectionRowProps {
  connection: Connection;
  actions: ConnectionActions;
  nowMs: number;
  /** Whether its swipe actions show. The list keeps this, since rows are recycled. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

export function ConnectionRow({
  connection,
  actions,
  nowMs,
  isOpen,
  onOpenChange,
}: ConnectionRowProps) {
  const { t } = useTranslation(['connections', 'health']);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const status = useAppSelector(({ session }) =>
    session.active?.connectionId === connection.id ? session.status : 'idle',
  );
  // Null while Check all waits for this server, and undefined if it has not included it.
  const check = useAppSelector(({ health }) => health.checks[connection.id]);

  const rowOffset = useSharedValue(0);
  // The name stays in view, so that the user sees which connection the actions apply to.
  const contentStyle = useAnimatedStyle(() => ({
    marginLeft: Math.max(0, -rowOffset.get() - LEADING_WIDTH),
  }));

  useEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isOpen]);

  // A cancelled swipe returns the row without an event, so `isOpen` alone can be stale.
  const isSwiped = () => isOpen && rowOffset.get() < 0;

  const lastUse = connection.lastUsedAt
    ? formatRelativeTime(connection.lastUsedAt, nowMs)
    : t('list.neverUsed');
  const usageLabel = status === 'idle' ? lastUse : t(`status.${status}`);
  const usage = (
    <View style={styles.status}>
      {status !== 'idle' && <StatusDot status={status} />}
      <Text
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        style={styles.statusLabel}
      >
        {usageLabel}
      </Text>
    </View>
  );
  const health = check === undefined ? undefined : describeHealth(check);
  const statusLabel = health
    ? [health.text, ...health.figures].join(', ')
    : usageLabel;
  const hasFindings = check?.state === 'unhealthy';
  const openRow = hasFindings ? actions.openFindings : actions.openKeys;

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableWillClose={() => onOpenChange(false)}
      renderRightActions={(_progress, translation) => (
        <SwipeActions
          options={actions.options}
          translation={translation}
          rowOffset={rowOffset}
          isOpen={isOpen}
          onSelect={(name) => {
            onOpenChange(false);
            return actions.runAction(name, connection);
          }}
        />
      )}
    >
      <Animated.View style={contentStyle}>
        <ConnectionListRow
          connection={connection}
          statusLabel={statusLabel}
          isCondensed={isOpen}
          summary={health && !isOpen ? <HealthLine {...health} /> : undefined}
          status={health ? <HealthFigures {...health} /> : usage}
          onPress={() => isSwiped() || openRow(connection.id)}
          onLongPress={() => isSwiped() || actions.showActionMenu(connection)}
          accessibilityHint={t(
            hasFindings ? 'health:row.findingHint' : 'list.rowHint',
          )}
          accessibilityActions={actions.options.map(({ value, label }) => ({
            name: value,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const option = actions.options.find(
              ({ value }) => value === actionName,
            );
            if (option) void actions.runAction(option.value, connection);
          }}
        />
      </Animated.View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  statusLabel: { flexShrink: 1 },
});
