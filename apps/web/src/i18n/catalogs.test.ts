import { describe, expect, it } from 'vitest';
import { launcherTexts } from '../widget/loader/launcher-texts';
import { panelTexts } from '../widget/panel/panel-texts';
import { arabicCatalog } from './ar';
import { englishCatalog } from './en';

function listEntries(catalog, keyPrefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : listEntries(value, `${keyPrefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalog) {
  return Object.fromEntries(listEntries(catalog).map(([key, text]) => [key, text.match(/\{\{.+?\}\}/g)?.sort() ?? []]));
}

describe.each([
  ['pages', { en: englishCatalog, ar: arabicCatalog }],
  ['widget panel', panelTexts],
  ['widget launcher', launcherTexts],
])('the Arabic catalog of the %s', (_name, { en, ar }) => {
  it('has every English key with the same placeholders', () => {
    expect(getPlaceholdersByKey(ar)).toEqual(getPlaceholdersByKey(en));
  });

  it('has no untranslated text', () => {
    expect(listEntries(ar).filter(([, text]) => !/\p{Script=Arabic}/u.test(text))).toEqual([]);
  });
});
