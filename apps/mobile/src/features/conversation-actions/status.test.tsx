import { waitFor } from '@testing-library/react-native';
import {
  renderConversation,
  selectConversationAction,
  waitForStoredConversation,
} from '../../../test/conversation-screen';
import { getTimeInMinutes } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { pressButton, pressControl } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

describe('status', () => {
  it('sets the status from the sheet', async () => {
    const { conversation } = await renderConversation(fakeApi);

    await pressButton('Status: Open');
    await pressControl('radio', /Pending/);

    await waitForStoredConversation(fakeApi, conversation.id, { status: 'pending' });
  });

  it('restores the previous status with Undo', async () => {
    const { conversation } = await renderConversation(fakeApi, { conversation: { status: 'pending' } });
    await pressButton('Resolve');
    await waitForStoredConversation(fakeApi, conversation.id, { status: 'resolved' });

    await pressButton('Undo');

    await waitForStoredConversation(fakeApi, conversation.id, { status: 'pending' });
  });

  it.each([
    ['Archive', {}, { status: 'archived' }],
    ['Retrieve from archive', { status: 'archived' }, { status: 'open' }],
    ['Track', {}, { tracked: true }],
    ['Stop tracking', { tracked: true }, { tracked: false }],
  ])('applies the "%s" menu action', async (actionName, initialFields, expectedFields) => {
    const { conversation } = await renderConversation(fakeApi, { conversation: initialFields });

    await selectConversationAction(actionName);

    await waitForStoredConversation(fakeApi, conversation.id, expectedFields);
  });

  it('snoozes until a preset time', async () => {
    const { conversation } = await renderConversation(fakeApi);

    await selectConversationAction('Snooze');
    await pressButton(/Tomorrow morning/);

    await waitFor(() => expect(new Date(fakeApi.getConversation(conversation.id).snoozedUntil).getHours()).toBe(9));
  });

  it('ends a snooze from the banner', async () => {
    const { conversation } = await renderConversation(fakeApi, {
      conversation: { snoozedUntil: getTimeInMinutes(60) },
    });

    await pressButton('Unsnooze');

    await waitForStoredConversation(fakeApi, conversation.id, { snoozedUntil: null });
  });
});
