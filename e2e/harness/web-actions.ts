/** Clicks the button whose whole name is `name`, inside a page or a locator. */
export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** The input with the label `name`. A select's list has the same label. */
export function getField(scope, name) {
  return scope.getByLabel(name, { exact: true }).and(scope.locator('input, textarea'));
}

export async function chooseOption(select, optionName) {
  await select.click();
  await select.page().getByRole('option', { name: optionName }).click();
}

export async function chooseMenuItem(menuButton, itemName) {
  await menuButton.click();
  await menuButton.page().getByRole('menuitem', { name: itemName }).click();
}

export function getRow(page, text) {
  return page.getByRole('row').filter({ hasText: text });
}

export function chooseRowAction(page, rowText, actionName) {
  return chooseMenuItem(getRow(page, rowText).getByRole('button'), actionName);
}

export function selectFile(page, name, content, mimeType = 'text/csv') {
  return page.locator('input[type="file"]').setInputFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** The console refetches its data when the network returns. */
export function triggerRefetch(page) {
  return page.evaluate(() => ['offline', 'online'].forEach((type) => window.dispatchEvent(new Event(type))));
}
