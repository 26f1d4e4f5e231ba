import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import {
  type ColorName,
  type Colors,
  radius,
  TINT_ALPHA,
  useTheme,
  withAlpha,
} from '../../theme';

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
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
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
