import { MAX_CUSTOM_TEXT_LENGTH } from '@inbox/domain';
import { createContact, customFields, tags } from '../../../../test/fake-contacts';
import { createFormSchema, createFormValues, getContactChanges } from './contact-form';

function parseForm(contact, editedValues = {}) {
  const values = { ...createFormValues(contact, 'SA'), ...editedValues };
  return createFormSchema(contact, Object.values(customFields)).safeParse(values);
}

function getChanges(contactOverrides, editedValues = {}) {
  const contact = createContact(contactOverrides);
  return getContactChanges(contact, parseForm(contact, editedValues).data);
}

it.each([
  ['an empty name', { name: '' }],
  ['a phone number that fails validation', { phone: '+9665012' }],
  ['a phone number without a country', { phone: '+80012345678' }],
  ['a removed select option', { customValues: { [customFields.select.id]: 'Bronze' } }],
  ['the number zero', { customValues: { [customFields.number.id]: 0 } }],
  ['a switch that is off', { customValues: { [customFields.boolean.id]: false } }],
])('leaves %s unchanged', (_description, contactOverrides) => {
  expect(getChanges(contactOverrides)).toEqual({});
});

it.each([
  ['1,250', 1250],
  ['4,5', 4.5],
  ['١٢٫٥', 12.5],
  ['-3', -3],
  [' ', null],
])('reads the number input "%s" as %s', (input, expectedValue) => {
  const { id } = customFields.number;

  const changes = getChanges({ customValues: { [id]: 1 } }, { customValues: { [id]: input } });

  expect(changes).toEqual({ customValues: { [id]: expectedValue } });
});

it.each([
  ['phone', { phone: { country: 'SA', text: ' ' } }],
  ['email', { email: ' ' }],
])('clears an emptied %s with null', (fieldName, editedValues) => {
  const changes = getChanges({ phone: '+966501234567', email: 'layla@example.com' }, editedValues);

  expect(changes).toEqual({ [fieldName]: null });
});

it('lists tag changes one by one', () => {
  const changes = getChanges({ tagIds: [tags.vip.id] }, { tagIds: [tags.wholesale.id] });

  expect(changes).toEqual({ addTagIds: [tags.wholesale.id], removeTagIds: [tags.vip.id] });
});

it.each([
  ['a removed name', { name: ' ' }],
  ['custom text past the limit', { customValues: { [customFields.text.id]: 'a'.repeat(MAX_CUSTOM_TEXT_LENGTH + 1) } }],
])('rejects %s', (_description, editedValues) => {
  expect(parseForm(createContact(), editedValues).success).toBe(false);
});
