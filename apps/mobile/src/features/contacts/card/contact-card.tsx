import { spacing } from '@inbox/design-tokens';
import type { Contact } from '@inbox/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../../ui/display/avatar';
import { Banner } from '../../../ui/feedback/banner';
import { HeaderTextButton, NavigationHeader } from '../../../ui/layout/headers';
import { ListGroup } from '../../../ui/layout/list-group';
import { ListRow } from '../../../ui/layout/list-row';
import { Screen } from '../../../ui/layout/screen';
import { ScrollEdge, useScrollEdge } from '../../../ui/layout/scroll-edge';
import { Text } from '../../../ui/text/text';
import { OfflineBanner } from '../../requests/offline-banner';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { useContactName } from '../contact-name';
import { ContactConversations } from '../conversations/contact-conversations';
import { ContactNotes } from '../notes/contact-notes';
import { ContactTags } from '../tags/contact-tags';
import { BlockSheet } from './block-sheet';
import { CARD_AVATAR_SIZE } from './card-skeleton';
import { ContactAddresses, ContactCustomValues } from './contact-details';
import { DeleteSheet } from './delete-sheet';
import { MoreSheet } from './more-sheet';
import { QuickActions } from './quick-actions';
import { useCardActions } from './use-card-actions';

/** The scroll offset at which the name is hidden beneath the header. */
const NAME_HIDDEN_OFFSET = CARD_AVATAR_SIZE + spacing.xxxl;

export function ContactCard({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const insets = useSafeAreaInsets();
  const name = useContactName(contact);
  const offlineReason = useOfflineReason();
  const [openSheet, setOpenSheet] = useState<'more' | 'block' | 'delete' | null>(null);
  const { isScrolled: isNameHidden, scrollProps } = useScrollEdge(NAME_HIDDEN_OFFSET);
  const { blockAction, deleteAction } = useCardActions(contact, setOpenSheet);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen background="backgroundGrouped">
      <NavigationHeader
        title={isNameHidden ? name : undefined}
        trailing={
          <HeaderTextButton
            weight={600}
            label={t('common:edit')}
            disabledReason={offlineReason}
            onPress={() => router.navigate(`/contacts/${contact.id}/edit`)}
          />
        }
      />
      <OfflineBanner message={t('card.offline')} />
      <ScrollEdge isVisible={isNameHidden} />
      <ScrollView
        testID="contact-card"
        {...scrollProps}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View>
          <View style={styles.identity}>
            <Avatar id={contact.id} name={contact.name} size={CARD_AVATAR_SIZE} />
            <Text role="heading" variant="title" align="center" selectable>
              {name}
            </Text>
          </View>
          <ContactTags contact={contact} />
          <QuickActions contact={contact} onMore={() => setOpenSheet('more')} />
        </View>
        {contact.blocked && (
          <Banner
            isRounded
            tone="danger"
            icon={Ban}
            message={t('card.blockedNotice')}
            action={{ label: t('blocking.shortUnblock'), onPress: blockAction.onPress }}
          />
        )}
        <ContactAddresses contact={contact} />
        <ContactCustomValues contact={contact} />
        <ContactNotes contactId={contact.id} />
        <ContactConversations contactId={contact.id} />
        <ListGroup>
          <ListRow {...blockAction} />
          <ListRow {...deleteAction} />
        </ListGroup>
      </ScrollView>
      <MoreSheet
        isOpen={openSheet === 'more'}
        contact={contact}
        actions={[blockAction, deleteAction]}
        onClose={closeSheet}
      />
      <BlockSheet isOpen={openSheet === 'block'} contact={contact} onClose={closeSheet} />
      <DeleteSheet isOpen={openSheet === 'delete'} contact={contact} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  identity: { alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
});
