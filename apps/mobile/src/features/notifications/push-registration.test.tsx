import { act, screen, waitFor } from '@testing-library/react-native';
import { setUpFakeApi } from '../../../test/fake-api';
import { createFakeDevice, type FakeDevice } from '../../../test/fake-device';
import { renderApp } from '../../../test/render-app';
import { stubRoute } from '../../../test/stub-route';
import { setAppState } from '../../../test/test-store';
import { pressButton } from '../../../test/user-actions';
import { signOut } from '../../store/auth/auth-thunks';
import { preferencesChanged } from '../../store/preferences/preferences-slice';

const fakeApi = setUpFakeApi();
let device: FakeDevice;
let registrations: unknown[];

beforeEach(() => {
  device = createFakeDevice();
  registrations = stubRoute(fakeApi, 'post', '/devices');
});

function waitForRegistration(expectedFields) {
  return waitFor(() => expect(registrations.at(-1)).toMatchObject(expectedFields));
}

describe('permission', () => {
  it('is explained before the system asks', async () => {
    device.push.permission = 'undetermined';

    await renderApp(fakeApi, { device });

    await screen.findByText('Know when a customer writes');
    expect(device.push.requestPermission).not.toHaveBeenCalled();
  });

  it('registers the device once it is granted', async () => {
    device.push.permission = 'undetermined';
    await renderApp(fakeApi, { device });

    await pressButton('Turn on notifications');

    await waitForRegistration({ token: 'push-token-1', platform: 'ios', locale: 'en' });
  });

  it('can be requested from Settings after "Not now"', async () => {
    device.push.permission = 'undetermined';
    await renderApp(fakeApi, { device, path: '/settings' });
    await pressButton('Not now');

    await pressButton('Turn on');

    expect(device.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('links to the system settings when it is denied', async () => {
    device.push.permission = 'denied';
    await renderApp(fakeApi, { device, path: '/settings' });

    await pressButton('Open Settings');

    expect(device.links.openSystemSettings).toHaveBeenCalled();
  });

  it('registers the device after a grant in the system settings', async () => {
    device.push.permission = 'denied';
    await renderApp(fakeApi, { device, path: '/settings' });
    act(() => setAppState('background'));
    device.push.permission = 'granted';

    act(() => setAppState('active'));

    await waitForRegistration({ token: 'push-token-1' });
  });
});

describe('registration', () => {
  it('sends a replaced token', async () => {
    await renderApp(fakeApi, { device });
    await waitForRegistration({ token: 'push-token-1' });

    device.push.changeToken('push-token-2');

    await waitForRegistration({ token: 'push-token-2' });
  });

  it('sends a changed language', async () => {
    const { store } = await renderApp(fakeApi, { device });

    act(() => void store.dispatch(preferencesChanged({ locale: 'ar' })));

    await waitForRegistration({ locale: 'ar' });
  });

  it('invalidates the token on reconnection after an offline sign-out', async () => {
    const { store } = await renderApp(fakeApi, { device });
    device.push.unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    act(() => device.network.setOnline(false));
    await act(() => store.dispatch(signOut()));

    act(() => device.network.setOnline(true));

    expect(device.push.unregister).toHaveBeenCalledTimes(2);
  });

  it('sends a test notification', async () => {
    const testRequests = stubRoute(fakeApi, 'post', '/devices/test');
    await renderApp(fakeApi, { device, path: '/settings' });

    await pressButton('Send a test notification');

    await screen.findByText('Test notification sent');
    expect(testRequests).toHaveLength(1);
  });

  it('explains a test notification on a phone without a token', async () => {
    device.push.register.mockRejectedValue(new Error('MISSING_INSTANCEID_SERVICE'));
    await renderApp(fakeApi, { device, path: '/settings' });

    await pressButton('Send a test notification');

    expect(await screen.findByText(/couldn’t register for notifications/)).toBeOnTheScreen();
  });
});
