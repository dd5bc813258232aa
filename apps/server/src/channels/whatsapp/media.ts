import type { Readable } from 'node:stream';
import { z } from 'zod';
import type { GuardedFetch } from '../../network/guarded-fetch';
import type { OutboundAttachment, ProviderFailure } from '../channel-adapter';
import type { GraphClient } from '../meta/graph-client';
import { toFile } from '../outbound-content';
import { createRejection, getFailureCode, getProviderFailure, ignoreRejection, ProviderError } from '../provider-error';
import { toMediaStream } from '../provider-request';
import { providerIdSchema, providerUrlSchema } from '../provider-schemas';

const META_MEDIA_ORIGIN_PATTERN = /^https:\/\/[\w.-]+\.(fbsbx\.com|fbcdn\.net|facebook\.com|whatsapp\.net)$/;

const uploadResponseSchema = z.object({ id: providerIdSchema });
const mediaResponseSchema = z.object({ url: providerUrlSchema });

/** The value of the `image`, `video`, `audio` or `document` key of a message or a template header. */
export interface MediaObject {
  id: string;
  filename?: string;
}

interface MediaSource {
  graph: GraphClient;
  graphUrl: string;
  fetchMedia: GuardedFetch;
}

export async function uploadMedia(
  graph: GraphClient,
  phoneNumberId: string,
  attachment: OutboundAttachment,
  signal: AbortSignal,
): Promise<MediaObject> {
  const fields = { messaging_product: 'whatsapp', type: attachment.mime, file: toFile(attachment) };
  try {
    const { id } = await graph.post([phoneNumberId, 'media'], fields, uploadResponseSchema, signal);
    return attachment.kind === 'document' ? { id, filename: attachment.fileName } : { id };
  } catch (error) {
    throw new ProviderError(toUploadFailure(getProviderFailure(error)), `Upload failed: mime=${attachment.mime}`);
  }
}

export async function downloadMedia(
  { graph, graphUrl, fetchMedia }: MediaSource,
  mediaId: string,
  signal: AbortSignal,
): Promise<Readable | null> {
  const media = await ignoreRejection(graph.get([mediaId], {}, mediaResponseSchema));
  if (media === null || !mayReceiveAccessToken(media.url, graphUrl)) {
    return null;
  }

  const stream = await toMediaStream(await fetchMedia(media.url, { headers: graph.headers, signal }));
  if (stream === null) {
    // The media ID is still valid, and a retry requests a new URL for it.
    throw new ProviderError({ outcome: 'retryable' }, `Media URL was refused: mediaId=${mediaId}`);
  }
  return stream;
}

/** An upload sends nothing to the customer, so it can be repeated even when its outcome is unknown. */
function toUploadFailure(failure: ProviderFailure): ProviderFailure {
  if (failure.outcome === 'unknown') {
    return { outcome: 'retryable' };
  }
  return getFailureCode(failure) === 'provider_rejected' ? createRejection('media_rejected') : failure;
}

function mayReceiveAccessToken(url: string, graphUrl: string): boolean {
  const { origin } = new URL(url);
  return origin === new URL(graphUrl).origin || META_MEDIA_ORIGIN_PATTERN.test(origin);
}
