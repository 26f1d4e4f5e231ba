import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../theme';

interface OverlayBackgroundProps {
  /** Denser, for a surface above a dimmed backdrop. */
  isModal?: boolean;
}

/** The blurred, translucent fill of the drawer, sheets and bottom bars. It fills its parent. */
export function OverlayBackground({ isModal = false }: OverlayBackgroundProps) {
  const { BlurView } = useServices();
  const { colors, colorScheme } = useTheme();
  return (
    <>
      <BlurView colorScheme={colorScheme} style={StyleSheet.absoluteFill} />
      <View
        style={[
          StyleSheet.absoluteFill,
          {
            backgroundColor: isModal
              ? colors.modalSurface
              : colors.overlaySurface,
          },
        ]}
      />
    </>
  );
}
