import {
  isValidCustomValue,
  parsePhoneInput,
  type Contact,
  type Country,
  type UpdateContactRequest,
} from '@inbox/domain';
import type { Database } from '../../database/database';
import { InvalidRequestError } from '../../http/api-errors';
import { getCustomFields } from './attributes/custom-fields';

/** Converts `input` to E.164. An unchanged `currentPhone` is accepted as it is, because a provider may have set it. */
export function validatePhone(input: string | null, country: Country, currentPhone: string | null): string | null {
  if (input === null || input === currentPhone) {
    return input;
  }
  const result = parsePhoneInput(input, country);
  if (!result.isValid) {
    throw new InvalidRequestError(
      'invalid_phone',
      `phone is not valid for country=${country}: reason=${result.error}`,
      { reason: result.error },
    );
  }
  return result.phone;
}

/** Validates `changedValues` against their fields. Null or an empty string clears a value. */
export async function mergeCustomValues(
  database: Database,
  workspaceId: string,
  currentValues: Contact['customValues'],
  changedValues: UpdateContactRequest['customValues'],
): Promise<Contact['customValues']> {
  if (changedValues === undefined) {
    return currentValues;
  }

  const fields = await getCustomFields(database, workspaceId);
  const values = new Map(Object.entries(currentValues));
  for (const [customFieldId, value] of Object.entries(changedValues)) {
    const field = fields.find(({ id }) => id === customFieldId);
    if (value === null || value === '') {
      values.delete(customFieldId);
    } else if (field !== undefined && isValidCustomValue(field, value)) {
      values.set(customFieldId, value);
    } else {
      const problem = field === undefined ? 'is not a field of the workspace' : `expects type=${field.type}`;
      throw new InvalidRequestError('invalid_custom_value', `customFieldId=${customFieldId} ${problem}`, {
        customFieldId,
      });
    }
  }
  return Object.fromEntries(values);
}
