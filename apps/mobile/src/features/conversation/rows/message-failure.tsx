import { radius, spacing } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import { resendMessage } from '../../../store/messages/message-thunks';
import { resendOutboxEntry } from '../../../store/outbox/outbox-thunks';
import { Pressable } from '../../../ui/controls/pressable';
import { Icon } from '../../../ui/display/icon';
import { Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { useServerAction } from '../../requests/use-server-action';
import { getFailureAction } from '../thread/message-permissions';
import { useThreadContext } from '../thread/thread-context';
import { isQueuedMessage, type ThreadMessage } from '../thread/thread-message';

export function MessageFailure({ message }: { message: ThreadMessage }): ReactNode {
  const { t } = useTranslation(['conversation', 'templates']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const runServerAction = useServerAction();
  const thread = useThreadContext();
  const reason = useFailureReason(message);
  const action = getFailureAction(message, thread);

  function handleResend(): void {
    if (isQueuedMessage(message)) {
      dispatch(resendOutboxEntry(message.outboxEntry.clientId));
    } else {
      runServerAction(() => dispatch(resendMessage(message.id)));
    }
  }

  return (
    <View style={styles.failure}>
      <Text variant="caption" color="danger" align="end" style={styles.reason}>
        {reason}
      </Text>
      {action === 'resend' && (
        <ActionButton icon={RotateCw} label={t('conversation:message.resend')} onPress={handleResend} />
      )}
      {action === 'send_template' && (
        <ActionButton icon={LayoutTemplate} label={t('templates:title')} onPress={thread.openTemplates} />
      )}
    </View>
  );
}

/** The server refused a queued message. The provider refused a stored one. */
function useFailureReason(message: ThreadMessage): string {
  const { t } = useTranslation(['errors', 'common']);
  const { channelType } = useThreadContext();
  const channel =
    channelType === 'other'
      ? t('channelSubjects.generic')
      : t('channelSubjects.named', { name: t(`common:channelTypes.${channelType}`) });

  return isQueuedMessage(message)
    ? t(`request.${message.errorCode ?? 'internal_error'}`)
    : t(`delivery.${message.errorCode ?? 'provider_rejected'}`, { channel });
}

function ActionButton({ icon, label, onPress }: { icon: LucideIcon; label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable onPress={onPress} style={styles.touchTarget}>
      <View style={styles.button}>
        <Icon icon={icon} size={15} color="accentText" />
        <Text variant="subhead" weight={600} color="accentText">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // At a large font size, the button moves below the reason.
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  reason: { flexGrow: 1, flexBasis: '55%', paddingVertical: spacing.xs },
  touchTarget: { paddingVertical: 6 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
