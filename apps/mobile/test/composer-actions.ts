import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeApi } from './fake-api';
import { pressButton } from './user-actions';

export function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export async function sendMessage(text: string) {
  typeMessage(text);
  await pressButton('Send');
  await screen.findByText(text);
}

export function waitForStoredMessage(fakeApi: FakeApi, expectedFields: object) {
  return waitFor(() => expect(fakeApi.messages.at(-1)).toMatchObject(expectedFields));
}
