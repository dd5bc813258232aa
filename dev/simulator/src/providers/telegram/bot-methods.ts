import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { acceptMessage } from '../../accept-message';
import type { SimulatedAccount } from '../../account';
import type { SimulatedCustomer } from '../../customer';
import { BYTES_PER_MEGABYTE, detectMime } from '../../media/file-format';
import { fileSchema } from '../../schemas';
import type { ThreadMessageContent } from '../../thread-message';
import { createJsonFieldSchema } from '../json-field-schema';
import { createTextSchema } from '../text-schema';
import { createTelegramError } from './telegram-errors';
import { serializeBot, serializeMessage } from './updates';

const MAX_DOWNLOAD_BYTES = 20 * BYTES_PER_MEGABYTE;
const MAX_CALLBACK_DATA_BYTES = 64;

const mediaRules = {
  photo: { kind: 'image', maxMegabytes: 10, mimePattern: /^image\// },
  voice: { kind: 'voice', maxMegabytes: 50, mimePattern: /^audio\/(ogg|mpeg|mp4)$/ },
  video: { kind: 'video', maxMegabytes: 50, mimePattern: /^video\// },
  document: { kind: 'document', maxMegabytes: 50, mimePattern: /./ },
};

const inlineButtonSchema = z.object({
  text: z.string().min(1),
  callback_data: z.string().refine((data) => Buffer.byteLength(data) <= MAX_CALLBACK_DATA_BYTES, 'BUTTON_DATA_INVALID'),
});

const chatSchema = z.object({ chat_id: z.coerce.string() });
const textSchema = z.object({ text: createTextSchema(4096) });
const sendOptionsSchema = z.object({
  reply_parameters: createJsonFieldSchema(z.object({ message_id: z.int() })).optional(),
  reply_markup: createJsonFieldSchema(z.object({ inline_keyboard: z.array(z.array(inlineButtonSchema)) })).optional(),
});
const setWebhookSchema = z.object({ url: z.url(), secret_token: z.string().regex(/^[\w-]{1,256}$/) });

type BotMethod = (account: SimulatedAccount, request: FastifyRequest) => unknown;

export const botMethods: Record<string, BotMethod> = {
  getMe: serializeBot,
  setWebhook,
  answerCallbackQuery: () => true,
  getFile,
  editMessageText,
  sendMessage: (account, request) => sendContent(account, request, { kind: 'text', ...textSchema.parse(request.body) }),
  sendPhoto: (account, request) => sendMedia(account, request, 'photo'),
  sendVoice: (account, request) => sendMedia(account, request, 'voice'),
  sendVideo: (account, request) => sendMedia(account, request, 'video'),
  sendDocument: (account, request) => sendMedia(account, request, 'document'),
};

function setWebhook(account: SimulatedAccount, { body }: FastifyRequest): boolean {
  const { url, secret_token } = setWebhookSchema.parse(body);
  account.webhookUrl = url;
  account.secret = secret_token;
  return true;
}

function getFile(account: SimulatedAccount, { body }: FastifyRequest): object {
  const { file_id } = z.object({ file_id: z.string() }).parse(body);
  const file = account.state.filesById.get(file_id);
  if (!file) {
    throw createTelegramError(400, 'Bad Request: invalid file_id');
  }
  if (file.bytes.length > MAX_DOWNLOAD_BYTES) {
    throw createTelegramError(400, 'Bad Request: file is too big');
  }
  return { file_id, file_size: file.bytes.length, file_path: `files/${file_id}` };
}

function editMessageText(account: SimulatedAccount, { body }: FastifyRequest): object {
  const { message_id, text } = textSchema.extend({ message_id: z.int() }).parse(body);
  const customer = getChatCustomer(account, body);
  const message = customer.findMessage(String(message_id));
  if (message?.sender !== 'business') {
    throw createTelegramError(400, 'Bad Request: message to edit not found');
  }
  if (message.text === text) {
    throw createTelegramError(400, 'Bad Request: message is not modified');
  }
  message.text = text;
  return serializeMessage(customer, message);
}

async function sendMedia(
  account: SimulatedAccount,
  request: FastifyRequest,
  field: keyof typeof mediaRules,
): Promise<object> {
  const { kind, maxMegabytes, mimePattern } = mediaRules[field];
  const body = z.looseObject({ caption: createTextSchema(1024).optional() }).parse(request.body);
  const file = fileSchema.parse(body[field]);
  if (file.bytes.length > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw createTelegramError(413, 'Request Entity Too Large');
  }
  const mime = (await detectMime(file.bytes)) ?? 'unknown';
  if (!mimePattern.test(mime)) {
    throw createTelegramError(400, `Bad Request: field=${field} does not accept mime=${mime}`);
  }
  return sendContent(account, request, { kind, text: body.caption, file });
}

async function sendContent(
  account: SimulatedAccount,
  request: FastifyRequest,
  content: ThreadMessageContent,
): Promise<object> {
  const { reply_parameters, reply_markup } = sendOptionsSchema.parse(request.body);
  const customer = getChatCustomer(account, request.body);
  const message = await acceptMessage(request, customer, {
    ...content,
    quotedMessageId: reply_parameters?.message_id.toString(),
    buttons: reply_markup?.inline_keyboard.flat().map(({ text, callback_data }) => ({ text, payload: callback_data })),
  });
  return serializeMessage(customer, message);
}

function getChatCustomer(account: SimulatedAccount, body: unknown): SimulatedCustomer {
  const customer = account.findCustomer(chatSchema.parse(body).chat_id);
  if (!customer) {
    throw createTelegramError(400, 'Bad Request: chat not found');
  }
  return customer;
}
