import type { TagColor } from '@inbox/domain';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'bot' | TagColor;

/** Returns Mantine style props. `theme.ts` defines both variables for every tone. */
export function getToneProps(tone: Tone): { c: string; bg: string } {
  return { c: `var(--${tone})`, bg: `var(--${tone}Soft)` };
}
