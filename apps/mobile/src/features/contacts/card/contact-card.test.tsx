import { randomUUID } from 'node:crypto';
import { MAX_CONTACT_NOTE_LENGTH } from '@inbox/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HttpResponse } from 'msw';
import { CHANNEL_ID, COLLEAGUE_ID, createChannel, createWorkspace } from '../../../../test/factories';
import { createErrorResponse, setUpFakeApi } from '../../../../test/fake-api';
import { customFields, setUpFakeContacts, tags } from '../../../../test/fake-contacts';
import { renderApp } from '../../../../test/render-app';
import { stubRoute } from '../../../../test/stub-route';
import { fillField, pressButton, pressControl, waitForPathname } from '../../../../test/user-actions';

const PHONE = '+966550100142';

const fakeApi = setUpFakeApi();
const fakeContacts = setUpFakeContacts(fakeApi);

async function renderCard(overrides = {}) {
  const contact = fakeContacts.addContact({ phone: PHONE, ...overrides });
  const { device } = await renderApp(fakeApi, { path: `/contacts/${contact.id}` });
  await screen.findByTestId('contact-card');
  return { contact, device };
}

describe('details', () => {
  it.each([
    ['text', 'Oud House', 'Oud House'],
    ['number', 0, '0'],
    ['date', '1994-03-12', '12 March 1994'],
    ['select', 'Gold', 'Gold'],
    ['boolean', false, 'No'],
  ])('shows a %s value', async (type, value, expectedText) => {
    await renderCard({ customValues: { [customFields[type].id]: value } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Call', `tel:${PHONE}`],
    ['Email', 'mailto:layla@example.com'],
  ])('opens the app for %s', async (actionName, expectedUrl) => {
    const { device } = await renderCard({ email: 'layla@example.com' });

    fireEvent.press(screen.getAllByText(actionName)[0]);

    expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('copies the phone number without formatting', async () => {
    const { device } = await renderCard();

    await pressButton(/\+966 55 010 0142/);

    expect(device.clipboard.copyText).toHaveBeenCalledWith(PHONE);
  });
});

describe('tags', () => {
  it.each([
    ['Wholesale', { addTagIds: [tags.wholesale.id] }],
    ['VIP', { removeTagIds: [tags.vip.id] }],
  ])('sends only the toggled tag %s', async (label, expectedBody) => {
    await renderCard({ tagIds: [tags.vip.id] });
    await pressButton('Add tag');

    await pressControl('checkbox', label);

    await waitFor(() => expect(fakeContacts.savedBodies).toEqual([expectedBody]));
  });

  it('reverts a toggle that the server rejects', async () => {
    stubRoute(fakeApi, 'patch', '/contacts/:id', () => createErrorResponse(500, 'internal_error'));
    await renderCard();
    await pressButton('Add tag');

    await pressControl('checkbox', 'VIP');

    await screen.findByText(/The server ran into a problem/);
    expect(screen.getByRole('checkbox', { name: 'VIP' })).not.toBeChecked();
  });
});

describe('notes', () => {
  async function writeNote(body: string) {
    await renderCard();
    await pressButton('Add note');
    await fillField('Note', body);
  }

  async function renderNote(authorId?: string) {
    const { contact } = await renderCard();
    await screen.findByText(/No notes yet/);
    await act(async () => fakeContacts.addNote(contact.id, 'Always gift-wrap.', authorId));
    await screen.findByText('Always gift-wrap.');
  }

  it('shows a saved note', async () => {
    await writeNote('Always gift-wrap.');

    await pressButton('Save note');

    expect(await screen.findByText('Always gift-wrap.')).toBeOnTheScreen();
  });

  it('refuses a note past the length limit', async () => {
    await writeNote('a'.repeat(MAX_CONTACT_NOTE_LENGTH + 1));

    await pressButton('Save note');

    expect(screen.getByText('This note has 2001 characters. Shorten it to 2000.')).toBeOnTheScreen();
    expect(fakeContacts.notes).toEqual([]);
  });

  it('asks before leaving the card with an unsaved note', async () => {
    await writeNote('Always');
    fireEvent(screen.getByLabelText('Note'), 'accessibilityEscape');

    await pressButton('Back');

    expect(await screen.findByText('Discard your note?', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('deletes the user’s own note', async () => {
    await renderNote();
    await pressButton('Delete note');
    await screen.findByText('Delete this note?');

    await pressButton('Delete note');

    await waitFor(() => expect(fakeContacts.notes).toEqual([]));
  });

  it.each([
    ['agent', 0],
    ['admin', 1],
  ])('shows an %s %i delete buttons on a colleague’s note', async (role, expectedButtonCount) => {
    fakeApi.workspaces = [createWorkspace({ role })];

    await renderNote(COLLEAGUE_ID);

    expect(screen.queryAllByLabelText('Delete note')).toHaveLength(expectedButtonCount);
  });
});

describe('blocking', () => {
  it('blocks after a confirmation', async () => {
    await renderCard();
    await pressButton('Block contact');
    await screen.findByText(/Their messages are kept/);

    await pressButton('Block contact');

    await waitFor(() => expect(fakeContacts.savedBodies).toEqual([{ blocked: true }]));
  });

  it('undoes an unblock', async () => {
    await renderCard({ blocked: true });
    await pressButton('Unblock');

    await pressButton('Undo');

    await waitFor(() => expect(fakeContacts.savedBodies).toEqual([{ blocked: false }, { blocked: true }]));
  });
});

describe('deletion', () => {
  const plan = { conversationCount: 2, messageCount: 48, mediaCount: 5, noteCount: 1 };

  async function openConfirmation(respond = () => HttpResponse.json(plan)) {
    stubRoute(fakeApi, 'get', '/contacts/:id/deletion-plan', respond);
    await renderCard();
    await pressButton('Delete contact');
  }

  it('shows how much is erased', async () => {
    await openConfirmation();

    expect(await screen.findByTestId('messageCount')).toHaveTextContent('Messages48');
  });

  it('returns to the tabs after deleting the contact', async () => {
    await openConfirmation();
    await screen.findByTestId('messageCount');

    await pressButton('Delete contact');

    await screen.findByText('Contact deleted');
    expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
    expect(fakeContacts.contactsById.size).toBe(0);
  });

  it('explains why an agent cannot delete the contact', async () => {
    await openConfirmation(() => createErrorResponse(403, 'contact_not_deletable'));

    expect(await screen.findByText(/Ask an administrator to delete it/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete contact' })).toBeDisabled();
  });

  it('replaces the card when a colleague deletes the contact', async () => {
    const { contact } = await renderCard();

    await act(async () => fakeContacts.removeContact(contact.id));

    expect(await screen.findByText('This contact isn’t available')).toBeOnTheScreen();
  });
});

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
