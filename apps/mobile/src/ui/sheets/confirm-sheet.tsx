import { spacing } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/button';
import { IconCircle } from '../display/icon-circle';
import { Text } from '../text/text';
import { Sheet, type SheetVisibilityProps } from './sheet';

interface ConfirmationProps {
  icon?: LucideIcon;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** The content of a `ConfirmSheet`, for a sheet that keeps state of its own. */
export function Confirmation({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.content}>
      {icon && <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onClose} />
      </View>
    </View>
  );
}

export function ConfirmSheet({ isOpen, ...props }: ConfirmationProps & SheetVisibilityProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} accessibilityLabel={props.title}>
      <Confirmation {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  texts: { gap: spacing.sm },
  buttons: { gap: spacing.md },
});
