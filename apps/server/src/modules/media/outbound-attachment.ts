import { openAsBlob } from 'node:fs';
import { channelCapabilities, sendableMediaKindSchema, type ChannelType } from '@inbox/domain';
import type { OutboundAttachment } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import type { MediaRow } from '../../database/tables/media';
import { createSignedMediaUrl } from './media-urls';
import { describeVariant, OPUS_MIME } from './media-variants';

/** Returns null when the message has no attachment, or its file no longer exists. */
export async function getOutboundAttachment(
  context: ServerContext,
  messageId: string,
  channelType: ChannelType,
): Promise<OutboundAttachment | null> {
  const { database, mediaStorage } = context;
  const media = await database.selectFrom('media').selectAll().where('messageId', '=', messageId).executeTakeFirst();
  if (media === undefined || !mediaStorage.hasFile(media.id)) {
    return null;
  }

  const kind = sendableMediaKindSchema.parse(media.kind);
  const prefersOpus = channelCapabilities[channelType].media[kind].mimeTypes?.[0] === OPUS_MIME;
  const variant = prefersOpus && (await tryCreateOpusVariant(context, media)) ? 'opus' : 'original';
  const { mime, fileName } = describeVariant(media, variant);
  return {
    kind,
    mime,
    fileName,
    blob: await openAsBlob(mediaStorage.getFilePath(media.id, variant), { type: mime }),
    signedUrl: createSignedMediaUrl(context, media.id, variant),
  };
}

/** On failure the caller sends the original, because every channel accepts M4A as an audio file. */
async function tryCreateOpusVariant(
  { mediaStorage, mediaConverter, logger }: ServerContext,
  media: MediaRow,
): Promise<boolean> {
  if (mediaConverter === null) {
    return false;
  }
  try {
    const inputPath = mediaStorage.getFilePath(media.id);
    await mediaStorage.saveFile(media.id, 'opus', (outputPath) => mediaConverter.convertToOpus(inputPath, outputPath));
    return true;
  } catch (error) {
    logger.warn({ error, mediaId: media.id }, 'Opus conversion failed');
    return false;
  }
}
