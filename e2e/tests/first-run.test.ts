import { sendReplyInApp } from '../harness/composer';
import { expect, submitSignIn } from '../harness/fixtures';
import { getRow } from '../harness/inbox-locators';
import { chooseMenuItem, chooseOption, clickButton, getField } from '../harness/web-actions';
import { submitWebSignIn, webTest as test } from '../harness/web-fixtures';

const owner = { email: 'owner@example.com', password: 'owner-password' };
const agentCredentials = { email: 'sara@example.com', password: 'agent-password' };

async function addAgent(page) {
  await page.getByRole('link', { name: 'Add your team' }).click();
  await clickButton(page, 'Add a teammate');
  await getField(page, 'Name').fill('Sara Aziz');
  await getField(page, 'Email').fill(agentCredentials.email);
  await page.getByRole('switch', { name: 'Send an invitation' }).uncheck();
  await getField(page, 'Initial password').fill(agentCredentials.password);
  await clickButton(page, 'Create account');
}

/** Returns the embed snippet. */
async function connectWebsiteChat(page, websiteOrigin) {
  await page.getByRole('link', { name: 'Channels' }).click();
  await clickButton(page, 'Connect a channel');
  await page.getByRole('button', { name: 'Website chat' }).click();
  await getField(page, 'Websites').fill(websiteOrigin);
  await clickButton(page, 'Continue');
  return page.getByRole('group', { name: 'Embed code' }).getByRole('code').textContent();
}

async function createDefaultFlow(page) {
  await page.getByRole('link', { name: 'Flows' }).click();
  await clickButton(page, 'New flow');
  await getField(page, 'Flow name').fill('Welcome');
  await getField(page, 'Message').fill('Welcome to our shop!');
  await chooseMenuItem(page.getByRole('button', { name: 'Add a step' }), 'Ask a question');
  await getField(page, 'Question').fill('What is your name?');
  await chooseOption(getField(page, 'Save the answer to'), 'Name');
  await chooseMenuItem(page.getByRole('button', { name: 'Add a step' }), 'Hand off to the team');
  await clickButton(page, 'Save flow');
  const channelUpdate = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await chooseOption(getField(page, 'Default flow of Website chat'), 'Welcome');
  await channelUpdate;
}

test('a business goes from an empty database to its first takeover', async ({
  productionServer,
  createPage,
  openApp,
  website,
}) => {
  test.slow();
  const page = await createPage({ reducedMotion: 'reduce' });

  const embedSnippet = await test.step('the owner sets the workspace up', async () => {
    await productionServer.createWorkspaceWithCli(owner);
    await page.goto(`${productionServer.url}/console`);
    await submitWebSignIn(page, owner);
    await addAgent(page);
    const snippet = await connectWebsiteChat(page, website.origin);
    await createDefaultFlow(page);
    await page.close();
    return snippet;
  });
  const visitor = await website.openAsVisitor(embedSnippet);
  const app = await openApp(null, { serverUrl: productionServer.url });
  await submitSignIn(app, agentCredentials);

  await test.step('the bot saves the visitor’s answer on the contact', async () => {
    await visitor.launcher.click();
    await visitor.sendText('Hello');
    await visitor.thread.getByText('What is your name?').waitFor();
    await visitor.sendText('Layla Haddad');
    await expect(getRow(app, /Layla Haddad.*Layla Haddad/), 'the name and the preview').toBeVisible();
  });

  await test.step('the flow hands off', async () => {
    await getRow(app, 'Layla Haddad').tap();
    await expect(app.getByRole('button', { name: 'Bot off' })).toBeVisible();
  });

  await test.step('the agent takes over', async () => {
    await sendReplyInApp(app, 'Hello Layla, how can I help?');
    await expect(visitor.thread).toContainText(/Hello Layla, how can I help\?\s*Sara/);
    await expect(app.getByRole('button', { name: 'Assignee: Sara' })).toBeVisible();
  });
});
