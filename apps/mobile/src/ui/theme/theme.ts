import { colorsByScheme, type Colors, type ColorScheme } from '@inbox/design-tokens';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const ANIMATION_DURATION_MS = 200;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}

/** Builds one style sheet per color scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(colorsByScheme.light)),
    dark: StyleSheet.create(createStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
