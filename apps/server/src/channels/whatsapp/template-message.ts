import { getTemplateVariables, isPositionalVariable, type Template, type TemplateVariable } from '@inbox/domain';
import type { MediaObject } from './media';

/** Builds the `template` object of a message. `values` is in the order of `getTemplateVariables`. */
export function createTemplateObject(template: Template, values: string[], headerMedia: MediaObject | null): object {
  const variables = getTemplateVariables(template).map((variable, index) => ({ ...variable, text: values[index] }));

  function getTextParameters(component: TemplateVariable['component'], buttonIndex: number | null): object[] {
    return variables
      .filter((variable) => variable.component === component && variable.buttonIndex === buttonIndex)
      .map(({ name, text }) => ({ type: 'text', text, parameter_name: isPositionalVariable(name) ? undefined : name }));
  }

  const headerFormat = template.header?.format ?? 'text';
  const headerParameters =
    headerFormat === 'text' ? getTextParameters('header', null) : [{ type: headerFormat, [headerFormat]: headerMedia }];
  const components = [
    { type: 'header', parameters: headerParameters },
    { type: 'body', parameters: getTextParameters('body', null) },
    ...template.buttons.map((button, index) => ({
      type: 'button',
      sub_type: button.type,
      index: String(index),
      parameters: getTextParameters('button', index),
    })),
  ];

  return {
    name: template.name,
    language: { code: template.language },
    components: components.filter(({ parameters }) => parameters.length > 0),
  };
}
