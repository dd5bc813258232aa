import { getTemplateVariables, isPositionalVariable, type Template } from '@inbox/domain';
import type { TFunction } from 'i18next';

/** Turns `order_shipped` into "Order shipped". */
export function humanizeIdentifier(identifier: string): string {
  const words = identifier.replace(/_+/g, ' ').trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Returns one label per variable, in the order of `templateVars`. */
export function getVariableLabels(template: Template, t: TFunction<'templates'>): string[] {
  return getTemplateVariables(template).map(({ component, name, buttonIndex }) => {
    if (buttonIndex !== null) {
      return t('variables.button', { name: template.buttons[buttonIndex]?.text });
    }
    if (!isPositionalVariable(name)) {
      const label = humanizeIdentifier(name);
      return component === 'header' ? t('variables.namedHeader', { name: label }) : label;
    }
    return component === 'header' ? t('variables.header') : t('variables.position', { position: name });
  });
}
