import { createContext, useContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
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

/** Returns a hook that yields the styles for the current theme, built once per theme. */
export function createStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme = {
    light: buildStyles(themes.light),
    dark: buildStyles(themes.dark),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
