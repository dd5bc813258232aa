import type { MediaKind } from '@inbox/domain';
import { z } from 'zod';
import type { InboundAttachment, MessagePayload } from '../inbound-event';
import {
  createAttachmentPayload,
  createContactCardPayload,
  createLocationPayload,
  joinText,
} from '../message-payloads';
import {
  createListSchema,
  flagSchema,
  ignoreInvalid,
  optionalTextSchema,
  providerIdSchema,
  providerNumberSchema,
} from '../provider-schemas';
import { createPlaceholder } from '../unparsed-items';

const fileSchema = z.object({
  file_id: providerIdSchema,
  mime_type: optionalTextSchema,
  file_name: optionalTextSchema,
});

function createAttachmentSchema(kind: MediaKind): z.ZodType<InboundAttachment> {
  return fileSchema.transform((file) => toAttachment(kind, file));
}

/** Phones cannot display Telegram's animated sticker formats, so the still thumbnail replaces them. */
const stickerSchema = fileSchema
  .extend({ is_animated: flagSchema, is_video: flagSchema, thumbnail: ignoreInvalid(fileSchema) })
  .transform((sticker) => {
    const stillImage = sticker.is_animated || sticker.is_video ? sticker.thumbnail : sticker;
    return stillImage && toAttachment('sticker', stillImage);
  });

const contactSchema = z
  .object({ phone_number: providerIdSchema, first_name: optionalTextSchema, last_name: optionalTextSchema })
  .transform((contact) => ({
    name: joinText([contact.first_name, contact.last_name], ' ') ?? null,
    phones: [contact.phone_number],
    emails: [],
  }));

export const messageContentSchema = z.object({
  text: optionalTextSchema,
  caption: optionalTextSchema,
  photo: createListSchema(createAttachmentSchema('image')),
  video: ignoreInvalid(createAttachmentSchema('video')),
  video_note: ignoreInvalid(createAttachmentSchema('video')),
  animation: ignoreInvalid(createAttachmentSchema('video')),
  voice: ignoreInvalid(createAttachmentSchema('voice')),
  audio: ignoreInvalid(createAttachmentSchema('audio')),
  document: ignoreInvalid(createAttachmentSchema('document')),
  sticker: ignoreInvalid(stickerSchema),
  location: ignoreInvalid(z.object({ latitude: providerNumberSchema, longitude: providerNumberSchema })),
  venue: ignoreInvalid(z.object({ title: optionalTextSchema, address: optionalTextSchema })),
  contact: ignoreInvalid(contactSchema),
});

export function toMessagePayload(message: z.infer<typeof messageContentSchema>): MessagePayload {
  const { text, caption, location, venue, contact } = message;
  // `photo` lists the sizes of one image in ascending order. An animation is repeated in `document`.
  const attachment =
    message.photo.at(-1) ??
    message.video ??
    message.video_note ??
    message.animation ??
    message.voice ??
    message.audio ??
    message.document ??
    message.sticker;

  if (attachment !== undefined) {
    return createAttachmentPayload(attachment, caption);
  }
  if (location !== undefined) {
    return createLocationPayload({ ...location, name: venue?.title, address: venue?.address });
  }
  if (contact !== undefined) {
    return createContactCardPayload([contact]);
  }
  return text === undefined ? createPlaceholder(undefined) : { kind: 'text', body: text };
}

function toAttachment(kind: MediaKind, file: z.infer<typeof fileSchema>): InboundAttachment {
  return { kind, providerReference: file.file_id, mime: file.mime_type, fileName: file.file_name };
}
