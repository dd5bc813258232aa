import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNumberedMessages, renderConversation } from '../../../test/conversation-screen';
import { createMessage } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { messagesReceived } from '../../store/messages/messages-slice';
import * as messageBubbleModule from './bubble/message-bubble';

const fakeApi = setUpFakeApi();

describe('render counts', () => {
  const bubbleRenders = jest.spyOn(messageBubbleModule, 'MessageBubble');

  it('renders no bubble for a keystroke', async () => {
    await renderConversation(fakeApi);
    bubbleRenders.mockClear();

    fireEvent.changeText(screen.getByLabelText('Message'), 'Y');

    expect(bubbleRenders).not.toHaveBeenCalled();
  });

  it('renders only the new bubble for an inbound message', async () => {
    const { conversation } = await renderConversation(fakeApi, { messages: createNumberedMessages(5) });
    bubbleRenders.mockClear();

    act(() => fakeApi.addMessage(conversation.id, { body: 'Message 6' }));

    await screen.findByText('Message 6');
    expect(bubbleRenders.mock.calls.map(([props]) => props.message.body)).toEqual(['Message 6']);
  });

  it('mounts a bounded number of bubbles for 5,000 loaded messages', async () => {
    const { conversation, store } = await renderConversation(fakeApi);
    const messages = createNumberedMessages(5000).map((message, index) =>
      createMessage({ ...message, conversationId: conversation.id, sequence: index + 1 }),
    );

    act(() => store.dispatch(messagesReceived(messages)));

    await screen.findByText('Message 5000');
    expect(screen.getAllByTestId('message-bubble').length).toBeLessThan(40);
  });
});
