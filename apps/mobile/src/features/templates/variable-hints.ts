import { getTemplateVariables, isPositionalVariable, renderTemplate, type Template } from '@inbox/domain';

const CONTEXT_WORD_COUNT = 3;
const MARKER = '{{marker}}';
const BLANK = '____';
const ELLIPSIS = '…';

/**
 * Returns one hint per variable, in the order of `templateVars`. A position does not say what its value is for, so its
 * hint is the surrounding text. A named variable has none.
 */
export function getVariableHints(template: Template): (string | undefined)[] {
  const variables = getTemplateVariables(template);
  return variables.map((variable) => {
    const { component, name, buttonIndex } = variable;
    if (!isPositionalVariable(name)) {
      return undefined;
    }
    const values = variables.map((candidate) => (candidate === variable ? MARKER : ELLIPSIS));
    const { header, body, buttons } = renderTemplate(template, values);
    const textsByComponent = { header, body, button: buttons[buttonIndex ?? 0]?.url };
    return extractMarkerContext(textsByComponent[component] ?? '');
  });
}

function extractMarkerContext(text: string): string {
  const words = text.trim().split(/\s+/);
  const markerIndex = words.findIndex((word) => word.includes(MARKER));
  const startIndex = Math.max(markerIndex - CONTEXT_WORD_COUNT, 0);
  const endIndex = markerIndex + 1 + CONTEXT_WORD_COUNT;
  const excerpt = words.slice(startIndex, endIndex).join(' ').replaceAll(MARKER, BLANK);
  const prefix = startIndex > 0 && !excerpt.startsWith(ELLIPSIS) ? ELLIPSIS : '';
  const suffix = endIndex < words.length && !excerpt.endsWith(ELLIPSIS) ? ELLIPSIS : '';
  return prefix + excerpt + suffix;
}
