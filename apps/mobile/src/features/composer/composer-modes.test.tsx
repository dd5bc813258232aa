import { fireEvent, screen } from '@testing-library/react-native';
import { http } from 'msw';
import { typeMessage, waitForStoredMessage } from '../../../test/composer-actions';
import { renderConversation, selectMessageAction } from '../../../test/conversation-screen';
import { createDeferred } from '../../../test/deferred';
import { CLOSED_WINDOW, COLLEAGUE_ID, getTimeInMinutes } from '../../../test/factories';
import { SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { pressButton, waitForPathname } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

async function typeNote(text) {
  await pressButton('Private note');
  fireEvent.changeText(screen.getByLabelText('Note for your team'), text);
}

describe('editing', () => {
  const ownMessage = { direction: 'out', body: 'It ships Mondy.' };
  const editableConversation = { conversation: { channelType: 'webchat' }, messages: [ownMessage] };

  it('saves the edited text', async () => {
    await renderConversation(fakeApi, editableConversation);
    await selectMessageAction(ownMessage.body, 'Edit');
    typeMessage('It ships Monday.');

    await pressButton('Save edit');

    await waitForStoredMessage(fakeApi, { sequence: 1, body: 'It ships Monday.' });
  });

  it('stays in a note that was started while the edit was saved', async () => {
    const responseDelay = createDeferred();
    await renderConversation(fakeApi, editableConversation);
    fakeApi.use(http.patch(`${SERVER_URL}/messages/:id`, () => responseDelay.promise));
    await selectMessageAction(ownMessage.body, 'Edit');
    typeMessage('It ships Monday.');
    await pressButton('Save edit');
    await pressButton('Cancel edit');
    await pressButton('Private note');

    responseDelay.resolve();

    await screen.findByText('It ships Monday.');
    expect(screen.getByLabelText('Note for your team')).toBeOnTheScreen();
  });

  it('asks before Back discards a changed text', async () => {
    await renderConversation(fakeApi, editableConversation);
    await selectMessageAction(ownMessage.body, 'Edit');
    typeMessage('It ships Monday.');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('navigates back without confirmation from an unchanged text', async () => {
    await renderConversation(fakeApi, editableConversation);
    await selectMessageAction(ownMessage.body, 'Edit');

    await pressButton('Back');

    await waitForPathname('/');
  });

  it('restores the draft after an edit', async () => {
    await renderConversation(fakeApi, editableConversation);
    typeMessage('One more thing');
    await selectMessageAction(ownMessage.body, 'Edit');
    typeMessage('It ships Monday.');

    await pressButton('Save edit');

    expect(await screen.findByDisplayValue('One more thing')).toBeOnTheScreen();
  });

  it.each([
    ['on WhatsApp', 'whatsapp', {}],
    ['after 15 minutes', 'webchat', { createdAt: getTimeInMinutes(-16) }],
    ['for a colleague’s message', 'webchat', { senderUserId: COLLEAGUE_ID }],
  ])('hides Edit %s', async (_description, channelType, overrides) => {
    await renderConversation(fakeApi, { conversation: { channelType }, messages: [{ ...ownMessage, ...overrides }] });

    fireEvent(screen.getByText(ownMessage.body), 'longPress');

    await screen.findByRole('menuitem', { name: 'Copy' });
    expect(screen.queryByRole('menuitem', { name: 'Edit' })).not.toBeOnTheScreen();
  });
});

describe('private notes', () => {
  it('sends a note with the selected mention', async () => {
    await renderConversation(fakeApi);
    await typeNote('Ask @om');
    await pressButton(/Omar Khalid/);

    await pressButton('Add note');

    await waitForStoredMessage(fakeApi, {
      kind: 'note',
      body: 'Ask @Omar Khalid',
      content: { mentionedUserIds: [COLLEAGUE_ID] },
    });
  });

  it('keeps the note draft out of the reply', async () => {
    await renderConversation(fakeApi);
    await typeNote('Difficult customer');

    await pressButton('Close private note');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('reports typing a note as a separate activity', async () => {
    await renderConversation(fakeApi);

    await typeNote('Difficult customer');

    expect(fakeApi.getSocket().sentFrames.at(-1)).toMatchObject({ type: 'presence', activity: 'typing_note' });
  });

  it.each([
    ['the reply window is closed', CLOSED_WINDOW],
    ['the contact is blocked', { contact: { blocked: true } }],
  ])('sends a note while %s', async (_description, conversation) => {
    await renderConversation(fakeApi, { conversation });
    await typeNote('Call back tomorrow');

    await pressButton('Add note');

    await waitForStoredMessage(fakeApi, { kind: 'note', body: 'Call back tomorrow' });
  });
});
