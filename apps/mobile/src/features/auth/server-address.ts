import { convertToWesternDigits } from '@inbox/domain';
import { createContext } from 'react';
import { z } from 'zod';

const SCHEME_PATTERN = /^[a-z]+:\/\//i;
const httpUrlSchema = z.url({ protocol: /^https?$/, hostname: /^[\w.:[\]-]+$/ });

export const IsHttpAllowedContext = createContext(false);

export type ServerAddressErrorCode = 'invalid' | 'insecure';

/** Accepts an address as people type or paste it, and returns it with a scheme and without a trailing slash. */
export function parseServerAddress(
  address: string,
  isHttpAllowed: boolean,
): { serverUrl: string } | { errorCode: ServerAddressErrorCode } {
  const trimmedAddress = convertToWesternDigits(address)
    .replace(/\p{Format}/gu, '')
    .trim();
  const absoluteAddress = SCHEME_PATTERN.test(trimmedAddress) ? trimmedAddress : `https://${trimmedAddress}`;
  // An email address would parse as a URL with a user name.
  if (absoluteAddress.includes('@') || !httpUrlSchema.safeParse(absoluteAddress).success) {
    return { errorCode: 'invalid' };
  }

  const url = new URL(absoluteAddress);
  if (url.protocol === 'http:' && !isHttpAllowed) {
    return { errorCode: 'insecure' };
  }
  // Administrators tend to share the address of the console.
  return { serverUrl: url.origin + url.pathname.replace(/(\/console(\/.*)?|\/)$/, '') };
}

/** Keeps `http://`, so that a connection without TLS is recognizable. */
export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
