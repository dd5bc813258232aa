import { act, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, PASSWORD, setUpFakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';
import { stubRoute } from '../../../../test/stub-route';
import { fillField, pressButton, waitForPathname } from '../../../../test/user-actions';
import { fetchConversation } from '../../../store/conversations/conversation-thunks';
import { enqueueMessage } from '../../../store/outbox/outbox-thunks';

const fakeApi = setUpFakeApi();

describe('account', () => {
  async function submitPasswordChange() {
    await pressButton('Change password');
    await fillField('Current password', PASSWORD);
    await fillField('New password', 'another-password');
    await pressButton('Save');
  }

  it('shows a changed name', async () => {
    await renderApp(fakeApi, { path: '/settings' });
    await pressButton(/Sara Ahmed/);

    await fillField('Name', 'Sara Aziz');
    await pressButton('Save');

    expect(await screen.findByText('Sara Aziz')).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    const changes = stubRoute(fakeApi, 'put', '/me/password');
    await renderApp(fakeApi, { path: '/settings' });

    await submitPasswordChange();

    await screen.findByText('Password changed');
    expect(changes).toEqual([{ currentPassword: PASSWORD, password: 'another-password' }]);
  });

  it('explains a wrong current password', async () => {
    stubRoute(fakeApi, 'put', '/me/password', () => createErrorResponse(403, 'wrong_password'));
    await renderApp(fakeApi, { path: '/settings' });

    await submitPasswordChange();

    expect(await screen.findByText('Your current password isn’t correct.')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('revokes the session', async () => {
    await renderApp(fakeApi, { path: '/settings' });
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    await pressButton('Sign out');

    await waitFor(() => expect(fakeApi.sessions).toEqual([]));
  });

  describe('with an unsent message', () => {
    let device;

    beforeEach(async () => {
      const conversation = fakeApi.addConversation();
      const app = await renderApp(fakeApi, { path: '/settings' });
      device = app.device;
      await act(async () => {
        await app.store.dispatch(fetchConversation(conversation.id));
        fakeApi.isReachable = false;
        device.network.setOnline(false);
        await app.store.dispatch(enqueueMessage(conversation.id, { kind: 'text', body: 'Queued reply' }));
      });
      await pressButton('Sign out');
    });

    it('warns that it will be discarded', async () => {
      expect(await screen.findByText('1 message hasn’t been sent and will be discarded.')).toBeOnTheScreen();
    });

    it('removes it from the phone', async () => {
      await pressButton('Discard and sign out');

      await waitForPathname('/sign-in');
      expect([...device.keyValueStorage.values.values()].join()).not.toContain('Queued reply');
    });
  });
});
