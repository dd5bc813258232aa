import { spacing } from '@inbox/design-tokens';
import type { Conversation } from '@inbox/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/i18n';
import { useListContactsInfiniteQuery } from '../../store/contacts/contacts-api';
import { useAppDispatch } from '../../store/hooks';
import { TextButton } from '../../ui/controls/text-button';
import { Avatar } from '../../ui/display/avatar';
import { SearchField } from '../../ui/forms/search-field';
import { ActionRow } from '../../ui/sheets/action-row';
import { Sheet } from '../../ui/sheets/sheet';
import { SHEET_PADDING } from '../../ui/sheets/sheet-parts';
import { NoMatchText, SheetDescription } from '../../ui/sheets/sheet-texts';
import { openContact } from '../contacts/contact-navigation';
import { CONTACT_AVATAR_SIZE, ContactRow } from '../contacts/list/contact-row';
import { ListQueryFallback } from '../requests/list-query-fallback';
import { useServerAction } from '../requests/use-server-action';
import { useDebouncedSearch } from '../search/use-debounced-search';
import { addParticipant, removeParticipant } from './participant-requests';
import type { ConversationSheetContentProps, ConversationSheetProps } from './conversation-sheet-props';

export function ParticipantSheet({ isOpen, conversation, onClose }: ConversationSheetProps): ReactNode {
  const { t } = useTranslation('conversationActions');
  return (
    <Sheet isTall isOpen={isOpen} onClose={onClose} title={t('participants.title')}>
      <SheetDescription>{t('participants.description')}</SheetDescription>
      <ParticipantList conversation={conversation} onClose={onClose} />
      <CandidateList conversation={conversation} onClose={onClose} />
    </Sheet>
  );
}

function ParticipantList({ conversation, onClose }: ConversationSheetContentProps): ReactNode {
  const { t } = useTranslation(['conversationActions', 'conversation', 'common']);
  const dispatch = useAppDispatch();
  const runServerAction = useServerAction();

  function handlePress(contactId: string): void {
    onClose();
    openContact(contactId);
  }

  return conversation.participants.map(({ id, name }) => (
    <View key={id} style={styles.participant}>
      <ActionRow
        label={name || t('conversation:unnamedContact')}
        leading={<Avatar id={id} name={name} size={CONTACT_AVATAR_SIZE} />}
        onPress={() => handlePress(id)}
        style={styles.participantRow}
      />
      <TextButton
        align="end"
        color="danger"
        label={t('common:remove')}
        aria-label={t('participants.remove', { name })}
        onPress={() => runServerAction(() => dispatch(removeParticipant(conversation.id, id)))}
      />
    </View>
  ));
}

function CandidateList({ conversation, onClose }: ConversationSheetContentProps): ReactNode {
  const { t } = useTranslation('conversationActions');
  const dispatch = useAppDispatch();
  const runServerAction = useServerAction();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText.trim()) || undefined;
  const language = useLanguage();
  const candidatesQuery = useListContactsInfiniteQuery({ search, language });
  const candidates = candidatesQuery.currentData?.pages[0]?.items.filter(({ id }) => !isInThread(conversation, id));

  function handleSelect(contactId: string): void {
    onClose();
    runServerAction(() => dispatch(addParticipant(conversation.id, contactId)));
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('participants.search')} />
      </View>
      {!candidates && <ListQueryFallback query={candidatesQuery} />}
      {candidates?.length === 0 && <NoMatchText>{t('participants.noMatch')}</NoMatchText>}
      {candidates?.map((contact) => (
        <ContactRow
          key={contact.id}
          contact={contact}
          search={search}
          onSelect={handleSelect}
          style={styles.candidate}
        />
      ))}
    </>
  );
}

function isInThread({ contactId, participants }: Conversation, candidateId: string): boolean {
  return candidateId === contactId || participants.some((participant) => participant.id === candidateId);
}

const styles = StyleSheet.create({
  participant: { flexDirection: 'row', alignItems: 'center' },
  participantRow: { flex: 1, marginEnd: 0 },
  candidate: { marginHorizontal: -SHEET_PADDING, paddingHorizontal: SHEET_PADDING },
  search: { marginVertical: spacing.sm },
});
