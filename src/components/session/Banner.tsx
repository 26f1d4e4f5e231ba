import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FixedArea } from '../ui';

/** Holds a notice below the header. */
export function Banner({ children }: { children: ReactNode }) {
  return (
    <View style={styles.banner}>
      <FixedArea>{children}</FixedArea>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
