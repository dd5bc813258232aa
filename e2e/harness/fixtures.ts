import { expect } from '@playwright/test';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { recordConsoleErrors } from './console-errors';
import { serverTest } from './server-fixtures';
import { createAppSessionItems, createStorageState } from './stored-sessions';

// Playwright's loader cannot load a CommonJS package, such as apps/mobile, that imports TypeScript ES modules.
const { i18n } = requireTypeScript('../../apps/mobile/src/i18n/i18n.ts', import.meta.url);

const localesByLanguage = { en: 'en-GB', ar: 'ar-SA' };
const standardPhone = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const narrowPhone = { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } };
const desktopViewport = { width: 1280, height: 800 };

export const test = serverTest.extend({
  language: ['en', { option: true }],
  theme: ['light', { option: true }],
  isNarrow: [false, { option: true }],
  /** The phone's font size setting, such as 2 for 200%. */
  fontScale: [undefined, { option: true }],

  /** Translates a key of the phone app, such as `common:cancel`, into the test's language. */
  t: ({ language }, use) => use(i18n.getFixedT(language)),

  /** Creates a page with its own storage. A console error or an uncaught exception in it fails the test. */
  createPage: async ({ browser, language, theme, isNarrow }, use) => {
    const contexts = [];
    const consoleErrors = [];

    await use(async (contextOptions = {}) => {
      const context = await browser.newContext({
        locale: localesByLanguage[language],
        colorScheme: theme,
        viewport: isNarrow ? narrowPhone.viewport : desktopViewport,
        ...contextOptions,
      });
      contexts.push(context);
      recordConsoleErrors(context, consoleErrors);
      return context.newPage();
    });

    const errorsBeforeClosing = [...consoleErrors];
    await Promise.all(contexts.map((context) => context.close()));
    expect(errorsBeforeClosing, 'browser console errors').toEqual([]);
  },

  /** Starts the app at `path` on a new phone, which holds a session of `member` unless that is null. */
  openApp: async ({ stack, createPage, isNarrow, fontScale }, use) => {
    await use(async (member, options = {}) => {
      const { path = '/', permissions = [], pushPermission = 'granted', serverUrl = stack.url } = options;
      const { viewport, insets } = isNarrow ? narrowPhone : standardPhone;
      const page = await createPage({
        baseURL: process.env.PREVIEW_URL,
        storageState: createStorageState(process.env.PREVIEW_URL, {
          ...(member && (await createAppSessionItems(serverUrl, member))),
          'preview.serverUrl': serverUrl,
          'preview.pushToken': member?.pushToken,
          'preview.pushPermission': pushPermission,
          'preview.fontScale': fontScale?.toString(),
        }),
        viewport,
        permissions,
        hasTouch: true,
        isMobile: true,
      });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

      await page.goto(path);
      if (member && path === '/') {
        await page.getByTestId('tab-bar').waitFor();
      }
      return page;
    });
  },
});

export { expect };

export async function submitSignIn(page, { email, password }) {
  await page.getByTestId('sign-in-email').fill(email);
  await page.getByTestId('sign-in-password').fill(password);
  await page.getByTestId('sign-in-submit').tap();
}
