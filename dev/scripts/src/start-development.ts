import { rm } from 'node:fs/promises';
import { ports, SECRET_KEY_PATH } from '@inbox/dev-server/development-settings';
import { REPOSITORY_ROOT } from '@inbox/server/environment';
import { runEntryPoint } from '@inbox/server/startup-error';
import { program } from 'commander';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { execa } from 'execa';
import { expoEnvironment } from './expo-cli';
import { checkDatabaseAccess, checkPortsAreFree, findLanAddress } from './prerequisites';
import { formatReadyMessage, waitUntilReady } from './readiness';

const options = program
  .name('npm run dev --')
  .option('--lan', 'also serve the API and Metro to phones on the local network')
  .option('--reset', 'replace the development database with new demo data')
  .parse()
  .opts<{ lan?: boolean; reset?: boolean }>();

await runEntryPoint(async () => {
  await checkDatabaseAccess();
  await checkPortsAreFree(ports);
  const lanAddress = options.lan ? findLanAddress() : undefined;
  if (options.reset) {
    await rm(SECRET_KEY_PATH, { force: true });
  }

  console.log('Starting. The first run bundles the app, which takes a minute or two.');
  await execa({ cwd: REPOSITORY_ROOT })`npm run build --workspace @inbox/simulator`;
  const { result } = concurrently(createCommands(lanAddress), {
    cwd: REPOSITORY_ROOT,
    prefixColors: ['auto'],
    killOthersOn: ['failure'],
  });
  void waitUntilReady().then(() => console.log(formatReadyMessage(lanAddress)));

  // A failed command has already printed its own error.
  const [{ status }] = await Promise.allSettled([result]);
  process.exit(status === 'fulfilled' ? 0 : 1);
});

function createCommands(lanAddress: string | undefined): ConcurrentlyCommandInput[] {
  const metroEnvironment = {
    ...expoEnvironment,
    EXPO_PUBLIC_SERVER_URL: `http://${lanAddress ?? '127.0.0.1'}:${ports.PORT}`,
  };
  return [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false dev/server/src/main.ts',
      env: { LAN_ADDRESS: lanAddress },
    },
    { name: 'web', command: 'npm run dev --workspace @inbox/web --silent' },
    {
      name: 'preview',
      command: `expo start dev/preview --host localhost --port ${ports.PREVIEW_PORT}`,
      env: metroEnvironment,
    },
    {
      name: 'metro',
      command: `expo start apps/mobile --dev-client --host ${lanAddress ? 'lan' : 'localhost'} --port ${ports.METRO_PORT}`,
      env: { ...metroEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    },
  ];
}
