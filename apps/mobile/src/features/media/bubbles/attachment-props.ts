import type { Media } from '@inbox/domain';
import type { ReactNode } from 'react';
import type { MediaAttribution } from '../media-context';

export interface AttachmentProps {
  media: Media;
  attribution: MediaAttribution;
  isOutbound: boolean;
  onLongPress?: () => void;
  /** The message's time and delivery state. Images, videos and stickers ignore it. */
  footer?: ReactNode;
}
