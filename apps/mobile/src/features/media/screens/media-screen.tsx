import { Redirect, Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../ui/layout/screen';
import { ANIMATION_DURATION_MS, ColorSchemeContext } from '../../../ui/theme/theme';
import { MediaScreenRequestContext } from '../media-context';
import { AttachmentPreview } from './attachment-preview';
import { CameraCapture } from './camera-capture';
import { MediaViewer } from './media-viewer';

/** iOS can start its back swipe anywhere on a screen, which would compete with panning a zoomed photo. */
const SCREEN_OPTIONS = {
  animation: 'fade',
  animationDuration: ANIMATION_DURATION_MS,
  fullScreenGestureEnabled: false,
} as const;

/** The camera, the attachment preview and the viewers, which are dark in both themes. */
export function MediaScreen(): ReactNode {
  // A later request belongs to another instance of this screen, higher in the stack.
  const [request] = useState(use(MediaScreenRequestContext));
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (request === null) {
    return <Redirect href="/" />;
  }

  return (
    <ColorSchemeContext value="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && <StatusBar style="light" />}
      <Screen style={{ paddingBottom: insets.bottom }}>
        {request.type === 'camera' && <CameraCapture target={request.target} />}
        {request.type === 'preview' && <AttachmentPreview target={request.target} attachments={request.attachments} />}
        {request.type === 'viewer' && <MediaViewer media={request.media} attribution={request.attribution} />}
      </Screen>
    </ColorSchemeContext>
  );
}
