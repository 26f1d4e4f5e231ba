import { Children, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useLayout } from '../../theme';

interface CardColumnsProps {
  children: ReactNode;
  minColumnWidth?: number;
}

/**
 * Distributes its children over as many columns as fit. A child that moves to
 * another column remounts, so keep its state in the parent.
 */
export function CardColumns({
  children,
  minColumnWidth = 320,
}: CardColumnsProps) {
  const { fontScale } = useLayout();
  const [width, setWidth] = useState(0);
  const cards = Children.toArray(children);
  const fittingCount = Math.floor(width / (minColumnWidth * fontScale));
  const columnCount = Math.max(1, Math.min(fittingCount, cards.length));
  return (
    <View
      style={styles.columns}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {cards.filter((_, index) => index % columnCount === columnIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.md },
});
