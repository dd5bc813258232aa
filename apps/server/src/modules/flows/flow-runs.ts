import type { Conversation } from '@inbox/domain';
import type { ServerContext } from '../../context';
import { lockAuthorizedConversation, type WorkspaceViewer } from '../conversations/conversation-access';
import { getChangedConversation } from '../conversations/conversation-details';
import { assertSendable, getDeliveryTarget } from '../delivery/delivery-target';
import { botMessageType } from './engine/bot-messages';
import { lockAuthorizedFlow } from './flow-access';
import { startFlowRun } from './flow-triggers';
import { endFlowRun, stopBot } from './stop-bot';

/** Replaces the running flow, if any, because a conversation has one run at a time. */
export async function startFlowManually(
  { database, clock }: ServerContext,
  viewer: WorkspaceViewer,
  conversationId: string,
  flowId: string,
): Promise<Conversation> {
  return database.transaction().execute(async (transaction) => {
    const conversation = await lockAuthorizedConversation(transaction, viewer, conversationId);
    const flow = await lockAuthorizedFlow(transaction, viewer.workspaceId, flowId);
    const now = clock.now();
    assertSendable(await getDeliveryTarget(transaction, conversation), botMessageType, now);

    await endFlowRun(transaction, conversation, 'cancelled');
    await startFlowRun(transaction, conversation, flow, { actorUserId: viewer.userId, now });
    return getChangedConversation(transaction, viewer, conversationId);
  });
}

/** Has no effect when no flow is running. */
export async function stopFlowManually(
  { database, clock }: ServerContext,
  viewer: WorkspaceViewer,
  conversationId: string,
): Promise<Conversation> {
  return database.transaction().execute(async (transaction) => {
    const conversation = await lockAuthorizedConversation(transaction, viewer, conversationId);
    const flowName = conversation.runningFlowName;
    if (flowName !== null) {
      const event = { type: 'flow_ended', flowName, outcome: 'cancelled' } as const;
      await stopBot(transaction, conversation, { event, actorUserId: viewer.userId, now: clock.now() });
    }
    return getChangedConversation(transaction, viewer, conversationId);
  });
}
