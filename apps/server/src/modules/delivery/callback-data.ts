import { idSchema } from '@inbox/domain';
import { z } from 'zod';
import type { MessageRow } from '../../database/tables/conversations';

const callbackDataSchema = z.tuple([idSchema, z.coerce.number().int()]);

export function formatCallbackData({ id, deliveryAttempt }: MessageRow): string {
  return `${id}:${deliveryAttempt}`;
}

/** Returns null for callback data that another system attached to its own message. */
export function parseCallbackData(callbackData: string | null): { messageId: string; deliveryAttempt: number } | null {
  const result = callbackDataSchema.safeParse(callbackData?.split(':'));
  if (!result.success) {
    return null;
  }
  const [messageId, deliveryAttempt] = result.data;
  return { messageId, deliveryAttempt };
}
