import type { MediaDevice } from './media-device';
import { createNativeAudioPlayer } from './native-audio-player';
import { nativeCamera } from './native-camera';
import { nativeFiles } from './native-files';
import { nativePicker } from './native-picker';
import { nativeRecorder } from './native-recorder';
import { NativeVideoPlayer } from './native-video-player';

export const nativeMediaDevice: MediaDevice = {
  files: nativeFiles,
  camera: nativeCamera,
  picker: nativePicker,
  recorder: nativeRecorder,
  createAudioPlayer: createNativeAudioPlayer,
  VideoPlayer: NativeVideoPlayer,
};
