import { getTemplateVariables, isPositionalVariable, type Template } from '@inbox/domain';
import type { TFunction } from 'i18next';

/** Turns `order_shipped` into "Order shipped". */
export function humanizeIdentifier(identifier: string): string {
  const words = identifier.replace(/_+/g, ' ').trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getBodyVariableLabel(name: string, t: TFunction<'templates'>): string {
  return isPositionalVariable(name) ? t('variables.position', { position: name }) : humanizeIdentifier(name);
}

/** Returns one label per variable, in the order of `templateVars`. */
export function getVariableLabels(template: Template, t: TFunction<'templates'>): string[] {
  return getTemplateVariables(template).map(({ component, name, buttonIndex }) => {
    if (buttonIndex !== null) {
      return t('variables.button', { name: template.buttons[buttonIndex]?.text });
    }
    if (component !== 'header') {
      return getBodyVariableLabel(name, t);
    }
    return isPositionalVariable(name)
      ? t('variables.header')
      : t('variables.namedHeader', { name: humanizeIdentifier(name) });
  });
}
