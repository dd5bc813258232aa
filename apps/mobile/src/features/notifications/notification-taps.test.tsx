import { act, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';
import { createDeferred } from '../../../test/deferred';
import { createWorkspace, OTHER_WORKSPACE_ID, WORKSPACE_ID } from '../../../test/factories';
import { PASSWORD, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { createFakeDevice, type FakeDevice } from '../../../test/fake-device';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton, waitForPathname } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();
let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
});

describe('a tap on a notification of another workspace', () => {
  let tap;

  beforeEach(() => {
    fakeApi.workspaces.push(createWorkspace({ id: OTHER_WORKSPACE_ID, name: 'Palm Dental' }));
    const conversation = fakeApi.addConversation({ workspaceId: OTHER_WORKSPACE_ID });
    tap = { type: 'new_message', workspaceId: OTHER_WORKSPACE_ID, conversationId: conversation.id };
  });

  it('opens the conversation in the running app', async () => {
    await renderApp(fakeApi, { device });

    act(() => device.push.tapNotification(tap));

    await waitForPathname(`/conversations/${tap.conversationId}`);
  });

  it('opens the conversation on a cold start', async () => {
    device.push.launchTap = tap;

    await renderApp(fakeApi, { device });

    await waitForPathname(`/conversations/${tap.conversationId}`);
  });

  it('opens the conversation after sign-in', async () => {
    device.push.launchTap = tap;
    await renderApp(fakeApi, { device, isSignedIn: false });

    await fillField('Email', fakeApi.user.email);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');

    await waitForPathname(`/conversations/${tap.conversationId}`);
  });

  it.each(['/settings', '/workspaces'])('navigates back to the inbox of that workspace, not to %s', async (path) => {
    await renderApp(fakeApi, { device, path });
    act(() => device.push.tapNotification(tap));
    await waitForPathname(`/conversations/${tap.conversationId}`);

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Palm Dental, switch workspace' })).toBeOnTheScreen();
  });

  describe('while a new contact is unsaved', () => {
    beforeEach(async () => {
      await renderApp(fakeApi, { device, path: '/contacts' });
      await pressButton('Add');
      await fillField('Name', 'Dana Mansour');
      await act(async () => device.push.tapNotification(tap));
    });

    it('saves that contact in its own workspace after Keep editing', async () => {
      const workspaceIds = [];
      fakeApi.use(
        http.post(`${SERVER_URL}/contacts`, ({ request }) => {
          workspaceIds.push(request.headers.get('x-workspace-id'));
          return createDeferred().promise;
        }),
      );

      await pressButton('Keep editing');
      await pressButton('Save');

      await waitFor(() => expect(workspaceIds).toEqual([WORKSPACE_ID]));
    });

    it('opens the conversation after Discard', async () => {
      await pressButton('Discard');

      await waitForPathname(`/conversations/${tap.conversationId}`);
    });
  });

  it('shows a message without a membership', async () => {
    fakeApi.workspaces = fakeApi.workspaces.filter(({ id }) => id === WORKSPACE_ID);
    await renderApp(fakeApi, { device });

    act(() => device.push.tapNotification(tap));

    expect(await screen.findByText('You don’t have access to this conversation.')).toBeOnTheScreen();
  });
});
