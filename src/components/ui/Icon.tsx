import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { PixelRatio, View } from 'react-native';
import {
  type ColorName,
  type Colors,
  radius,
  TINT_ALPHA,
  useTheme,
  withAlpha,
} from '../../theme';

/** An icon grows with the text beside it, but still fits a 44-point button. */
const ICON_MAX_FONT_SCALE = 1.3;

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 18,
  color = 'text',
}: IconProps) {
  const { colors } = useTheme();
  const scale = Math.min(PixelRatio.getFontScale(), ICON_MAX_FONT_SCALE);
  return (
    <View aria-hidden>
      <Glyph size={size * scale} color={colors[color]} />
    </View>
  );
});

function getTileColor(colors: Colors, iconColor: ColorName): string {
  if (iconColor === 'accentText') return colors.selectedSurface;
  if (iconColor === 'secondaryText') return colors.controlSurface;
  return withAlpha(colors[iconColor], TINT_ALPHA);
}

/** An icon on a tint of its color. */
export function IconTile({
  icon,
  size = 40,
  color = 'secondaryText',
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size > 40 ? radius.card : radius.control,
        backgroundColor: getTileColor(colors, color),
      }}
    >
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}
