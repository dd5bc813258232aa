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
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { useOpenUrl } from '../../../ui/use-open-url';
import { ChannelSheet } from '../conversations/channel-sheet';
import { useMessageTargets } from '../conversations/use-message-targets';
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
        onPress={() => openUrl(`tel:${phone ?? ''}`)}
      />
      <ActionTile
        icon={Mail}
        label={t('card.email')}
        disabledReason={email === null ? t('card.noEmail') : null}
        onPress={() => openUrl(`mailto:${email ?? ''}`)}
      />
      <ActionTile icon={Ellipsis} label={t('common:more')} onPress={onMore} />
    </View>
  );
}

/** Asks for the channel only when there are several. */
function MessageAction({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation('contacts');
  const { targets, disabledReason } = useMessageTargets(contact);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyTarget = targets.length === 1 ? targets[0] : undefined;

  return (
    <>
      <ActionTile
        icon={MessageCircle}
        label={t('card.message')}
        disabledReason={disabledReason}
        onPress={onlyTarget ? onlyTarget.open : () => setIsSheetOpen(true)}
      />
      <ChannelSheet isOpen={isSheetOpen} targets={targets} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function ActionTile({ icon, label, disabledReason, onPress }: CardAction): ReactNode {
  const styles = useStyles();
  return (
    <Pressable disabledReason={disabledReason} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="accentText" />
      <Text variant="caption" color="accentText" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 62,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
