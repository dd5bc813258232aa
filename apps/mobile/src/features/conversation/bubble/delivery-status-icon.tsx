import type { ColorRole } from '@inbox/design-tokens';
import type { MessageStatus } from '@inbox/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/display/icon';
import { LabeledGraphic } from '../../../ui/display/labeled-graphic';

const STATUS_ICONS: Record<MessageStatus, { icon: LucideIcon; color: ColorRole; size: number }> = {
  pending: { icon: Clock, color: 'textTertiary', size: 13 },
  sent: { icon: Check, color: 'textTertiary', size: 15 },
  delivered: { icon: CheckCheck, color: 'textTertiary', size: 16 },
  read: { icon: CheckCheck, color: 'readReceipt', size: 16 },
  failed: { icon: CircleAlert, color: 'danger', size: 14 },
};

export function DeliveryStatusIcon({ status }: { status: MessageStatus }): ReactNode {
  const { t } = useTranslation('conversation');
  return (
    <LabeledGraphic label={t(`message.statuses.${status}`)} style={styles.container}>
      <Icon {...STATUS_ICONS[status]} />
    </LabeledGraphic>
  );
}

const styles = StyleSheet.create({
  // A fixed width keeps the adjacent text in position when the status changes.
  container: { width: 16, alignItems: 'center' },
});
