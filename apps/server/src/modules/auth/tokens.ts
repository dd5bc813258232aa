import { createHash, createHmac, randomBytes } from 'node:crypto';
import { deriveKey, type Configuration } from '../../configuration';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** A token has 256 random bits, so a fast unsalted hash is enough. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Without `SECRET_KEY`, the result can be neither predicted nor reversed by trying every `value`. */
export function computeKeyedHash(configuration: Configuration, purpose: string, value: string): Buffer {
  return createHmac('sha256', deriveKey(configuration, purpose)).update(value).digest();
}
