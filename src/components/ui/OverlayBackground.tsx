import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../theme';

/** The blurred, translucent fill of the drawer, sheets and bottom bars. It fills its parent. */
export function OverlayBackground() {
  const { BlurView } = useServices();
  const { colors, colorScheme } = useTheme();
  return (
    <>
      <BlurView colorScheme={colorScheme} style={StyleSheet.absoluteFill} />
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.overlaySurface },
        ]}
      />
    </>
  );
}
