import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';
import { renderConversation, waitForStoredConversation } from '../../../test/conversation-screen';
import { COLLEAGUE_ID, createMember, USER_ID } from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { pressButton, pressControl } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

describe('assignment', () => {
  it('assigns the conversation to a colleague', async () => {
    const { conversation } = await renderConversation(fakeApi);

    await pressButton('Assignee: Unassigned');
    await pressControl('radio', /Omar Khalid/);

    await waitForStoredConversation(fakeApi, conversation.id, { assigneeId: COLLEAGUE_ID });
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
    fakeApi.use(http.patch(`${SERVER_URL}/conversations/:id`, () => createErrorResponse(409, 'assignment_conflict')));

    await pressButton('Assignee: Unassigned');
    await pressControl('radio', /Sara Ahmed/);

    await screen.findByText('A teammate has already taken this conversation.');
    expect(screen.getByLabelText('Assignee: Unassigned')).toBeOnTheScreen();
  });
});
