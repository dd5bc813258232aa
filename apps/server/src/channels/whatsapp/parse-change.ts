import type { DeliveryErrorCode } from '@inbox/domain';
import { z } from 'zod';
import type { IdentityChangeEvent, InboundEvent } from '../inbound-event';
import { getFailureCode } from '../provider-error';
import {
  createListSchema,
  optionalTextSchema,
  providerIdSchema,
  providerNumberSchema,
  rawListSchema,
} from '../provider-schemas';
import { createUnparsedEvent } from '../unparsed-items';
import { classifyWhatsAppError } from './classify-error';
import { webhookContactSchema } from './parse-customer';
import { parseWhatsAppEcho, parseWhatsAppMessage } from './parse-message';

const statusSchema = z.object({
  id: providerIdSchema,
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  biz_opaque_callback_data: optionalTextSchema,
  errors: createListSchema(z.object({ code: providerNumberSchema })),
});

const userIdUpdateSchema = z
  .object({ user_id: z.object({ previous: providerIdSchema, current: providerIdSchema }) })
  .transform(({ user_id: userId }): IdentityChangeEvent => ({
    type: 'identity_change',
    previous: { externalUserId: userId.previous, externalPhone: null },
    current: { externalUserId: userId.current, externalPhone: null },
  }));

const changeValueSchema = z.object({
  contacts: createListSchema(webhookContactSchema),
  messages: rawListSchema,
  statuses: rawListSchema,
  message_echoes: rawListSchema,
  user_id_update: createListSchema(userIdUpdateSchema),
});

/** Parses one item of `entry.changes`. A `field` that does not concern conversations gives no event. */
export function parseWhatsAppChange(field: string, rawValue: object): InboundEvent[] {
  const value = changeValueSchema.parse(rawValue);
  switch (field) {
    case 'messages':
      return [
        ...value.messages.flatMap((item) => parseWhatsAppMessage(item, value.contacts)),
        ...value.statuses.map(parseStatus),
      ];
    case 'smb_message_echoes':
      return value.message_echoes.flatMap((item) => parseWhatsAppEcho(item, value.contacts));
    case 'user_id_update':
      return value.user_id_update;
    case 'message_template_status_update':
    case 'message_template_components_update':
    case 'template_category_update':
      return [{ type: 'templates_change' }];
    default:
      return [];
  }
}

function parseStatus(item: unknown): InboundEvent {
  const result = statusSchema.safeParse(item);
  if (!result.success) {
    return createUnparsedEvent(item);
  }

  const { id, status, errors, biz_opaque_callback_data: callbackData = null } = result.data;
  return {
    type: 'status',
    providerMessageId: id,
    callbackData,
    status: status === 'played' ? 'read' : status,
    errorCode: status === 'failed' ? getStatusErrorCode(errors[0]?.code) : null,
  };
}

function getStatusErrorCode(code: number | undefined): DeliveryErrorCode {
  const failure = code === undefined ? undefined : classifyWhatsAppError(code);
  return failure === undefined ? 'provider_rejected' : getFailureCode(failure);
}
