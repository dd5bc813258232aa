import type { Transaction } from '../../database/database';
import type { ConversationRow } from '../../database/tables/conversations';
import type { FlowRow } from '../../database/tables/flows';
import { updateConversation, type ChangeSource } from '../conversations/conversation-changes';
import { appendSystemMessage } from '../messages/append-message';
import { enqueueFlowRun } from './flow-queue';
import { containsKeyword } from './text-matching';

export type KeywordFlow = Pick<FlowRow, 'id' | 'keywords'>;

interface InboundTrigger {
  body: string | null;
  /** Called only when the bot can start, so that most messages need no query. */
  loadKeywordFlows: () => Promise<KeywordFlow[]>;
  defaultFlowId: string | null;
  isNewOrReopened: boolean;
  now: Date;
}

export async function listKeywordFlows(transaction: Transaction, workspaceId: string): Promise<KeywordFlow[]> {
  return transaction
    .selectFrom('flows')
    .select(['id', 'keywords'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('name')
    .execute();
}

/** Passes a stored customer message to the running flow, or starts the flow that it triggers. */
export async function triggerFlows(
  transaction: Transaction,
  conversation: ConversationRow,
  trigger: InboundTrigger,
): Promise<ConversationRow> {
  if (conversation.runningFlowName !== null) {
    await resumeQuestion(transaction, conversation.id, trigger.now);
    return conversation;
  }

  const flow = await findTriggeredFlow(transaction, conversation, trigger);
  if (flow !== undefined) {
    return startFlowRun(transaction, conversation, flow, { actorUserId: null, now: trigger.now });
  }
  if (trigger.isNewOrReopened && conversation.isBotStoppedByStaff) {
    return updateConversation(transaction, conversation, { isBotStoppedByStaff: false });
  }
  return conversation;
}

/** `conversation` must be locked and have no running flow. */
export async function startFlowRun(
  transaction: Transaction,
  conversation: ConversationRow,
  flow: FlowRow,
  { actorUserId, now }: ChangeSource,
): Promise<ConversationRow> {
  await transaction
    .insertInto('flowRuns')
    .values({
      flowId: flow.id,
      conversationId: conversation.id,
      startedBy: actorUserId,
      flowName: flow.name,
      steps: JSON.stringify(flow.steps),
      resumeAt: now,
      createdAt: now,
    })
    .execute();
  await enqueueFlowRun(transaction, conversation.id);
  return appendSystemMessage(
    transaction,
    conversation,
    { event: { type: 'flow_started', flowName: flow.name }, actorUserId, now },
    { botActive: true, isBotStoppedByStaff: false, runningFlowName: flow.name },
  );
}

async function resumeQuestion(transaction: Transaction, conversationId: string, now: Date): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('flowRuns')
    .set({ resumeAt: now })
    .where('conversationId', '=', conversationId)
    .where('state', '=', 'running')
    .where('askedAt', 'is not', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) {
    await enqueueFlowRun(transaction, conversationId);
  }
}

/** A keyword takes precedence over the channel's default flow. */
async function findTriggeredFlow(
  transaction: Transaction,
  { assigneeId, botActive, isBotStoppedByStaff }: ConversationRow,
  { body, loadKeywordFlows, defaultFlowId, isNewOrReopened }: InboundTrigger,
): Promise<FlowRow | undefined> {
  const canBotTurnOn = assigneeId === null && (isNewOrReopened || !isBotStoppedByStaff);
  if (!botActive && !canBotTurnOn) {
    return undefined;
  }

  const keywordFlowId = body === null ? undefined : findKeywordFlowId(await loadKeywordFlows(), body);
  const flowId = keywordFlowId ?? (botActive || isNewOrReopened ? defaultFlowId : null);
  if (flowId === null) {
    return undefined;
  }
  return transaction.selectFrom('flows').selectAll().where('id', '=', flowId).forKeyShare().executeTakeFirst();
}

function findKeywordFlowId(flows: KeywordFlow[], body: string): string | undefined {
  return flows.find(({ keywords }) => keywords.some((keyword) => containsKeyword(body, keyword)))?.id;
}
