import type { Conversation } from '@inbox/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../../i18n/date-formats';
import { useLanguage } from '../../../i18n/i18n';
import { useServerTime } from '../../../store/connection/use-server-time';
import { IconButton } from '../../../ui/controls/icon-button';
import { NavigationHeader } from '../../../ui/layout/headers';
import { navigateBack } from '../../../ui/layout/navigate-back';
import { useContactName } from '../../contacts/contact-name';
import type { MediaAttribution } from '../media-context';

export function HeaderButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton {...props} variant="muted" iconSize={20} />;
}

function MediaHeader(props: { title: string; subtitle?: string; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const closeButton = <HeaderButton icon={X} label={t('close')} onPress={navigateBack} />;
  return <NavigationHeader {...props} leading={closeButton} />;
}

export function SenderHeader({
  attribution: { senderName, sentAt },
  trailing,
}: {
  attribution: MediaAttribution;
  trailing: ReactNode;
}): ReactNode {
  const language = useLanguage();
  const now = useServerTime(millisecondsInMinute);
  return <MediaHeader title={senderName} subtitle={formatDayAndTime(sentAt, now, language)} trailing={trailing} />;
}

export function RecipientHeader({
  conversation: { contact },
  trailing,
}: {
  conversation: Conversation;
  trailing?: ReactNode;
}): ReactNode {
  const { t } = useTranslation('media');
  const name = useContactName(contact);
  return <MediaHeader title={t('preview.recipient', { name })} trailing={trailing} />;
}
