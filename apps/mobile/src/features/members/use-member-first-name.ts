import { getFirstName } from '@inbox/domain';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../store/server-api';

/** Returns a generic name while the member list has not loaded. */
export function useMemberFirstName(userId: string | null): string {
  const { t } = useTranslation(['conversationActions', 'common']);
  const member = useMember(userId);
  if (!member) {
    return t('unknownMember');
  }
  return member.displayName === null ? t('common:deletedUser') : getFirstName(member.displayName);
}
