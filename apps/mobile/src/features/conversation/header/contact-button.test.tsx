import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderConversation } from '../../../../test/conversation-screen';
import { setUpFakeApi } from '../../../../test/fake-api';

const fakeApi = setUpFakeApi();

function renderInWindow(metrics) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...metrics } });
  return renderConversation(fakeApi);
}

function queryAvatarInitials() {
  const contactButton = screen.getByRole('button', { name: /Layla Haddad/ });
  return within(contactButton).queryByText('LH', { includeHiddenElements: true });
}

it.each([
  { width: 320, fontScale: 1 },
  { width: 390, fontScale: 1.3 },
])('shows the avatar at width=$width, fontScale=$fontScale', async (metrics) => {
  await renderInWindow(metrics);

  expect(queryAvatarInitials()).toBeOnTheScreen();
});

describe('with large text on a narrow phone', () => {
  const metrics = { width: 320, fontScale: 2 };

  it('omits the avatar', async () => {
    await renderInWindow(metrics);

    expect(queryAvatarInitials()).toBeNull();
  });

  it('still shows the channel', async () => {
    await renderInWindow(metrics);

    expect(screen.getByLabelText('WhatsApp')).toBeOnTheScreen();
  });
});
