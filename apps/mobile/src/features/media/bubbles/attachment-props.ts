import type { Media } from '@inbox/domain';
import type { ReactNode } from 'react';

export interface AttachmentProps {
  media: Media;
  isOutbound: boolean;
  onLongPress?: () => void;
  /** The message's time and delivery state. Images, videos and stickers ignore it. */
  footer?: ReactNode;
}
