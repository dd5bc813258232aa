import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemAppearance } from '../device';

export const nativeAppearance: SystemAppearance = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  setWindowColor: (color) => void setBackgroundColorAsync(color),
};
