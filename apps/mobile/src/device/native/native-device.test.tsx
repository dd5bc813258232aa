import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { Appearance, Platform } from 'react-native';
import { createNativeDevice } from './native-device';

jest.mock('../media/native-media-device', () => ({}));
jest.mock('./native-push-service', () => ({ createNativePushService: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const device = createNativeDevice();

describe('secure storage', () => {
  it.each([
    [{ password: 'tokens' }, 'tokens'],
    [false, null],
  ])('converts the keychain result %j to %j', async (credentials, expectedValue) => {
    jest.mocked(getGenericPassword).mockResolvedValueOnce(credentials);

    expect(await device.secureStorage.getItem('session')).toBe(expectedValue);
  });

  it('binds a value to this device', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce({ service: 'session' });

    await device.secureStorage.setItem('session', 'tokens');

    expect(setGenericPassword).toHaveBeenCalledWith('session', 'tokens', {
      service: 'session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    });
  });

  it('rejects when the keychain refuses a value', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(device.secureStorage.setItem('session', 'tokens')).rejects.toThrow('key=session');
  });
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as isOnline=%s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  device.network.subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the theme %s as the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  device.appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

describe('date picker', () => {
  const value = new Date('2027-03-20T09:00:00');
  const chosenDate = new Date('2027-03-22T09:00:00');

  if (Platform.OS === 'ios') {
    it('reports the date that the wheels show', () => {
      const onChange = jest.fn();
      render(
        <device.datePicker.View
          mode="date"
          value={value}
          language="ar"
          colorScheme="dark"
          accessibilityLabel="Birthday"
          onChange={onChange}
        />,
      );

      fireEvent(screen.getByLabelText('Birthday'), 'valueChange', {}, chosenDate);

      expect(onChange).toHaveBeenCalledWith(chosenDate);
    });
  } else {
    it('asks for the time of the chosen date', async () => {
      jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onValueChange }) => onValueChange({}, chosenDate));

      await device.datePicker.open({ mode: 'datetime', value });

      expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
        expect.objectContaining({ mode: 'time', value: chosenDate }),
      );
    });

    it('resolves to null when the dialog is dismissed', async () => {
      jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onDismiss }) => onDismiss());

      expect(await device.datePicker.open({ mode: 'datetime', value })).toBeNull();
    });
  }
});
