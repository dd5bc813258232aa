import { setTimeout as delay } from 'node:timers/promises';
import { DEMO_PASSWORD, demoAccounts } from '@inbox/dev-server/demo/demo-accounts';
import { ports, PREVIEW_URL } from '@inbox/dev-server/development-settings';

const POLL_INTERVAL_MS = 500;
const simulatorUrl = `http://127.0.0.1:${ports.SIMULATOR_PORT}`;

/** Resolves when the server responds and Metro has bundled the preview, so that the first visit does not wait. */
export async function waitUntilReady(): Promise<void> {
  const previewPage = await waitForResponse(PREVIEW_URL);
  const bundlePath = /<script src="([^"]+)"/.exec(previewPage)?.[1] ?? '';
  await waitForResponse(`${PREVIEW_URL}${bundlePath}`);
  await waitForResponse(`http://127.0.0.1:${ports.PORT}/health`);
}

async function waitForResponse(url: string): Promise<string> {
  try {
    const response = await fetch(url);
    return await response.text();
  } catch {
    await delay(POLL_INTERVAL_MS);
    return waitForResponse(url);
  }
}

export function formatReadyMessage(lanAddress: string | undefined): string {
  const host = lanAddress ?? '127.0.0.1';
  return `
  Ready. Open the app, and write to it as a customer from the simulator.

  App preview     ${PREVIEW_URL}
  Simulator       ${simulatorUrl}
  Demo shop       ${simulatorUrl}/shop/
  Admin console   http://${host}:${ports.PORT}/console
  API             http://${host}:${ports.PORT}
  Metro           http://${host}:${ports.METRO_PORT}

  Agent           ${demoAccounts.sara.email}
  Administrator   ${demoAccounts.rami.email}
  Password        ${DEMO_PASSWORD}

  Ctrl-C stops everything. "npm run dev -- --reset" reloads the demo data.
`;
}
