import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

interface CornerGradientProps {
  /** `#RRGGBBAA` */
  color: string;
  centerX: string;
  centerY: string;
}

function CornerGradient({ color, centerX, centerY }: CornerGradientProps) {
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  // react-native-svg ignores the alpha channel of stopColor.
  const opaqueColor = color.slice(0, 7);
  const opacity = parseInt(color.slice(7), 16) / 255;
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx={centerX} cy={centerY} r="100%">
          <Stop offset={0} stopColor={opaqueColor} stopOpacity={opacity} />
          <Stop offset={1} stopColor={opaqueColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </>
  );
}

/** Fills its parent. */
export const BackgroundGradient = memo(function BackgroundGradient() {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.clipped,
        { backgroundColor: colors.background },
      ]}
    >
      <Svg width={440} height={340} style={styles.topRight}>
        <CornerGradient
          color={colors.backgroundGradient}
          centerX="100%"
          centerY="0%"
        />
      </Svg>
      <Svg width={380} height={380} style={styles.bottomLeft}>
        <CornerGradient
          color={colors.secondaryGradient}
          centerX="0%"
          centerY="100%"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // The gradients are wider than a narrow window.
  clipped: { overflow: 'hidden' },
  topRight: { position: 'absolute', top: 0, right: 0 },
  bottomLeft: { position: 'absolute', bottom: 0, left: 0 },
});
