import { conversationScene as scene } from '../harness/conversation-scene';
import { closeSheet, openSheet } from '../harness/sheets';
import { tapButton } from '../harness/tap-button';

const WORKSPACE_NAME = 'Oud & Amber International Perfumes (الرياض)';
const CONTACT_NAME = 'مؤسسة عبد الرحمن بن عبد العزيز للتجارة Al Sheikh Trading (B2B)';
const MEMBER_NAME = 'Abdulrahman-Alexander Mohammed Al Qahtani';
const TAG_LABEL = 'Corporate gifts and exhibitions 2027';

scene('long and mixed-direction text', { tag: '@narrow' }, async ({ workspace, openConversation, capture, t }) => {
  const { admin } = workspace;
  await admin.patch('/admin/workspace', { name: WORKSPACE_NAME });
  await admin.post('/admin/tags', { label: TAG_LABEL, color: 'teal' });
  const colleague = await workspace.addMember({ displayName: MEMBER_NAME });
  const { page } = await openConversation({
    contact: {
      name: CONTACT_NAME,
      email: 'procurement.department.riyadh@al-sheikh-trading.example.com',
      tags: [TAG_LABEL],
      notes: [{ author: colleague, body: 'Invoice باسم الشركة، VAT 300-123-456 (15%).', minutesAgo: 5 }],
    },
    assignee: colleague,
    tracked: true,
    messages: [
      { from: 'customer', body: 'https://shop.example.com/collections/eid-gift-sets/royal-oud?variant=4819027300' },
      { from: admin, event: { type: 'assignee_changed', assigneeId: colleague.userId } },
      { from: colleague, body: 'OK', quotedIndex: 0, isEdited: true },
      { from: 'customer', body: 'أحتاج 40 علبة من Royal Oud (100 ml) قبل 15/03، ممكن؟' },
    ],
  });
  await capture(page, 'conversation');

  await openSheet(page, t('conversation:header.assignee', { name: '' }));
  await capture(page, 'assign-sheet');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Al Sheikh Trading' }).first().tap();
  await page.getByText('VAT').waitFor();
  await capture(page, 'contact-card');

  await openSheet(page, t('contacts:blocking.block'));
  await capture(page, 'confirmation');
  await closeSheet(page);

  await tapButton(page, t('back'));
  await tapButton(page, t('back'));
  for (const tabName of ['inbox', 'contacts', 'settings']) {
    await page.getByRole('tab', { name: t(`tabs.${tabName}`) }).tap();
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await capture(page, tabName);
  }
});
