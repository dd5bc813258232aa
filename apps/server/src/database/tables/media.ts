import type { MediaKind, MediaState } from '@inbox/domain';
import type { Generated, Selectable } from 'kysely';

export interface MediaTables {
  media: {
    id: Generated<string>;
    workspaceId: string | null;
    messageId: string | null;
    /** Stays set when the message is deleted, which distinguishes erased media from an upload that awaits its message. */
    attachmentIndex: number | null;
    uploaderUserId: string | null;
    kind: MediaKind;
    state: MediaState;
    /** The provider's media ID or URL, which `ChannelAdapter.downloadMedia` takes. */
    providerReference: string | null;
    downloadAttemptCount: Generated<number>;
    /** No download starts before this time: the end of a running attempt's lease, or of a retry delay. */
    nextDownloadAt: Date | null;
    mime: string;
    sizeBytes: Generated<number>;
    fileName: string;
    durationSec: number | null;
    width: number | null;
    height: number | null;
    hasThumbnail: Generated<boolean>;
    placeholderColor: string | null;
    waveform: number[] | null;
    createdAt: Generated<Date>;
  };
}

export type MediaRow = Selectable<MediaTables['media']>;
