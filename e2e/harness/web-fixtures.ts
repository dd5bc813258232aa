import { i18n } from '@inbox/web/i18n/i18n';
import { launcherTexts } from '@inbox/web/widget/loader/launcher-texts';
import { panelTexts } from '@inbox/web/widget/panel/panel-texts';
import fastify from 'fastify';
import { test } from './fixtures';
import { scene } from './scene';
import { createConsoleSessionItems, createStorageState } from './stored-sessions';

const webFixtures = {
  /** Translates a key of the web pages, such as `common.cancel`, into the test's language. */
  t: ({ language }, use) => use(i18n.getFixedT(language)),

  /** Opens the console at `path`, signed in as `member`. */
  openConsole: ({ stack, createPage }, use) =>
    use(async (member, path = '') => {
      const storageState = createStorageState(stack.url, await createConsoleSessionItems(stack.url, member));
      const page = await createPage({ baseURL: stack.url, reducedMotion: 'reduce', storageState });
      await page.goto(`/console${path}`);
      return page;
    }),

  /** Opens the account deletion page, and submits the credentials of `member` if given. */
  openDeletionPage: ({ stack, createPage }, use) =>
    use(async (member) => {
      const page = await createPage();
      await page.goto(`${stack.url}/account/delete`);
      if (member) {
        await submitWebSignIn(page, member);
      }
      return page;
    }),

  /** A shop's website, on another origin than the server's. */
  website: async ({ createPage, language }, use) => {
    let snippet = '';
    const server = fastify({ forceCloseConnections: true });
    server.get('/', (_request, reply) => reply.type('text/html; charset=utf-8').send(renderWebsite(language, snippet)));
    const origin = await server.listen({ host: '127.0.0.1', port: 0 });

    /** Opens the website with `embedSnippet` as a new visitor. */
    async function openAsVisitor(embedSnippet) {
      snippet = embedSnippet;
      const page = await createPage({ reducedMotion: 'reduce' });
      await page.goto(origin);
      return createVisitor(page, language);
    }

    await use({ origin, openAsVisitor });
    await server.close();
  },

  /** A visitor who has opened the widget of a website chat channel in `workspace`. */
  visitor: async ({ workspace, website }, use) => {
    const channel = await workspace.seedChannel({ type: 'webchat', settings: { allowedOrigins: [website.origin] } });
    const visitor = await website.openAsVisitor(channel.embedSnippet);
    await visitor.launcher.click();
    await use(visitor);
  },
};

export const webTest = test.extend(webFixtures);
export const webScene = scene.extend(webFixtures);

export async function submitWebSignIn(page, { email, password }) {
  await page.locator('[autocomplete="username"]').fill(email);
  await page.locator('[autocomplete="current-password"]').fill(password);
  await page.keyboard.press('Enter');
}

function createVisitor(page, language) {
  const composer = page.getByRole('textbox', { name: panelTexts[language].composer });
  return {
    page,
    composer,
    launcher: page.getByRole('button', { name: launcherTexts[language].label }),
    thread: page.getByRole('log'),
    async sendText(text) {
      await composer.fill(text);
      await composer.press('Enter');
    },
  };
}

function renderWebsite(language, snippet) {
  return `<!doctype html>
    <html lang="${language}" dir="${i18n.dir(language)}">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Oud &amp; Amber</title>
      <body style="background: #f6efe3; color: #3d2b16; font: 20px serif; text-align: center">
        <main><h1>Oud &amp; Amber</h1></main>
        ${snippet}
      </body>
    </html>`;
}
