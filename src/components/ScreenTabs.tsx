import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { SegmentedControl } from './ui';
import { NARROW_CONTENT_WIDTH } from './ui/Screen';

/** The tabs between a header and a narrow `ScreenScrollView`. */
export function ScreenTabs<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  return (
    <View style={styles.tabs}>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    width: '100%',
    maxWidth: NARROW_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
