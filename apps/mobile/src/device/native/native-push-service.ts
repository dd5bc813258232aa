import { notificationDataSchema, type NotificationData } from '@inbox/domain';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission, PushRegistration, PushService } from '../push-service';

/** The server names this channel in every Android notification. */
const ANDROID_CHANNEL_ID = 'messages';

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function parseNotificationData({ request }: Notifications.Notification): NotificationData | undefined {
  return notificationDataSchema.safeParse(request.content.data).data;
}

async function createRegistration(): Promise<PushRegistration> {
  const token = String((await Notifications.getDevicePushTokenAsync()).data);
  if (Platform.OS === 'android') {
    return { token, platform: 'android', apnsEnvironment: 'production' };
  }
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { token, platform: 'ios', apnsEnvironment: environment === 'development' ? 'sandbox' : 'production' };
}

function subscribeToTaps(listener: (data: NotificationData) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const data = parseNotificationData(response.notification);
    if (data) {
      listener(data);
    }
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function dismissConversationNotifications(conversationId: string): Promise<void> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  // A notification that Android presented in the background has lost its data, but its identifier contains its tag.
  const matchingNotifications = notifications.filter(
    (notification) =>
      parseNotificationData(notification)?.conversationId === conversationId ||
      notification.request.identifier.includes(conversationId),
  );
  await Promise.all(
    matchingNotifications.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

export function createNativePushService(): PushService {
  let visibleConversationId: string | null = null;
  let lastToken: unknown;

  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const isShown = parseNotificationData(notification)?.conversationId !== visibleConversationId;
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: isShown,
      });
    },
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    async configureChannel(name) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },
    register: createRegistration,
    unregister: Notifications.unregisterForNotificationsAsync,
    subscribeToTokenChanges(listener) {
      // The library emits this event for every `register` call too, so an unchanged token would cause an endless loop.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data !== lastToken) {
          lastToken = data;
          listener();
        }
      });
      return () => subscription.remove();
    },
    subscribeToTaps,
    setVisibleConversation(conversationId) {
      visibleConversationId = conversationId;
    },
    dismissConversationNotifications,
    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,
    async setBadgeCount(badgeCount) {
      // Android derives the badge from the presented notifications, and a count of 0 would dismiss all of them.
      if (Platform.OS === 'ios') {
        await Notifications.setBadgeCountAsync(badgeCount);
      }
    },
  };
}
