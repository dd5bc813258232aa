import type { PropsWithChildren, ReactNode } from 'react';
import { PushPermissionContext, useSystemPushPermission } from './push-permission';
import { useDeviceRegistration } from './use-device-registration';
import { useNotificationTaps } from './use-notification-taps';
import { usePresentedNotifications } from './use-presented-notifications';

export function NotificationsProvider({ children }: PropsWithChildren): ReactNode {
  const permissionState = useSystemPushPermission();
  useDeviceRegistration(permissionState.permission);
  usePresentedNotifications();
  useNotificationTaps();
  return <PushPermissionContext value={permissionState}>{children}</PushPermissionContext>;
}
