import { spacing, type ColorRole } from '@inbox/design-tokens';
import type { Conversation, QuotedMessage } from '@inbox/domain';
import type { LucideIcon } from 'lucide-react-native';
import Bot from 'lucide-react-native/icons/bot';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectCurrentUserId } from '../../store/auth/auth-slice';
import { useAppSelector } from '../../store/hooks';
import { IconButton } from '../../ui/controls/icon-button';
import { Icon } from '../../ui/display/icon';
import { MAX_PINNED_FONT_SCALE, Text } from '../../ui/text/text';
import { IconLabel } from '../conversation/bubble/bubble-parts';
import { MessageExcerpt } from '../conversation/bubble/message-quote';
import { useSenderName } from '../conversation/bubble/use-sender-name';
import { useMemberFirstName } from '../members/use-member-first-name';
import { REPLY_MODE, type ComposerProps } from './composer-mode';

/** The line above the input that says what submitting will do. */
export function ModeBar({ conversation, mode, onModeChange }: ComposerProps): ReactNode {
  const { t } = useTranslation('composer');

  function closeMode(): void {
    onModeChange(REPLY_MODE);
  }

  switch (mode.type) {
    case 'reply':
      return mode.quote ? (
        <QuoteBar quote={mode.quote} onClose={closeMode} />
      ) : (
        <HandlerHint conversation={conversation} />
      );
    case 'edit':
      return (
        <ClosableBar icon={Pencil} title={t('editing')} closeLabel={t('cancelEdit')} onClose={closeMode}>
          <MessageExcerpt message={mode.message} />
        </ClosableBar>
      );
    case 'note':
      return (
        <ClosableBar icon={Lock} color="warning" title={t('note')} closeLabel={t('closeNote')} onClose={closeMode}>
          <Text variant="caption" weight={400} color="warning" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {t('noteHint')}
          </Text>
        </ClosableBar>
      );
  }
}

function QuoteBar({ quote, onClose }: { quote: QuotedMessage; onClose: () => void }): ReactNode {
  const { t } = useTranslation('composer');
  const name = useSenderName(quote);
  return (
    <ClosableBar icon={Reply} title={t('replyingTo', { name })} closeLabel={t('cancelReply')} onClose={onClose}>
      <MessageExcerpt message={quote} />
    </ClosableBar>
  );
}

function HandlerHint({ conversation: { assigneeId, botActive } }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('composer');
  const currentUserId = useAppSelector(selectCurrentUserId);
  const name = useMemberFirstName(assigneeId);
  const isHandledByColleague = assigneeId !== null && assigneeId !== currentUserId;
  if (!isHandledByColleague && !botActive) {
    return null;
  }
  return (
    <View style={styles.hint}>
      {isHandledByColleague ? (
        <IconLabel icon={UserRound} label={t('handledBy', { name })} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} />
      ) : (
        <IconLabel icon={Bot} color="bot" label={t('handledByBot')} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} />
      )}
    </View>
  );
}

interface ClosableBarProps {
  icon: LucideIcon;
  title: string;
  color?: ColorRole;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

function ClosableBar({
  icon,
  title,
  color = 'accentText',
  closeLabel,
  onClose,
  children,
}: ClosableBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <Icon icon={icon} size={20} color={color} />
      <View style={styles.texts}>
        <Text
          variant="subhead"
          weight={600}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {title}
        </Text>
        {children}
      </View>
      <IconButton icon={X} iconSize={20} color="textSecondary" label={closeLabel} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xl,
    paddingEnd: spacing.sm,
    paddingTop: spacing.sm,
  },
  texts: { flex: 1, marginStart: spacing.lg },
});
