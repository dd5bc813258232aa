import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The automatic screen lock moves the app to the background, which stops a recording or a playback. */
export function setKeepAwake(tag: 'playback' | 'recording', isEnabled: boolean): void {
  const request = isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag);
  // Android rejects both calls while the app has no activity.
  request.catch(() => undefined);
}
