import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { type ColorName, createStyles, fonts, typography } from '../../theme';

type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

export const MAX_FONT_SCALE = 2;

/** Inter's tabular set also widens hyphens, which would split words. */
function canUseTabularFigures(children: NativeTextProps['children']): boolean {
  return typeof children === 'string'
    ? !children.includes('-')
    : typeof children === 'number';
}

function getFontStyle(weight: FontWeight, isMono: boolean): TextStyle {
  if (!isMono) return styles[weight];
  return weight === 'regular' ? styles.mono : styles.monoBold;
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
  const colorStyles = useColorStyles();
  const isMono = typography[variant].fontFamily === fonts.mono;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        canUseTabularFigures(props.children) && styles.tabularFigures,
        colorStyles[color],
        align && styles[align],
        weight && getFontStyle(weight, isMono),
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
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[
        color && colorStyles[color],
        (weight ?? isMono) &&
          getFontStyle(weight ?? 'regular', isMono ?? false),
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  semibold: { fontFamily: fonts.semibold },
  bold: { fontFamily: fonts.bold },
  mono: { fontFamily: fonts.mono },
  monoBold: { fontFamily: fonts.monoBold },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabularFigures: { fontVariant: ['tabular-nums'] },
});

const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
