import { getComposer, sendReplyInApp } from '../harness/composer';
import { expect, test } from '../harness/fixtures';
import { waitForSheet } from '../harness/sheets';
import { tapButton } from '../harness/tap-button';
import { swipeElement } from '../harness/touch';

const REPLY_TEXT = 'It ships today.';
const CLOSED_WINDOW_SEED = { messages: [{ from: 'customer', body: 'Is my order shipped?', minutesAgo: 25 * 60 }] };

function getDeliveryStatus(page, name) {
  return page.getByTestId('message-list').getByRole('img', { name, exact: true });
}

test('shows a reply as read after the provider reports it', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  await sendReplyInApp(page, REPLY_TEXT);
  await expect.poll(() => customer.receivedTexts).toEqual([REPLY_TEXT]);

  await customer.sendStatus(customer.receivedMessages[0], 'read');

  await expect(getDeliveryStatus(page, 'Read')).toBeVisible();
});

test.describe('acceptance check 5: a closed reply window', () => {
  test('locks free text', async ({ workspace, openApp }) => {
    const { id } = await workspace.seedConversation(CLOSED_WINDOW_SEED);

    const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

    await expect(page.getByRole('button', { name: 'Send template' })).toBeVisible();
    await expect(getComposer(page)).toHaveCount(0);
  });

  test('offers only approved templates', async ({ workspace, openApp }) => {
    const { id } = await workspace.seedConversation(CLOSED_WINDOW_SEED);
    const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

    await tapButton(page, 'Send template');

    await expect(page.getByText('Ready for pickup', { exact: true })).toBeVisible();
    await expect(page.getByText(/Eid offer|Flash sale/)).toHaveCount(0);
  });
});

test('delivers a template with header, body and button variables', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation(CLOSED_WINDOW_SEED);
  const page = await openApp(workspace.agent, { path: `/conversations/${id}?sheet=templates` });
  await page.getByRole('button', { name: /Order shipped.*English/ }).tap();
  await page.getByRole('textbox', { name: /Order number/ }).fill('48190');
  await page.getByRole('textbox', { name: 'Delivery day' }).fill('Monday');
  await page.getByRole('textbox', { name: /^Link for/ }).fill('48190');

  await tapButton(page, 'Send');

  await expect.poll(() => customer.receivedTexts).toEqual([expect.stringMatching(/Hello Layla, .* on Monday/)]);
});

test.describe('on a narrow phone', () => {
  test.use({ isNarrow: true });

  test('a template selected in a scrolled list opens at its title', async ({ workspace, openApp }) => {
    const { id } = await workspace.seedConversation(CLOSED_WINDOW_SEED);
    const page = await openApp(workspace.agent, { path: `/conversations/${id}?sheet=templates` });
    await waitForSheet(page, 'Send template');
    await page.getByRole('button', { name: 'Ready for pickup' }).scrollIntoViewIfNeeded();

    await page.getByRole('button', { name: /Order shipped.*English/ }).tap();

    await expect(page.getByRole('heading', { name: 'Order shipped' })).toBeInViewport();
  });
});

test('acceptance check 6: a reply takes the conversation over from the bot', async ({ workspace, openApp }) => {
  const { id } = await workspace.seedConversation({ botActive: true });
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

  await sendReplyInApp(page, REPLY_TEXT);

  await expect(page.getByRole('button', { name: 'Bot off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Assignee: Sara' })).toBeVisible();
});

test('acceptance check 9: a reply written offline is sent after reconnecting', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  await page.getByTestId('message-list').waitFor();
  await getComposer(page).waitFor();
  await page.context().setOffline(true);
  await sendReplyInApp(page, REPLY_TEXT);
  await expect(getDeliveryStatus(page, 'Sending')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getDeliveryStatus(page, 'Sent')).toBeVisible();
  expect(customer.receivedTexts).toEqual([REPLY_TEXT]);
});

test('acceptance check 9: Resend delivers a rejected reply once', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  customer.account.failNextSend();
  await sendReplyInApp(page, REPLY_TEXT);
  await expect(getDeliveryStatus(page, 'Failed')).toBeVisible();

  await page.getByRole('button', { name: 'Resend' }).tap();

  await expect(getDeliveryStatus(page, 'Sent')).toBeVisible();
  expect(customer.receivedTexts).toEqual([REPLY_TEXT]);
});

for (const [language, offsetX] of [
  ['en', 100],
  ['ar', -100],
]) {
  test.describe(`in ${language}`, () => {
    test.use({ language });

    test('starts a reply with a swipe in the reading direction', async ({ workspace, openApp, t }) => {
      const { id } = await workspace.seedConversation();
      const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

      await swipeElement(page.getByTestId('message-bubble'), { x: offsetX });

      await expect(page.getByRole('button', { name: t('composer:cancelReply') })).toBeVisible();
    });
  });
}
