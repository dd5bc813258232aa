import { gzipSync } from 'node:zlib';
import { expect } from '../harness/fixtures';
import { webTest as test } from '../harness/web-fixtures';

const MAX_LOADER_BYTES = 5000;
const MAX_WIDGET_SCRIPT_BYTES = 100_000;

async function fetchGzippedSize(url) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return gzipSync(await response.text()).length;
}

test('the loader is under 5 kB gzipped', async ({ stack }) => {
  expect(await fetchGzippedSize(`${stack.url}/widget.js`)).toBeLessThan(MAX_LOADER_BYTES);
});

test('the scripts of an open widget are under 100 kB gzipped', async ({ visitor }) => {
  await visitor.composer.waitFor();
  const urls = await visitor.page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));

  const sizes = await Promise.all(urls.filter((url) => url.includes('.js')).map(fetchGzippedSize));

  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(MAX_WIDGET_SCRIPT_BYTES);
});

for (const path of ['/console', '/console/flows/new', '/account/delete']) {
  test(`${path} cannot be framed`, async ({ stack }) => {
    const { headers } = await fetch(`${stack.url}${path}`);

    expect(headers.get('Content-Security-Policy')).toContain("frame-ancestors 'none'");
  });
}

for (const path of ['/console', '/widget.js', '/widget-panel.js']) {
  test(`${path} is revalidated at every use`, async ({ stack }) => {
    const { headers } = await fetch(`${stack.url}${path}`);

    expect(headers.get('Cache-Control')).toBe('public, max-age=0');
  });
}

for (const [header, expectedValue] of [
  ['Cache-Control', 'public, max-age=31536000, immutable'],
  ['Content-Encoding', 'br'],
]) {
  test(`an asset has the header ${header}: ${expectedValue}`, async ({ stack }) => {
    const html = await (await fetch(`${stack.url}/console`)).text();
    const [assetPath] = /\/assets\/[^"]+\.js/.exec(html);

    const { headers } = await fetch(`${stack.url}${assetPath}`, { headers: { 'Accept-Encoding': 'br' } });

    expect(headers.get(header)).toBe(expectedValue);
  });
}

test('a missing asset gives 404', async ({ stack }) => {
  expect((await fetch(`${stack.url}/assets/missing.js`)).status).toBe(404);
});
