import type { Conversation, Message } from '@inbox/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ConversationOverrides } from './factories';
import type { FakeApi } from './fake-api';
import { renderApp } from './render-app';
import { pressButton, pressControl } from './user-actions';

interface RenderConversationOptions {
  conversation?: ConversationOverrides;
  messages?: Partial<Message>[];
  query?: string;
  language?: 'ar' | 'en';
}

export const CUSTOMER_TEXT = 'Is my order shipped?';

/** Opens a new conversation, and waits until its messages are shown and the socket is subscribed. */
export async function renderConversation(
  fakeApi: FakeApi,
  {
    conversation: overrides,
    messages = [{ body: CUSTOMER_TEXT }],
    query = '',
    language,
  }: RenderConversationOptions = {},
) {
  const conversation: Conversation = fakeApi.addConversation(overrides);
  const storedMessages = messages.map((message) => fakeApi.addMessage(conversation.id, message));
  const app = await renderApp(fakeApi, { path: `/conversations/${conversation.id}${query}`, language });
  await screen.findByTestId('message-list');
  await waitFor(() => expect(fakeApi.getSocket()?.workspaceId).toBe(conversation.workspaceId));
  return { ...app, conversation, messages: storedMessages };
}

export async function renderOfflineConversation(fakeApi: FakeApi) {
  const app = await renderConversation(fakeApi);
  act(() => app.device.network.setOnline(false));
  return app;
}

export function waitForStoredConversation(fakeApi: FakeApi, conversationId: string, expectedFields: object) {
  return waitFor(() => expect(fakeApi.getConversation(conversationId)).toMatchObject(expectedFields));
}

export async function selectConversationAction(actionName: string) {
  await pressButton('Conversation options');
  await pressButton(actionName);
}

export async function selectMessageAction(messageText: string, actionName: string) {
  fireEvent(await screen.findByText(messageText), 'longPress');
  await pressControl('menuitem', actionName);
}

/** Query options that ignore the invisible characters which set the direction of a name or number. */
export const IGNORE_BIDI_MARKS = { normalizer: (text: string) => text.replace(/\p{Bidi_Control}/gu, '') };

export function createNumberedMessages(messageCount: number) {
  return Array.from({ length: messageCount }, (_value, index) => ({ body: `Message ${index + 1}` }));
}
