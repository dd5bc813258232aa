import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runExpo } from '../expo-cli';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const outputDirectory = await mkdtemp(join(tmpdir(), 'inbox-export-'));

async function readJson(relativePath) {
  return JSON.parse(await readFile(join(outputDirectory, relativePath), 'utf8'));
}

beforeAll(() =>
  runExpo('apps/mobile', [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ]),
);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundlePath;
  let sourcePaths;

  beforeAll(async () => {
    bundlePath = (await readJson('metadata.json')).fileMetadata[platform].bundle;
    sourcePaths = (await readJson(`${bundlePath}.map`)).sources;
  });

  it('is Hermes bytecode', async () => {
    const bytecode = await readFile(join(outputDirectory, bundlePath));

    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  it('contains the routes of the app', () => {
    expect(sourcePaths).toContain('/apps/mobile/src/app/_layout.tsx');
  });

  it.each([
    ['development code', /^\/(dev|e2e)\//],
    ['test code', /^\/apps\/mobile\/(test\/|src\/.*\.test\.)/],
    ['browser packages', /\/node_modules\/(react-native-web|react-dom)\//],
  ])('contains no %s', (_title, pathPattern) => {
    expect(sourcePaths.filter((sourcePath) => pathPattern.test(sourcePath))).toEqual([]);
  });
});
