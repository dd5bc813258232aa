import latinUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import arabicRegularUrl from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-400-normal.woff2';
import arabicSemiboldUrl from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-600-normal.woff2';

const fontFiles = [
  { family: 'Inbox Latin', weight: '100 900', path: latinUrl },
  { family: 'Inbox Arabic', weight: '400', path: arabicRegularUrl },
  { family: 'Inbox Arabic', weight: '600', path: arabicSemiboldUrl },
];

/** A shadow root ignores `@font-face`, so the fonts are added to the document under names that it does not use. */
export function registerFonts(): void {
  for (const { family, weight, path } of fontFiles) {
    const { href } = new URL(path, import.meta.url);
    document.fonts.add(new FontFace(family, `url(${href})`, { weight, display: 'swap' }));
  }
}
