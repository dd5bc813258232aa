import type { ColorScheme } from './colors';

export interface AvatarColors {
  background: string;
  foreground: string;
}

export const avatarPalettes: Record<ColorScheme, [AvatarColors, ...AvatarColors[]]> = {
  light: [
    { background: '#FFE4D9', foreground: '#9A3B12' },
    { background: '#DCEFFF', foreground: '#0F5797' },
    { background: '#E0F4E4', foreground: '#1C6636' },
    { background: '#F4E3FA', foreground: '#7B2A96' },
    { background: '#FFF0C9', foreground: '#795400' },
    { background: '#D8F3F1', foreground: '#0C635E' },
    { background: '#FFE1EC', foreground: '#A02456' },
  ],
  dark: [
    { background: '#452416', foreground: '#FFB799' },
    { background: '#14324D', foreground: '#97CCFF' },
    { background: '#173823', foreground: '#93DDAA' },
    { background: '#391E44', foreground: '#E0A9F3' },
    { background: '#3D3010', foreground: '#F3D27B' },
    { background: '#113836', foreground: '#85DDD6' },
    { background: '#451B2C', foreground: '#FFA6C7' },
  ],
};

/** Derives the colors from `id`, so that a person has the same avatar on every screen and device. */
export function getAvatarColors(id: string, scheme: ColorScheme): AvatarColors {
  const palette = avatarPalettes[scheme];
  const checksum = id.split('').reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return palette[checksum % palette.length] ?? palette[0];
}
