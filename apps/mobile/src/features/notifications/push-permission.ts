import { createContext, useEffect, useMemo, useState } from 'react';
import { useDevice } from '../../device/device';
import type { PushPermission } from '../../device/push-service';
import { selectIsForeground } from '../../store/connection/connection-slice';
import { useAppSelector } from '../../store/hooks';
import { useRequiredContext } from '../../use-required-context';

interface PushPermissionState {
  /** Null until `getPermission` has resolved. */
  permission: PushPermission | null;
  requestPermission: () => void;
}

export const PushPermissionContext = createContext<PushPermissionState | null>(null);

export function usePushPermission(): PushPermissionState {
  return useRequiredContext(PushPermissionContext, 'NotificationsProvider');
}

/** Reads the permission again in the foreground, because the user can change it in the system settings. */
export function useSystemPushPermission(): PushPermissionState {
  const { push } = useDevice();
  const isForeground = useAppSelector(selectIsForeground);
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useEffect(() => {
    if (isForeground) {
      void push.getPermission().then(setPermission);
    }
  }, [push, isForeground]);

  return useMemo(
    () => ({ permission, requestPermission: () => void push.requestPermission().then(setPermission) }),
    [permission, push],
  );
}
