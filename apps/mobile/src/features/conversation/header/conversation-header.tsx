import { size, spacing } from '@inbox/design-tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/controls/icon-button';
import { Pressable } from '../../../ui/controls/pressable';
import { Avatar } from '../../../ui/display/avatar';
import { Divider } from '../../../ui/display/divider';
import { Icon } from '../../../ui/display/icon';
import { BackButton } from '../../../ui/layout/headers';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/text/text';
import { useContactName } from '../../contacts/contact-name';
import { openContact } from '../../contacts/contact-navigation';
import { useConversationActions } from '../../conversation-actions/use-conversation-actions';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { HeaderChips } from './header-chips';
import type { HeaderProps } from './header-props';
import { HeaderSubtitle } from './header-subtitle';

export function ConversationHeader({ conversation, onOpenSheet }: HeaderProps): ReactNode {
  const { t } = useTranslation('conversation');
  const { contact, channelType, tracked, status } = conversation;
  const name = useContactName(contact);
  const offlineReason = useOfflineReason();
  const { setStatus } = useConversationActions();
  const isResolved = status === 'resolved';

  return (
    <View>
      <View style={styles.titleRow}>
        <BackButton />
        <Pressable
          accessibilityHint={t('header.openContact')}
          onPress={() => openContact(contact.id)}
          style={styles.contact}
        >
          <View aria-hidden>
            <Avatar
              id={contact.id}
              name={contact.name}
              size={size.avatarHeader}
              channelType={channelType}
              ringColor="surface"
            />
          </View>
          <View style={styles.texts}>
            <View style={styles.nameRow}>
              <Text
                variant="headline"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.name}
              >
                {name}
              </Text>
              {tracked && <Icon icon={Star} size={14} color="star" isFilled />}
            </View>
            <HeaderSubtitle conversation={conversation} />
          </View>
        </Pressable>
        <IconButton
          icon={CircleCheck}
          color={isResolved ? 'success' : 'text'}
          label={t(isResolved ? 'header.reopen' : 'header.resolve')}
          disabledReason={offlineReason}
          onPress={() => setStatus(conversation, isResolved ? 'open' : 'resolved')}
        />
        <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => onOpenSheet('menu')} />
      </View>
      <View style={styles.chips}>
        <HeaderChips conversation={conversation} onOpenSheet={onOpenSheet} />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingEnd: spacing.xs },
  contact: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: size.touchTarget },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  chips: { paddingBottom: spacing.xs },
});
