import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CARD_PADDING,
  ProgressBar,
  Text,
  Touchable,
} from '../../../components/ui';
import { formatPercent } from '../../../lib/format';
import { spacing, useLayout } from '../../../theme';

interface BarRowProps {
  title: ReactNode;
  figures?: ReactNode;
  /** From 0 to 1. */
  fraction: number;
  /** Shown at the end of the bar. */
  barLabel?: string;
  /** Shown below the bar. */
  footer?: ReactNode;
  onPress?: () => unknown;
}

/** A row of a ranking. It is a button only if it has `onPress`. */
export function BarRow({
  title,
  figures,
  fraction,
  barLabel,
  footer,
  onPress,
}: BarRowProps) {
  const { isLargeText } = useLayout();
  const content = (
    <>
      <View style={isLargeText ? undefined : styles.line}>
        <View style={!isLargeText && styles.fill}>{title}</View>
        <View style={[styles.line, isLargeText && styles.wrapped]}>
          {figures}
        </View>
      </View>
      <View style={styles.line}>
        <View aria-hidden style={styles.fill}>
          <ProgressBar label={formatPercent(fraction)} progress={fraction} />
        </View>
        {barLabel !== undefined && (
          <Text
            variant="caption"
            color="secondaryText"
            align="right"
            style={styles.barLabel}
          >
            {barLabel}
          </Text>
        )}
      </View>
      {footer}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  fill: { flex: 1 },
  barLabel: { minWidth: 52 },
});
