import { colorsByScheme, darkShades, type Colors } from '@inbox/design-tokens';
import { colorsTuple, createTheme, type CSSVariablesResolver } from '@mantine/core';

const { light, dark } = colorsByScheme;

export const theme = createTheme({
  fontFamily: '"Inter Variable", "IBM Plex Sans Arabic", sans-serif',
  colors: {
    accent: colorsTuple(light.accent),
    dark: darkShades,
  },
  primaryColor: 'accent',
  defaultRadius: 10,
});

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: createColorVariables(light),
  dark: createColorVariables(dark),
});

/** Defines one variable for each color role, such as `--accentSoft`, and applies the roles to Mantine. */
function createColorVariables(colors: Colors): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(colors).map(([role, color]) => [`--${role}`, color])),
    '--mantine-color-body': colors.background,
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-placeholder': colors.textTertiary,
    '--mantine-color-default-border': colors.border,
    '--mantine-color-accent-filled': colors.accent,
    '--mantine-color-accent-light': colors.accentSoft,
    '--mantine-color-accent-light-hover': colors.bubbleOutbound,
    '--mantine-color-accent-light-color': colors.accentText,
  };
}
