import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import type { PushPermission } from '../../device/push-service';
import { useLanguage } from '../../i18n/i18n';
import { selectAuthStatus } from '../../store/auth/auth-slice';
import { selectIsForeground, selectIsOffline } from '../../store/connection/connection-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { registerDevice } from './notification-thunks';

/** The effects below repeat their request on the next reconnection, so a failure needs no other handling. */
function ignoreFailure(): void {
  return;
}

/** Keeps the server's copy of the push token and of the language current, and invalidates the token at sign-out. */
export function useDeviceRegistration(permission: PushPermission | null): void {
  const { t } = useTranslation('notifications');
  const { push, network } = useDevice();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const authStatus = useAppSelector(selectAuthStatus);
  const isOffline = useAppSelector(selectIsOffline);
  const isForeground = useAppSelector(selectIsForeground);
  const canRegister = authStatus === 'signed_in' && permission === 'granted' && isForeground && !isOffline;
  const channelName = t('channelName');

  useEffect(() => {
    void push.configureChannel(channelName);
  }, [push, channelName]);

  useEffect(() => {
    if (!canRegister) {
      return;
    }
    const sendRegistration = (): void => void dispatch(registerDevice(language)).catch(ignoreFailure);
    sendRegistration();
    return push.subscribeToTokenChanges(sendRegistration);
  }, [canRegister, dispatch, language, push]);

  // After a sign-out while offline the server still holds the token, and Android needs a connection to invalidate it.
  useEffect(() => {
    if (authStatus !== 'signed_out') {
      return;
    }
    return network.subscribe(() => void push.unregister().catch(ignoreFailure));
  }, [authStatus, network, push]);
}
