import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../theme';

/**
 * The blurred fill of the sliding drawer and of sheets. It fills its parent.
 * Only for transient surfaces: Android's blur redraws the whole window on every frame.
 */
export function OverlayBackground() {
  const { BlurView } = useServices();
  const { colors, colorScheme } = useTheme();
  return (
    <>
      <BlurView colorScheme={colorScheme} style={StyleSheet.absoluteFill} />
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.modalSurface },
        ]}
      />
    </>
  );
}
