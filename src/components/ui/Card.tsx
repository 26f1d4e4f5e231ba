import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';

/** The inner padding of cards and rows. */
export const CARD_PADDING = 14;

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with a separator between each two. */
export function RowGroup({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...props} style={[styles.card, styles.clipped, style]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a `RowGroup`, for virtualized lists. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.card,
  },
  padded: { padding: CARD_PADDING, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  separated: { borderTopWidth: 1, borderColor: colors.separator },
  row: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopWidth: 1,
  },
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    // FlashList ignores a height change of one point, so the border takes no height.
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
