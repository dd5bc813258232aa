import { templateSchema } from '@inbox/domain';
import { z } from 'zod';
import type { ProviderTemplate } from '../channel-adapter';
import type { GraphClient } from '../meta/graph-client';
import { ProviderError } from '../provider-error';
import { createListSchema, optionalTextSchema, providerTextSchema } from '../provider-schemas';

const TEMPLATE_QUERY = { fields: 'name,language,status,category,parameter_format,components', limit: '100' };
/** Bounds a listing whose cursors never end. A business account has at most 6,000 templates. */
const MAX_PAGE_COUNT = 500;
const SENDABLE_COMPONENT_TYPES = ['header', 'body', 'footer', 'buttons'];

const keywordSchema = providerTextSchema.toLowerCase();

const componentSchema = z.object({
  type: keywordSchema,
  format: keywordSchema.optional(),
  text: optionalTextSchema,
  buttons: createListSchema(
    z.object({ type: keywordSchema, text: optionalTextSchema, url: providerTextSchema.nullable().default(null) }),
  ),
});

const listedTemplateSchema = z.object({
  name: providerTextSchema,
  language: providerTextSchema,
  status: keywordSchema,
  category: keywordSchema.default('utility'),
  components: createListSchema(componentSchema),
});

const templatePageSchema = z.object({
  data: z.array(listedTemplateSchema),
  paging: z
    .object({ next: z.string().optional(), cursors: z.object({ after: z.string().optional() }).optional() })
    .optional(),
});

export async function fetchTemplates(graph: GraphClient, businessAccountId: string): Promise<ProviderTemplate[]> {
  const templates: ProviderTemplate[] = [];
  let query: Record<string, string> = TEMPLATE_QUERY;

  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const { data, paging } = await graph.get([businessAccountId, 'message_templates'], query, templatePageSchema);
    templates.push(...data.map(toProviderTemplate));
    if (paging?.next === undefined || paging.cursors?.after === undefined) {
      return templates;
    }
    query = { ...TEMPLATE_QUERY, after: paging.cursors.after };
  }
  throw new ProviderError({ outcome: 'unknown' }, `Template listing exceeds maxPageCount=${MAX_PAGE_COUNT}`);
}

function toProviderTemplate({ components, ...listing }: z.infer<typeof listedTemplateSchema>): ProviderTemplate {
  const componentsByType = new Map(components.map((component) => [component.type, component]));
  const header = templateSchema.shape.header.safeParse(componentsByType.get('header') ?? null);
  const buttons = templateSchema.shape.buttons.safeParse(componentsByType.get('buttons')?.buttons ?? []);
  const isSendable =
    header.success && buttons.success && components.every(({ type }) => SENDABLE_COMPONENT_TYPES.includes(type));

  return {
    ...listing,
    status: listing.status === 'approved' && !isSendable ? 'unsupported' : listing.status,
    header: header.data ?? null,
    body: componentsByType.get('body')?.text ?? '',
    footer: componentsByType.get('footer')?.text ?? null,
    buttons: buttons.data ?? [],
  };
}
