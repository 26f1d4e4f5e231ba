import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Difference, DiffSpan } from '../../lib/diff/Difference';
import {
  createStyles,
  radius,
  spacing,
  useLayout,
  withAlpha,
} from '../../theme';
import { Span, Text } from '../ui';

/** Longer labels stand above their text. */
const MAX_INLINE_LABEL_LENGTH = 7;

type Side = 'before' | 'after';

interface DifferenceCardProps {
  difference: Difference;
  labels: Record<Side, string>;
}

function describeLocation({ location }: Difference): string | undefined {
  if (!location) return undefined;
  return location.kind === 'path'
    ? location.path
    : translate(`value:change.locations.${location.kind}`, { ...location });
}

export function DifferenceCard({ difference, labels }: DifferenceCardProps) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const location = describeLocation(difference);
  const isStacked =
    isLargeText ||
    Math.max(labels.before.length, labels.after.length) >
      MAX_INLINE_LABEL_LENGTH;
  return (
    <View style={styles.card}>
      {location !== undefined && (
        <Text variant="dataSmall" color="secondaryText" style={styles.cell}>
          {location}
        </Text>
      )}
      {(['before', 'after'] as const).map((side) => (
        <View
          key={side}
          accessible
          style={[styles.cell, styles[side], !isStacked && styles.row]}
        >
          <Text
            variant="label"
            weight="semibold"
            color={side === 'before' ? 'dangerText' : 'successText'}
            style={!isStacked && styles.label}
          >
            {labels[side]}
          </Text>
          <SideText spans={difference[side]} side={side} />
        </View>
      ))}
    </View>
  );
}

function SideText({ spans, side }: { spans?: DiffSpan[]; side: Side }) {
  const { t } = useTranslation('value');
  const styles = useStyles();
  if (!spans?.length) {
    return (
      <Text variant="label" weight="regular" color="secondaryText">
        {t(spans ? 'change.empty' : 'change.absent')}
      </Text>
    );
  }
  const hasContext = spans.some((span) => !span.isChanged);
  return (
    <Text variant="data" selectable style={styles.text}>
      {spans.map(({ text, isChanged }, index) =>
        isChanged && hasContext ? (
          <Span key={index} isMono weight="bold" style={styles[`${side}Mark`]}>
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  cell: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { minWidth: 48 },
  text: { flexShrink: 1 },
  before: { backgroundColor: withAlpha(colors.dangerFill, 0.1) },
  after: { backgroundColor: withAlpha(colors.successFill, 0.12) },
  beforeMark: { backgroundColor: withAlpha(colors.dangerFill, 0.24) },
  afterMark: { backgroundColor: withAlpha(colors.successFill, 0.26) },
}));
