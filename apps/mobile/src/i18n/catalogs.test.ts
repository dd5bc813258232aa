import { deliveryErrorCodeSchema, errorCodeSchema } from '@inbox/domain';
import { arabicCatalog } from './ar';
import { englishCatalog } from './en';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(catalog: object, prefix = ''): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(keys: Iterable<string>) {
  return [...new Set([...keys].map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')))].sort();
}

/** Omits `count`, because the zero, one and two forms spell the number out. */
function listVariables(text = '') {
  const variables = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  return [...new Set(variables)].filter((variable) => variable !== 'count').sort();
}

const englishTexts = new Map(flattenCatalog(englishCatalog));
const arabicTexts = new Map(flattenCatalog(arabicCatalog));
const pluralKeys = listBaseKeys(
  [...englishTexts.keys(), ...arabicTexts.keys()].filter((key) => PLURAL_SUFFIX_PATTERN.test(key)),
);

it('has the same keys in both languages', () => {
  expect(listBaseKeys(arabicTexts.keys())).toEqual(listBaseKeys(englishTexts.keys()));
});

it.each([
  { language: 'English', texts: englishTexts, forms: ['one', 'other'] },
  { language: 'Arabic', texts: arabicTexts, forms: ['zero', 'one', 'two', 'few', 'many', 'other'] },
])('has every $language plural form', ({ texts, forms }) => {
  const expectedKeys = pluralKeys.flatMap((key) => forms.map((form) => `${key}_${form}`));

  expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
});

it('uses the same variables in both languages', () => {
  const mismatches = [...arabicTexts].filter(([key, arabicText]) => {
    const englishText = englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
    return listVariables(arabicText).join() !== listVariables(englishText).join();
  });

  expect(mismatches).toEqual([]);
});

it('leaves no English sentence in the Arabic catalog', () => {
  const untranslatedEntries = [...arabicTexts].filter(([, text]) => {
    const literalText = text.replace(/{{.*?}}/g, '');
    return /[a-z]{3}/.test(literalText) && !/\p{Script=Arabic}/u.test(literalText);
  });

  expect(untranslatedEntries).toEqual([]);
});

it.each([
  { group: 'request', codes: errorCodeSchema.options },
  { group: 'delivery', codes: deliveryErrorCodeSchema.options },
])('translates every $group error code', ({ group, codes }) => {
  expect(codes.filter((code) => !englishTexts.has(`errors.${group}.${code}`))).toEqual([]);
});
