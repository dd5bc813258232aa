import { createListItems, getSectionTitle } from './contact-sections';

it.each([
  ['layla', 'L'],
  ['Émile', 'E'],
  ['أحمد', 'أ'],
  ['إيمان', 'أ'],
  ['مُحَمَّد', 'م'],
  ['7 Stars', '#'],
  ['🌹 Rose', '#'],
  ['', '#'],
])('lists "%s" in the section %s', (name, expectedTitle) => {
  expect(getSectionTitle(name)).toBe(expectedTitle);
});

it('inserts one header for contacts that share a first letter', () => {
  const contacts = ['Dana', 'daniel', 'Emma'].map((name) => ({ id: name, name }));

  const items = createListItems(contacts);

  expect(items.map((item) => item.title ?? item.contact.name)).toEqual(['D', 'Dana', 'daniel', 'E', 'Emma']);
});
