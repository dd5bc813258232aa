import {
  channelCapabilities,
  measureTextLength,
  renderTemplate,
  validateTemplateValues,
  type ChannelType,
  type SendableMediaKind,
  type SendMessageRequest,
  type Template,
} from '@inbox/domain';
import type { Transaction } from '../../../database/database';
import type { ChannelRow } from '../../../database/tables/channels';
import { ConflictError, InvalidRequestError, NotFoundError } from '../../../http/api-errors';
import { findTemplate } from '../../templates/templates';
import type { NewMessage } from '../append-message';

export type ReplyRequest = Exclude<SendMessageRequest, { kind: 'note' }>;
type TemplateRequest = Extract<SendMessageRequest, { kind: 'template' }>;

interface PreparedReply {
  columns: Pick<NewMessage, 'body' | 'content' | 'templateId' | 'templateVars'>;
  upload: { mediaId: string; kind: SendableMediaKind } | null;
}

/** Validates the request against the channel, and returns what to store. */
export async function prepareReply(
  transaction: Transaction,
  channel: ChannelRow,
  request: ReplyRequest,
): Promise<PreparedReply> {
  const { maxTextLength, maxCaptionLength } = channelCapabilities[channel.type];
  if (request.kind === 'template') {
    return prepareTemplateReply(transaction, channel, request);
  }
  if (request.kind === 'text') {
    assertTextLength(channel.type, request.body, maxTextLength);
    return { columns: { body: request.body }, upload: null };
  }

  const { kind, mediaId, body } = request;
  if (!body) {
    return { columns: {}, upload: { mediaId, kind } };
  }
  if (maxCaptionLength === null || kind === 'voice') {
    throw new InvalidRequestError('kind_not_supported', `kind=${kind} has no caption on channelType=${channel.type}`);
  }
  assertTextLength(channel.type, body, maxCaptionLength);
  return { columns: { body }, upload: { mediaId, kind } };
}

export function assertTextLength(channelType: ChannelType, body: string, maxLength: number): void {
  const length = measureTextLength(channelType, body);
  if (length > maxLength) {
    const unit = channelCapabilities[channelType].textLengthUnit;
    const message = `body is too long: length=${length}, maxLength=${maxLength}, unit=${unit}`;
    throw new InvalidRequestError('text_too_long', message, { maxLength, unit });
  }
}

async function prepareTemplateReply(
  transaction: Transaction,
  channel: ChannelRow,
  { templateId, templateVars, mediaId }: TemplateRequest,
): Promise<PreparedReply> {
  const template = await findTemplate(transaction, channel.id, templateId);
  if (template === undefined) {
    throw new NotFoundError('template_not_approved', `channelId=${channel.id} has no templateId=${templateId}`);
  }
  if (!template.approved) {
    throw new ConflictError('template_not_approved', `templateId=${templateId} has status=${template.status}`);
  }
  assertTemplateValues(template, templateVars);

  const { name, language } = template;
  const { body, ...renderedParts } = renderTemplate(template, templateVars);
  return {
    columns: { body, templateId, templateVars, content: { type: 'template', name, language, ...renderedParts } },
    upload: getHeaderUpload(template, mediaId ?? null),
  };
}

function assertTemplateValues(template: Template, values: string[]): void {
  if (values.length !== template.variableCount) {
    const message = `Expected ${template.variableCount} templateVars, got ${values.length}`;
    throw new InvalidRequestError('invalid_template_variables', message);
  }
  for (const [variableIndex, reason] of validateTemplateValues(template, values).entries()) {
    if (reason !== null) {
      const message = `templateVars[${variableIndex}] is invalid: reason=${reason}`;
      throw new InvalidRequestError('invalid_template_variables', message, { variableIndex, reason });
    }
  }
}

function getHeaderUpload({ id, header }: Template, mediaId: string | null): PreparedReply['upload'] {
  if (header === null || header.format === 'text') {
    return null;
  }
  if (mediaId === null) {
    const message = `templateId=${id} requires mediaId for its header: format=${header.format}`;
    throw new InvalidRequestError('invalid_template_variables', message);
  }
  return { mediaId, kind: header.format };
}
