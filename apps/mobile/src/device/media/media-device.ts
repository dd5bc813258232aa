import type { Media, SendableMediaKind } from '@inbox/domain';
import type { ComponentType, Ref } from 'react';

export interface AttachmentDetails extends Pick<
  Media,
  'fileName' | 'mime' | 'sizeBytes' | 'width' | 'height' | 'durationSec' | 'waveform'
> {
  kind: SendableMediaKind;
}

/** A file from the camera, a picker or the recorder. The system can delete it once the app has closed. */
export interface TemporaryAttachment extends AttachmentDetails {
  uri: string;
}

/** A file that survives restarts. It has no URI, because iOS moves the app's directories between launches. */
export interface StoredAttachment extends AttachmentDetails {
  fileKey: string;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface CacheEntry {
  cacheKey: string;
  /** The name that other apps see when the file is shared. */
  fileName: string;
}

export type LocalFile = Pick<TemporaryAttachment, 'uri' | 'fileName' | 'mime'>;

/** A transfer resolves for every HTTP status. It rejects on a network error, on abort, and when progress stops. */
export interface MediaFiles {
  storeAttachment(attachment: TemporaryAttachment): Promise<StoredAttachment>;
  /** Resolves to null when the file no longer exists. */
  getAttachmentUri(fileKey: string): Promise<string | null>;
  deleteAttachment(fileKey: string): Promise<void>;
  /** Sends the file as the multipart field `file` of a POST request. */
  uploadAttachment(attachment: StoredAttachment, request: TransferRequest): Promise<UploadResponse>;
  /** Copies an uploaded file to the cache, so that its message is shown without a download. Never rejects. */
  cacheAttachment(attachment: StoredAttachment, cacheKey: string): Promise<void>;
  downloadToCache(entry: CacheEntry, request: TransferRequest): Promise<{ status: number }>;
  getCachedUri(cacheKey: string): string | null;
  /** Deletes downloaded files and temporary attachments. Stored attachments are kept. */
  clearCache(): Promise<void>;
  /** Opens the system sheet that saves or shares a file. */
  shareFile(file: LocalFile): Promise<void>;
  /** Passes a file to an app that can show it. */
  openFile(file: LocalFile): Promise<void>;
}

export interface ViewfinderHandle {
  /** Resolves to an upright JPEG without metadata. */
  takePhoto(): Promise<TemporaryAttachment>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'back' | 'front';
  flash: 'off' | 'auto' | 'on';
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and holds the camera until it is unmounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** Each method resolves to an empty array when the user cancels. */
export interface Picker {
  /** Photos are returned as upright JPEGs without metadata. */
  pickPhotosOrVideos(kinds: ('image' | 'video')[], maxCount: number): Promise<TemporaryAttachment[]>;
  pickDocuments(options: { allowsMultiple: boolean }): Promise<TemporaryAttachment[]>;
}

export interface RecordingStatus {
  /** False after an interruption such as a phone call. */
  isRecording: boolean;
  durationMs: number;
  /** The input level, from 0 to 100. */
  amplitude: number;
}

export type RecordedFile = LocalFile & { sizeBytes: number };

export interface Recording {
  getStatus(): RecordingStatus;
  /** Releases the microphone. */
  stop(): Promise<RecordedFile>;
}

export interface Recorder {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  startRecording(): Promise<Recording>;
}

export interface PlaybackListener {
  onProgress(progress: { isPlaying: boolean; positionSec: number; durationSec: number }): void;
  onFinish(): void;
  onError(): void;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setRate(rate: number): void;
  release(): void;
}

export interface VideoPlayerProps {
  uri: string;
  shouldAutoplay: boolean;
  onError?: () => void;
}

export interface MediaDevice {
  files: MediaFiles;
  camera: Camera;
  picker: Picker;
  recorder: Recorder;
  createAudioPlayer(uri: string, listener: PlaybackListener): Promise<AudioPlayer>;
  /** Fills its parent and shows the platform's playback controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
