import { channelCapabilities, type Channel, type Contact, type Conversation } from '@inbox/domain';
import { useTranslation } from 'react-i18next';
import { requestConversation } from '../../../store/conversations/conversation-thunks';
import { useAppDispatch } from '../../../store/hooks';
import { useGetChannelsQuery } from '../../../store/server-api';
import { useServerAction } from '../../requests/use-server-action';
import { useContactConversations } from './use-contact-conversations';
import { useShowConversation } from './use-show-conversation';

/** A channel on which the contact can be messaged. */
export interface ChannelOption {
  channel: Channel;
  /** The contact has no conversation on `channel` yet. */
  isNew: boolean;
  openConversation: () => void;
}

export function useChannelOptions(contact: Contact): { options: ChannelOption[]; disabledReason: string | null } {
  const { t } = useTranslation(['contacts', 'errors']);
  const dispatch = useAppDispatch();
  const runServerAction = useServerAction();
  const showConversation = useShowConversation();
  const { data: channels = [] } = useGetChannelsQuery();
  const { conversations } = useContactConversations(contact.id);
  const ownConversations = conversations.filter(({ contactId }) => contactId === contact.id);

  function hasConversation({ id }: Channel): boolean {
    return [...contact.channels, ...ownConversations].some(({ channelId }) => channelId === id);
  }

  function canStartConversation({ type, active }: Channel): boolean {
    return active && channelCapabilities[type].supportsTemplates && contact.phone !== null && !contact.blocked;
  }

  function showComposer({ id, lastMessage }: Conversation): void {
    showConversation(id, lastMessage === null && !contact.blocked ? 'templates' : undefined);
  }

  function openChannel(channelId: string): void {
    const cachedConversation = ownConversations.find((conversation) => conversation.channelId === channelId);
    if (cachedConversation) {
      showComposer(cachedConversation);
      return;
    }
    // The server responds with the existing conversation when there is one.
    const body = { contactId: contact.id, channelId };
    runServerAction(() =>
      dispatch(requestConversation({ method: 'POST', path: '/conversations', body })).then(showComposer),
    );
  }

  function getDisabledReason(): string {
    if (contact.blocked) {
      return t('errors:request.contact_blocked');
    }
    return contact.phone === null ? t('errors:request.contact_has_no_phone') : t('conversations.noWhatsApp');
  }

  const options = channels
    .filter((channel) => hasConversation(channel) || canStartConversation(channel))
    .map((channel) => ({ channel, isNew: !hasConversation(channel), openConversation: () => openChannel(channel.id) }));
  return { options, disabledReason: options.length === 0 ? getDisabledReason() : null };
}
