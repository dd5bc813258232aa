import { fireEvent, render, screen } from '@testing-library/react-native';
import { hideAsync } from 'expo-splash-screen';
import { Text } from 'react-native';
import { createFakeDevice } from '../test/fake-device';
import { AppLoader } from './app-loader';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn() }));

function renderLoader(device = createFakeDevice()) {
  render(
    <AppLoader options={{ device, defaultServerUrl: '', isHttpAllowed: false }}>
      <Text>First screen</Text>
    </AppLoader>,
  );
}

it('hides the splash screen only after the store has loaded', async () => {
  renderLoader();
  const hideCountWhileLoading = jest.mocked(hideAsync).mock.calls.length;

  await screen.findByText('First screen');

  expect(hideCountWhileLoading).toBe(0);
  expect(hideAsync).toHaveBeenCalledTimes(1);
});

it('retries after storage could not be read', async () => {
  jest.spyOn(console, 'error').mockReturnValueOnce();
  const device = createFakeDevice();
  jest.spyOn(device.keyValueStorage, 'getAllKeys').mockImplementationOnce(() => {
    throw new Error('Injected failure in getAllKeys');
  });
  renderLoader(device);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('First screen')).toBeOnTheScreen();
});
