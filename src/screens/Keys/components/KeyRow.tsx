import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Icon,
  KeyName,
  Text,
  Touchable,
  TypeBadge,
} from '../../../components/ui';
import type { KeySummary } from '../../../lib/browser/KeySummary';
import type { KeySummaryCache } from '../../../lib/browser/KeySummaryCache';
import { asBytes, type ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { formatDateTime, formatSize, formatTtl } from '../../../lib/format';
import { MISSING_TYPE } from '../../../lib/keys/keyType';
import { TTL_OF_PERSISTENT_KEY } from '../../../lib/keys/ttl';
import {
  createStyles,
  radius,
  spacing,
  typography,
  useLayout,
} from '../../../theme';
import { useKeySummary } from '../hooks/useKeySummary';
import { getIndentStyle, getMaxNameLength, rowStyle } from './rowLayout';
import { TtlLabel } from './TtlLabel';

interface KeyRowProps {
  name: ByteString;
  summaries: KeySummaryCache;
  depth: number;
  /** The length of the part of `name` that the rows above show. */
  offset: number;
  /** The keys around this one, without that part. */
  neighbors: readonly ByteString[];
  /** Undefined until the list has been laid out. */
  listWidth?: number;
  /** True while the detail pane shows this key. */
  isOpen: boolean;
  /** Undefined outside multi-select. */
  isChecked?: boolean;
  onOpen: (name: ByteString, type?: string) => unknown;
  onToggle: (name: ByteString) => void;
}

/** For screen readers. It names the time of expiry, which unlike the countdown stays true. */
function describeSummary(
  { type, byteCount, expiresAt, error }: KeySummary,
  t: TFunction<'browser'>,
) {
  const parts = [error ? t('row.unavailable') : type];
  if (byteCount !== undefined) parts.push(formatSize(byteCount));
  if (expiresAt === null) parts.push(formatTtl(TTL_OF_PERSISTENT_KEY));
  if (expiresAt)
    parts.push(t('row.expiresAt', { time: formatDateTime(expiresAt) }));
  return parts.join(', ');
}

function arePropsEqual(previous: KeyRowProps, next: KeyRowProps): boolean {
  return (
    shallowEqual(previous.neighbors, next.neighbors) &&
    shallowEqual({ ...previous, neighbors: next.neighbors }, next)
  );
}

export const KeyRow = memo(function KeyRow({
  name,
  summaries,
  depth,
  offset,
  neighbors,
  listWidth = Infinity,
  isOpen,
  isChecked,
  onOpen,
  onToggle,
}: KeyRowProps) {
  const { t } = useTranslation(['browser', 'common']);
  const styles = useStyles();
  const { isCompact, fontScale } = useLayout();
  const summary = useKeySummary(summaries, name);
  const type = summary?.type === MISSING_TYPE ? undefined : summary?.type;
  const isSelecting = isChecked !== undefined;
  const isMarked = isChecked ?? isOpen;

  // A blank badge holds the position until the type arrives.
  const badge = <TypeBadge type={type ?? (summary?.error ? '?' : '\u00a0')} />;
  const maxLength = getMaxNameLength({
    listWidth,
    depth,
    fontScale,
    hasBadge: !isCompact,
    hasCheckbox: isSelecting,
  });

  return (
    <Touchable
      aria-label={formatName(name)}
      aria-selected={isMarked}
      isRepeatable={isSelecting}
      isSelection={isSelecting}
      accessibilityHint={summary && describeSummary(summary, t)}
      accessibilityActions={[{ name: 'select', label: t('row.select') }]}
      onAccessibilityAction={() => onToggle(name)}
      onPress={() =>
        isSelecting ? onToggle(name) : isOpen || onOpen(name, type)
      }
      onLongPress={() => onToggle(name)}
      style={[styles.row, getIndentStyle(depth), isMarked && styles.markedRow]}
    >
      {isSelecting && (
        <View style={[styles.checkbox, isChecked && styles.checkedBox]}>
          {isChecked && <Icon icon={Check} size={14} color="onAccent" />}
        </View>
      )}
      {!isCompact && badge}
      <View style={styles.lines}>
        <KeyName
          name={asBytes(name.slice(offset))}
          neighbors={neighbors}
          maxLength={maxLength}
        />
        <View
          style={[
            styles.secondLine,
            { minHeight: typography.caption.lineHeight * fontScale },
          ]}
        >
          {isCompact && badge}
          {summary?.byteCount !== undefined && (
            <Text variant="caption" color="secondaryText" style={styles.size}>
              {formatSize(summary.byteCount)}
            </Text>
          )}
          {summary && (
            <TtlLabel
              summary={summary}
              onExpired={() => summaries.invalidate([name])}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createStyles(({ colors }) => ({
  row: rowStyle,
  markedRow: { backgroundColor: colors.selectedSurface },
  lines: { flex: 1, gap: 2 },
  size: { minWidth: 56 },
  secondLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  checkbox: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.badge,
    borderColor: colors.secondaryText,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
