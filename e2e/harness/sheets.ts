import { expect } from './fixtures';

const BACKDROP_POINT = { x: 160, y: 10 };

export async function openSheet(page, buttonName) {
  await page.getByRole('button', { name: buttonName }).first().tap();
  // A tap waits until its target has stopped moving.
  await page.getByRole('dialog').getByRole('heading').tap();
}

/** Waits until the sheet has stopped moving. */
export async function waitForSheet(page, name) {
  const sheet = page.getByRole('dialog', { name, exact: true });
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await expect(sheet).toBeInViewport({ ratio: 0.5 });
  await expect(sheet.getByRole('progressbar')).toHaveCount(0);
  await (await sheet.elementHandle()).waitForElementState('stable');
}

export async function closeSheet(page) {
  await page.touchscreen.tap(BACKDROP_POINT.x, BACKDROP_POINT.y);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
