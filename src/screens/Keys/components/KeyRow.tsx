import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, KeyName, Touchable, TypeBadge } from '../../../components/ui';
import type { KeySummary } from '../../../lib/browser/KeySummary';
import type { KeySummaryCache } from '../../../lib/browser/KeySummaryCache';
import { getTreePosition } from '../../../lib/browser/KeyTree';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { formatDateTime, formatTtl } from '../../../lib/format';
import { MISSING_TYPE } from '../../../lib/keys/keyType';
import { TTL_OF_PERSISTENT_KEY } from '../../../lib/keys/ttl';
import { createStyles, radius, spacing, useLayout } from '../../../theme';
import { useKeySummary } from '../hooks/useKeySummary';
import { getIndentStyle, rowStyle } from './rowLayout';
import { TtlLabel } from './TtlLabel';

interface KeyRowProps {
  name: ByteString;
  summaries: KeySummaryCache;
  isInTree: boolean;
  /** True while the detail pane shows this key. */
  isOpen: boolean;
  /** Undefined outside multi-select. */
  isChecked?: boolean;
  onOpen: (name: ByteString, type?: string) => unknown;
  onToggle: (name: ByteString) => void;
}

/** For screen readers. It names the time of expiry, which unlike the countdown stays true. */
function describeSummary(
  { type, expiresAt, error }: KeySummary,
  t: TFunction<'browser'>,
) {
  const parts = [error ? t('row.unavailable') : type];
  if (expiresAt === null) parts.push(formatTtl(TTL_OF_PERSISTENT_KEY));
  if (expiresAt)
    parts.push(t('row.expiresAt', { time: formatDateTime(expiresAt) }));
  return parts.join(', ');
}

export const KeyRow = memo(function KeyRow({
  name,
  summaries,
  isInTree,
  isOpen,
  isChecked,
  onOpen,
  onToggle,
}: KeyRowProps) {
  const { t } = useTranslation(['browser', 'common']);
  const styles = useStyles();
  const { isCompact } = useLayout();
  const summary = useKeySummary(summaries, name);
  const type = summary?.type === MISSING_TYPE ? undefined : summary?.type;
  const { depth, segment } = isInTree
    ? getTreePosition(name)
    : { depth: 0, segment: name };
  const isSelecting = isChecked !== undefined;
  const isMarked = isChecked ?? isOpen;

  // A blank badge holds the position until the type arrives.
  const badge = <TypeBadge type={type ?? (summary?.error ? '?' : '\u00a0')} />;
  const ttlLabel = summary && (
    <TtlLabel
      summary={summary}
      onExpired={() => summaries.invalidate([name])}
    />
  );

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
      {isCompact ? (
        <View style={styles.lines}>
          <KeyName name={segment} />
          <View style={styles.secondLine}>
            {badge}
            {ttlLabel}
          </View>
        </View>
      ) : (
        <>
          {badge}
          <KeyName name={segment} style={styles.name} />
          {ttlLabel}
        </>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: rowStyle,
  markedRow: { backgroundColor: colors.selectedSurface },
  name: { flex: 1 },
  lines: { flex: 1, gap: spacing.xs, paddingVertical: 2 },
  secondLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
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
