import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { MissingAttachmentError } from '../src/device/media/missing-attachment-error';

export function createAttachment(overrides = {}) {
  return {
    kind: 'image',
    uri: 'file:///temporary/photo.jpg',
    fileName: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 2_000_000,
    width: 1200,
    height: 1600,
    durationSec: null,
    waveform: null,
    ...overrides,
  };
}

/** Uploads use the global `fetch`, so the fake API receives them. */
function createFakeFiles() {
  const storedFileKeys = new Set();
  const cacheKeys = new Set();
  let fileCount = 0;

  return {
    storedFileKeys,
    storeAttachment: jest.fn(async ({ uri, ...details }) => {
      fileCount += 1;
      const fileKey = `file-${fileCount}`;
      storedFileKeys.add(fileKey);
      return { ...details, fileKey };
    }),
    getAttachmentUri: async (fileKey) => (storedFileKeys.has(fileKey) ? `file:///attachments/${fileKey}` : null),
    deleteAttachment: jest.fn(async (fileKey) => storedFileKeys.delete(fileKey)),
    uploadAttachment: jest.fn(async ({ fileKey }, { url, headers, signal }) => {
      if (!storedFileKeys.has(fileKey)) {
        throw new MissingAttachmentError(fileKey);
      }
      const response = await fetch(url, { method: 'POST', headers, signal });
      return { status: response.status, body: await response.text() };
    }),
    cacheAttachment: jest.fn(async (_attachment, cacheKey) => cacheKeys.add(cacheKey)),
    downloadToCache: jest.fn(async ({ cacheKey }) => {
      cacheKeys.add(cacheKey);
      return { status: 200 };
    }),
    getCachedUri: (cacheKey) => (cacheKeys.has(cacheKey) ? `file:///cache/${cacheKey}` : null),
    clearCache: jest.fn(async () => cacheKeys.clear()),
    shareFile: jest.fn().mockResolvedValue(undefined),
    openFile: jest.fn().mockResolvedValue(undefined),
  };
}

function FakeViewfinder({ ref, facing, flash, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => createAttachment() }));
  useEffect(onReady, []);
  return <View testID="viewfinder" facing={facing} flash={flash} />;
}

/** A test changes `status` to move the recording forward or to interrupt it. */
function createFakeRecorder() {
  const recorder = {
    status: { isRecording: true, durationMs: 3000, amplitude: 50 },
    isMicrophoneInUse: false,
    hasPermission: jest.fn().mockResolvedValue(true),
    requestPermission: jest.fn().mockResolvedValue(true),
    startRecording: jest.fn(async () => {
      recorder.isMicrophoneInUse = true;
      return {
        getStatus: () => recorder.status,
        async stop() {
          recorder.isMicrophoneInUse = false;
          return { uri: 'file:///temporary/voice.m4a', fileName: 'voice.m4a', mime: 'audio/mp4', sizeBytes: 24_000 };
        },
      };
    }),
  };
  return recorder;
}

export function createFakeMediaDevice() {
  const audioPlayers = [];

  return {
    files: createFakeFiles(),
    camera: { requestPermission: jest.fn().mockResolvedValue(true), Viewfinder: FakeViewfinder },
    picker: { pickPhotosOrVideos: jest.fn().mockResolvedValue([]), pickDocuments: jest.fn().mockResolvedValue([]) },
    recorder: createFakeRecorder(),
    audioPlayers,
    async createAudioPlayer(uri, listener) {
      const controls = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), setRate: jest.fn(), release: jest.fn() };
      audioPlayers.push({ uri, listener, ...controls });
      return controls;
    },
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
  };
}
