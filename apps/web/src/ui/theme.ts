import { avatarPalettes, colorsByScheme, darkShades, radius, textStyles, type ColorScheme } from '@inbox/design-tokens';
import { tagColorSchema } from '@inbox/domain';
import { colorsTuple, createTheme, rem, type CSSVariablesResolver } from '@mantine/core';

export const theme = createTheme({
  fontFamily: '"Inter Variable", "IBM Plex Sans Arabic", sans-serif',
  fontSizes: { md: rem(15) },
  headings: {
    fontWeight: '600',
    sizes: {
      h1: { fontSize: rem(textStyles.display.size), fontWeight: String(textStyles.display.weight) },
      h2: { fontSize: rem(textStyles.headline.size) },
    },
  },
  colors: {
    accent: colorsTuple(colorsByScheme.light.accent),
    red: colorsTuple(colorsByScheme.light.danger),
    dark: darkShades,
  },
  primaryColor: 'accent',
  radius: { sm: rem(radius.chip), md: rem(10), lg: rem(radius.card) },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Button: { defaultProps: { size: 'md' } },
    TextInput: { defaultProps: { size: 'md' } },
    PasswordInput: { defaultProps: { size: 'md' } },
    NumberInput: { defaultProps: { size: 'md' } },
    Textarea: { defaultProps: { size: 'md' } },
    TagsInput: { defaultProps: { size: 'md', splitChars: [',', '،'] } },
    Switch: { defaultProps: { withThumbIndicator: false } },
    Select: { defaultProps: { size: 'md', allowDeselect: false, checkIconPosition: 'right' } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
    ActionIcon: { defaultProps: { variant: 'subtle', color: 'gray', size: 36 } },
    Menu: { defaultProps: { position: 'bottom-end', shadow: 'md', withInitialFocusPlaceholder: false } },
  },
});

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: createColorVariables('light'),
  dark: createColorVariables('dark'),
});

/** Defines one variable for each color role, such as `--accentSoft`, and applies the roles to Mantine. */
function createColorVariables(scheme: ColorScheme): Record<string, string> {
  const colors = colorsByScheme[scheme];
  const roleVariables = Object.entries(colors).map(([role, color]) => [`--${role}`, color] as const);
  const tagVariables = avatarPalettes[scheme].flatMap(({ foreground, background }, colorIndex) => {
    const colorName = tagColorSchema.options[colorIndex] ?? '';
    return [[`--${colorName}`, foreground] as const, [`--${colorName}Soft`, background] as const];
  });

  return {
    ...Object.fromEntries([...roleVariables, ...tagVariables]),
    '--neutral': colors.textSecondary,
    '--neutralSoft': colors.surfaceMuted,
    '--info': colors.accentText,
    '--infoSoft': colors.accentSoft,
    '--mantine-color-body': colors.surface,
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-placeholder': colors.textTertiary,
    '--mantine-color-anchor': colors.accentText,
    '--mantine-color-error': colors.danger,
    '--mantine-color-disabled': colors.surfaceMuted,
    '--mantine-color-default': colors.surface,
    '--mantine-color-default-color': colors.text,
    '--mantine-color-default-hover': colors.surfaceMuted,
    '--mantine-color-default-border': `color-mix(in srgb, ${colors.textTertiary} 40%, ${colors.surface})`,
    '--mantine-color-accent-filled': colors.accent,
    '--mantine-color-accent-filled-hover': `color-mix(in srgb, ${colors.accent} 88%, black)`,
    '--mantine-color-accent-light': colors.accentSoft,
    '--mantine-color-accent-light-hover': colors.bubbleOutbound,
    '--mantine-color-accent-light-color': colors.accentText,
    '--mantine-color-red-light': colors.dangerSoft,
    '--mantine-color-red-light-hover': colors.dangerSoft,
    '--mantine-color-red-light-color': colors.danger,
    '--mantine-color-gray-light-hover': colors.surfaceMuted,
    '--mantine-color-gray-light-color': colors.textSecondary,
  };
}
