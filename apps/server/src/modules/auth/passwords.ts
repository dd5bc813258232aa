import { countUtf8Bytes, MAX_PASSWORD_BYTES } from '@inbox/domain';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 11;
const BCRYPT_HASH_LENGTH = 60;
/** A well-formed hash that matches no password. */
const PLACEHOLDER_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(BCRYPT_HASH_LENGTH, '.');

export async function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** Runs bcrypt even when `passwordHash` is null, so the response time does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  const isMatch = await bcrypt.compare(password, passwordHash ?? PLACEHOLDER_HASH);
  return isMatch && countUtf8Bytes(password) <= MAX_PASSWORD_BYTES;
}
