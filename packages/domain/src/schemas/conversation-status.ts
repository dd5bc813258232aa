import { z } from 'zod';

export const conversationStatusSchema = z.enum(['open', 'pending', 'resolved', 'archived']);
export type ConversationStatus = z.infer<typeof conversationStatusSchema>;
