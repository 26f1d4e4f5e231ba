import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { HEADER_MAX_FONT_SCALE } from '../ui';
import { MaxFontScaleContext } from '../ui/Text';

/** Holds a notice below the header. It does not scroll, so its text grows only as far as the header's. */
export function Banner({ children }: { children: ReactNode }) {
  return (
    <View style={styles.banner}>
      <MaxFontScaleContext value={HEADER_MAX_FONT_SCALE}>
        {children}
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
