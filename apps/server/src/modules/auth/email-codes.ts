import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH } from '@inbox/domain';
import type { Configuration } from '../../configuration';
import { InvalidRequestError } from '../../http/api-errors';
import { computeKeyedHash } from './tokens';

export function generateEmailCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

export function hashEmailCode(configuration: Configuration, email: string, code: string): Buffer {
  return computeKeyedHash(configuration, 'email-code', `${email}:${code}`);
}

export function createInvalidCodeError(): InvalidRequestError {
  return new InvalidRequestError('invalid_code', 'code is incorrect, expired or already used for this email');
}
