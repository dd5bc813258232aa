import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from './media-device';

export function NativeVideoPlayer({ uri, shouldAutoplay, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer({ uri }, (createdPlayer) => {
    if (shouldAutoplay) {
      createdPlayer.play();
    }
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError?.();
    }
  });

  // Android's default surface ignores rounded corners and the screen's fade animation.
  return <VideoView player={player} style={StyleSheet.absoluteFill} surfaceType="textureView" nativeControls />;
}
