import type { ChannelType } from '../schemas/channels';
import type { SendableMediaKind } from '../schemas/media';
import { countCodePoints, countUtf8Bytes } from './text';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_VOICE_DURATION_SEC = 300;

export interface MediaCapability {
  maxBytes: number;
  /** Null accepts every type. The server converts other voice and video formats to the first type. */
  mimeTypes: string[] | null;
}

export interface ChannelCapabilities {
  maxTextLength: number;
  /** Null when an attachment cannot have a caption. The app then sends the text as a second message. */
  maxCaptionLength: number | null;
  textLengthUnit: 'characters' | 'bytes';
  media: Record<SendableMediaKind, MediaCapability>;
  supportsQuoting: boolean;
  supportsEditing: boolean;
  supportsTemplates: boolean;
  /** A flow question with more choices than this is sent as numbered text. */
  maxChoiceCount: number;
  /** Null when staff can reply at any time. */
  replyWindowHours: number | null;
  /** The window for staff replies on a channel that has the `humanAgent` setting. */
  humanAgentWindowHours: number | null;
}

const WHATSAPP_DOCUMENT_MIME_TYPES = [
  'application/pdf',
  'text/plain',
  'application/msword',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
];

const defaultMedia: ChannelCapabilities['media'] = {
  image: { maxBytes: 5 * BYTES_PER_MEGABYTE, mimeTypes: ['image/jpeg', 'image/png'] },
  video: { maxBytes: 16 * BYTES_PER_MEGABYTE, mimeTypes: ['video/mp4'] },
  document: { maxBytes: MAX_UPLOAD_BYTES, mimeTypes: null },
  voice: { maxBytes: 16 * BYTES_PER_MEGABYTE, mimeTypes: ['audio/mp4'] },
};

const opusVoice: MediaCapability = { ...defaultMedia.voice, mimeTypes: ['audio/ogg', 'audio/mp4'] };

const defaultCapabilities: ChannelCapabilities = {
  maxTextLength: 4096,
  maxCaptionLength: 1024,
  textLengthUnit: 'characters',
  media: defaultMedia,
  supportsQuoting: true,
  supportsEditing: true,
  supportsTemplates: false,
  maxChoiceCount: 10,
  replyWindowHours: null,
  humanAgentWindowHours: null,
};

const messengerCapabilities: ChannelCapabilities = {
  ...defaultCapabilities,
  maxTextLength: 1999,
  maxCaptionLength: null,
  media: { ...defaultMedia, document: { maxBytes: 25 * BYTES_PER_MEGABYTE, mimeTypes: null } },
  supportsEditing: false,
  replyWindowHours: 24,
  humanAgentWindowHours: 7 * 24,
};

export const channelCapabilities: Record<ChannelType, ChannelCapabilities> = {
  whatsapp: {
    ...defaultCapabilities,
    media: {
      ...defaultMedia,
      document: { maxBytes: MAX_UPLOAD_BYTES, mimeTypes: WHATSAPP_DOCUMENT_MIME_TYPES },
      voice: opusVoice,
    },
    supportsEditing: false,
    supportsTemplates: true,
    replyWindowHours: 24,
  },
  messenger: messengerCapabilities,
  instagram: {
    ...messengerCapabilities,
    maxTextLength: 1000,
    textLengthUnit: 'bytes',
    media: { ...defaultMedia, document: { maxBytes: 25 * BYTES_PER_MEGABYTE, mimeTypes: ['application/pdf'] } },
  },
  webchat: defaultCapabilities,
  telegram: {
    ...defaultCapabilities,
    media: { ...defaultMedia, document: { maxBytes: 50 * BYTES_PER_MEGABYTE, mimeTypes: null }, voice: opusVoice },
  },
  other: { ...defaultCapabilities, maxChoiceCount: 0 },
};

/** Measures `text` in the unit of the channel's `maxTextLength` and `maxCaptionLength`. */
export function measureTextLength(channelType: ChannelType, text: string): number {
  return channelCapabilities[channelType].textLengthUnit === 'bytes' ? countUtf8Bytes(text) : countCodePoints(text);
}
