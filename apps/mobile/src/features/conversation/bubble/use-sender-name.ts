import type { QuotedMessage } from '@inbox/domain';
import { useTranslation } from 'react-i18next';
import { useMemberFirstName } from '../../members/use-member-first-name';
import { useThreadContext } from '../thread/thread-context';

export function useSenderName({
  senderType,
  senderUserId,
}: Pick<QuotedMessage, 'senderType' | 'senderUserId'>): string {
  const { t } = useTranslation(['conversation', 'common']);
  const { contactName, channelType } = useThreadContext();
  const memberName = useMemberFirstName(senderUserId);

  switch (senderType) {
    case 'customer':
      return contactName;
    case 'bot':
      return t('common:bot');
    case 'external_app':
      return t('message.externalApp', { channel: t(`common:channelTypes.${channelType}`) });
    case 'user':
    case 'system':
      return memberName;
  }
}
