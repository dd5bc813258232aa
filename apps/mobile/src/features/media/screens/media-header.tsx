import type { Conversation } from '@inbox/domain';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/controls/icon-button';
import { NavigationHeader } from '../../../ui/layout/headers';
import { navigateBack } from '../../../ui/layout/navigate-back';
import { useContactName } from '../../contacts/contact-name';

export function HeaderButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton {...props} variant="muted" iconSize={20} />;
}

export function MediaHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const closeButton = <HeaderButton icon={X} label={t('close')} onPress={navigateBack} />;
  return <NavigationHeader title={title} leading={closeButton} trailing={trailing} />;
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
