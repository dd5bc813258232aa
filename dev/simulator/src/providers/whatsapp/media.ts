import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { SimulatedAccount } from '../../account';
import { BYTES_PER_MEGABYTE, detectMime, isMonoOpus, removeMimeParameters } from '../../media/file-format';
import { downloadFile, storeFile } from '../../media/stored-files';
import { fileSchema, type SimulatedFile } from '../../schemas';
import type { SimulatorState } from '../../simulator-state';
import { createGraphError, parseGraphInput } from '../meta/graph-errors';

const mediaRules = {
  image: { maxMegabytes: 5, mimePattern: /^image\/(jpeg|png)$/ },
  video: { maxMegabytes: 16, mimePattern: /^video\/(mp4|3gpp)$/ },
  audio: { maxMegabytes: 16, mimePattern: /^audio\/(aac|amr|mpeg|mp4|ogg)$/ },
  document: {
    maxMegabytes: 100,
    mimePattern: /^(text\/plain|application\/(pdf|msword|vnd\.ms-(excel|powerpoint)|vnd\.openxmlformats-.+))$/,
  },
};

const uploadSchema = z.object({ messaging_product: z.literal('whatsapp'), type: z.string(), file: fileSchema });

export const mediaReferenceSchema = z.object({ id: z.string().optional(), link: z.url().optional() });

interface MediaDescription {
  id: string;
  url: string;
  mime_type: string;
  sha256: string;
  file_size: number;
}

export async function uploadMedia(account: SimulatedAccount, body: unknown): Promise<{ id: string }> {
  const { file } = parseGraphInput(uploadSchema, body);
  await validateFile(file);
  return { id: storeFile(account.state, file) };
}

export function describeMedia(state: SimulatorState, id: string, file: SimulatedFile): MediaDescription {
  return {
    id,
    url: `${state.url}/facebook/attachments/${id}`,
    mime_type: file.mime,
    sha256: createHash('sha256').update(file.bytes).digest('base64'),
    file_size: file.bytes.length,
  };
}

export async function resolveMedia(
  state: SimulatorState,
  type: keyof typeof mediaRules,
  { id = '', link }: z.infer<typeof mediaReferenceSchema>,
): Promise<SimulatedFile> {
  const file = link === undefined ? state.filesById.get(id) : await downloadFile(state, link);
  if (!file) {
    throw createGraphError('invalidParameter', `${type}.id or ${type}.link does not refer to a file`);
  }
  if (!mediaRules[type].mimePattern.test(removeMimeParameters(file.mime))) {
    throw createGraphError('mediaRefused', `type=${type} does not accept mime=${file.mime}`);
  }
  await validateFile(file);
  return file;
}

async function validateFile(file: SimulatedFile): Promise<void> {
  const mime = removeMimeParameters(file.mime);
  const rule = Object.values(mediaRules).find(({ mimePattern }) => mimePattern.test(mime));
  if (!rule || file.bytes.length > rule.maxMegabytes * BYTES_PER_MEGABYTE) {
    throw createGraphError('mediaRefused', `Unsupported file: mime=${mime}, sizeBytes=${file.bytes.length}`);
  }
  if (rule !== mediaRules.document && (await detectMime(file.bytes)) !== mime) {
    throw createGraphError('mediaRefused', `The bytes do not match mime=${mime}`);
  }
  if (mime === 'audio/ogg' && !isMonoOpus(file.bytes)) {
    throw createGraphError('mediaRefused', 'mime=audio/ogg requires mono Opus');
  }
}
