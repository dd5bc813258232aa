import type { MediaDevice } from '@inbox/mobile/src/device/media/media-device';
import { browserCamera } from './browser-camera';
import { browserFiles } from './browser-files';
import { browserPicker } from './browser-picker';
import { BrowserVideoPlayer, createBrowserAudioPlayer } from './browser-players';
import { browserRecorder } from './browser-recorder';

export const browserMediaDevice: MediaDevice = {
  files: browserFiles,
  camera: browserCamera,
  picker: browserPicker,
  recorder: browserRecorder,
  createAudioPlayer: createBrowserAudioPlayer,
  VideoPlayer: BrowserVideoPlayer,
};
