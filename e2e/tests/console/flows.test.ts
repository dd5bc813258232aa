import {
  createDefaultFlow,
  createMessageStep,
  createQuestionStep,
  createTestFlow,
} from '@inbox/server/test/flow-fixtures';
import { addMembership } from '../../harness/accounts';
import { expect } from '../../harness/fixtures';
import {
  chooseMenuItem,
  chooseOption,
  chooseRowAction,
  clickButton,
  getField,
  getRow,
  triggerRefetch,
} from '../../harness/web-actions';
import { webTest } from '../../harness/web-fixtures';

const steps = [
  createQuestionStep('How can we help?', ['Delivery', { label: 'Returns', nextStepId: 'returns' }]),
  createMessageStep('Three days', { id: 'delivery' }),
  createMessageStep('Two weeks', { id: 'returns' }),
];

const test = webTest.extend({
  editor: async ({ workspace, openConsole }, use) =>
    use(await openConsole(workspace.admin, `/flows/${await createTestFlow(workspace.admin, steps)}`)),
});

test('previews the branch of a choice', async ({ editor }) => {
  const preview = editor.getByRole('region', { name: 'Preview' });

  await clickButton(preview, 'Returns');

  await expect(preview).toContainText(/Returns\s*Two weeks/);
});

test('saves a new choice with its jump', async ({ editor, workspace }) => {
  await clickButton(editor, 'Add a choice');
  await getField(editor, 'Choice 3').fill('Refunds');
  await chooseOption(getField(editor, 'Step after choice 3'), 'Two weeks');

  await clickButton(editor, 'Save flow');

  await expect
    .poll(async () => (await workspace.admin.get('/flows')).body.items[0].steps[0].choices)
    .toContainEqual({ label: 'Refunds', nextStepId: 'returns' });
});

test('reports a jump to a removed step at its choice', async ({ editor }) => {
  await clickButton(editor.getByRole('group', { name: 'Step 3' }), 'Remove step');

  await clickButton(editor, 'Save flow');

  await expect(getField(editor, 'Step after choice 2')).toHaveAccessibleDescription(/Choose a step that comes after/);
});

test('asks before unsaved changes are lost', async ({ editor }) => {
  await getField(editor, 'Flow name').fill('Greeting');

  await editor.getByRole('link', { name: 'Team' }).click();

  await expect(editor.getByRole('dialog', { name: 'Leave this page?' })).toBeVisible();
});

test('saves a flow that a colleague deleted while it was open', async ({ editor, workspace }) => {
  await getField(editor, 'Flow name').fill('Greeting');
  const [flow] = (await workspace.admin.get('/flows')).body.items;
  await workspace.admin.delete(`/admin/flows/${flow.id}`);
  await triggerRefetch(editor);
  await editor.getByRole('heading', { name: 'New flow' }).waitFor();

  await clickButton(editor, 'Save flow');

  await expect(getRow(editor, 'Greeting')).toBeVisible();
});

test('reports a flow that does not exist', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/flows/unknown');

  await expect(page.getByText('Page not found')).toBeVisible();
});

test.describe('switching workspace with unsaved changes', () => {
  test.beforeEach(async ({ workspace, createWorkspace, stack }) => {
    await addMembership(stack, workspace.admin, await createWorkspace({ name: 'Sidra Coffee' }), 'admin');
  });

  async function editFlowThenSwitch(editor) {
    await getField(editor, 'Flow name').fill('Greeting');
    await chooseMenuItem(editor.getByRole('button', { name: 'Oud & Amber' }), 'Sidra Coffee');
  }

  test('asks first', async ({ editor }) => {
    await editFlowThenSwitch(editor);

    await expect(editor.getByRole('dialog', { name: 'Leave this page?' })).toBeVisible();
  });

  test('opens the other workspace after confirmation', async ({ editor }) => {
    await editFlowThenSwitch(editor);

    await clickButton(editor, 'Leave');

    await expect(editor.getByRole('button', { name: 'Sidra Coffee' })).toBeVisible();
  });
});

test('names the channels that deleting a flow affects', async ({ workspace, openConsole }) => {
  await createDefaultFlow({ admin: workspace.admin, channel: await workspace.getChannel('webchat') }, steps);
  const page = await openConsole(workspace.admin, '/flows');
  await page.getByText('Default flow per channel').waitFor();

  await chooseRowAction(page, 'Welcome', 'Delete');

  await expect(page.getByRole('dialog')).toContainText('Website chat');
});

test('a visitor follows a branch with a choice button', async ({ workspace, visitor }) => {
  await createDefaultFlow({ admin: workspace.admin, channel: await workspace.getChannel('webchat') }, steps);
  await visitor.sendText('Hello');

  await clickButton(visitor.thread, 'Returns');

  await expect(visitor.thread).toContainText('Two weeks');
});
