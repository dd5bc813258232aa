import { colorsByScheme } from '@inbox/design-tokens';
import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { createWorkspace } from '../../../test/factories';
import { createErrorResponse, setUpFakeApi } from '../../../test/fake-api';
import { renderApp } from '../../../test/render-app';
import { stubRoute } from '../../../test/stub-route';
import { pressButton, pressControl } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

describe('appearance', () => {
  async function chooseOption(setting: RegExp, option: string) {
    await pressButton(setting);
    await pressControl('radio', option);
  }

  it('translates the labels into Arabic', async () => {
    await renderApp(fakeApi, { path: '/settings' });

    await chooseOption(/Language/, 'العربية');

    expect(await screen.findByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
  });

  it('mirrors the layout for Arabic', async () => {
    const { device } = await renderApp(fakeApi, { path: '/settings' });

    await chooseOption(/Language/, 'العربية');

    expect(screen.UNSAFE_getByType(device.layoutDirection.RootView).props.direction).toBe('rtl');
  });

  it('keeps the language after a restart', async () => {
    const { device } = await renderApp(fakeApi, { path: '/settings' });
    await chooseOption(/Language/, 'العربية');

    await renderApp(fakeApi, { path: '/settings', device });

    expect(await screen.findByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
  });

  it('saves the language to the account', async () => {
    await renderApp(fakeApi, { path: '/settings' });

    await chooseOption(/Language/, 'العربية');

    await waitFor(() => expect(fakeApi.user.locale).toBe('ar'));
  });

  it('applies the dark theme', async () => {
    await renderApp(fakeApi, { path: '/settings' });

    await chooseOption(/Theme/, 'Dark');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({ color: colorsByScheme.dark.text });
  });
});

describe('notification switches', () => {
  it('saves a change', async () => {
    const changes = stubRoute(fakeApi, 'patch', '/membership', (body) => HttpResponse.json(createWorkspace(body)));
    await renderApp(fakeApi, { path: '/settings' });

    await pressControl('switch', 'New messages');

    await waitFor(() => expect(changes).toEqual([{ notifyNewMessage: false }]));
  });

  it('reverts a change that the server refuses', async () => {
    stubRoute(fakeApi, 'patch', '/membership', () => createErrorResponse(500, 'internal_error'));
    await renderApp(fakeApi, { path: '/settings' });

    await pressControl('switch', 'Assigned to me');

    await screen.findByText(/The server ran into a problem/);
    expect(await screen.findByRole('switch', { name: 'Assigned to me', checked: true })).toBeOnTheScreen();
  });

  it('explains why it is disabled while offline', async () => {
    const { device } = await renderApp(fakeApi, { path: '/settings' });
    act(() => device.network.setOnline(false));

    await pressControl('switch', 'New messages');

    expect(await screen.findByText(/Connect to the internet to do this/)).toBeOnTheScreen();
  });
});
