import type { ColorScheme } from '@inbox/design-tokens';
import type { ErrorResponse, Language, WidgetConfiguration } from '@inbox/domain';
import { mountWidget } from './mount-widget';

if (document.currentScript instanceof HTMLScriptElement) {
  startWidget(document.currentScript).catch((error: unknown) => console.warn('The chat widget did not start.', error));
}

async function startWidget({ src, dataset }: HTMLScriptElement): Promise<void> {
  const serverUrl = new URL(src).origin;
  const channelId = dataset.channel ?? '';
  const [{ businessName }] = await Promise.all([fetchConfiguration(serverUrl, channelId), waitForDocument()]);
  mountWidget({ serverUrl, channelId, businessName, language: detectLanguage(dataset) }, detectColorScheme(dataset));
}

async function fetchConfiguration(serverUrl: string, channelId: string): Promise<WidgetConfiguration> {
  const response = await fetch(`${serverUrl}/webchat/channels/${encodeURIComponent(channelId)}`);
  const body = (await response.json()) as WidgetConfiguration | ErrorResponse;
  if ('error' in body) {
    throw new Error(body.error.message);
  }
  return body;
}

/** An `async` script can run before the page has a body. */
async function waitForDocument(): Promise<void> {
  if (document.readyState === 'loading') {
    await new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));
  }
}

function detectLanguage(dataset: DOMStringMap): Language {
  const languageTag = dataset.language ?? (document.documentElement.lang || navigator.language);
  return /^ar\b/i.test(languageTag) ? 'ar' : 'en';
}

function detectColorScheme({ theme }: DOMStringMap): ColorScheme {
  if (theme === 'light' || theme === 'dark') {
    return theme;
  }
  return matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
}
