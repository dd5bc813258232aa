import { join } from 'node:path';
import { REPOSITORY_ROOT } from '@inbox/server/environment';

export const galleryDirectory = join(REPOSITORY_ROOT, 'screenshots');

const phoneScenes = { grep: /@narrow/, testIgnore: ['account-deletion-page.ts', 'console.ts', 'widget.ts'] };
const largeTextOptions = { theme: 'light', isNarrow: true, fontScale: 2 };

/** Playwright projects. The narrow and large-text ones run only the scenes that have the tag `@narrow`. */
export const screenshotVariants = [
  { name: 'en-light', use: { language: 'en', theme: 'light' } },
  { name: 'en-dark', use: { language: 'en', theme: 'dark' } },
  { name: 'ar-light', use: { language: 'ar', theme: 'light' } },
  { name: 'ar-dark', use: { language: 'ar', theme: 'dark' } },
  { name: 'en-narrow', grep: /@narrow/, use: { language: 'en', theme: 'light', isNarrow: true } },
  { name: 'ar-narrow', grep: /@narrow/, use: { language: 'ar', theme: 'light', isNarrow: true } },
  { name: 'en-large-text', ...phoneScenes, use: { language: 'en', ...largeTextOptions } },
  { name: 'ar-large-text', ...phoneScenes, use: { language: 'ar', ...largeTextOptions } },
];
