import { z } from 'zod';
import { idSchema } from './common';
import { languageSchema } from './users';

const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

const apnsEnvironmentSchema = z.enum(['production', 'sandbox']);
export type ApnsEnvironment = z.infer<typeof apnsEnvironmentSchema>;

export const registerDeviceSchema = z.object({
  token: z
    .string()
    .max(1000)
    .regex(/^[\w:.-]+$/),
  platform: devicePlatformSchema,
  locale: languageSchema,
  apnsEnvironment: apnsEnvironmentSchema.default('production'),
});
export type RegisterDeviceRequest = z.infer<typeof registerDeviceSchema>;

const notificationTypeSchema = z.enum([
  'new_message',
  'assigned',
  'send_failed',
  'bot_handoff',
  'mention',
  'window_closing',
  'snooze_ended',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** The data that the app receives when a notification is tapped. */
export const notificationDataSchema = z.object({
  type: notificationTypeSchema,
  conversationId: idSchema,
  workspaceId: idSchema,
});
export type NotificationData = z.infer<typeof notificationDataSchema>;
