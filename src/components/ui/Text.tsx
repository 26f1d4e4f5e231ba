import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { type ColorName, fonts, typography, useTheme } from '../../theme';

type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

export const MAX_FONT_SCALE = 2;

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

/** Inter's tabular set also widens hyphens, which would split words. */
function canUseTabularFigures(children: NativeTextProps['children']): boolean {
  return typeof children === 'string'
    ? !children.includes('-')
    : typeof children === 'number';
}

function getFontFamily(weight: FontWeight, isMono: boolean): string {
  if (!isMono) return fonts[weight];
  return weight === 'regular' ? fonts.mono : fonts.monoBold;
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const isMono = typography[variant].fontFamily === fonts.mono;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        canUseTabularFigures(props.children) && tabularFigures,
        { color: colors[color], textAlign: align },
        weight && { fontFamily: getFontFamily(weight, isMono) },
        style,
      ]}
    />
  );
}

interface SpanProps extends NativeTextProps {
  color?: ColorName;
  weight?: FontWeight;
  isMono?: boolean;
}

/** Part of a `Text`. It inherits whatever it does not set. */
export function Span({ color, weight, isMono, style, ...props }: SpanProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        color && { color: colors[color] },
        (weight ?? isMono) && {
          fontFamily: getFontFamily(weight ?? 'regular', isMono ?? false),
        },
        style,
      ]}
    />
  );
}
