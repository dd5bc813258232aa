import { posix } from 'node:path';
import querystring from 'node:querystring';
import type { MediaKind } from '@inbox/domain';
import { z } from 'zod';
import type { MessagePayload } from '../inbound-event';
import { createAttachmentPayload, createLocationPayload, joinText } from '../message-payloads';
import {
  ignoreInvalid,
  optionalTextSchema,
  optionalUrlSchema,
  providerNumberSchema,
  providerTextSchema,
} from '../provider-schemas';
import { createPlaceholder } from '../unparsed-items';

const mediaKindsByType = new Map<string, MediaKind>([
  ['image', 'image'],
  ['video', 'video'],
  // Meta does not distinguish recordings from audio files, and nearly all are recordings.
  ['audio', 'voice'],
  ['file', 'document'],
  ['sticker', 'sticker'],
]);
const LINK_TYPES = ['fallback', 'share', 'post', 'reel', 'ig_post', 'ig_reel', 'ig_story'];

const attachmentSchema = z.object({
  type: providerTextSchema,
  title: optionalTextSchema,
  url: optionalUrlSchema,
  URL: optionalUrlSchema,
  payload: ignoreInvalid(
    z.object({
      title: optionalTextSchema,
      url: optionalUrlSchema,
      story_media_url: optionalUrlSchema,
      sticker_id: z.unknown().optional(),
      coordinates: ignoreInvalid(z.object({ lat: providerNumberSchema, long: providerNumberSchema })),
    }),
  ),
});

/**
 * Combines the text and the attachments of one provider message.
 * A message has one `content`, so a link that cannot be that content is appended to the body.
 */
export function parseMessengerPayload(text: string | undefined, rawAttachments: unknown[]): MessagePayload {
  const parts = rawAttachments.map(parseAttachment);
  if (text === undefined && parts.length === 0) {
    return createPlaceholder(undefined);
  }

  const attachments = parts.flatMap((part) => part.attachments ?? []);
  const contents = parts.flatMap((part) => part.content ?? []);
  const content = contents.find(({ type }) => type !== 'link') ?? contents[0];
  const linkLines = contents.flatMap((link) =>
    link.type === 'link' && link !== content ? [link.title, link.url] : [],
  );
  const contentKind = parts.find((part) => part.content === content)?.kind;

  return {
    kind: attachments[0]?.kind ?? (text === undefined ? contentKind : undefined) ?? 'text',
    body: joinText([text, ...linkLines], '\n'),
    attachments,
    content,
    origin: parts.find((part) => part.origin !== undefined)?.origin,
  };
}

function parseAttachment(item: unknown): MessagePayload {
  const attachment = attachmentSchema.safeParse(item).data;
  if (attachment === undefined) {
    return createPlaceholder(undefined);
  }

  const { type, payload } = attachment;
  const url = payload?.url ?? payload?.story_media_url ?? attachment.url ?? attachment.URL;
  const title = payload?.title ?? attachment.title;
  const mediaKind = payload?.sticker_id ? 'sticker' : mediaKindsByType.get(type);

  if (mediaKind !== undefined && url !== undefined) {
    const fileName = mediaKind === 'document' ? getFileName(url) : undefined;
    return createAttachmentPayload({ kind: mediaKind, providerReference: url, fileName });
  }
  if (type === 'story_mention') {
    // Meta forbids storing the media of a story, so only its URL is kept.
    return { kind: 'text', origin: { type: 'story_mention', url: url ?? null } };
  }
  if (payload?.coordinates !== undefined) {
    const { lat: latitude, long: longitude } = payload.coordinates;
    return createLocationPayload({ latitude, longitude, name: title });
  }
  if (LINK_TYPES.includes(type) && (url !== undefined || title !== undefined)) {
    return { kind: 'text', content: { type: 'link', url: url ?? null, title: title ?? null } };
  }
  return createPlaceholder(type);
}

/** The webhook has no file name field. The last segment of the URL is the name that the customer's file had. */
function getFileName(url: string): string | undefined {
  return optionalTextSchema.parse(querystring.unescape(posix.basename(new URL(url).pathname)));
}
