import { runEntryPoint } from '@inbox/server/startup-error';
import { findChromium } from './find-chromium';
import { checkDatabaseAccess } from './prerequisites';

await runEntryPoint(async () => {
  await checkDatabaseAccess();
  findChromium();
});
