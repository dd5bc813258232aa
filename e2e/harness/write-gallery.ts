import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { galleryDirectory, screenshotVariants } from './screenshot-variants';

const STYLES = `
  body { margin: 0; font: 15px system-ui, sans-serif; color: #14161f; background: #eceef4; }
  nav { position: sticky; top: 0; display: flex; flex-wrap: wrap; gap: 8px 20px; padding: 16px 32px; background: #fff; }
  a { color: #3b4bdb; font-weight: 600; text-decoration: none; }
  section { padding: 8px 32px; scroll-margin-top: 48px; }
  div { display: flex; gap: 16px; overflow-x: auto; }
  figure { margin: 0 0 16px; color: #565d70; }
  img { display: block; height: 560px; margin-bottom: 8px; border-radius: 16px; }`;

/** Writes an index of every image in the gallery, including those of earlier partial runs. */
export default async function writeGallery() {
  await mkdir(galleryDirectory, { recursive: true });
  const entries = await readdir(galleryDirectory, { withFileTypes: true });
  const featureNames = entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
  const links = featureNames.map((featureName) => `<a href="#${featureName}">${featureName}</a>`);
  const sections = await Promise.all(featureNames.map(renderFeature));

  const indexPath = join(galleryDirectory, 'index.html');
  const head = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Screenshots</title><style>${STYLES}</style>`;
  await writeFile(indexPath, `${head}<nav>${links.join('')}</nav>${sections.join('')}`);
  console.log(`Gallery: ${indexPath}`);
}

async function renderFeature(featureName) {
  const fileNames = await readdir(join(galleryDirectory, featureName));
  const stateNames = new Set(fileNames.map((fileName) => fileName.split('.')[0]));
  const rows = Array.from(stateNames, (stateName) => {
    const figures = screenshotVariants
      .filter(({ name }) => fileNames.includes(`${stateName}.${name}.png`))
      .map(({ name }) => renderFigure(`${featureName}/${stateName}.${name}.png`, name));
    return `<h3>${stateName}</h3><div>${figures.join('')}</div>`;
  });
  return `<section id="${featureName}"><h2>${featureName}</h2>${rows.join('')}</section>`;
}

function renderFigure(imagePath, caption) {
  const image = `<img src="${imagePath}" alt="${imagePath}" loading="lazy">`;
  return `<figure><a href="${imagePath}">${image}</a><figcaption>${caption}</figcaption></figure>`;
}
