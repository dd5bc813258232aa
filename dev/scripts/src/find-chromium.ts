import { StartupError } from '@inbox/server/startup-error';
import which from 'which';

const BROWSER_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of `CHROMIUM_PATH`, or else of the first installed Chromium or Chrome. */
export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  for (const command of CHROMIUM_PATH ? [CHROMIUM_PATH] : BROWSER_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath !== null) {
      return executablePath;
    }
  }
  throw new StartupError('Cannot find Chromium or Chrome. Install one, or set CHROMIUM_PATH to its executable.');
}
