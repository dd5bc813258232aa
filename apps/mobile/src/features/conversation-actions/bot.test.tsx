import { screen } from '@testing-library/react-native';
import {
  IGNORE_BIDI_MARKS,
  renderConversation,
  selectConversationAction,
  waitForStoredConversation,
} from '../../../test/conversation-screen';
import { setUpFakeApi } from '../../../test/fake-api';
import { stubConversationChange, stubList } from '../../../test/stub-route';
import { pressButton } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

describe('bot', () => {
  it('turns the bot off', async () => {
    const { conversation } = await renderConversation(fakeApi, { conversation: { botActive: true } });

    await pressButton('Bot on');

    await waitForStoredConversation(fakeApi, conversation.id, { botActive: false });
  });

  it('reports that the channel has no flow when the bot is turned on', async () => {
    await renderConversation(fakeApi);

    await pressButton('Bot off');

    expect(await screen.findByText(/This channel has no bot flow/)).toBeOnTheScreen();
  });

  it('starts a flow', async () => {
    stubList(fakeApi, '/flows', [{ id: 'flow-1', name: 'Order status', steps: [{ id: 'end', type: 'handoff' }] }]);
    stubConversationChange(fakeApi, 'post', '/flow-run', { runningFlowName: 'Order status' });
    await renderConversation(fakeApi);

    await selectConversationAction('Start a flow');
    await pressButton(/Order status/);

    expect(await screen.findByText('The bot is running “Order status”', IGNORE_BIDI_MARKS)).toBeOnTheScreen();
  });

  it('stops a running flow', async () => {
    stubConversationChange(fakeApi, 'delete', '/flow-run', { runningFlowName: null });
    const { conversation } = await renderConversation(fakeApi, { conversation: { runningFlowName: 'Welcome' } });

    await pressButton('Stop');

    await waitForStoredConversation(fakeApi, conversation.id, { runningFlowName: null });
  });
});
