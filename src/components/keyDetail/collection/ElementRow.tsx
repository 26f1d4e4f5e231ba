import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemainingSeconds } from '../../../hooks/useNow';
import { formatDuration, formatSize } from '../../../lib/format';
import type { CollectionType } from '../../../lib/values/Collection';
import { spacing, useLayout } from '../../../theme';
import { Icon, ListRow, Text } from '../../ui';
import type { ElementSummary } from './CollectionView';

/** Holds two digits. */
const MIN_INDEX_WIDTH = 16;

function Countdown({ expiresAt }: { expiresAt: number }) {
  const { t } = useTranslation('collections');
  const seconds = useRemainingSeconds(expiresAt);
  return (
    <View style={styles.countdown}>
      <Icon icon={Timer} size={12} color="secondaryText" />
      <Text variant="caption" color="secondaryText">
        {seconds === 0 ? t('row.expired') : formatDuration(seconds)}
      </Text>
    </View>
  );
}

interface ElementRowProps extends ElementSummary {
  type: CollectionType;
  /** Defined if `text` comes from an excerpt. */
  wholeByteCount?: number;
  maxLineCount?: number;
  expiresAt?: number;
  onPress?: () => void | Promise<void>;
}

export function ElementRow({
  type,
  label,
  index,
  text,
  detail,
  wholeByteCount,
  maxLineCount = 1,
  expiresAt,
  onPress,
}: ElementRowProps) {
  const { t } = useTranslation('collections');
  const { fontScale } = useLayout();
  const size = wholeByteCount ? formatSize(wholeByteCount) : undefined;
  const displayedText = text || t(size ? 'row.notLoaded' : 'row.empty');
  const hasLabel = label !== undefined;

  const labelLine = hasLabel && (
    <View style={styles.labelLine}>
      <Text
        variant="dataSmall"
        color={type}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {expiresAt !== undefined && <Countdown expiresAt={expiresAt} />}
      {detail !== undefined && (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      )}
    </View>
  );

  return (
    <ListRow
      aria-label={[index, label, displayedText, size, detail]
        .filter((part) => part !== undefined)
        .join(', ')}
      leading={
        index !== undefined && (
          <Text
            variant="dataSmall"
            color={type}
            style={{ minWidth: MIN_INDEX_WIDTH * fontScale }}
          >
            {index}
          </Text>
        )
      }
      title={labelLine}
      subtitle={
        <Text
          variant="data"
          color={text === '' ? 'secondaryText' : 'text'}
          numberOfLines={maxLineCount}
        >
          {displayedText}
        </Text>
      }
      figures={
        size !== undefined && (
          <Text variant="caption" color="secondaryText">
            {size}
          </Text>
        )
      }
      trailing={
        !hasLabel &&
        detail !== undefined && (
          <Text variant="data" color={type} align="right" style={styles.score}>
            {detail}
          </Text>
        )
      }
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  score: { maxWidth: '55%' },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
