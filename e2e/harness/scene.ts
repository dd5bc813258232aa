import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { test } from './fixtures';
import { galleryDirectory } from './screenshot-variants';

const MAX_CAPTURE_COUNT = 6;

export const scene = test.extend({
  /** Saves the page as `screenshots/<scene file>/<stateName>.<variant>.png`. */
  capture: async ({ isNarrow }, use, { file, project }) => {
    const outputDirectory = join(galleryDirectory, basename(file, '.ts'));
    await mkdir(outputDirectory, { recursive: true });

    await use(async (page, stateName) => {
      await page.evaluate(waitForAssets);
      // A web page can be taller than a narrow viewport, but a dialog's backdrop covers only the viewport.
      const fullPage = isNarrow && (await page.getByRole('dialog').count()) === 0;
      const image = await captureStableImage(page, { fullPage });
      await writeFile(join(outputDirectory, `${stateName}.${project.name}.png`), image);
    });
  },
});

async function waitForAssets() {
  await document.fonts.ready;
  const eagerImages = Array.from(document.images).filter((image) => image.loading !== 'lazy');
  await Promise.allSettled(eagerImages.map((image) => image.decode()));
}

/** Captures until two consecutive images are equal. A spinner never stops, so the attempts are limited. */
async function captureStableImage(page, options) {
  let previousImage = Buffer.alloc(0);
  for (let captureIndex = 0; captureIndex < MAX_CAPTURE_COUNT; captureIndex += 1) {
    const image = await page.screenshot({ ...options, animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}
