import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HttpResponse } from 'msw';
import { PHONE, setUpContactCard } from '../../../../test/contact-card';
import { CHANNEL_ID, createChannel } from '../../../../test/factories';
import { setUpFakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';
import { stubRoute } from '../../../../test/stub-route';
import { pressButton, waitForPathname } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();
const { fakeContacts, renderCard } = setUpContactCard(fakeApi);

describe('conversations', () => {
  function stubConversationStart() {
    return stubRoute(fakeApi, 'post', '/conversations', (body) => {
      const emptyFields = { lastMessage: null, lastInboundAt: null, replyWindowExpiresAt: null };
      return HttpResponse.json(fakeApi.addConversation({ ...body, ...emptyFields }));
    });
  }

  it('opens the templates for a contact who never wrote', async () => {
    stubConversationStart();
    await renderCard();

    await pressButton('Message');

    expect(await screen.findByRole('heading', { name: 'Send template' })).toBeOnTheScreen();
  });

  it('starts the conversation on the chosen WhatsApp number', async () => {
    const supportChannel = createChannel({ id: randomUUID(), name: 'Support' });
    fakeApi.channels.push(supportChannel);
    const requestBodies = stubConversationStart();
    const { contact } = await renderCard();
    await pressButton('Message');

    await pressButton(/Support/);

    await waitFor(() => expect(requestBodies).toEqual([{ contactId: contact.id, channelId: supportChannel.id }]));
  });

  it('returns to the conversation that opened the card', async () => {
    const contact = fakeContacts.addContact({ phone: PHONE });
    const { id } = fakeApi.addConversation({ contactId: contact.id, channelId: CHANNEL_ID });
    await renderApp(fakeApi);
    await pressButton(/Layla Haddad/);
    await act(async () => router.push(`/contacts/${contact.id}`));
    await pressButton('Message');
    await waitForPathname(`/conversations/${id}`);

    await pressButton('Back');

    await waitForPathname('/');
  });

  it('explains that a first message needs a phone number', async () => {
    await renderCard({ phone: null });

    await pressButton('Message');

    expect(await screen.findByText('Add a phone number to this contact first.')).toBeOnTheScreen();
  });

  it('lists an archived conversation to which the contact was added', async () => {
    const id = randomUUID();
    fakeApi.addConversation({ contact: { name: 'Mona' }, participants: [{ id, name: 'Layla' }], status: 'archived' });

    await renderCard({ id });

    expect(await screen.findByRole('button', { name: /Mona/ })).toHaveTextContent(/Added to this conversation/);
  });
});
