import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { IGNORE_BIDI_MARKS, renderConversation, serveList } from '../../../test/conversation-screen';
import { COLLEAGUE_ID, createChannel, createMember, getTimeInMinutes, USER_ID } from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { pressButton, pressControl, waitForPathname } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

async function expectStoredFields(conversation, expectedFields) {
  await waitFor(() => expect(fakeApi.getConversation(conversation.id)).toMatchObject(expectedFields));
}

async function selectMenuAction(name) {
  await pressButton('Conversation options');
  await pressButton(name);
}

function serveConversationChange(method, path, changes) {
  fakeApi.use(
    http[method](`${SERVER_URL}/conversations/:id${path}`, ({ params }) =>
      HttpResponse.json(fakeApi.updateConversation(params.id, changes)),
    ),
  );
}

describe('header', () => {
  it('opens the contact card', async () => {
    const { conversation } = await renderConversation(fakeApi);
    fakeApi.use(http.get(`${SERVER_URL}/contacts/*`, () => createErrorResponse(404, 'not_found')));

    await pressButton(/Layla Haddad/);

    await waitForPathname(`/contacts/${conversation.contactId}`);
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
    serveList(fakeApi, '/channels', [createChannel({ name: 'Sales' }), createChannel({ id: 'support-id' })]);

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

describe('status', () => {
  it('sets the status from the sheet', async () => {
    const { conversation } = await renderConversation(fakeApi);

    await pressButton('Status: Open');
    await pressControl('radio', /Pending/);

    await expectStoredFields(conversation, { status: 'pending' });
  });

  it('restores the previous status with Undo', async () => {
    const { conversation } = await renderConversation(fakeApi, { conversation: { status: 'pending' } });
    await pressButton('Resolve');
    await expectStoredFields(conversation, { status: 'resolved' });

    await pressButton('Undo');

    await expectStoredFields(conversation, { status: 'pending' });
  });

  it.each([
    ['Archive', {}, { status: 'archived' }],
    ['Retrieve from archive', { status: 'archived' }, { status: 'open' }],
    ['Track', {}, { tracked: true }],
    ['Stop tracking', { tracked: true }, { tracked: false }],
  ])('applies the "%s" menu action', async (actionName, initialFields, expectedFields) => {
    const { conversation } = await renderConversation(fakeApi, { conversation: initialFields });

    await selectMenuAction(actionName);

    await expectStoredFields(conversation, expectedFields);
  });

  it('snoozes until a preset time', async () => {
    const { conversation } = await renderConversation(fakeApi);

    await selectMenuAction('Snooze');
    await pressButton(/Tomorrow morning/);

    await waitFor(() => expect(new Date(fakeApi.getConversation(conversation.id).snoozedUntil).getHours()).toBe(9));
  });

  it('ends a snooze from the banner', async () => {
    const { conversation } = await renderConversation(fakeApi, {
      conversation: { snoozedUntil: getTimeInMinutes(60) },
    });

    await pressButton('Unsnooze');

    await expectStoredFields(conversation, { snoozedUntil: null });
  });
});

describe('assignment', () => {
  it('assigns the conversation to a colleague', async () => {
    const { conversation } = await renderConversation(fakeApi);

    await pressButton('Assignee: Unassigned');
    await pressControl('radio', /Omar Khalid/);

    await expectStoredFields(conversation, { assigneeId: COLLEAGUE_ID });
  });

  it('sends the handover note with the assignment', async () => {
    const { conversation } = await renderConversation(fakeApi);
    await pressButton('Assignee: Unassigned');
    await pressButton('Add a note');
    fireEvent.changeText(await screen.findByLabelText('Handover note'), 'Wants a refund');

    await pressControl('radio', /Omar Khalid/);

    await waitFor(() =>
      expect(fakeApi.getMessages(conversation.id).at(-1)).toMatchObject({ kind: 'note', body: 'Wants a refund' }),
    );
  });

  it('lists only active members with their open count', async () => {
    fakeApi.members = [
      createMember({ openConversationCount: 6 }),
      createMember({ userId: COLLEAGUE_ID, active: false }),
    ];
    await renderConversation(fakeApi);

    await pressButton('Assignee: Unassigned');

    expect(await screen.findByRole('radio')).toHaveTextContent(/You · 6 open/);
  });

  it('unassigns the user’s own conversation', async () => {
    const { conversation } = await renderConversation(fakeApi, { conversation: { assigneeId: USER_ID } });

    await pressButton('Assignee: Sara');
    await pressButton('Unassign');

    await expectStoredFields(conversation, { assigneeId: null });
  });

  it('offers an agent no assignee for a colleague’s conversation', async () => {
    await renderConversation(fakeApi, { conversation: { assigneeId: COLLEAGUE_ID } });

    await pressButton('Assignee: Omar');

    await screen.findByText(/Only they or an administrator can reassign it/);
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('rolls back a claim that the server refuses', async () => {
    await renderConversation(fakeApi);
    fakeApi.use(http.patch(`${SERVER_URL}/conversations/:id`, () => createErrorResponse(409, 'assignment_conflict')));

    await pressButton('Assignee: Unassigned');
    await pressControl('radio', /Sara Ahmed/);

    await screen.findByText('A teammate has already taken this conversation.');
    expect(screen.getByLabelText('Assignee: Unassigned')).toBeOnTheScreen();
  });
});

describe('bot', () => {
  it('turns the bot off', async () => {
    const { conversation } = await renderConversation(fakeApi, { conversation: { botActive: true } });

    await pressButton('Bot on');

    await expectStoredFields(conversation, { botActive: false });
  });

  it('reports that the channel has no flow when the bot is turned on', async () => {
    await renderConversation(fakeApi);

    await pressButton('Bot off');

    expect(await screen.findByText(/This channel has no bot flow/)).toBeOnTheScreen();
  });

  it('starts a flow', async () => {
    serveList(fakeApi, '/flows', [{ id: 'flow-1', name: 'Order status', steps: [{ id: 'end', type: 'handoff' }] }]);
    serveConversationChange('post', '/flow-run', { runningFlowName: 'Order status' });
    await renderConversation(fakeApi);

    await selectMenuAction('Start a flow');
    await pressButton(/Order status/);

    expect(await screen.findByText('The bot is running “Order status”', IGNORE_BIDI_MARKS)).toBeOnTheScreen();
  });

  it('stops a running flow', async () => {
    serveConversationChange('delete', '/flow-run', { runningFlowName: null });
    const { conversation } = await renderConversation(fakeApi, { conversation: { runningFlowName: 'Welcome' } });

    await pressButton('Stop');

    await expectStoredFields(conversation, { runningFlowName: null });
  });
});

describe('participants', () => {
  const participant = { id: 'contact-2', name: 'Hana Saleh' };

  it('adds a contact to the thread', async () => {
    serveList(fakeApi, '/contacts', [{ ...participant, phone: null, email: null, tagIds: [], channels: [] }]);
    serveConversationChange('put', `/participants/${participant.id}`, { participants: [participant] });
    const { conversation } = await renderConversation(fakeApi);

    await selectMenuAction('Add contact to thread');
    await pressButton(/Hana Saleh/);

    await expectStoredFields(conversation, { participants: [participant] });
  });

  it('removes a contact from the thread', async () => {
    serveConversationChange('delete', `/participants/${participant.id}`, { participants: [] });
    const { conversation } = await renderConversation(fakeApi, { conversation: { participants: [participant] } });

    await pressButton('Hana Saleh');
    await pressButton('Remove Hana Saleh from the thread');

    await expectStoredFields(conversation, { participants: [] });
  });
});
