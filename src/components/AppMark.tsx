import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { APP_MARK } from '../theme/appMark';

export function AppMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{ borderRadius: size * 0.27, backgroundColor: colors.accent }}
    >
      <Svg width={size} height={size} viewBox={APP_MARK.viewBox}>
        <Path
          d={APP_MARK.strokePath}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={APP_MARK.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={APP_MARK.fillPath} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
