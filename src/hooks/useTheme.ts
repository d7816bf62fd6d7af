import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { THEME_COLORS, type ThemeColors, type ThemeName } from '@/constants/tokens';

export const ThemeNameContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

/** Returns a hook for the current theme's styles, which are created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<ThemeName, Styles>();

  function getThemeStyles(themeName: ThemeName): Styles {
    const styles =
      stylesByTheme.get(themeName) ?? StyleSheet.create(createStyles(THEME_COLORS[themeName]));
    stylesByTheme.set(themeName, styles);
    return styles;
  }

  return function useStyles() {
    return getThemeStyles(useThemeName());
  };
}
