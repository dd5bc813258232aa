import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePushService } from './native-push-service';

jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONVERSATION_ID = '00000000-0000-4000-8000-000000000030';
const OTHER_CONVERSATION_ID = '00000000-0000-4000-8000-000000000031';
const DATA = {
  type: 'new_message',
  conversationId: CONVERSATION_ID,
  workspaceId: '00000000-0000-4000-8000-000000000010',
};

const notifications = jest.mocked(Notifications);

function createNotification(data: object, identifier = 'notification-1') {
  return { request: { identifier, content: { data } } };
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('converts the permission %j to %s', async (status, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValueOnce(status);

  expect(await createNativePushService().getPermission()).toBe(expectedPermission);
});

it('registers a development build with the sandbox only on iOS', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'device-token' });
  jest.mocked(getIosPushNotificationServiceEnvironmentAsync).mockResolvedValue('development');

  expect(await createNativePushService().register()).toEqual({
    token: 'device-token',
    platform: Platform.OS,
    apnsEnvironment: Platform.select({ ios: 'sandbox', android: 'production' }),
  });
});

it('creates the notification channel only on Android', async () => {
  await createNativePushService().configureChannel('Messages');

  const expectedCalls = Platform.select({ ios: [], android: [['messages', { name: 'Messages', importance: 6 }]] });
  expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

it('sets the badge only on iOS', async () => {
  await createNativePushService().setBadgeCount(0);

  expect(notifications.setBadgeCountAsync.mock.calls).toEqual(Platform.select({ ios: [[0]], android: [] }));
});

it('ignores a token event that repeats the token', () => {
  const listener = jest.fn();
  createNativePushService().subscribeToTokenChanges(listener);
  const [emitToken] = notifications.addPushTokenListener.mock.lastCall;

  ['first', 'first', 'second'].forEach((data) => emitToken({ type: Platform.OS, data }));

  expect(listener).toHaveBeenCalledTimes(2);
});

it.each([
  ['of the visible conversation', CONVERSATION_ID, DATA, false],
  ['of another conversation', OTHER_CONVERSATION_ID, DATA, true],
  ['without data', null, {}, true],
])(
  'decides on the banner for a foreground notification %s',
  async (_description, visibleId, data, shouldShowBanner) => {
    createNativePushService().setVisibleConversation(visibleId);
    const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(createNotification(data))).toMatchObject({ shouldShowBanner });
  },
);

describe('the tap that launched the app', () => {
  const listener = jest.fn();

  beforeEach(() => {
    notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: createNotification(DATA) });
    createNativePushService().subscribeToTaps(listener);
  });

  it('is reported', () => {
    expect(listener).toHaveBeenCalledWith(DATA);
  });

  it('is cleared for later subscribers', () => {
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

it.each([
  [DATA, [[DATA]]],
  [{}, []],
])('reports a tap with the data %j only if it names a conversation', (data, expectedCalls) => {
  const listener = jest.fn();
  createNativePushService().subscribeToTaps(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: createNotification(data) });

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('dismisses only the notifications of the conversation', async () => {
  const taggedIdentifier = `expo-notifications://foreign_notifications?tag=${CONVERSATION_ID}&id=0`;
  notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    createNotification(DATA, 'with-data'),
    createNotification({}, taggedIdentifier),
    createNotification({ ...DATA, conversationId: OTHER_CONVERSATION_ID }, 'other'),
  ]);

  await createNativePushService().dismissConversationNotifications(CONVERSATION_ID);

  expect(notifications.dismissNotificationAsync.mock.calls).toEqual([['with-data'], [taggedIdentifier]]);
});
