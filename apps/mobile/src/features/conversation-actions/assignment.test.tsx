import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { waitForStoredMessage } from '../../../test/composer-actions';
import { renderConversation, waitForStoredConversation } from '../../../test/conversation-screen';
import { COLLEAGUE_ID, createMember, USER_ID } from '../../../test/factories';
import { createErrorResponse, setUpFakeApi } from '../../../test/fake-api';
import { stubRoute } from '../../../test/stub-route';
import { fillField, pressButton, pressControl } from '../../../test/user-actions';
import { selectDraft } from '../../store/drafts/drafts-slice';

const fakeApi = setUpFakeApi();

describe('assignment', () => {
  it('assigns the conversation to a colleague', async () => {
    const { conversation } = await renderConversation(fakeApi);

    await pressButton('Assignee: Unassigned');
    await pressControl('radio', /Omar Khalid/);

    await waitForStoredConversation(fakeApi, conversation.id, { assigneeId: COLLEAGUE_ID });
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

    await waitForStoredConversation(fakeApi, conversation.id, { assigneeId: null });
  });

  it('offers an agent no assignee for a colleague’s conversation', async () => {
    await renderConversation(fakeApi, { conversation: { assigneeId: COLLEAGUE_ID } });

    await pressButton('Assignee: Omar');

    await screen.findByText(/Only they or an administrator can reassign it/);
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('rolls back a claim that the server refuses', async () => {
    await renderConversation(fakeApi);
    stubRoute(fakeApi, 'patch', '/conversations/:id', () => createErrorResponse(409, 'assignment_conflict'));

    await pressButton('Assignee: Unassigned');
    await pressControl('radio', /Sara Ahmed/);

    await screen.findByText('A teammate has already taken this conversation.');
    expect(screen.getByLabelText('Assignee: Unassigned')).toBeOnTheScreen();
  });
});

describe('a handover note', () => {
  const NOTE_TEXT = 'Wants a refund';
  let conversation;
  let store;

  beforeEach(async () => {
    ({ conversation, store } = await renderConversation(fakeApi));
    await pressButton('Assignee: Unassigned');
    await pressButton('Add a note');
    await fillField('Handover note', NOTE_TEXT);
  });

  it('is sent with the assignment', async () => {
    await pressControl('radio', /Omar Khalid/);

    await waitForStoredMessage(fakeApi, { kind: 'note', body: NOTE_TEXT });
  });

  it('is cleared once the assignment is saved', async () => {
    await pressControl('radio', /Omar Khalid/);

    await waitFor(() => expect(selectDraft(store.getState(), conversation.id, 'handover')).toBe(''));
  });

  it('is kept when the assignment fails', async () => {
    stubRoute(fakeApi, 'patch', '/conversations/:id', () => createErrorResponse(500, 'internal_error'));

    await pressControl('radio', /Omar Khalid/);
    await screen.findByText(/The server ran into a problem/);
    await pressButton('Assignee: Unassigned');

    expect(await screen.findByLabelText('Handover note')).toHaveDisplayValue(NOTE_TEXT);
  });

  it('is kept when the sheet is dismissed', async () => {
    fireEvent(screen.getByLabelText('Handover note'), 'accessibilityEscape');
    await pressButton('Assignee: Unassigned');

    expect(await screen.findByLabelText('Handover note')).toHaveDisplayValue(NOTE_TEXT);
  });
});
