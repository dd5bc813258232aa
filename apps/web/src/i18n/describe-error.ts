import { getApiError } from '../api/api-error';
import { errors } from './en/errors';
import { i18n } from './i18n';

/** Returns what happened and what to do, in the interface language. */
export function describeError(error: unknown): string {
  const code = getApiError(error)?.code ?? 'network';
  return i18n.t(isKeyOf(errors, code) ? `errors.${code}` : 'errors.unexpected');
}

export function isKeyOf<Catalog extends object>(catalog: Catalog, key: PropertyKey): key is keyof Catalog {
  return Object.hasOwn(catalog, key);
}
