import { View } from 'react-native';
import type { BlurViewProps } from '../../src/services/DeviceServices';

export function CssBlurView({ style }: BlurViewProps) {
  return (
    <View style={style}>
      <div style={{ flex: 1, backdropFilter: 'blur(24px)' }} />
    </View>
  );
}
