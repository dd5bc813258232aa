import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { setUpContactCard } from '../../../../test/contact-card';
import { createErrorResponse, setUpFakeApi } from '../../../../test/fake-api';
import { waitForQueries } from '../../../../test/render-app';
import { stubRoute } from '../../../../test/stub-route';
import { pressButton } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();
const { fakeContacts, renderCard } = setUpContactCard(fakeApi);

describe('deletion', () => {
  const plan = { conversationCount: 2, messageCount: 48, mediaCount: 5, noteCount: 1 };

  async function openConfirmation(respond = () => HttpResponse.json(plan)) {
    stubRoute(fakeApi, 'get', '/contacts/:id/deletion-plan', respond);
    const app = await renderCard();
    await pressButton('Delete contact');
    return app;
  }

  it('shows how much is erased', async () => {
    await openConfirmation();

    expect(await screen.findByTestId('messageCount')).toHaveTextContent('Messages48');
  });

  it('deletes the contact after a confirmation', async () => {
    await openConfirmation();
    await screen.findByTestId('messageCount');

    await pressButton('Delete contact');

    await waitFor(() => expect(fakeContacts.contactsById.size).toBe(0));
  });

  it('does not request the deleted contact', async () => {
    const { store } = await openConfirmation();
    await screen.findByTestId('messageCount');
    const requests = stubRoute(fakeApi, 'get', '/contacts/*');

    await pressButton('Delete contact');

    await screen.findByText('Contact deleted');
    await waitForQueries(store);
    expect(requests).toEqual([]);
  });

  it('removes the cached responses of a contact that a colleague deleted', async () => {
    const { contact, store } = await renderCard();
    await waitForQueries(store);

    await act(async () => fakeContacts.removeContact(contact.id));

    expect(JSON.stringify(store.getState().responseCache)).not.toContain(contact.id);
  });

  it('returns to the tabs after deleting the contact', async () => {
    await openConfirmation();
    await screen.findByTestId('messageCount');

    await pressButton('Delete contact');

    await screen.findByText('Contact deleted');
    expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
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
