import { createContext, useContext } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { type Colors, colorsByScheme, type ColorScheme } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: colorsByScheme.light },
  dark: { colorScheme: 'dark', colors: colorsByScheme.dark },
};

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return themes[useContext(ColorSchemeContext)];
}

/** Returns a hook that yields the styles for the current theme, built on their first use. */
export function createStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme) =>
    (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(themes[scheme])));
  return function useStyles() {
    return getStyles(useContext(ColorSchemeContext));
  };
}
