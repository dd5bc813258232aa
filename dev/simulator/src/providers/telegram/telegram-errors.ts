import { ProviderError } from '../../provider-error';

export function createTelegramError(statusCode: number, description: string, parameters?: object): ProviderError {
  return new ProviderError(statusCode, { ok: false, error_code: statusCode, description, parameters });
}
