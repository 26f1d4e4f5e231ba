import { type ComponentProps, useContext } from 'react';
import { View } from 'react-native';
import { typography, useLayout } from '../../theme';
import { Icon } from './Icon';
import { MaxFontScaleContext } from './Text';

interface FirstLineIconProps extends ComponentProps<typeof Icon> {
  /** The variant of the text beside the icon. */
  variant: keyof typeof typography;
}

/** An icon that is centered on the first line of a text, at any text size. */
export function FirstLineIcon({ variant, ...props }: FirstLineIconProps) {
  const { fontScale } = useLayout();
  const scale = Math.min(fontScale, useContext(MaxFontScaleContext));
  const height = typography[variant].lineHeight * scale;
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}
