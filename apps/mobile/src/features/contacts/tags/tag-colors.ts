import { avatarPalettes, type AvatarColors } from '@inbox/design-tokens';
import { tagColorSchema, type Tag } from '@inbox/domain';
import { useTheme } from '../../../ui/theme/theme';

export function useTagColors({ color }: Tag): AvatarColors {
  const palette = avatarPalettes[useTheme().scheme];
  return palette[tagColorSchema.options.indexOf(color)] ?? palette[0];
}
