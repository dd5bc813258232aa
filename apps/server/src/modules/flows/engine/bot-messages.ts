import { channelCapabilities } from '@inbox/domain';
import { enqueueDelivery } from '../../delivery/delivery-queue';
import { findSendRestriction } from '../../delivery/delivery-target';
import { appendMessage, type NewMessage } from '../../messages/append-message';
import type { RunState } from './run-state';

export const botMessageType = { senderType: 'bot', kind: 'text' } as const;

/** Returns false, and stores nothing, when the bot may not send, such as after the reply window has closed. */
export async function trySendBotMessage(state: RunState, text: string, labels: string[] = []): Promise<boolean> {
  const { transaction, target, now } = state;
  if (findSendRestriction(target, botMessageType, now) !== null) {
    return false;
  }

  const { conversation } = await appendMessage(transaction, state.conversation, {
    ...botMessageType,
    ...formatChoices(text, labels, channelCapabilities[target.channel.type].maxChoiceCount),
    status: 'pending',
    createdAt: now,
  });
  state.conversation = conversation;
  await enqueueDelivery(transaction, conversation.id);
  return true;
}

function formatChoices(text: string, labels: string[], maxChoiceCount: number): Pick<NewMessage, 'body' | 'content'> {
  if (labels.length === 0) {
    return { body: text };
  }
  if (labels.length <= maxChoiceCount) {
    return { body: text, content: { type: 'choices', labels } };
  }
  const numberedLines = labels.map((label, index) => `${index + 1}. ${label}`);
  return { body: [text, '', ...numberedLines].join('\n') };
}
