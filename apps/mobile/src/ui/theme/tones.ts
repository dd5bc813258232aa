import type { ColorRole } from '@inbox/design-tokens';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'bot';

export const TONE_COLORS: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  bot: { foreground: 'bot', background: 'botSoft' },
};
