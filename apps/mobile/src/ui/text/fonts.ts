import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export type FontWeight = 400 | 500 | 600 | 700;
type Script = 'latin' | 'arabic';
type FontFamily = `${Script}-${FontWeight}`;

const ARABIC_PATTERN = /\p{Script=Arabic}/u;

/** Android cannot select a weight of a font that is loaded at run time, so each weight is its own family. */
export const FONT_ASSETS: Record<FontFamily, number> = {
  'latin-400': Inter_400Regular,
  'latin-500': Inter_500Medium,
  'latin-600': Inter_600SemiBold,
  'latin-700': Inter_700Bold,
  'arabic-400': IBMPlexSansArabic_400Regular,
  'arabic-500': IBMPlexSansArabic_500Medium,
  'arabic-600': IBMPlexSansArabic_600SemiBold,
  'arabic-700': IBMPlexSansArabic_700Bold,
};

/** Mixed text counts as Arabic, because only the Arabic font has the letters of both scripts. */
export function detectScript(text: string): Script {
  return ARABIC_PATTERN.test(text) ? 'arabic' : 'latin';
}

export function getFontFamily(script: Script, weight: FontWeight): FontFamily {
  return `${script}-${weight}`;
}
