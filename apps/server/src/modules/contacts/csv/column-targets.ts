import { normalizeSearchText, type ContactColumn, type CustomField, type ImportColumn } from '@inbox/domain';
import { InvalidRequestError } from '../../../http/api-errors';

/** Each pattern matches a header after `normalizeHeader`. */
const headerPatterns: [ContactColumn, RegExp][] = [
  ['id', /^(contact)?id$/],
  ['name', /^(full|contact|customer|client|display)?name$|^(contact|customer|client)$/],
  ['name', /^(ال)?اسم(الكامل|العميل|جههالاتصال)?$|^العميل$/],
  ['first_name', /^(first|given)name$|^الاسمالاول$/],
  ['last_name', /^(last|family|sur)name$|^الاسمالاخير$|^(اسم)?العايله$/],
  ['phone', /^(contact|customer|primary)?(phone|mobile|cell|tel|telephone|whatsapp)(phone)?(number|no|1value)?$/],
  ['phone', /^contact(number|no)$|^(رقم)?(ال)?(هاتف|جوال|موبايل|واتساب|تلفون)$/],
  ['email', /^(contact|customer|primary)?e?mail(address|1value)?$|^(ال)?(بريد|ايميل)((ال)?الكتروني)?$/],
  ['tags', /^(tag|label)s?$|^(ال)?(وسم|وسوم)$/],
  ['blocked', /^(is)?blocked$|^محظور$/],
];

/** Returns a contact field, a custom field ID or null for each header. No target is suggested twice. */
export function suggestColumnTargets(headers: string[], customFields: CustomField[]): (string | null)[] {
  const targets: (string | null)[] = [];
  for (const header of headers.map(normalizeHeader)) {
    const candidates = header === '' ? [] : findMatchingTargets(header, customFields);
    targets.push(candidates.find((candidate) => !targets.includes(candidate)) ?? null);
  }
  return targets;
}

/** Refuses a mapping that would silently drop a column. */
export function validateColumnTargets(columns: ImportColumn[], customFields: CustomField[]): void {
  const unusedTargets = new Set([...headerPatterns.map(([target]) => target), ...customFields.map(({ id }) => id)]);
  for (const { target } of columns) {
    if (target !== null && !unusedTargets.delete(target)) {
      throw new InvalidRequestError('invalid_request', `columns has an unknown or repeated target=${target}`);
    }
  }
}

function findMatchingTargets(normalizedHeader: string, customFields: CustomField[]): string[] {
  const matchingPatterns = headerPatterns.filter(([, pattern]) => pattern.test(normalizedHeader));
  const matchingFields = customFields.filter(({ label, key }) =>
    [label, key].map(normalizeHeader).includes(normalizedHeader),
  );
  return [...matchingPatterns.map(([target]) => target), ...matchingFields.map(({ id }) => id)];
}

/** Drops spaces, punctuation and a trailing remark such as "(optional)". */
function normalizeHeader(header: string): string {
  return normalizeSearchText(header)
    .replace(/\([^()]*\)$/, '')
    .replace(/[^\p{Letter}\d]/gu, '');
}
