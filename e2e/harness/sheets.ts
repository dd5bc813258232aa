import { expect } from './fixtures';

const BACKDROP_POINT = { x: 160, y: 10 };
const CLOSE_TIMEOUT_MS = 5000;

export async function openSheet(page, buttonName) {
  await page.getByRole('button', { name: buttonName }).first().tap();
  await waitUntilStable(page.getByRole('dialog'));
}

/** Waits until the sheet has loaded its content and stopped moving. */
export async function waitForSheet(page, name) {
  const sheet = page.getByRole('dialog', { name, exact: true });
  await sheet.waitFor();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await expect(sheet.getByRole('progressbar')).toHaveCount(0);
  await waitUntilStable(sheet);
}

async function waitUntilStable(sheet) {
  await expect(sheet).toBeInViewport();
  await (await sheet.elementHandle()).waitForElementState('stable');
}

/** Repeats the tap, because a loaded machine can delay its end beyond the tap gesture's maximum duration. */
export async function closeSheet(page) {
  await expect(async () => {
    await page.touchscreen.tap(BACKDROP_POINT.x, BACKDROP_POINT.y);
    await expect(page.getByRole('dialog')).toHaveCount(0, { timeout: CLOSE_TIMEOUT_MS });
  }).toPass();
}
