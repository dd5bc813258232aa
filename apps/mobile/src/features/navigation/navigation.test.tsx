import { act, screen, within } from '@testing-library/react-native';
import { createWorkspace, OTHER_WORKSPACE_ID, WORKSPACE_ID } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { createFakeDevice } from '../../../test/fake-device';
import { renderApp } from '../../../test/render-app';
import { pressButton, pressControl, waitForPathname } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

function addClinicWorkspace() {
  fakeApi.workspaces.push(
    createWorkspace({ id: OTHER_WORKSPACE_ID, name: 'Palm Dental', role: 'admin', unreadCount: 23 }),
  );
}

describe('tab bar', () => {
  it('opens Settings', async () => {
    await renderApp(fakeApi);

    await pressControl('tab', 'Settings');

    await waitForPathname('/settings');
  });

  it.each([
    [7, '7'],
    [100, '99+'],
  ])('shows %d unread conversations as %s', async (unreadCount, expectedText) => {
    fakeApi.workspaces = [createWorkspace({ unreadCount })];

    await renderApp(fakeApi);

    expect(within(await screen.findByRole('tab', { name: 'Inbox' })).getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('workspace switcher', () => {
  let device;

  beforeEach(async () => {
    addClinicWorkspace();
    fakeApi.addConversation({ workspaceId: OTHER_WORKSPACE_ID, contact: { name: 'Hassan Noor' } });
    ({ device } = await renderApp(fakeApi));
    await pressButton(/switch workspace/);
  });

  it('shows the role in each workspace', async () => {
    expect(await screen.findByRole('button', { name: /Palm Dental/ })).toHaveTextContent(/Administrator/);
  });

  it('marks the current workspace', async () => {
    expect(await screen.findByRole('button', { name: /Oud & Amber/, selected: true })).toBeOnTheScreen();
  });

  it('opens the inbox of the chosen workspace', async () => {
    await pressButton(/Palm Dental/);

    expect(await screen.findByText('Hassan Noor')).toBeOnTheScreen();
  });

  it('opens the last used workspace after a restart', async () => {
    await pressButton(/Palm Dental/);

    await renderApp(fakeApi, { device });

    expect(await screen.findByRole('button', { name: 'Palm Dental, switch workspace' })).toBeOnTheScreen();
  });
});

describe('a removed membership', () => {
  async function removeMembership() {
    await renderApp(fakeApi);
    fakeApi.workspaces = fakeApi.workspaces.filter(({ id }) => id !== WORKSPACE_ID);
    await act(async () => fakeApi.publish({ type: 'membership.removed', payload: { workspaceId: WORKSPACE_ID } }));
    await waitForPathname('/choose-workspace');
  }

  it('disappears from the switcher', async () => {
    addClinicWorkspace();

    await removeMembership();

    expect(screen.queryByRole('button', { name: /Oud & Amber/ })).not.toBeOnTheScreen();
  });

  it('is explained', async () => {
    await removeMembership();

    expect(await screen.findByText(/no longer a member of .Oud & Amber/)).toBeOnTheScreen();
  });

  it('leaves account deletion available when it was the last one', async () => {
    await removeMembership();

    expect(await screen.findByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
  });
});

describe('links', () => {
  it.each(['/settings', '/workspaces', '/choose-workspace'])(
    'redirects %s to sign-in while signed out',
    async (path) => {
      await renderApp(fakeApi, { path, isSignedIn: false });

      expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
    },
  );

  it.each([
    [true, '/'],
    [false, '/sign-in'],
  ])('leaves an unknown link with isSignedIn=%s for %s', async (isSignedIn, expectedPathname) => {
    await renderApp(fakeApi, { path: '/unknown/link', isSignedIn });

    await pressButton('Go to inbox');

    await waitForPathname(expectedPathname);
  });
});

describe('a crash', () => {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockReturnValue();
  });
  afterEach(() => consoleError.mockRestore());

  it('ends when the user retries', async () => {
    const device = createFakeDevice();
    device.appearance.setTheme.mockImplementationOnce(() => {
      throw new Error('Injected failure in setTheme');
    });
    await renderApp(fakeApi, { device });

    await pressButton('Retry');

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
  });
});
