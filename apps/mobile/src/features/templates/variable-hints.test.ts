import { getVariableHints } from './variable-hints';

function createTemplate(overrides) {
  return { header: null, body: 'Thank you.', footer: null, buttons: [], ...overrides };
}

it.each([
  ['Good news: your new order {{1}} left our store this morning.', ['…your new order ____ left our store…']],
  ['Hi {{1}}, order {{2}} has shipped.', ['Hi ____, order … has…', 'Hi …, order ____ has shipped.']],
  ['تم شحن طلبك رقم\n{{1}}', ['…شحن طلبك رقم ____']],
])('quotes the words around each position of %j', (body, expectedHints) => {
  expect(getVariableHints(createTemplate({ body }))).toEqual(expectedHints);
});

it.each([
  [{ header: { format: 'text', text: 'Order {{1}}' } }, 'Order ____'],
  [{ buttons: [{ type: 'url', text: 'Track', url: 'https://example.com/{{1}}' }] }, 'https://example.com/____'],
])('quotes the component %j for its own variable', (components, expectedHint) => {
  expect(getVariableHints(createTemplate(components))).toEqual([expectedHint]);
});

it('gives a named variable no hint', () => {
  expect(getVariableHints(createTemplate({ body: 'Hi {{first_name}}' }))).toEqual([undefined]);
});
