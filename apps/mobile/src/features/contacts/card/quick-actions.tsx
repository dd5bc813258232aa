import { radius, spacing } from '@inbox/design-tokens';
import type { Contact } from '@inbox/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '../../../ui/controls/pressable';
import { Icon } from '../../../ui/display/icon';
import { createEmailUrl, createPhoneUrl } from '../../../ui/links/external-links';
import { useOpenUrl } from '../../../ui/links/use-open-url';
import { Text } from '../../../ui/text/text';
import { useHasLargeText } from '../../../ui/text/use-has-large-text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { ChannelSheet } from '../conversations/channel-sheet';
import { useChannelOptions } from '../conversations/use-channel-options';
import type { CardAction } from './use-card-actions';

export function QuickActions({ contact, onMore }: { contact: Contact; onMore: () => void }): ReactNode {
  const { t } = useTranslation(['contacts', 'common', 'errors']);
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const { phone, email } = contact;

  return (
    <View style={styles.actions}>
      <MessageAction contact={contact} />
      <ActionTile
        icon={Phone}
        label={t('card.call')}
        disabledReason={phone === null ? t('errors:request.contact_has_no_phone') : null}
        onPress={() => openUrl(createPhoneUrl(phone ?? ''))}
      />
      <ActionTile
        icon={Mail}
        label={t('card.email')}
        disabledReason={email === null ? t('card.noEmail') : null}
        onPress={() => openUrl(createEmailUrl(email ?? ''))}
      />
      <ActionTile icon={Ellipsis} label={t('common:more')} onPress={onMore} />
    </View>
  );
}

/** Asks for the channel only when there are several. */
function MessageAction({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation('contacts');
  const { options, disabledReason } = useChannelOptions(contact);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyOption = options.length === 1 ? options[0] : undefined;

  return (
    <>
      <ActionTile
        icon={MessageCircle}
        label={t('card.message')}
        disabledReason={disabledReason}
        onPress={onlyOption ? onlyOption.openConversation : () => setIsSheetOpen(true)}
      />
      <ChannelSheet isOpen={isSheetOpen} options={options} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function ActionTile({ icon, label, disabledReason, onPress }: CardAction): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Pressable
      disabledReason={disabledReason}
      onPress={onPress}
      style={[styles.tile, hasLargeText && styles.halfWidthTile]}
    >
      <Icon icon={icon} color="accentText" />
      <Text variant="caption" color="accentText" numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 62,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  halfWidthTile: { flexBasis: '40%', paddingVertical: spacing.sm },
}));
