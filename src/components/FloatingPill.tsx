import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme';
import { Button, type IconComponent } from './ui';

interface FloatingPillProps {
  edge: 'top' | 'bottom';
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

/** A button that floats over the list that shares its parent. */
export function FloatingPill({ edge, ...buttonProps }: FloatingPillProps) {
  return (
    <View style={[styles.anchor, styles[edge]]}>
      <Button size="small" {...buttonProps} style={styles.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', alignSelf: 'center' },
  top: { top: spacing.sm },
  bottom: { bottom: spacing.md },
  pill: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
});
