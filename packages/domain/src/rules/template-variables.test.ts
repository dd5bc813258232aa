import { describe, expect, it } from 'vitest';
import { getTemplateVariables, renderTemplate, validateTemplateValues } from './template-variables';

function createTemplate(overrides) {
  return { header: null, body: 'Hello {{1}}', footer: null, buttons: [], ...overrides };
}

const orderTemplate = createTemplate({
  header: { format: 'text', text: 'Order {{1}}' },
  buttons: [
    { type: 'quick_reply', text: 'Thanks', url: null },
    { type: 'url', text: 'Track', url: 'https://example.com/{{1}}' },
  ],
});

describe('getTemplateVariables', () => {
  it('lists the variables by component', () => {
    expect(getTemplateVariables(orderTemplate)).toEqual([
      { component: 'header', name: '1', buttonIndex: null },
      { component: 'body', name: '1', buttonIndex: null },
      { component: 'button', name: '1', buttonIndex: 1 },
    ]);
  });

  it.each([
    ['{{2}} {{10}} {{1}}', ['1', '2', '10']],
    ['{{name}} {{date}} {{name}}', ['name', 'date']],
  ])('finds the variables of "%s"', (body, expectedNames) => {
    expect(getTemplateVariables(createTemplate({ body })).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('renderTemplate', () => {
  it('gives each component its own values', () => {
    expect(renderTemplate(orderTemplate, ['48190', 'Yusuf', 'abc'])).toMatchObject({
      header: 'Order 48190',
      body: 'Hello Yusuf',
      buttons: [{ url: null }, { url: 'https://example.com/abc' }],
    });
  });

  it('inserts a value literally', () => {
    expect(renderTemplate(createTemplate(), ['$& {{1}}']).body).toBe('Hello $& {{1}}');
  });
});

describe('validateTemplateValues', () => {
  it.each([
    [null, 'Yusuf'],
    ['empty', ' '],
    ['invalid_whitespace', 'two\nlines'],
    ['invalid_whitespace', 'five     spaces'],
    ['too_long', 'a'.repeat(1025)],
    ['rendered_text_too_long', 'a'.repeat(1024)],
  ])('reports %s', (expectedError, value) => {
    expect(validateTemplateValues(createTemplate(), [value])).toEqual([expectedError]);
  });
});
