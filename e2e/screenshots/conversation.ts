import { createReferenceData } from '@inbox/dev-server/demo/reference-data';
import { conversationScene as scene } from '../harness/conversation-scene';
import { scrollBackUntilVisible } from '../harness/message-list';
import { respondWithServerError, suspendRequest } from '../harness/route-handlers';
import { closeSheet, waitForSheet } from '../harness/sheets';
import { tapButton } from '../harness/tap-button';

const MESSAGES_URL = '**/conversations/*/messages?*';

scene('thread', { tag: '@narrow' }, async ({ workspace, openConversation, openApp, capture, texts, t }) => {
  const { agent } = workspace;
  const colleague = await workspace.addMember({ displayName: 'Omar Fahad' });
  const { page, conversation } = await openConversation({
    messages: [
      { from: 'customer', attachments: [{ kind: 'image' }] },
      { from: 'customer', body: texts.question },
      { from: agent, event: { type: 'bot_takeover' } },
      { from: agent, body: texts.answer, quotedIndex: 1 },
      { from: agent, attachments: [{ kind: 'document' }], status: 'delivered' },
      { from: 'customer', attachments: [{ kind: 'voice' }] },
    ],
  });
  await page.getByTestId('message-list').locator('img').waitFor();
  await capture(page, 'thread');

  const colleaguePage = await openApp(colleague, { path: `/conversations/${conversation.id}` });
  await colleaguePage.getByRole('textbox', { name: t('composer:placeholders.reply') }).fill(texts.shortAnswer);
  await page.getByText(t('conversation:presence.typing', { name: 'Omar' })).waitFor();
  await capture(page, 'colleague-typing');
  await capture(colleaguePage, 'handled-by-colleague');

  await page.getByRole('link', { name: texts.question }).tap();
  await capture(page, 'quoted-message-highlight');
});

scene('restrictions', { tag: '@narrow' }, async ({ workspace, openConversation, capture, texts }) => {
  const note = { type: 'note', mentionedUserIds: [workspace.agent.userId] };
  const { page } = await openConversation({
    assignee: undefined,
    botActive: true,
    messages: [
      { from: 'customer', body: texts.followUp },
      { from: 'bot', body: texts.greeting },
      { from: 'customer', body: '48190' },
      { from: workspace.admin, body: texts.note, content: note, minutesAgo: 48 * 60 },
    ],
  });
  await capture(page, 'window-closed');

  await openConversation({
    channelType: 'instagram',
    messages: [{ from: 'customer', body: texts.question, minutesAgo: 30 * 60 }],
  });
  await capture(page, 'window-closed-without-templates');

  await openConversation({
    unreadCount: 1,
    tracked: true,
    messages: [
      { from: 'customer', body: texts.question },
      { from: workspace.agent, body: texts.answer },
      { from: 'customer', body: texts.followUp, minutesAgo: 24 * 60 - 49 },
    ],
  });
  await capture(page, 'window-closing-with-unread-divider');

  await openConversation({ contact: { blocked: true }, status: 'archived' });
  await capture(page, 'blocked');

  await openConversation({ messages: [] });
  await page.getByRole('heading').waitFor();
  await capture(page, 'empty');
});

