import type { Language } from '@inbox/domain';
import type { AppThunk } from '../../store/store-types';
import { refreshWorkspaces } from '../../store/workspaces/workspace-thunks';
import { selectWorkspaces } from '../../store/workspaces/workspaces-slice';

/** Resolves to false when the platform issues no push token, as on a phone without Google Play services. */
export function registerDevice(locale: Language): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { api, device }) => {
    const registration = await device.push.register().catch(() => null);
    if (!registration) {
      return false;
    }
    await api.request({ path: '/devices', method: 'POST', body: { ...registration, locale } });
    return true;
  };
}

/** Resolves to false when this device has no push token. */
export function sendTestNotification(locale: Language): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { api }) => {
    const isRegistered = await dispatch(registerDevice(locale));
    if (isRegistered) {
      await api.request({ path: '/devices/test', method: 'POST' });
    }
    return isRegistered;
  };
}

/** Resolves to false when the user is not a member of `workspaceId`. */
export function checkMembership(workspaceId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const isMember = (): boolean => selectWorkspaces(getState()).some(({ id }) => id === workspaceId);
    // The membership can be newer than the cached list.
    if (!isMember()) {
      await dispatch(refreshWorkspaces());
    }
    return isMember();
  };
}
