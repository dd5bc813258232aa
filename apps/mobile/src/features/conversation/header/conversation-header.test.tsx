import { act, fireEvent, screen } from '@testing-library/react-native';
import { http } from 'msw';
import {
  renderConversation,
  selectConversationAction,
  waitForStoredConversation,
} from '../../../../test/conversation-screen';
import { createChannel, getTimeInMinutes } from '../../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../../test/fake-api';
import { stubConversationChange, stubList } from '../../../../test/stub-route';
import { pressButton, waitForPathname } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();

describe('header', () => {
  it('opens the contact card', async () => {
    const { conversation } = await renderConversation(fakeApi);
    fakeApi.use(http.get(`${SERVER_URL}/contacts/*`, () => createErrorResponse(404, 'not_found')));

    await pressButton(/Layla Haddad/);

    await waitForPathname(`/contacts/${conversation.contactId}`);
  });

  it('opens one contact card for a double tap', async () => {
    const { conversation } = await renderConversation(fakeApi);
    fakeApi.use(http.get(`${SERVER_URL}/contacts/*`, () => createErrorResponse(404, 'not_found')));
    const contactButton = screen.getByRole('button', { name: /Layla Haddad/ });
    fireEvent.press(contactButton);
    fireEvent.press(contactButton);
    await waitForPathname(`/contacts/${conversation.contactId}`);

    await pressButton('Back');

    await waitForPathname(`/conversations/${conversation.id}`);
  });

  it.each([
    [6.5 * 24 * 60, /^6 days left to reply$/],
    [23.5 * 60, /^23 h left to reply$/],
    [49, /^4\d min left to reply$/],
    [-1, /^Reply window closed$/],
  ])('describes a reply window that expires in %d minutes', async (minuteCount, expectedText) => {
    await renderConversation(fakeApi, { conversation: { replyWindowExpiresAt: getTimeInMinutes(minuteCount) } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the channel when the workspace has two of its type', async () => {
    stubList(fakeApi, '/channels', [createChannel({ name: 'Sales' }), createChannel({ id: 'support-id' })]);

    await renderConversation(fakeApi, { conversation: { replyWindowExpiresAt: null } });

    expect(await screen.findByText('Sales')).toBeOnTheScreen();
  });

  it('explains why an action is disabled offline', async () => {
    const { device } = await renderConversation(fakeApi);
    act(() => device.network.setOnline(false));

    await pressButton('Resolve');

    expect(screen.getByText('You’re offline. Connect to the internet to do this.')).toBeOnTheScreen();
  });
});

describe('participants', () => {
  const participant = { id: 'contact-2', name: 'Hana Saleh' };

  it('adds a contact to the thread', async () => {
    stubList(fakeApi, '/contacts', [{ ...participant, phone: null, email: null, tagIds: [], channels: [] }]);
    stubConversationChange(fakeApi, 'put', `/participants/${participant.id}`, { participants: [participant] });
    const { conversation } = await renderConversation(fakeApi);

    await selectConversationAction('Add contact to thread');
    await pressButton(/Hana Saleh/);

    await waitForStoredConversation(fakeApi, conversation.id, { participants: [participant] });
  });

  it('removes a contact from the thread', async () => {
    stubConversationChange(fakeApi, 'delete', `/participants/${participant.id}`, { participants: [] });
    const { conversation } = await renderConversation(fakeApi, { conversation: { participants: [participant] } });

    await pressButton('Hana Saleh');
    await pressButton('Remove Hana Saleh from the thread');

    await waitForStoredConversation(fakeApi, conversation.id, { participants: [] });
  });
});
