import { expect, test } from '../harness/fixtures';
test('smoke', async ({ workspace, createPage, stack, t }) => {
  console.time('one'); const c = await workspace.seedConversation(); console.timeEnd('one');
  await c.customer.sendText('hi');
  console.time('demo'); const all = await workspace.seedDemoData(); console.timeEnd('demo');
  console.log(Object.keys(all).length, t('common:cancel'));
  const page = await createPage(); await page.goto(stack.url + '/health');
});
