import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { channelCredentialsSchema, type ChannelCredentials } from '@inbox/domain';
import { memoize } from 'es-toolkit/function';
import { deriveKey, type Configuration } from '../../configuration';

const KEY_PURPOSE = 'channel-credentials';
const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/** Every webhook decrypts credentials, so the key is derived once. */
const getEncryptionKey = memoize((configuration: Configuration) => deriveKey(configuration, KEY_PURPOSE), {
  getCacheKey: ({ SECRET_KEY }) => SECRET_KEY,
});

/** Returns the nonce, the ciphertext and the authentication tag, concatenated in that order. */
export function encryptCredentials(configuration: Configuration, credentials: ChannelCredentials): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, getEncryptionKey(configuration), nonce);
  return Buffer.concat([nonce, cipher.update(JSON.stringify(credentials)), cipher.final(), cipher.getAuthTag()]);
}

export function decryptCredentials(configuration: Configuration, encryptedCredentials: Buffer): ChannelCredentials {
  const nonce = encryptedCredentials.subarray(0, NONCE_BYTES);
  const ciphertext = encryptedCredentials.subarray(NONCE_BYTES, -AUTH_TAG_BYTES);
  const decipher = createDecipheriv(ALGORITHM, getEncryptionKey(configuration), nonce);
  decipher.setAuthTag(encryptedCredentials.subarray(-AUTH_TAG_BYTES));
  const plaintext = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  return channelCredentialsSchema.parse(JSON.parse(plaintext.toString()));
}
