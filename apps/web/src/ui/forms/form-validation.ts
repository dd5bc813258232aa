import type { FormErrors } from '@mantine/form';
import type { z } from 'zod';
import { i18n } from '../../i18n/i18n';

/**
 * Validates a form with the schema that the server uses, and translates the first issue of each field.
 * `formatMessages` explains the expected format of a field, keyed by the field's path.
 */
export function validateWithSchema(
  schema: z.ZodType,
  values: unknown,
  formatMessages: Record<string, string> = {},
): FormErrors {
  const errors: FormErrors = {};
  for (const issue of schema.safeParse(values, { reportInput: true }).error?.issues ?? []) {
    // A list of strings is one input, so an item's issue belongs to the list.
    const fieldPath = issue.path.join('.').replace(/\.\d+$/, '');
    errors[fieldPath] ??= describeIssue(issue, formatMessages[fieldPath]);
  }
  return errors;
}

/** Pass it as the second argument of `form.onSubmit`. The frame delay lets React mark the fields first. */
export function focusFirstInvalidField(): void {
  requestAnimationFrame(() => document.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus());
}

function describeIssue(issue: z.core.$ZodIssue, formatMessage: string | undefined): string {
  if (issue.input === '' || (issue.code === 'too_small' && issue.minimum === 1)) {
    return i18n.t('validation.required');
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return i18n.t('validation.tooShort', { limit: Number(issue.minimum) });
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    return i18n.t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', { limit });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return i18n.t('validation.email');
  }
  return formatMessage ?? i18n.t('validation.invalid');
}
