import { z } from 'zod';
import type { SimulatedAccount } from '../../account';
import type { SimulatedFile } from '../../schemas';
import type { ThreadMessageContent } from '../../thread-message';
import { createGraphError } from '../meta/graph-errors';
import { mediaReferenceSchema, resolveMedia } from './media';

const MAX_BODY_LENGTH = 1024;
const MAX_HEADER_LENGTH = 60;
const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;
const INVALID_PARAMETER_PATTERN = /^\s*$|[\n\t]| {5}/;
const mediaTypesByFormat = { IMAGE: 'image', VIDEO: 'video', DOCUMENT: 'document' } as const;

interface TemplateComponent {
  type: 'HEADER' | 'BODY' | 'FOOTER' | 'BUTTONS';
  format?: 'TEXT' | keyof typeof mediaTypesByFormat;
  text?: string;
  buttons?: { type: 'URL' | 'QUICK_REPLY' | 'PHONE_NUMBER'; text: string; url?: string }[];
}

/** A template in the format of Meta's listing. */
export interface TemplateDefinition {
  name: string;
  language: string;
  status: string;
  category: string;
  parameter_format: 'NAMED' | 'POSITIONAL';
  components: TemplateComponent[];
}

const parameterSchema = z.object({
  type: z.enum(['text', 'payload', 'image', 'video', 'document']),
  text: z.string().optional(),
  parameter_name: z.string().optional(),
  image: mediaReferenceSchema.optional(),
  video: mediaReferenceSchema.optional(),
  document: mediaReferenceSchema.optional(),
});
type Parameter = z.infer<typeof parameterSchema>;

export const templateRequestSchema = z.object({
  name: z.string(),
  language: z.object({ code: z.string() }),
  components: z
    .array(
      z.object({
        type: z.enum(['header', 'body', 'button']),
        index: z.coerce.number().optional(),
        parameters: z.array(parameterSchema),
      }),
    )
    .default([]),
});

export async function renderTemplate(
  account: SimulatedAccount,
  { name, language, components }: z.infer<typeof templateRequestSchema>,
): Promise<ThreadMessageContent> {
  const template = account.templates.find(
    (candidate) => candidate.name === name && candidate.language === language.code,
  );
  if (template?.status !== 'APPROVED') {
    throw createGraphError('templateUnavailable', `No approved template has name=${name}, language=${language.code}`);
  }

  const [header, body, footer, buttonGroup] = ['HEADER', 'BODY', 'FOOTER', 'BUTTONS'].map((type) =>
    template.components.find((component) => component.type === type),
  );
  const getParameters = (type: string, index?: number): Parameter[] =>
    components.find((component) => component.type === type && component.index === index)?.parameters ?? [];

  const buttons = buttonGroup?.buttons ?? [];
  const paragraphs = [
    header?.text && fillPlaceholders(header.text, getParameters('header'), MAX_HEADER_LENGTH),
    body?.text && fillPlaceholders(body.text, getParameters('body'), MAX_BODY_LENGTH),
    footer?.text,
    // A URL button takes one unnamed parameter, in named templates too.
    ...buttons.map(
      ({ url }, index) =>
        url && fillPlaceholders(url.replace(PLACEHOLDER_PATTERN, '{{1}}'), getParameters('button', index)),
    ),
  ];
  return {
    kind: 'template',
    text: paragraphs.filter(Boolean).join('\n\n'),
    file: await resolveHeaderMedia(account, header, getParameters('header')),
    buttons: buttons.filter(({ type }) => type === 'QUICK_REPLY').map(({ text }) => ({ text, payload: text })),
  };
}

async function resolveHeaderMedia(
  account: SimulatedAccount,
  header: TemplateComponent | undefined,
  [parameter]: Parameter[],
): Promise<SimulatedFile | undefined> {
  if (header?.format === undefined || header.format === 'TEXT') {
    return undefined;
  }
  const mediaType = mediaTypesByFormat[header.format];
  const reference = parameter?.[mediaType];
  if (!reference) {
    throw createGraphError('templateParameterFormat', `The header requires a parameter of type=${mediaType}`);
  }
  return resolveMedia(account.state, mediaType, reference);
}

function fillPlaceholders(text: string, parameters: Parameter[], maxLength = Infinity): string {
  const expectedCount = new Set(text.match(PLACEHOLDER_PATTERN)).size;
  if (parameters.length !== expectedCount) {
    throw createGraphError(
      'templateParameterCount',
      `expectedCount=${expectedCount}, actualCount=${parameters.length}`,
    );
  }

  const valuesByName = new Map(
    parameters.map((parameter, index) => [parameter.parameter_name ?? String(index + 1), parameter.text]),
  );
  const filledText = text.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) => {
    const value = valuesByName.get(name);
    if (value === undefined) {
      throw createGraphError('templateParameterFormat', `No text parameter has name=${name}`);
    }
    if (INVALID_PARAMETER_PATTERN.test(value)) {
      throw createGraphError(
        'templateParameterCharacters',
        `Parameter name=${name} is blank or has invalid whitespace`,
      );
    }
    return value;
  });
  if (Array.from(filledText).length > maxLength) {
    throw createGraphError('templateTooLong', `The filled text exceeds maxLength=${maxLength}`);
  }
  return filledText;
}
