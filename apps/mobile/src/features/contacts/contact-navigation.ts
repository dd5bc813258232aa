import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function openContact(contactId: string): void {
  Keyboard.dismiss();
  router.navigate(`/contacts/${contactId}`);
}

export function openNewContact(): void {
  router.navigate('/contacts/new');
}

/** Returns to the tabs, because the previous screen can be a conversation that was deleted with the contact. */
export function leaveDeletedContact(): void {
  if (router.canDismiss()) {
    router.dismissAll();
  } else {
    router.replace('/contacts');
  }
}
