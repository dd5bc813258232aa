import { size, spacing } from '@inbox/design-tokens';
import type { Conversation } from '@inbox/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../../ui/controls/pressable';
import { Avatar } from '../../../ui/display/avatar';
import { ChannelIcon } from '../../../ui/display/channel-icon';
import { Icon } from '../../../ui/display/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/text/text';
import { useHasLargeText } from '../../../ui/text/use-has-large-text';
import { useContactName } from '../../contacts/contact-name';
import { openContact } from '../../contacts/contact-navigation';
import { HeaderSubtitle } from './header-subtitle';

/** Large text takes the avatar's space, and the channel's icon then moves to the subtitle. */
export function ContactButton({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('conversation');
  const { contact, channelType, tracked } = conversation;
  const name = useContactName(contact);
  const hasAvatar = !useHasLargeText();

  return (
    <Pressable
      accessibilityHint={t('header.openContact')}
      onPress={() => openContact(contact.id)}
      style={styles.button}
    >
      {hasAvatar && (
        <View aria-hidden>
          <Avatar
            id={contact.id}
            name={contact.name}
            size={size.avatarHeader}
            channelType={channelType}
            ringColor="surface"
          />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.name}>
            {name}
          </Text>
          {tracked && <Icon icon={Star} size={14} color="star" isFilled />}
        </View>
        <View style={styles.line}>
          {!hasAvatar && <ChannelIcon type={channelType} size={16} />}
          <HeaderSubtitle conversation={conversation} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: size.touchTarget },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
