import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** Opens the thread at the message with `sequence`, or else at its newest messages. */
export function openConversation(conversationId: string, sequence?: number): void {
  Keyboard.dismiss();
  // Unlike `push`, `navigate` ignores the second tap of a double tap.
  router.navigate({ pathname: '/conversations/[id]', params: { id: conversationId, sequence } });
}
