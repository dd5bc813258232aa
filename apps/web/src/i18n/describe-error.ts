import { getApiError } from '../api/api-error';
import { errors } from './en/errors';
import { i18n } from './i18n';
import { isKeyOf } from './is-key-of';

/** Returns what happened and what to do, in the interface language. */
export function describeError(error: unknown): string {
  const code = getApiError(error)?.code ?? 'network';
  return i18n.t(isKeyOf(errors, code) ? `errors.${code}` : 'errors.unexpected');
}
