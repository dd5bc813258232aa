import './global.css';
import { DirectionProvider, MantineProvider } from '@mantine/core';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { z } from 'zod';
import { i18n } from '../i18n/i18n';
import { applyPreferredLanguage } from '../i18n/language-preference';
import { resolveCssVariables, theme } from './theme';

export function renderPage(page: ReactElement): void {
  // zod compiles schemas with `new Function`, which the content security policy refuses.
  z.config({ jitless: true });
  applyPreferredLanguage();
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <I18nextProvider i18n={i18n}>
      <DirectionProvider initialDirection={i18n.dir()}>
        <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
          {page}
        </MantineProvider>
      </DirectionProvider>
    </I18nextProvider>,
  );
}
