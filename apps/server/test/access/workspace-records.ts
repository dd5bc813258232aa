import { writeFile } from 'node:fs/promises';
import { generateEmail } from '../account-fixtures';
import { createTestChannel } from '../channel-fixtures';
import { appendTestMessage, createTestConversation } from '../conversation-fixtures';
import { createMessageStep, createTestFlow } from '../flow-fixtures';
import { createPdfFile, uploadFile } from '../media-fixtures';
import { createTestVisitor, SHOP_ORIGIN } from '../visitor-fixtures';

/** Creates a workspace with a record of every type, in a state that allows every request of `protectedCases`. */
export async function createWorkspaceRecords({ server, createInbox }) {
  const { admin, agent, colleague, workspaceId, channel } = await createInbox({
    agentVisibility: 'own_and_unassigned',
  });
  const conversation = await createTestConversation(server, channel, { assigneeId: agent.userId });
  const { contactId } = conversation;
  const createRecord = async (path, body) => (await admin.post(path, body)).body.id;

  const settings = { allowedOrigins: [SHOP_ORIGIN] };
  const webchatChannel = await createTestChannel(server, workspaceId, { type: 'webchat', settings });
  const webchatConversation = await createTestConversation(server, webchatChannel, { assigneeId: agent.userId });

  async function createReply(columns) {
    const reply = { senderType: 'user', senderUserId: admin.userId, body: 'On its way', ...columns };
    return (await appendTestMessage(server, webchatConversation.id, reply)).messageId;
  }

  await admin.post('/devices', { token: admin.userId, platform: 'android', locale: 'en' });
  const ids = {
    workspaceId,
    contactId,
    userId: agent.userId,
    channelId: channel.id,
    webchatChannelId: webchatChannel.id,
    conversationId: conversation.id,
    inboundMessageId: conversation.lastMessage.id,
    sentMessageId: await createReply({ status: 'sent' }),
    failedMessageId: await createReply({ status: 'failed', errorCode: 'provider_rejected' }),
    templateId: await createTemplate(server, channel.id),
    mediaId: await createMedia(server, admin),
    flowId: await createTestFlow(admin, [createMessageStep('Hello')]),
    relatedContactId: await createRecord('/contacts', { name: 'Huda Saleh' }),
    noteId: await createRecord(`/contacts/${contactId}/notes`, { body: 'Prefers mornings' }),
    tagId: await createRecord('/admin/tags', { label: 'VIP', color: 'blue' }),
    customFieldId: await createRecord('/admin/custom-fields', { key: 'city', label: 'City', type: 'text' }),
    savedReplyId: await createRecord('/admin/saved-replies', { shortcut: 'hours', body: 'We open at 9.' }),
    invitationId: await createRecord('/admin/users', { email: generateEmail(), displayName: 'Noor', role: 'agent' }),
  };
  await admin.patch(`/contacts/${contactId}`, { addTagIds: [ids.tagId] });
  return { admin, agent, colleague, ids, visitor: await createTestVisitor(server, webchatChannel) };
}

async function createTemplate({ database }, channelId) {
  const components = { header: null, body: 'Hello {{1}}, your order is ready.', footer: null, buttons: [] };
  const template = { channelId, name: 'ready', language: 'en', category: 'utility', status: 'approved', components };
  return (await database.insertInto('templates').values(template).returning('id').executeTakeFirstOrThrow()).id;
}

async function createMedia(server, uploader) {
  const { id } = (await uploadFile(server, uploader, createPdfFile())).body;
  for (const variant of ['thumbnail', 'opus']) {
    await server.context.mediaStorage.saveFile(id, variant, (outputPath) => writeFile(outputPath, variant));
  }
  return id;
}
