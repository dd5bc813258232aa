import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createMedia } from './factories';
import { renderApp } from './render-app';

/** Opens a conversation in which the customer has sent one message for each item of `attachments`. */
export async function openMediaConversation(fakeApi, { channelType = 'whatsapp', attachments = [], ...options } = {}) {
  const { id } = fakeApi.addConversation({ channelType });
  for (const media of attachments.map((overrides) => createMedia(overrides))) {
    fakeApi.addMessage(id, { kind: media.kind, body: null, mediaId: media.id, attachments: [media] });
  }
  const { device } = await renderApp(fakeApi, { ...options, path: `/conversations/${id}` });
  await screen.findByLabelText(/^(Attach|إرفاق)$/);

  const getSentMessages = () => fakeApi.getMessages(id).filter((message) => message.senderType === 'user');
  return { device, ...device.media, getSentMessages };
}

/** `fireGestureHandler` always ends its gesture, so the handlers are called directly to keep the button held. */
export async function holdRecordButton() {
  const callHandler = (name, event) => act(async () => getByGestureTestId('record-gesture').handlers[name](event));
  let translation = { translationX: 0, translationY: 0 };
  await callHandler('onBegin');

  return {
    dragTo({ x = 0, y = 0 }) {
      translation = { translationX: x, translationY: y };
      return callHandler('onUpdate', translation);
    },
    release: (state = State.END) => callHandler('onFinalize', { ...translation, state }),
  };
}
