import { BlurView as NativeBlurView } from '@react-native-community/blur';
import type { BlurViewProps } from '../DeviceServices';

const BLUR_AMOUNT = 20;

export function BlurView({ colorScheme, style }: BlurViewProps) {
  return (
    <NativeBlurView
      blurType={colorScheme}
      blurAmount={BLUR_AMOUNT}
      pointerEvents="none"
      style={style}
    />
  );
}
