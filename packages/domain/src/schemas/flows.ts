import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from './common';
import { conversationStatusSchema } from './conversation-status';

export const MAX_FLOW_STEP_COUNT = 100;
const MAX_FLOW_TEXT_LENGTH = 1000;
export const MAX_FLOW_CHOICE_COUNT = 10;
const MAX_FLOW_CHOICE_LENGTH = 20;
export const MAX_FLOW_WAIT_SECONDS = 86_400;

const stepIdSchema = createTextSchema(50);
const flowTextSchema = createTextSchema(MAX_FLOW_TEXT_LENGTH);
const nextStepIdSchema = stepIdSchema.nullish().describe('A later step. Defaults to the following step.');

const answerTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['name', 'email', 'phone']) }),
  z.object({ type: z.literal('custom_field'), customFieldId: idSchema }),
]);
export type AnswerTarget = z.infer<typeof answerTargetSchema>;

const stepBaseSchema = z.object({ id: stepIdSchema, nextStepId: nextStepIdSchema });

const flowStepSchema = z.discriminatedUnion('type', [
  stepBaseSchema.extend({ type: z.literal('message'), text: flowTextSchema }),
  stepBaseSchema.extend({
    type: z.literal('question'),
    text: flowTextSchema,
    choices: z
      .array(z.object({ label: createTextSchema(MAX_FLOW_CHOICE_LENGTH), nextStepId: nextStepIdSchema }))
      .max(MAX_FLOW_CHOICE_COUNT),
    saveTo: answerTargetSchema.nullish(),
  }),
  stepBaseSchema.extend({ type: z.literal('add_tag'), tagId: idSchema }),
  stepBaseSchema.extend({ type: z.literal('assign'), assigneeId: idSchema }),
  stepBaseSchema.extend({ type: z.literal('set_status'), status: conversationStatusSchema }),
  stepBaseSchema.extend({ type: z.literal('wait'), durationSec: z.int().min(1).max(MAX_FLOW_WAIT_SECONDS) }),
  stepBaseSchema.extend({ type: z.literal('handoff') }),
]);
export type FlowStep = z.infer<typeof flowStepSchema>;

export const flowInputSchema = z.object({
  name: nameSchema,
  keywords: z.array(createTextSchema(100)).max(50),
  steps: z.array(flowStepSchema).min(1).max(MAX_FLOW_STEP_COUNT),
});
export type FlowInput = z.infer<typeof flowInputSchema>;

export const flowSchema = flowInputSchema.extend({ id: idSchema, updatedAt: timestampSchema });
export type Flow = z.infer<typeof flowSchema>;

export type FlowRunState = 'running' | 'done' | 'failed' | 'cancelled';

export const startFlowRunSchema = z.object({ flowId: idSchema });
