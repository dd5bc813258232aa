import { createSelector } from '@reduxjs/toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getOutgoingText, type OutboxEntry } from '../../store/outbox/outbox-entry';
import { selectOutboxEntries } from '../../store/outbox/outbox-slice';
import { selectWorkspaces, workspaceSelected } from '../../store/workspaces/workspaces-slice';
import { Avatar } from '../../ui/display/avatar';
import { Icon } from '../../ui/display/icon';
import { Banner } from '../../ui/feedback/banner';
import { ActionRow } from '../../ui/sheets/action-row';
import { Sheet } from '../../ui/sheets/sheet';
import { useContactName } from '../contacts/contact-name';
import { openConversation } from './open-conversation';

const selectFailedEntries = createSelector([selectOutboxEntries], (entries) =>
  entries.filter(({ status }) => status === 'failed'),
);

/** Opens the conversation screen, which offers the message for copying even when the conversation is gone. */
function UnsentMessageRow({ entry, onNavigate }: { entry: OutboxEntry; onNavigate: () => void }): ReactNode {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const { conversationId, workspaceId, contact, message } = entry;
  const contactName = useContactName(contact);
  const isMember = useAppSelector((state) => selectWorkspaces(state).some(({ id }) => id === workspaceId));

  function handlePress(): void {
    onNavigate();
    if (isMember) {
      dispatch(workspaceSelected(workspaceId));
    }
    openConversation(conversationId);
  }

  return (
    <ActionRow
      label={contactName}
      description={getOutgoingText(message) || t(`kinds.${message.kind}`)}
      leading={<Avatar id={contact.id} name={contact.name} size={40} />}
      trailing={<Icon icon={ChevronRight} size={18} color="textTertiary" />}
      onPress={handlePress}
    />
  );
}

function UnsentMessages({ entries }: { entries: OutboxEntry[] }): ReactNode {
  const { t } = useTranslation('inbox');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        tone="danger"
        icon={CircleAlert}
        message={t('unsent.banner', { count: entries.length })}
        action={{ label: t('unsent.review'), onPress: () => setIsOpen(true) }}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('unsent.title')}>
        {entries.map((entry) => (
          <UnsentMessageRow key={entry.clientId} entry={entry} onNavigate={() => setIsOpen(false)} />
        ))}
      </Sheet>
    </>
  );
}

/** A refused message exists only on this phone, and its conversation can be filtered out or gone. */
export function UnsentMessagesBanner(): ReactNode {
  const entries = useAppSelector(selectFailedEntries);
  return entries.length > 0 && <UnsentMessages entries={entries} />;
}
