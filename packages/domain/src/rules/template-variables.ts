import type { Template } from '../schemas/templates';
import { countCodePoints } from './text';

const MAX_VALUE_LENGTH = 1024;
const MAX_RENDERED_BODY_LENGTH = 1024;
const MAX_RENDERED_HEADER_LENGTH = 60;

export const TEMPLATE_VARIABLE_PATTERN = /\{\{\s*(\w+)\s*\}\}/g;

type TemplateParts = Pick<Template, 'header' | 'body' | 'footer' | 'buttons'>;

export interface TemplateVariable {
  component: 'header' | 'body' | 'button';
  /** The text between the braces: a position such as `1`, or a name such as `first_name`. */
  name: string;
  buttonIndex: number | null;
}

export interface RenderedTemplate {
  header: string | null;
  body: string;
  footer: string | null;
  buttons: { text: string; url: string | null }[];
}

export type TemplateValueError = 'empty' | 'too_long' | 'invalid_whitespace' | 'rendered_text_too_long';

export function isPositionalVariable(name: string): boolean {
  return /^\d+$/.test(name);
}

/** Lists the variables in the order of `templateVars`: header, body, buttons. */
export function getTemplateVariables(template: TemplateParts): TemplateVariable[] {
  return [
    ...parseVariables(getHeaderText(template), 'header', null),
    ...parseVariables(template.body, 'body', null),
    ...template.buttons.flatMap((button, buttonIndex) => parseVariables(button.url, 'button', buttonIndex)),
  ];
}

/** Returns what the customer sees. A variable that has no entry in `values` stays as its placeholder. */
export function renderTemplate(template: TemplateParts, values: string[]): RenderedTemplate {
  const variables = getTemplateVariables(template);

  function substituteValues(
    text: string,
    component: TemplateVariable['component'],
    buttonIndex: number | null,
  ): string {
    return text.replace(TEMPLATE_VARIABLE_PATTERN, (placeholder, name: string) => {
      const valueIndex = variables.findIndex(
        (variable) =>
          variable.component === component && variable.buttonIndex === buttonIndex && variable.name === name,
      );
      return values[valueIndex] ?? placeholder;
    });
  }

  const headerText = getHeaderText(template);
  return {
    header: headerText === null ? null : substituteValues(headerText, 'header', null),
    body: substituteValues(template.body, 'body', null),
    footer: template.footer,
    buttons: template.buttons.map(({ text, url }, buttonIndex) => ({
      text,
      url: url === null ? null : substituteValues(url, 'button', buttonIndex),
    })),
  };
}

/** Returns one entry per variable: the reason that Meta would refuse its value, or null. */
export function validateTemplateValues(template: TemplateParts, values: string[]): (TemplateValueError | null)[] {
  const rendered = renderTemplate(template, values);
  const isComponentTooLong = {
    header: countCodePoints(rendered.header ?? '') > MAX_RENDERED_HEADER_LENGTH,
    body: countCodePoints(rendered.body) > MAX_RENDERED_BODY_LENGTH,
    button: false,
  };

  return getTemplateVariables(template).map((variable, valueIndex) => {
    const value = values[valueIndex] ?? '';
    if (value.trim() === '') {
      return 'empty';
    }
    if (countCodePoints(value) > MAX_VALUE_LENGTH) {
      return 'too_long';
    }
    if (/[\r\n\t]| {5}/.test(value)) {
      return 'invalid_whitespace';
    }
    return isComponentTooLong[variable.component] ? 'rendered_text_too_long' : null;
  });
}

function getHeaderText({ header }: TemplateParts): string | null {
  return header?.format === 'text' ? header.text : null;
}

function parseVariables(
  text: string | null,
  component: TemplateVariable['component'],
  buttonIndex: number | null,
): TemplateVariable[] {
  const matches = Array.from((text ?? '').matchAll(TEMPLATE_VARIABLE_PATTERN));
  const names = [...new Set(matches.flatMap(([, name]) => name ?? []))];
  if (names.every(isPositionalVariable)) {
    names.sort((first, second) => Number(first) - Number(second));
  }
  return names.map((name) => ({ component, name, buttonIndex }));
}
