import { spacing } from '@inbox/design-tokens';
import type { Conversation, Presence } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectPresences } from '../../../store/presence/presence-slice';
import { Avatar } from '../../../ui/display/avatar';
import { MAX_PINNED_FONT_SCALE, Text } from '../../../ui/text/text';
import { useContactFirstName } from '../../contacts/contact-name';
import { useMemberFirstName } from '../../members/use-member-first-name';

const MAX_ROW_COUNT = 2;

/** Shows who else is in the conversation. People who are typing a reply come first. */
export function PresenceIndicator({ conversation }: { conversation: Conversation }): ReactNode {
  const presences = useAppSelector((state) => selectPresences(state, conversation.id));
  return [...presences]
    .sort((first, second) => Number(second.activity === 'typing') - Number(first.activity === 'typing'))
    .slice(0, MAX_ROW_COUNT)
    .map((presence) => <PresenceRow key={presence.userId} presence={presence} contact={conversation.contact} />);
}

interface PresenceRowProps {
  presence: Presence;
  contact: Conversation['contact'];
}

function PresenceRow({ presence: { userId, activity }, contact }: PresenceRowProps): ReactNode {
  const { t } = useTranslation('conversation');
  const memberName = useMemberFirstName(userId);
  const contactName = useContactFirstName(contact);
  if (activity === 'left') {
    return null;
  }

  const isCustomer = userId === null;
  const name = isCustomer ? contactName : memberName;
  return (
    <View aria-live="polite" style={styles.row}>
      <Avatar id={userId ?? contact.id} name={name} size={20} />
      <Text
        variant="caption"
        color={activity === 'typing' ? 'accentText' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.text}
      >
        {t(isCustomer ? 'presence.customerTyping' : `presence.${activity}`, { name })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: 6,
  },
  text: { flexShrink: 1 },
});
