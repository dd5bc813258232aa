import type { Conversation, Media, QuotedMessage } from '@inbox/domain';
import { createContext } from 'react';
import type { TemporaryAttachment } from '../../device/media/media-device';
import { useRequiredContext } from '../../use-required-context';
import type { VoicePlayback } from './playback/voice-playback';

/** Where the composer's media controls send their message. */
export interface MessageTarget {
  conversation: Conversation;
  replyTo: QuotedMessage | null;
  /** Called once the message is in the outbox. */
  onSent: () => void;
}

/** Who sent an attachment, and when. */
export interface MediaAttribution {
  senderName: string;
  sentAt: Date;
}

/** Passed in memory rather than as route parameters, so that a deep link cannot name a local file. */
export type MediaScreenRequest =
  | { type: 'camera'; target: MessageTarget }
  | { type: 'preview'; target: MessageTarget; attachments: TemporaryAttachment[] }
  | { type: 'viewer'; media: Media; attribution: MediaAttribution };

export interface MediaContextValue {
  voicePlayback: VoicePlayback;
  openMediaScreen: (request: MediaScreenRequest) => void;
}

export const MediaContext = createContext<MediaContextValue | null>(null);
export const MediaScreenRequestContext = createContext<MediaScreenRequest | null>(null);

export function useMediaContext(): MediaContextValue {
  return useRequiredContext(MediaContext, 'MediaProvider');
}
