import AxeBuilder from '@axe-core/playwright';
import { createReferenceData } from '@inbox/dev-server/demo/reference-data';
import { createDefaultFlow, createQuestionStep } from '@inbox/server/test/flow-fixtures';
import { expect } from '../harness/fixtures';
import { clickButton, selectFile } from '../harness/web-actions';
import { webTest as test } from '../harness/web-fixtures';

/** Each console page, with the label of the button that opens its dialog. */
const dialogLabelKeysByPath = {
  '/setup': null,
  '/channels': 'channels.connect',
  '/team': 'team.add',
  '/templates': null,
  '/flows': null,
  '/saved-replies': 'savedReplies.add',
  '/tags': 'tags.add',
  '/custom-fields': 'customFields.add',
  '/contacts': null,
  '/workspace': null,
};

/** A soft assertion, so that one run reports every page. */
async function expectAccessible(page) {
  await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
  expect.soft(seriousViolations, page.url()).toEqual([]);
}

for (const variant of [
  { language: 'en', theme: 'light' },
  { language: 'ar', theme: 'dark' },
]) {
  test.describe(`axe finds no serious violation in ${variant.language}, ${variant.theme}`, () => {
    test.use(variant);

    test('on the pages of the console', async ({ workspace, openConsole, t }) => {
      test.slow();
      const { referenceData, welcomeFlowId } = createReferenceData();
      await workspace.seedReferenceData(referenceData);
      const { channelId } = await workspace.seedConversation();
      const detailPaths = [`/channels/${channelId}`, `/flows/${welcomeFlowId}`];
      const page = await openConsole(workspace.admin);

      for (const path of [...Object.keys(dialogLabelKeysByPath), ...detailPaths]) {
        await page.goto(`/console${path}`);
        await page.getByRole('navigation').waitFor();
        await expectAccessible(page);
        if (dialogLabelKeysByPath[path]) {
          await clickButton(page, t(dialogLabelKeysByPath[path]));
          await expectAccessible(page);
        }
      }
    });

    test('during an import', async ({ workspace, openConsole, t }) => {
      const page = await openConsole(workspace.admin, '/contacts');
      await selectFile(page, 'contacts.csv', 'Name,Phone\nLayla,0501234567\nOmar,123');
      await page.getByText(t('transfer.mappingTitle'), { exact: true }).waitFor();
      await expectAccessible(page);

      await clickButton(page, t('transfer.start'));
      await page.getByText(t('transfer.finished')).waitFor();
      await expectAccessible(page);
    });

    test('on the sign-in form', async ({ workspace, openDeletionPage }) => {
      const page = await openDeletionPage({ ...workspace.admin, password: 'wrong-password' });
      await page.getByRole('alert').waitFor();

      await expectAccessible(page);
    });

    test('on the deletion confirmation', async ({ workspace, openDeletionPage, t }) => {
      const page = await openDeletionPage(workspace.admin);
      await page.getByText(t('deletion.consequences')).waitFor();

      await expectAccessible(page);
    });

    test('in the widget', async ({ workspace, visitor }) => {
      const channel = await workspace.getChannel('webchat');
      await createDefaultFlow({ admin: workspace.admin, channel }, [createQuestionStep('Which one?', ['Latest'])]);
      await visitor.composer.waitFor();
      await expectAccessible(visitor.page);

      await visitor.sendText('Where is my order?');
      await visitor.thread.getByText('Which one?').waitFor();
      await expectAccessible(visitor.page);
    });
  });
}
