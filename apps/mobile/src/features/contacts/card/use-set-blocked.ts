import Ban from 'lucide-react-native/icons/ban';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { useUpdateContactMutation } from '../../../store/contacts/contacts-api';
import { useToast } from '../../../ui/feedback/toast';
import { useServerAction } from '../../requests/use-server-action';

/** Returns a function that blocks or unblocks the contact, and then offers Undo. */
export function useSetBlocked(contactId: string): (blocked: boolean) => void {
  const { t } = useTranslation(['contacts', 'common']);
  const [updateContact] = useUpdateContactMutation();
  const runServerAction = useServerAction();
  const showToast = useToast();

  function saveBlocked(blocked: boolean): Promise<unknown> {
    return updateContact({ contactId, changes: { blocked } }).unwrap();
  }

  return (blocked) =>
    runServerAction(async () => {
      await saveBlocked(blocked);
      showToast({
        icon: blocked ? Ban : UserRoundCheck,
        message: t(blocked ? 'blocking.blocked' : 'blocking.unblocked'),
        action: { label: t('common:undo'), onPress: () => runServerAction(() => saveBlocked(!blocked)) },
      });
    });
}
