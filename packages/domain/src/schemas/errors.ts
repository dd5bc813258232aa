import { z } from 'zod';

/** Stable codes that clients translate. */
export const errorCodeSchema = z.enum([
  'invalid_request',
  'invalid_cursor',
  'not_found',
  'payload_too_large',
  'rate_limited',
  'internal_error',
  'service_unavailable',

  'invalid_credentials',
  'invalid_access_token',
  'invalid_refresh_token',
  'invalid_code',
  'invalid_signature',
  'wrong_password',
  'password_required',
  'mail_not_configured',
  'push_not_configured',

  'workspace_not_found',
  'admin_required',
  'already_member',
  'account_exists',
  'last_administrator',
  'successor_required',

  'channel_exists',
  'channel_inactive',
  'origin_not_allowed',
  'url_not_allowed',
  'provider_error',

  'assignment_conflict',
  'assignee_not_member',
  'invalid_flow',

  'client_id_conflict',
  'contact_blocked',
  'text_too_long',
  'kind_not_supported',
  'message_not_failed',
  'message_not_editable',
  'window_closed',
  'template_not_approved',
  'invalid_template_variables',
  'mention_not_allowed',

  'file_empty',
  'file_too_large',
  'file_type_not_supported',
  'voice_too_long',
  'media_unavailable',

  'invalid_phone',
  'duplicate_contact',
  'invalid_custom_value',
  'contact_has_no_phone',
  'contact_not_deletable',
  'note_not_deletable',
  'duplicate_name',
  'invalid_csv',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** Values that a client needs to react to an error, such as `contactId` for `duplicate_contact`. */
const errorDetailsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string(), details: errorDetailsSchema.optional() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Why a stored message has the status `failed`. */
export const deliveryErrorCodeSchema = z.enum([
  'window_closed',
  'contact_blocked',
  'channel_inactive',
  'channel_unauthorized',
  'channel_restricted',
  'recipient_unreachable',
  'recipient_opted_out',
  'media_rejected',
  'template_rejected',
  'provider_rejected',
  'provider_unavailable',
  'delivery_unconfirmed',
  'cancelled',
]);
export type DeliveryErrorCode = z.infer<typeof deliveryErrorCodeSchema>;
