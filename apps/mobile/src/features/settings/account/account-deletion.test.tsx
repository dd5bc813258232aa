import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { COLLEAGUE_ID, WORKSPACE_ID } from '../../../../test/factories';
import { createErrorResponse, setUpFakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';
import { stubRoute } from '../../../../test/stub-route';
import { fillField, pressButton, waitForPathname } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();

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
    await renderApp(fakeApi, { path: '/settings' });
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  it.each(['حذف', 'DELETE'])('accepts %s in the Arabic interface', async (word) => {
    stubDeletion('leave');
    await renderApp(fakeApi, { path: '/settings', language: 'ar' });
    await pressButton('حذف الحساب');

    await fillField('للتأكيد، يُرجى كتابة «حذف»', word);

    expect(screen.getByRole('button', { name: 'حذف الحساب' })).toBeEnabled();
  });

  it('signs the user out', async () => {
    stubDeletion('leave');
    await renderApp(fakeApi, { path: '/settings' });
    await pressButton('Delete account');

    await confirmDeletion();

    await waitForPathname('/sign-in');
  });

  it('sends the successor that the last administrator chose', async () => {
    const deletions = stubDeletion('successor_required');
    await renderApp(fakeApi, { path: '/settings' });
    await pressButton('Delete account');
    await pressButton('Omar Khalid');

    await confirmDeletion();

    await waitFor(() =>
      expect(deletions).toEqual([{ successors: [{ workspaceId: WORKSPACE_ID, userId: COLLEAGUE_ID }] }]),
    );
  });

  it('warns a sole member that the workspace closes', async () => {
    stubDeletion('close');
    await renderApp(fakeApi, { path: '/settings' });

    await pressButton('Delete account');

    expect(await screen.findByText(/It will close/)).toBeOnTheScreen();
  });

  it('retries a plan that failed to load', async () => {
    stubRoute(fakeApi, 'get', '/me/deletion-plan', () => createErrorResponse(500, 'internal_error'));
    await renderApp(fakeApi, { path: '/settings' });
    await pressButton('Delete account');
    await screen.findByText('Couldn’t load this');
    stubDeletion('leave');

    await pressButton('Retry');

    expect(await screen.findByText('Delete your account?')).toBeOnTheScreen();
  });
});
