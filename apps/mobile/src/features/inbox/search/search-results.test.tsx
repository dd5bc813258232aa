import { act, fireEvent, screen } from '@testing-library/react-native';
import { waitForStoredConversation } from '../../../../test/conversation-screen';
import { setUpFakeApi } from '../../../../test/fake-api';
import { enterSearch, renderOneRow, SWIPE_DISTANCE, swipeRow, waitForRows } from '../../../../test/inbox-screen';
import { waitForPathname } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();

describe('search', () => {
  it('retrieves an archived conversation from its results', async () => {
    const { id } = fakeApi.addConversation({ contact: { name: 'Daniel Okafor' }, status: 'archived' });
    await renderOneRow(fakeApi);
    enterSearch('daniel');
    await waitForRows('Daniel Okafor');

    await swipeRow(id, -SWIPE_DISTANCE);

    await waitForStoredConversation(fakeApi, id, { status: 'open' });
  });

  it('finds cached conversations while offline', async () => {
    const { device } = await renderOneRow(fakeApi);
    await act(async () => {
      fakeApi.addConversation({ contact: { name: 'أحمد' } });
      fakeApi.isReachable = false;
      device.network.setOnline(false);
    });

    enterSearch('احمد');

    await waitForRows('أحمد');
  });

  it('says when nothing matches', async () => {
    await renderOneRow(fakeApi);

    enterSearch('Zanzibar');

    expect(await screen.findByText(/No results for .*Zanzibar/)).toBeOnTheScreen();
  });

  describe('for message text', () => {
    async function searchForMessage() {
      const { id } = await renderOneRow(fakeApi);
      await act(async () => fakeApi.addMessage(id, { body: 'أين الفاتورة؟' }));
      enterSearch('الفاتوره');
      return id;
    }

    it('highlights the match in its original spelling', async () => {
      await searchForMessage();

      expect(await screen.findByTestId('search-match')).toHaveTextContent('الفاتورة');
    });

    it('opens the conversation of a result', async () => {
      const id = await searchForMessage();

      fireEvent.press(await screen.findByTestId('message-result'));

      await waitForPathname(`/conversations/${id}`);
    });
  });
});
