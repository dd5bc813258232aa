import { expect } from './fixtures';
import { tapButton } from './tap-button';

const TYPING_INTERVAL_MS = 500;

export function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendReplyInApp(page, text) {
  await getComposer(page).fill(text);
  await tapButton(page, 'Send');
}

/** A typing indicator expires, and reaches only a socket that is already subscribed, so this types until it shows. */
export async function expectVisibleWhileTyping(indicator, input) {
  await expect(async () => {
    await input.press('a');
    await expect(indicator).toBeVisible({ timeout: TYPING_INTERVAL_MS });
  }).toPass({ intervals: [0] });
}
