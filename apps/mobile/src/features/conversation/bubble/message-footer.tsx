import { spacing } from '@inbox/design-tokens';
import Bot from 'lucide-react-native/icons/bot';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../i18n/date-formats';
import { useLanguage } from '../../../i18n/i18n';
import { Icon } from '../../../ui/display/icon';
import { Text, type TextProps } from '../../../ui/text/text';
import { BubbleLongPressContext } from '../thread/thread-context';
import { getSentAt, type ThreadMessage } from '../thread/thread-message';
import { DeliveryStatusIcon } from './delivery-status-icon';
import { useMenuAccessibility } from './use-menu-accessibility';
import { useSenderName } from './use-sender-name';

interface MessageFooterProps {
  message: ThreadMessage;
  hasSenderName: boolean;
  /** Uses a stronger text color, for a footer on top of a picture. */
  isOverlay: boolean;
}

export function MessageFooter({ message, hasSenderName, isOverlay }: MessageFooterProps): ReactNode {
  const { t } = useTranslation('conversation');
  const language = useLanguage();
  const senderName = useSenderName(message);
  const accessibilityProps = useMenuAccessibility('footer', message, use(BubbleLongPressContext));
  const isOutbound = message.direction === 'out';
  const textProps: TextProps = { variant: 'caption', weight: 400, color: isOverlay ? 'text' : 'textSecondary' };

  // Separate elements follow the interface direction whatever the script of the sender's name.
  function renderLabel(label: string, style?: TextProps['style']): ReactNode {
    return (
      <>
        <Text {...textProps} numberOfLines={1} style={style}>
          {label}
        </Text>
        <Text {...textProps} aria-hidden>
          ·
        </Text>
      </>
    );
  }

  return (
    <View {...accessibilityProps} style={styles.footer}>
      {message.senderType === 'bot' && <Icon icon={Bot} size={14} color="bot" />}
      {isOutbound && hasSenderName && renderLabel(senderName, styles.senderName)}
      {message.editedAt !== null && message.unsentAt === null && renderLabel(t('message.edited'))}
      <Text {...textProps}>{formatTime(getSentAt(message), language)}</Text>
      {isOutbound && (message.kind !== 'note' || message.status !== 'sent') && (
        <DeliveryStatusIcon status={message.status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  senderName: { flexShrink: 1 },
});
