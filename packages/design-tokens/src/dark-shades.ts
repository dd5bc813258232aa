import { colorsByScheme } from './colors';

const { dark } = colorsByScheme;

/** Mantine takes the text, borders and surfaces of its dark components from these shades, lightest first. */
export const darkShades = [
  dark.text,
  dark.textSecondary,
  dark.textTertiary,
  dark.textTertiary,
  dark.border,
  dark.surfaceMuted,
  dark.surface,
  dark.background,
  dark.background,
  dark.background,
] as const;