scene('sheets', async ({ workspace, openConversation, capture, t }) => {
  await workspace.addMember({ displayName: 'Omar Fahad' });
  await workspace.seedReferenceData(createReferenceData().referenceData);
  await workspace.seedContact({ name: 'Dana Mansour', phone: '+971500100177' });
  await workspace.seedContact({ name: 'خالد العتيبي', phone: '+966550100118' });
  const { page } = await openConversation({ participants: [{ name: 'Hana Saleh' }] });

  await tapButton(page, t('conversation:header.status', { status: t('common:statuses.open') }));
  await waitForSheet(page, t('conversationActions:status.title'));
  await capture(page, 'status-sheet');
  await closeSheet(page);

  await tapButton(page, t('conversation:header.assignee', { name: 'Sara' }));
  await tapButton(page, t('conversationActions:assign.addHandoverNote'));
  await waitForSheet(page, t('conversationActions:assign.title'));
  await capture(page, 'handover-note');
  await closeSheet(page);

  await tapButton(page, t('conversation:menu.title'));
  await waitForSheet(page, t('conversation:menu.title'));
  await capture(page, 'header-menu');

  const sheetsByMenuItem = { assign: 'assign', snooze: 'snooze', startFlow: 'flow', addParticipant: 'participants' };
  for (const [menuItem, sheetName] of Object.entries(sheetsByMenuItem)) {
    await tapButton(page, t(`conversation:menu.${menuItem}`));
    await waitForSheet(page, t(`conversationActions:${sheetName}.title`));
    await capture(page, `${sheetName}-sheet`);
    await closeSheet(page);
    await tapButton(page, t('conversation:menu.title'));
  }
});

scene('banners', async ({ workspace, openConversation, capture, stack }) => {
  const { referenceData, welcomeFlowId } = createReferenceData();
  await workspace.seedReferenceData(referenceData);
  const { page, conversation } = await openConversation();
  await workspace.agent.post(`/conversations/${conversation.id}/flow-run`, { flowId: welcomeFlowId });
  await page.getByTestId('message-bubble').nth(3).waitFor();
  await capture(page, 'flow-running');

  await openConversation({ snoozedUntil: new Date(Date.now() + 24 * 3_600_000), status: 'pending' });
  await capture(page, 'snoozed');

  const channelUpdate = stack.database.updateTable('channels').where('id', '=', conversation.channelId);
  await channelUpdate.set({ errorCode: 'channel_unauthorized' }).execute();
  await openConversation();
  await page.getByRole('alert').waitFor();
  await capture(page, 'channel-error');

  await workspace.admin.patch(`/admin/channels/${conversation.channelId}`, { active: false });
  await page.getByRole('textbox').waitFor({ state: 'detached' });
  await capture(page, 'channel-inactive');
});

scene('loading', async ({ workspace, openApp, capture, texts, t }) => {
  const messages = Array.from({ length: 60 }, (_value, index) =>
    index % 2 === 0 ? { from: 'customer', body: texts.followUp } : { from: workspace.agent, body: texts.shortAnswer },
  );
  const page = await openApp(workspace.agent);
  await page.route(MESSAGES_URL, suspendRequest);
  const { id, customer } = await workspace.seedConversation({ contact: { name: texts.contactName }, messages });
  await page.goto(`/conversations/${id}`);
  await page.getByTestId('conversation-view').waitFor();
  await capture(page, 'skeleton');

  await page.route(MESSAGES_URL, respondWithServerError);
  await page.reload();
  await page.getByText(t('errors:loadFailedTitle')).waitFor();
  await capture(page, 'error');

  await page.unroute(MESSAGES_URL);
  await page.route(/messages\?.*before=/, suspendRequest);
  await page.reload();
  await page.getByTestId('message-bubble').first().waitFor();
  await scrollBackUntilVisible(page.getByRole('progressbar'));
  await capture(page, 'older-page-loading');

  await customer.sendText(texts.question);
  await page.getByTestId('conversation-view').getByText('1', { exact: true }).waitFor();
  await capture(page, 'jump-to-latest');
});

scene('access lost', async ({ workspace, openConversation, capture, texts, t }) => {
  await workspace.admin.patch('/admin/workspace', { agentVisibility: 'own_and_unassigned' });
  const { page, conversation } = await openConversation();
  await page.context().setOffline(true);
  await page.getByRole('textbox').fill(texts.shortAnswer);
  await tapButton(page, t('common:send'));
  await page.getByRole('img', { name: t('conversation:message.statuses.pending') }).waitFor();
  await capture(page, 'offline');

  await workspace.admin.patch(`/conversations/${conversation.id}`, { assigneeId: workspace.admin.userId });
  await page.context().setOffline(false);
  await page.getByText(t('conversation:unavailable.title')).waitFor();
  await capture(page, 'access-lost');
});
