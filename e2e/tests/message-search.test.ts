import { expect, test } from '../harness/fixtures';

test('opens the thread at an old message that a colleague wrote', async ({ workspace, openApp }) => {
  const laterMessages = Array.from({ length: 120 }, (_value, index) => ({
    from: 'customer',
    body: `Message ${index}`,
  }));
  await workspace.seedConversation({
    messages: [{ from: workspace.admin, body: 'أرسلنا الفاتورة أمس' }, ...laterMessages],
  });
  const page = await openApp(workspace.agent);
  await page.getByRole('searchbox').fill('الفاتوره');

  await page.getByTestId('message-result').tap();

  await expect(page.getByTestId('message-list').getByText('أرسلنا الفاتورة أمس')).toBeInViewport();
});

test('finds a message only for the agent who can see its conversation', async ({ createWorkspace, openApp }) => {
  const workspace = await createWorkspace({ agentVisibility: 'own_and_unassigned' });
  await workspace.seedConversation({
    assignee: workspace.agent,
    messages: [{ from: 'customer', body: 'Where is my refund?' }],
  });
  const assigneePage = await openApp(workspace.agent);
  const colleaguePage = await openApp(await workspace.addMember({ displayName: 'Omar Fahad' }));

  await assigneePage.getByRole('searchbox').fill('refund');
  await colleaguePage.getByRole('searchbox').fill('refund');

  await expect(assigneePage.getByTestId('search-match')).toHaveText('refund');
  await expect(colleaguePage.getByText('No results for')).toBeVisible();
});
