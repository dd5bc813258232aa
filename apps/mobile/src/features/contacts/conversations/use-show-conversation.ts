import { idParamsSchema } from '@inbox/domain';
import { router, useNavigation } from 'expo-router';

/** Returns a function that opens a conversation, or goes back to it when the card was opened from there. */
export function useShowConversation(): (conversationId: string, sheet?: 'templates') => void {
  const navigation = useNavigation();
  return (conversationId, sheet) => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (idParamsSchema.safeParse(previousRoute?.params).data?.id === conversationId) {
      router.back();
    } else {
      router.navigate({ pathname: '/conversations/[id]', params: { id: conversationId, sheet } });
    }
  };
}
