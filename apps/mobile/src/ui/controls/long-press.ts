/** Shorter than React Native's default of 500 ms, because a long press is the main way to open a menu. */
export const LONG_PRESS_DELAY_MS = 350;
