import type { ColorRole } from '@inbox/design-tokens';
import type { MessageStatus } from '@inbox/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../../ui/display/icon';
import { LabeledGraphic } from '../../../ui/display/labeled-graphic';

/** One width for every status keeps the adjacent text in position when the status changes. */
const CONTAINER_WIDTH = 16;
const MAX_ICON_SCALE = 1.5;

const STATUS_ICONS: Record<MessageStatus, { icon: LucideIcon; color: ColorRole; size: number }> = {
  pending: { icon: Clock, color: 'textTertiary', size: 13 },
  sent: { icon: Check, color: 'textTertiary', size: 15 },
  delivered: { icon: CheckCheck, color: 'textTertiary', size: 16 },
  read: { icon: CheckCheck, color: 'readReceipt', size: 16 },
  failed: { icon: CircleAlert, color: 'danger', size: 14 },
};

export function DeliveryStatusIcon({ status }: { status: MessageStatus }): ReactNode {
  const { t } = useTranslation('conversation');
  const { icon, color, size } = STATUS_ICONS[status];
  // No text repeats the status, so the icon follows the font size.
  const scale = Math.min(useWindowDimensions().fontScale, MAX_ICON_SCALE);
  return (
    <LabeledGraphic
      label={t(`message.statuses.${status}`)}
      style={[styles.container, { width: CONTAINER_WIDTH * scale }]}
    >
      <Icon icon={icon} color={color} size={size * scale} />
    </LabeledGraphic>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
