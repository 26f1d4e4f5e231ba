import { createContext, type ReactNode, useContext } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { type ColorName, createStyles, fonts, typography } from '../../theme';

type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

export const MAX_FONT_SCALE = 2;

/** Lowers the largest text size within an area that does not scroll. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Inter's tabular set also widens hyphens, which would split words. */
function canUseTabularFigures(children: NativeTextProps['children']): boolean {
  return typeof children === 'string'
    ? !children.includes('-')
    : typeof children === 'number';
}

/** Keeps "db 2" on one line with a no-break space. Exports share these texts, so the translations have none. */
function joinDatabaseName(children: ReactNode): ReactNode {
  if (Array.isArray(children)) return children.map(joinDatabaseName);
  return typeof children === 'string'
    ? children.replace(/\bdb (?=\d)/g, 'db\u00a0')
    : children;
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
  children,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isMono = typography[variant].fontFamily === fonts.mono;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        styles[variant],
        canUseTabularFigures(children) && styles.tabularFigures,
        colorStyles[color],
        align && styles[align],
        weight && getFontStyle(weight, isMono),
        style,
      ]}
    >
      {isMono ? children : joinDatabaseName(children)}
    </NativeText>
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
