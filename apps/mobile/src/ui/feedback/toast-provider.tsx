import { colorsByScheme, spacing } from '@inbox/design-tokens';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextButton } from '../controls/text-button';
import { Icon } from '../display/icon';
import { Text } from '../text/text';
import { ANIMATION_DURATION_MS, ColorSchemeContext, useTheme } from '../theme/theme';
import { ToastContext, type Toast } from './toast';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;
/** Clears the tab bar and the composer. */
const BOTTOM_OFFSET = 72;
const SURFACE_STYLES = {
  light: { backgroundColor: colorsByScheme.light.text },
  // The shadow is invisible on a dark screen, so a border separates the toast from cards and bubbles.
  dark: {
    backgroundColor: colorsByScheme.dark.border,
    borderWidth: 1,
    borderColor: colorsByScheme.light.textSecondary,
  },
};

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardStickyView
        pointerEvents="box-none"
        offset={{ opened: insets.bottom }}
        style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
      </KeyboardStickyView>
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const { message, icon, action } = toast;
  const { scheme } = useTheme();
  useAnnouncement(message);

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      role="status"
      pointerEvents={action ? 'auto' : 'none'}
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={[styles.toast, SURFACE_STYLES[scheme]]}
    >
      <ColorSchemeContext value="dark">
        {icon && <Icon icon={icon} size={19} />}
        <Text variant="subhead" weight={500} style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton label={action.label} variant="subhead" weight={600} align="end" onPress={handleActionPress} />
        )}
      </ColorSchemeContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: 14,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
