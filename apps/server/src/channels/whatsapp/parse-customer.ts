import { z } from 'zod';
import type { InboundCustomer } from '../inbound-event';
import { ignoreInvalid, optionalIdSchema, optionalTextSchema, providerIdSchema } from '../provider-schemas';

export const optionalPhoneSchema = ignoreInvalid(providerIdSchema.transform((phone) => phone.replace(/^\+/, '')));

export const webhookContactSchema = z.object({
  user_id: optionalIdSchema,
  wa_id: optionalPhoneSchema,
  profile: ignoreInvalid(z.object({ name: optionalTextSchema, username: optionalTextSchema })),
});
export type WebhookContact = z.infer<typeof webhookContactSchema>;

/** Completes a message's identifiers from the webhook's `contacts`. Returns undefined when neither has any. */
export function resolveCustomer(
  userId: string | undefined,
  phone: string | undefined,
  contacts: WebhookContact[],
): InboundCustomer | undefined {
  const contact = findContact(userId, phone, contacts);
  const externalUserId = userId ?? contact?.user_id ?? null;
  const externalPhone = phone ?? contact?.wa_id ?? null;
  if (externalUserId === null && externalPhone === null) {
    return undefined;
  }
  return {
    externalUserId,
    externalPhone,
    name: contact?.profile?.name,
    username: contact?.profile?.username?.replace(/^@/, ''),
  };
}

function findContact(
  userId: string | undefined,
  phone: string | undefined,
  contacts: WebhookContact[],
): WebhookContact | undefined {
  if (userId === undefined && phone === undefined) {
    return contacts.length === 1 ? contacts[0] : undefined;
  }
  return contacts.find(
    (contact) =>
      (userId !== undefined && contact.user_id === userId) || (phone !== undefined && contact.wa_id === phone),
  );
}
