import { sequenceSchema } from '@inbox/domain';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ConversationScreen } from '../../../features/conversation/conversation-screen';

// On iOS 26 the back swipe covers the whole screen by default, where it would compete with swipe to reply.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function ConversationRoute(): ReactNode {
  const { id, sequence = '', sheet } = useLocalSearchParams<{ id: string; sequence?: string; sheet?: string }>();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ConversationScreen
        key={`${id}:${sequence}`}
        conversationId={id}
        initialState={{
          sequence: sequenceSchema.safeParse(Number(sequence)).data,
          sheet: sheet === 'templates' ? sheet : null,
        }}
      />
    </>
  );
}
