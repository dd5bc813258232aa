import {
  countrySchema,
  createTextSchema,
  emailSchema,
  MAX_CUSTOM_TEXT_LENGTH,
  nameSchema,
  parsePhoneInput,
  readNumber,
  type Contact,
  type Country,
  type CustomField,
  type CustomValue,
  type UpdateContactRequest,
} from '@inbox/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { createPhoneInput, type PhoneInput } from './phone/phone-input';

/** A switch holds a boolean and every other control a string. A field that has no value yet is undefined. */
type CustomInput = string | boolean | undefined;

export interface ContactFormValues {
  name: string;
  phone: PhoneInput;
  email: string;
  tagIds: string[];
  customValues: Record<string, CustomInput>;
}

/** The valid form. A custom value is null when its field is empty. */
export interface ContactFields extends Pick<Contact, 'name' | 'phone' | 'email' | 'tagIds'> {
  customValues: Record<string, CustomValue | null>;
}

export type ContactFormControl = Control<ContactFormValues, unknown, ContactFields>;

export function createFormValues(contact: Contact | undefined, defaultCountry: Country): ContactFormValues {
  const customInputs = Object.entries(contact?.customValues ?? {}).map(
    ([fieldId, value]) => [fieldId, typeof value === 'number' ? String(value) : value] as const,
  );
  return {
    name: contact?.name ?? '',
    phone: createPhoneInput(contact?.phone ?? null, defaultCountry),
    email: contact?.email ?? '',
    tagIds: contact?.tagIds ?? [],
    customValues: Object.fromEntries(customInputs),
  };
}

/** Ignores order, and treats an emptied custom field like one that never had a value. */
function serializeFormValues({ tagIds, customValues, ...otherValues }: ContactFormValues): string {
  const filledInputs = Object.entries(customValues).filter(([, input]) => Boolean(input));
  return JSON.stringify([otherValues, [...tagIds].sort(), filledInputs.map(String).sort()]);
}

export function areFormValuesEqual(first: ContactFormValues, second: ContactFormValues): boolean {
  return serializeFormValues(first) === serializeFormValues(second);
}

const emptyInputSchema = z
  .string()
  .trim()
  .length(0)
  .transform(() => null);

const numberInputSchema = z
  .string()
  .transform((text) => readNumber(text, '.') ?? readNumber(text, ','))
  .pipe(z.number());

const customInputSchema = z.union([z.boolean(), createTextSchema(MAX_CUSTOM_TEXT_LENGTH)]);

function createPhoneSchema(storedPhone: string | null): z.ZodType<string | null, PhoneInput> {
  return z.object({ country: countrySchema, text: z.string().trim() }).transform(({ country, text }, context) => {
    if (text === '') {
      return null;
    }
    const storedInput = createPhoneInput(storedPhone, country);
    if (storedInput.country === country && storedInput.text === text) {
      return storedPhone;
    }
    const result = parsePhoneInput(text, country);
    if (!result.isValid) {
      context.addIssue(`phone is not valid for country=${country}: reason=${result.error}`);
      return null;
    }
    return result.phone;
  });
}

/** A provider can leave the name empty or set a number that fails validation, so both may stay as `contact` has them. */
export function createFormSchema(
  contact: Contact | undefined,
  customFields: CustomField[],
): z.ZodType<ContactFields, ContactFormValues> {
  const customValueSchemas = customFields.map(
    ({ id, type }) =>
      [id, emptyInputSchema.or(type === 'number' ? numberInputSchema : customInputSchema).prefault('')] as const,
  );
  return z.object({
    name: contact?.name === '' ? nameSchema.or(z.literal('')) : nameSchema,
    phone: createPhoneSchema(contact?.phone ?? null),
    email: emptyInputSchema.or(emailSchema),
    tagIds: z.array(z.string()),
    customValues: z.object(Object.fromEntries(customValueSchemas)),
  });
}

function getChangedValue<Value>(originalValue: Value, editedValue: Value): Value | undefined {
  return editedValue === originalValue ? undefined : editedValue;
}

/** Leaves unchanged fields undefined, so that a colleague's concurrent edit of them is kept. */
export function getContactChanges(original: Contact, edited: ContactFields): UpdateContactRequest {
  const addTagIds = edited.tagIds.filter((tagId) => !original.tagIds.includes(tagId));
  const removeTagIds = original.tagIds.filter((tagId) => !edited.tagIds.includes(tagId));
  const changedValues = Object.entries(edited.customValues).filter(
    ([fieldId, value]) => value !== (original.customValues[fieldId] ?? null),
  );
  return {
    name: getChangedValue(original.name, edited.name),
    phone: getChangedValue(original.phone, edited.phone),
    email: getChangedValue(original.email, edited.email),
    addTagIds: addTagIds.length > 0 ? addTagIds : undefined,
    removeTagIds: removeTagIds.length > 0 ? removeTagIds : undefined,
    customValues: changedValues.length > 0 ? Object.fromEntries(changedValues) : undefined,
  };
}
