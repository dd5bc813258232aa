import { colorsByScheme } from '@inbox/design-tokens';
import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { COLLEAGUE_ID, createWorkspace, WORKSPACE_ID } from '../../../test/factories';
import { createErrorResponse, PASSWORD, setUpFakeApi } from '../../../test/fake-api';
import { renderApp } from '../../../test/render-app';
import { stubRoute } from '../../../test/stub-route';
import { fillField, pressButton, pressControl, waitForPathname } from '../../../test/user-actions';
import { fetchConversation } from '../../store/conversations/conversation-thunks';
import { enqueueMessage } from '../../store/outbox/outbox-thunks';

const fakeApi = setUpFakeApi();

function renderSettings(options = {}) {
  return renderApp(fakeApi, { path: '/settings', ...options });
}

describe('appearance', () => {
  async function chooseOption(setting: RegExp, option: string) {
    await pressButton(setting);
    await pressControl('radio', option);
  }

  it('translates the labels into Arabic', async () => {
    await renderSettings();

    await chooseOption(/Language/, 'العربية');

    expect(await screen.findByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
  });

  it('mirrors the layout for Arabic', async () => {
    const { device } = await renderSettings();

    await chooseOption(/Language/, 'العربية');

    expect(screen.UNSAFE_getByType(device.layoutDirection.RootView).props.direction).toBe('rtl');
  });

  it('keeps the language after a restart', async () => {
    const { device } = await renderSettings();
    await chooseOption(/Language/, 'العربية');

    await renderSettings({ device });

    expect(await screen.findByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
  });

  it('saves the language to the account', async () => {
    await renderSettings();

    await chooseOption(/Language/, 'العربية');

    await waitFor(() => expect(fakeApi.user.locale).toBe('ar'));
  });

  it('applies the dark theme', async () => {
    await renderSettings();

    await chooseOption(/Theme/, 'Dark');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({ color: colorsByScheme.dark.text });
  });
});

describe('notification switches', () => {
  it('saves a change', async () => {
    const changes = stubRoute(fakeApi, 'patch', '/membership', (body) => HttpResponse.json(createWorkspace(body)));
    await renderSettings();

    await pressControl('switch', 'New messages');

    await waitFor(() => expect(changes).toEqual([{ notifyNewMessage: false }]));
  });

  it('reverts a change that the server refuses', async () => {
    stubRoute(fakeApi, 'patch', '/membership', () => createErrorResponse(500, 'internal_error'));
    await renderSettings();

    await pressControl('switch', 'Assigned to me');

    await screen.findByText(/The server ran into a problem/);
    expect(await screen.findByRole('switch', { name: 'Assigned to me', checked: true })).toBeOnTheScreen();
  });

  it('explains why it is disabled while offline', async () => {
    const { device } = await renderSettings();
    act(() => device.network.setOnline(false));

    await pressControl('switch', 'New messages');

    expect(await screen.findByText(/Connect to the internet to do this/)).toBeOnTheScreen();
  });
});

describe('account', () => {
  async function submitPasswordChange() {
    await pressButton('Change password');
    await fillField('Current password', PASSWORD);
    await fillField('New password', 'another-password');
    await pressButton('Save');
  }

  it('shows a changed name', async () => {
    await renderSettings();
    await pressButton(/Sara Ahmed/);

    await fillField('Name', 'Sara Aziz');
    await pressButton('Save');

    expect(await screen.findByText('Sara Aziz')).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    const changes = stubRoute(fakeApi, 'put', '/me/password');
    await renderSettings();

    await submitPasswordChange();

    await screen.findByText('Password changed');
    expect(changes).toEqual([{ currentPassword: PASSWORD, password: 'another-password' }]);
  });

  it('explains a wrong current password', async () => {
    stubRoute(fakeApi, 'put', '/me/password', () => createErrorResponse(403, 'wrong_password'));
    await renderSettings();

    await submitPasswordChange();

    expect(await screen.findByText('Your current password isn’t correct.')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('revokes the session', async () => {
    await renderSettings();
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    await pressButton('Sign out');

    await waitFor(() => expect(fakeApi.sessions).toEqual([]));
  });

  describe('with an unsent message', () => {
    let device;

    beforeEach(async () => {
      const conversation = fakeApi.addConversation();
      const app = await renderSettings();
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

describe('account deletion', () => {
  const successorCandidates = [{ userId: COLLEAGUE_ID, displayName: 'Omar Khalid' }];

  function stubDeletion(outcome: string) {
    const candidates = outcome === 'successor_required' ? successorCandidates : [];
    const workspaces = [{ id: WORKSPACE_ID, name: 'Oud & Amber', outcome, successorCandidates: candidates }];
    stubRoute(fakeApi, 'get', '/me/deletion-plan', () => HttpResponse.json({ workspaces }));
    return stubRoute(fakeApi, 'delete', '/me');
  }

  async function confirmDeletion() {
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete account');
  }

  it('is disabled until the confirmation word is complete', async () => {
    stubDeletion('leave');
    await renderSettings();
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  it.each(['حذف', 'DELETE'])('accepts %s in the Arabic interface', async (word) => {
    stubDeletion('leave');
    await renderSettings({ language: 'ar' });
    await pressButton('حذف الحساب');

    await fillField('للتأكيد، يُرجى كتابة «حذف»', word);

    expect(screen.getByRole('button', { name: 'حذف الحساب' })).toBeEnabled();
  });

  it('signs the user out', async () => {
    stubDeletion('leave');
    await renderSettings();
    await pressButton('Delete account');

    await confirmDeletion();

    await waitForPathname('/sign-in');
  });

  it('sends the successor that the last administrator chose', async () => {
    const deletions = stubDeletion('successor_required');
    await renderSettings();
    await pressButton('Delete account');
    await pressButton('Omar Khalid');

    await confirmDeletion();

    await waitFor(() =>
      expect(deletions).toEqual([{ successors: [{ workspaceId: WORKSPACE_ID, userId: COLLEAGUE_ID }] }]),
    );
  });

  it('warns a sole member that the workspace closes', async () => {
    stubDeletion('close');
    await renderSettings();

    await pressButton('Delete account');

    expect(await screen.findByText(/It will close/)).toBeOnTheScreen();
  });

  it('retries a plan that failed to load', async () => {
    stubRoute(fakeApi, 'get', '/me/deletion-plan', () => createErrorResponse(500, 'internal_error'));
    await renderSettings();
    await pressButton('Delete account');
    await screen.findByText('Couldn’t load this');
    stubDeletion('leave');

    await pressButton('Retry');

    expect(await screen.findByText('Delete your account?')).toBeOnTheScreen();
  });
});
