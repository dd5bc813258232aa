import type { Media } from '@inbox/domain';
import { ApiError } from '../../api/api-error';
import { parseResponse } from '../../api/http';
import type { StoredAttachment } from '../../device/media/media-device';
import { MissingAttachmentError } from '../../device/media/missing-attachment-error';
import type { AppThunk } from '../store-types';
import type { OutboxEntry } from './outbox-entry';
import { selectUploadProgress, uploadEnded, uploadProgressed, uploadSucceeded } from './outbox-slice';

const MIN_PROGRESS_STEP = 0.01;

function reportProgress(clientId: string, progress: number): AppThunk {
  return (dispatch, getState) => {
    // A native progress event can arrive after the upload has ended.
    const previousProgress = selectUploadProgress(getState(), clientId);
    if (previousProgress !== undefined && Math.abs(progress - previousProgress) >= MIN_PROGRESS_STEP) {
      dispatch(uploadProgressed({ clientId, progress }));
    }
  };
}

function toUploadError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  return new ApiError(error instanceof MissingAttachmentError ? 'media_unavailable' : 'network_error');
}

export function uploadAttachment(
  { clientId, conversationId, workspaceId }: OutboxEntry,
  attachment: StoredAttachment,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, device, uploadControllersByClientId }) => {
    const { kind, fileName, sizeBytes } = attachment;
    const query = new URLSearchParams({ kind, conversationId, fileName });
    const controller = new AbortController();
    uploadControllersByClientId.set(clientId, controller);
    dispatch(uploadProgressed({ clientId, progress: 0 }));

    try {
      const response = await api.sendAuthorized(workspaceId, (serverUrl, headers) =>
        device.media.files.uploadAttachment(attachment, {
          url: `${serverUrl}/media?${query.toString()}`,
          headers,
          signal: controller.signal,
          onProgress: (sentBytes) => dispatch(reportProgress(clientId, Math.min(sentBytes / sizeBytes, 1))),
        }),
      );
      const media = parseResponse(response) as Media;
      await device.media.files.cacheAttachment(attachment, media.id);
      dispatch(uploadSucceeded({ clientId, mediaId: media.id }));
    } catch (error) {
      if (!controller.signal.aborted) {
        throw toUploadError(error);
      }
    } finally {
      uploadControllersByClientId.delete(clientId);
      dispatch(uploadEnded(clientId));
    }
  };
}
