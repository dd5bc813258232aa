import { describe, expect, it } from 'vitest';
import { avatarPalettes } from './avatar-colors';
import { colorsByScheme } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  it.each([
    ['text', 'background'],
    ['textSecondary', 'bubbleOutbound'],
    ['textTertiary', 'surfaceMuted'],
    ['onAccent', 'accent'],
    ['accentText', 'accentSoft'],
    ['success', 'successSoft'],
    ['warning', 'warningSoft'],
    ['danger', 'dangerSoft'],
    ['bot', 'botSoft'],
  ])('meets the WCAG contrast for %s on %s', (foreground, background) => {
    const colors = colorsByScheme[scheme];

    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(avatarPalettes[scheme])(
    'meets the WCAG contrast for initials on $background',
    ({ foreground, background }) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
