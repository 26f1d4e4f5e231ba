import Unplug from 'lucide-react-native/icons/unplug';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_PADDING, Icon, Text, Touchable } from '../../../components/ui';
import { useValueViewer } from '../../../components/value/useValueViewer';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { formatName } from '../../../lib/bytes/nameText';
import { formatClockTime } from '../../../lib/format';
import type { FeedMessage } from '../../../lib/pubsub/MessageBuffer';
import type { FeedGap } from '../../../lib/pubsub/MessageFeed';
import { createStyles, spacing, withAlpha, useLayout } from '../../../theme';
import { getMessageColor } from '../subscriptionColors';

export const MessageRow = memo(function MessageRow({
  message,
}: {
  message: FeedMessage;
}) {
  const { t } = useTranslation('pubsub');
  const styles = useStyles();
  const viewValue = useValueViewer();
  const { isLargeText } = useLayout();
  const { pattern, payload, payloadByteCount } = message;
  const channel = formatName(message.channel);
  const shardNote = message.isSharded ? t('sharded') : undefined;
  const note = pattern === undefined ? shardNote : formatName(pattern);
  return (
    <Touchable
      onPress={() =>
        viewValue({
          title: channel,
          bytes: payload,
          totalByteCount: payloadByteCount,
        })
      }
      style={styles.message}
    >
      <View style={!isLargeText && styles.heading}>
        <View style={[styles.heading, styles.fill]}>
          <Text
            variant="data"
            color={getMessageColor(message)}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.channel}
          >
            {channel}
          </Text>
          {note !== undefined && (
            <Text
              variant="dataSmall"
              color="secondaryText"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.note}
            >
              {note}
            </Text>
          )}
        </View>
        <Text variant="caption" color="secondaryText">
          {formatClockTime(message.receivedAt)}
        </Text>
      </View>
      {payload === '' ? (
        <Text variant="label" weight="regular" color="secondaryText">
          {t('emptyPayload')}
        </Text>
      ) : (
        <Text variant="data" numberOfLines={2}>
          {toPreviewText(payload)}
        </Text>
      )}
    </Touchable>
  );
});

export function GapRow({ gap }: { gap: FeedGap }) {
  const { t } = useTranslation('pubsub');
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <View
      accessible
      style={[styles.message, !isCompact && styles.heading, styles.gap]}
    >
      {!isCompact && <Icon icon={Unplug} size={16} color="accentText" />}
      <Text variant="caption" color="accentText" style={styles.fill}>
        {t('gap')}
      </Text>
      <Text variant="caption" color="secondaryText">
        {formatClockTime(gap.receivedAt)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  message: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flexGrow: 1, flexShrink: 1 },
  channel: { flexShrink: 1 },
  note: { flexShrink: 3 },
  gap: { backgroundColor: withAlpha(colors.accent, 0.1) },
}));
