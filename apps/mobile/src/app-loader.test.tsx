import { fireEvent, render, screen } from '@testing-library/react-native';
import { hideAsync } from 'expo-splash-screen';
import { Text } from 'react-native';
import { createFakeDevice } from '../test/fake-device';
import { AppLoader } from './app-loader';
import { useLanguage } from './i18n/i18n';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn() }));

const recordLanguage = jest.fn();

function FirstScreen() {
  recordLanguage(useLanguage());
  return <Text>First screen</Text>;
}

function renderLoader(device = createFakeDevice()) {
  render(
    <AppLoader options={{ device, defaultServerUrl: '', isHttpAllowed: false }}>
      <FirstScreen />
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

it('renders the first frame in the stored language', async () => {
  const device = createFakeDevice();
  device.keyValueStorage.setItem('local/1/preferences', JSON.stringify({ locale: 'ar' }));

  renderLoader(device);
  await screen.findByText('First screen');

  expect(recordLanguage).toHaveBeenNthCalledWith(1, 'ar');
});
