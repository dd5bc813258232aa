import { z } from 'zod';
import type { SimulatedAccount } from '../../account';
import { BYTES_PER_MEGABYTE, detectMime } from '../../media/file-format';
import { downloadFile, storeFile } from '../../media/stored-files';
import { fileSchema, type SimulatedFile } from '../../schemas';
import { createJsonFieldSchema } from '../json-field-schema';
import { createGraphError, parseGraphInput } from '../meta/graph-errors';

const MAX_ATTACHMENT_BYTES = 25 * BYTES_PER_MEGABYTE;
const MAX_INSTAGRAM_IMAGE_BYTES = 8 * BYTES_PER_MEGABYTE;

const instagramMimePatterns = {
  image: /^image\/(png|jpeg)$/,
  audio: /^audio\/(aac|mp4|wav)$/,
  video: /^video\/(mp4|ogg|vnd\.avi|quicktime|webm)$/,
  file: /^application\/pdf$/,
};

export const attachmentSchema = z.object({
  type: z.enum(['image', 'audio', 'video', 'file']),
  payload: z.object({ url: z.url().optional(), attachment_id: z.string().optional() }).default({}),
});
type Attachment = z.infer<typeof attachmentSchema>;

const uploadSchema = z.object({
  platform: z.literal('instagram').optional(),
  message: createJsonFieldSchema(z.object({ attachment: attachmentSchema })),
  filedata: fileSchema.optional(),
});

export async function uploadAttachment(account: SimulatedAccount, body: unknown): Promise<{ attachment_id: string }> {
  const { platform, message, filedata } = parseGraphInput(uploadSchema, body);
  if (account.type === 'instagram' && platform === undefined) {
    throw createGraphError('invalidParameter', 'An Instagram upload requires platform=instagram');
  }
  const file = await resolveAttachment(account, message.attachment, filedata);
  return { attachment_id: storeFile(account.state, file) };
}

export async function resolveAttachment(
  account: SimulatedAccount,
  { type, payload }: Attachment,
  uploadedFile: SimulatedFile | undefined,
): Promise<SimulatedFile> {
  if (account.instagramLogin === 'instagram' && payload.url === undefined) {
    throw createGraphError('invalidParameter', 'Instagram Login requires attachment.payload.url');
  }

  const file = payload.url
    ? await downloadFile(account.state, payload.url)
    : (uploadedFile ?? account.state.filesById.get(payload.attachment_id ?? ''));
  if (!file) {
    throw createGraphError('attachmentDownload', 'attachment.payload does not refer to a file');
  }

  const isInstagram = account.type === 'instagram';
  const maxBytes = isInstagram && type === 'image' ? MAX_INSTAGRAM_IMAGE_BYTES : MAX_ATTACHMENT_BYTES;
  if (file.bytes.length > maxBytes) {
    throw createGraphError('attachmentSize', `sizeBytes=${file.bytes.length} exceeds maxBytes=${maxBytes}`);
  }
  const mime = (await detectMime(file.bytes)) ?? 'unknown';
  const isAccepted = isInstagram ? instagramMimePatterns[type].test(mime) : type === 'file' || mime.startsWith(type);
  if (!isAccepted) {
    throw createGraphError('attachmentType', `type=${type} does not accept mime=${mime}`);
  }
  return file;
}
