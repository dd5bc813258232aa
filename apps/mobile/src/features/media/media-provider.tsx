import { router, usePathname } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../../device/device';
import {
  MediaContext,
  MediaScreenRequestContext,
  type MediaContextValue,
  type MediaScreenRequest,
} from './media-context';
import { VoicePlayback } from './playback/voice-playback';

/** Holds the state that outlives an unmounted message row: the playing voice message and the full-screen content. */
export function MediaProvider({ children }: PropsWithChildren): ReactNode {
  const { media } = useDevice();
  const pathname = usePathname();
  const [screenRequest, setScreenRequest] = useState<MediaScreenRequest | null>(null);
  const [value] = useState<MediaContextValue>(() => ({
    voicePlayback: new VoicePlayback(media),
    openMediaScreen(request) {
      Keyboard.dismiss();
      setScreenRequest(request);
      router.navigate('/media');
    },
  }));

  // Playback ends on navigation, because its controls are no longer on screen.
  useEffect(() => () => value.voicePlayback.stop(), [value, pathname]);

  return (
    <MediaContext value={value}>
      <MediaScreenRequestContext value={screenRequest}>{children}</MediaScreenRequestContext>
    </MediaContext>
  );
}
