import { z } from 'zod';
import type { CustomField, CustomValue } from '../schemas/contact-attributes';

const isoDateSchema = z.iso.date();

export function isValidCustomValue(field: Pick<CustomField, 'type' | 'options'>, value: CustomValue): boolean {
  switch (field.type) {
    case 'text':
      return typeof value === 'string';
    case 'number':
      return typeof value === 'number';
    case 'boolean':
      return typeof value === 'boolean';
    case 'date':
      return isoDateSchema.safeParse(value).success;
    case 'select':
      return typeof value === 'string' && field.options?.includes(value) === true;
  }
}
