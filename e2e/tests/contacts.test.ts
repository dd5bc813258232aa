import { pollItems } from '../harness/api-actions';
import { expect, test } from '../harness/fixtures';
import { tapButton } from '../harness/tap-button';

const referenceData = {
  tags: [{ label: 'VIP', color: 'purple' }],
  customFields: [{ key: 'orders', label: 'Orders', type: 'number' }],
};

async function confirmSheet(page, buttonName) {
  await tapButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function addTag(page, label) {
  await tapButton(page, 'Add tag');
  await page.getByRole('checkbox', { name: label }).tap();
  await confirmSheet(page, 'Done');
}

async function saveFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
  await tapButton(page, 'Save');
}

test.describe('acceptance check 10: contact editing', () => {
  async function editContactFromConversation({ workspace, openApp }) {
    await workspace.seedReferenceData(referenceData);
    const { id, contactId } = await workspace.seedConversation({ contact: { name: 'Layla Haddad' } });
    const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
    await page
      .getByRole('button', { name: /Layla Haddad/ })
      .first()
      .tap();

    await addTag(page, 'VIP');
    await tapButton(page, 'Edit');
    await saveFields(page, { Orders: '14' });
    await tapButton(page, 'Add note');
    await page.getByRole('dialog').getByRole('textbox').fill('Prefers evening delivery.');
    await confirmSheet(page, 'Save note');
    await tapButton(page, 'Block contact');
    await confirmSheet(page, 'Block contact');
    await expect(page.getByRole('button', { name: 'Unblock contact' })).toBeVisible();
    return { page, contactId };
  }

  test('stores every change on the server', async ({ workspace, openApp }) => {
    const { contactId } = await editContactFromConversation({ workspace, openApp });

    const page = await openApp(workspace.admin, { path: `/contacts/${contactId}` });

    for (const expectedText of ['VIP', '14', 'Prefers evening delivery.', 'This contact is blocked.']) {
      await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    }
  });

  test('disables the composer of the blocked contact', async ({ workspace, openApp }) => {
    const { page } = await editContactFromConversation({ workspace, openApp });

    await tapButton(page, 'Back');

    await expect(page.getByText('This contact is blocked', { exact: true })).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  });
});

test('joins the answer to a first template with the added contact', async ({ workspace, openApp }) => {
  const { account } = await workspace.getChannel('whatsapp');
  const customer = account.createCustomer({ name: 'Dana M.', phone: '966550100177' });
  const page = await openApp(workspace.agent, { path: '/contacts' });
  await tapButton(page, 'Add');
  await saveFields(page, { Name: 'Dana Mansour', Phone: '٠٥٥ ٠١٠ ٠١٧٧' });
  await tapButton(page, 'Message');
  await page.getByRole('button', { name: /Ready for pickup/ }).tap();
  await confirmSheet(page, 'Send');
  await expect.poll(() => customer.receivedMessages).toHaveLength(1);

  await customer.sendText('On my way');

  await expect(page.getByText('On my way').filter({ visible: true })).toBeVisible();
  await pollItems(workspace.agent, '/contacts').toMatchObject([{ name: 'Dana Mansour' }]);
});

test('shows a colleague’s tag without a refresh', async ({ workspace, openApp }) => {
  await workspace.seedReferenceData(referenceData);
  const { id } = await workspace.seedContact({ name: 'Layla Haddad' });
  const agentPage = await openApp(workspace.agent, { path: `/contacts/${id}` });
  const adminPage = await openApp(workspace.admin, { path: `/contacts/${id}` });
  await agentPage.getByTestId('contact-card').waitFor();

  await addTag(adminPage, 'VIP');

  await expect(agentPage.getByText('VIP')).toBeVisible();
});

test('keeps a field that a colleague changed while the editor was open', async ({ workspace, openApp }) => {
  const { id } = await workspace.seedContact({ name: 'Layla Haddad' });
  const page = await openApp(workspace.agent, { path: `/contacts/${id}` });
  await tapButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await workspace.admin.patch(`/contacts/${id}`, { email: 'layla@example.com' });

  await saveFields(page, { Name: 'Layla Nasser' });

  await expect(page.getByTestId('contact-card')).toContainText(/Layla Nasser.*layla@example\.com/);
});
