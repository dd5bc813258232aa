import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticFeedback, Haptics } from '../device';

const IOS_EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Every Android version has these. Unlike the vibrations that imitate iOS, they obey the touch feedback setting. */
const ANDROID_EFFECTS: Record<HapticFeedback, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Long_Press,
  warning: AndroidHaptics.Long_Press,
};

export const nativeHaptics: Haptics = {
  play(feedback) {
    void (Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_EFFECTS[feedback]) : IOS_EFFECTS[feedback]());
  },
};
